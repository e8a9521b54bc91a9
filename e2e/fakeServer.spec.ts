import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { createFakeServer } from '../dev/fakeServer/createFakeServer';

const CHARGE = { data: { itemId: 'item-1', minutes: 12 } };

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  baseURL: async ({}, use) => {
    const server = createFakeServer({ devDirectory: path.resolve('dev'), maxDelayMs: 0 }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await use(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    server.close();
  },
});

for (const [mode, expectedStatus] of Object.entries({ normal: 200, 402: 402, 500: 500 })) {
  test(`the fake server answers a charge with ${expectedStatus} in mode ${mode}`, async ({ request }) => {
    await request.post('/dev/mode', { data: { mode } });

    expect((await request.post('/usage/charge', CHARGE)).status()).toBe(expectedStatus);
  });
}

test('the fake server drops the connection in mode offline', async ({ request }) => {
  await request.post('/dev/mode', { data: { mode: 'offline' } });

  await expect(request.post('/usage/charge', CHARGE)).rejects.toThrow('socket hang up');
});

test('the fake server reports no minutes left in mode 402', async ({ request }) => {
  await request.post('/dev/mode', { data: { mode: '402' } });

  expect(await (await request.get('/usage')).json()).toMatchObject({ minutesUsed: 60, minutesLimit: 60 });
});

test('the fake server signs in a guest after an account has signed out', async ({ request }) => {
  await request.post('/auth/google');
  await request.post('/auth/logout');

  expect(await (await request.post('/auth/guest')).json()).toMatchObject({ user: { isGuest: true } });
});
