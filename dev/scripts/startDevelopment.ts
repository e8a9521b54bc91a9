import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

const isFakeServer = process.argv.includes('--fake-server');

if (!isFakeServer && spawnSync('go', ['version']).error) {
  console.error('Go is missing: install Go 1.26 from https://go.dev/dl, or run `npm run dev:fake`.');
  process.exit(1);
}

console.log(`
  Browser preview      http://localhost:8082
  Metro, for phones    http://localhost:8081
  API                  http://localhost:8080
  Sample link          http://localhost:8080/samples/
`);

// Offline mode skips Expo's account and version checks, which a local start does not need.
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

const { result } = concurrently(
  [
    { name: 'server', command: isFakeServer ? 'tsx dev/fakeServer/main.ts' : 'go -C server run ./dev' },
    { name: 'phone', command: 'expo start --dev-client --port 8081', env: expoEnvironment },
    { name: 'preview', command: 'expo start dev --web --port 8082', env: expoEnvironment },
  ],
  { killOthersOn: ['failure'], prefixColors: 'auto', padPrefix: true },
);

result.catch(() => process.exit(1));
