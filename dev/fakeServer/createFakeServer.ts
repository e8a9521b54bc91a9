import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import sirv from 'sirv';

import { createFakeBackend } from '@test/backend/fakeBackend';
import { BackendError, createBackendState } from '@test/backend/state';

export const FAKE_SERVER_MODES = ['normal', '402', '500', 'offline'] as const;
type Mode = (typeof FAKE_SERVER_MODES)[number];

const ERRORS_BY_MODE = {
  '402': new BackendError(402, 'minutes_exhausted'),
  '500': new BackendError(500, 'internal_error'),
};
const LINK_AUDIO_PATH = '/samples/coral-reefs.mp4';

interface FakeServerOptions {
  /** The directory that contains `samples`. */
  devDirectory: string;
  maxDelayMs: number;
}

/** Serves the fake backend over HTTP with a random delay. `POST /dev/mode {mode}` switches the failure mode. */
export function createFakeServer({ devDirectory, maxDelayMs }: FakeServerOptions): Server {
  const backend = createFakeBackend();
  const serveFile = sirv(devDirectory);
  let mode: Mode = 'normal';

  const resetToGuest = (): void => void (backend.state.user = createBackendState().user);

  Object.assign(backend.routes, {
    'POST /auth/logout': resetToGuest,
    'DELETE /me': resetToGuest,
    'GET /usage': () => {
      const { usage } = backend.state;
      return mode === '402' ? { ...usage, minutesUsed: usage.minutesLimit } : usage;
    },
    'POST /dev/mode': (body: { mode: Mode }) => {
      if (!FAKE_SERVER_MODES.includes(body.mode)) throw new BackendError(400, 'invalid_request');
      mode = body.mode;
    },
    'POST /dev/plan': ({ plan }: { plan: 'free' | 'pro' }) =>
      void Object.assign(backend.state.user, {
        plan,
        proExpiresAt: plan === 'pro' ? '2100-01-01T00:00:00Z' : undefined,
      }),
    'POST /dev/usage': (usage: object) => void Object.assign(backend.state.usage, usage),
    'GET /dev/inbox': () => [{ to: 'user@example.org', link: 'https://example.org/auth/link?token=fake' }],
  });

  async function respondToApiCall(request: IncomingMessage, response: ServerResponse, path: string): Promise<void> {
    const requestText = await readText(request);
    await sleep(Math.random() * maxDelayMs);
    const activeMode = path.startsWith('/dev/') ? 'normal' : mode;
    if (activeMode === 'offline') return void request.socket.destroy();
    const isFailing = activeMode === '500' || (activeMode === '402' && path === '/usage/charge');
    const { status, body } = isFailing
      ? ERRORS_BY_MODE[activeMode]
      : await backend.handleRequest(request.method ?? '', path, requestText && JSON.parse(requestText));
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }

  return createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type, Range');
    if (request.method === 'OPTIONS') return void response.writeHead(204).end();

    const path = new URL(request.url ?? '', 'http://localhost').pathname;
    request.url = /^\/items\/[^/]+\/audio$/.test(path) ? LINK_AUDIO_PATH : path;
    if (request.url.startsWith('/samples/')) return void serveFile(request, response);
    respondToApiCall(request, response, path).catch(() => response.writeHead(400).end());
  });
}
