import path from 'node:path';

import { createFakeServer, FAKE_SERVER_MODES } from './createFakeServer';

const PORT = 8080;

createFakeServer({ devDirectory: path.resolve(__dirname, '..'), maxDelayMs: 600 }).listen(PORT, '127.0.0.1', () => {
  console.log(`Modes: ${FAKE_SERVER_MODES.join(', ')}. Switch with:`);
  console.log(`curl localhost:${PORT}/dev/mode --data '{"mode":"402"}'`);
});
