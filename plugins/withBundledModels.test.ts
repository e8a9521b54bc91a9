import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getXcodeScript } from './withBundledModels';

function runXcodeScript(existingFileNames) {
  const root = mkdtempSync(join(tmpdir(), 'dogear build '));
  ['ios', 'models', 'Dogear.app'].forEach((name) => mkdirSync(join(root, name)));
  existingFileNames.forEach((name) => writeFileSync(join(root, 'models', name), 'model'));
  const variables = {
    SRCROOT: join(root, 'ios'),
    TARGET_BUILD_DIR: root,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Dogear.app',
  };
  const { status, stdout } = spawnSync('sh', ['-c', getXcodeScript(['fast.bin', 'vad.bin'])], {
    env: { ...process.env, ...variables },
    encoding: 'utf8',
  });
  const bundledFileNames = readdirSync(join(root, 'Dogear.app'));
  rmSync(root, { recursive: true });
  return { status, stdout, bundledFileNames };
}

it('copies the models into the app bundle', () => {
  expect(runXcodeScript(['fast.bin', 'vad.bin'])).toMatchObject({
    status: 0,
    bundledFileNames: ['fast.bin', 'vad.bin'],
  });
});

it('stops the build and points to the manual when a model is missing', () => {
  expect(runXcodeScript(['fast.bin'])).toMatchObject({
    status: 1,
    stdout: 'error: models/vad.bin is missing. Create it as described in docs/models.md.\n',
  });
});
