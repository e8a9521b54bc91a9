import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;
/** Expo's Hermes compiler has no Linux build for Arm. The size limit applies to bytecode only. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(outputDirectory: string): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeFlags = canCompileBytecode ? [] : ['--no-bytecode'];
  execFileSync(
    'npx',
    ['expo', 'export', ...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.org' },
    },
  );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => !name.endsWith('.map'));
  assert(bundleName, `${bundleDirectory} has no bundle.`);
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert(
    sources.some((source) => source.includes('/node_modules/whisper.rn/')),
    `The ${platform} bundle lacks whisper.rn.`,
  );
  assert(sources.includes('/src/Root.tsx'), `The ${platform} source map does not list paths from the repository root.`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
    [],
    `The ${platform} bundle has stand-ins.`,
  );
  assert(
    !canCompileBytecode || size <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes.`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dogear-bundles-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
