import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import { API_URL, getLinkPort, MAX_WORKER_COUNT, PREVIEW_URL } from './e2e/support/environment';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SERVER_START_TIMEOUT_MS = 600_000;

// The headless shell starts faster than the full browser.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium', { nothrow: true });
if (!chromiumPath) throw new Error('Chromium is missing: put `chromium` on PATH or set CHROMIUM_PATH.');

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres');
databaseUrl.pathname = '/dogear_e2e';

const webServer: PlaywrightTestConfig['webServer'] = [
  {
    command: 'go -C server run ./dev',
    url: `${API_URL}/readyz`,
    timeout: SERVER_START_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    env: {
      PORT: new URL(API_URL).port,
      DATABASE_URL: databaseUrl.href,
      DEV_DATA_DIRECTORY: `${__dirname}/.data/e2e`,
      DEV_LINK_HOSTS: Array.from({ length: MAX_WORKER_COUNT }, (_, index) => `127.0.0.1:${getLinkPort(index)}`).join(
        ',',
      ),
    },
  },
  {
    cwd: 'dev',
    command: `expo export --platform web && sirv dist --single --quiet --port ${new URL(PREVIEW_URL).port}`,
    url: PREVIEW_URL,
    timeout: SERVER_START_TIMEOUT_MS,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
];

const SCREEN_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'small-light': { viewport: SMALL_PHONE },
  'small-dark': { viewport: SMALL_PHONE, colorScheme: 'dark' },
  german: { locale: 'de-DE' },
} as const;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  webServer: process.env.E2E_PREVIEW_URL ? undefined : webServer,
  use: {
    baseURL: PREVIEW_URL,
    viewport: LARGE_PHONE,
    locale: 'en-US',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'behaviour', testDir: 'e2e', testIgnore: 'screens/**' },
    { name: 'bench', testDir: 'bench', testMatch: '*.spec.ts', timeout: 600_000 },
    ...Object.entries(SCREEN_VARIANTS).map(([name, use]) => ({
      name: `screens-${name}`,
      testDir: 'e2e/screens',
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
});
