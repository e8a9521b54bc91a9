import { BackendError } from '@test/backend/state';
import { createTestServices } from '@test/createTestServices';

const DELETION = { kind: 'item', id: 'item-1' } as const;

test('a pending deletion is sent before the next call', async () => {
  const { services, backend } = await createTestServices();
  await services.pendingDeletions.add(DELETION, 'token');

  await services.api.getUsage();

  expect(backend.requests.map(({ route }) => route)).toEqual(['DELETE /items/{id}', 'GET /usage']);
});

test('a pending deletion is sent with its own token after a relaunch', async () => {
  const firstLaunch = await createTestServices();
  await firstLaunch.services.pendingDeletions.add({ kind: 'account', id: 'user-1' }, 'old-token');
  const { services, backend } = await createTestServices(firstLaunch);

  await services.pendingDeletions.sendAll();

  expect(backend.listRequests('DELETE /me')).toMatchObject([{ token: 'old-token' }]);
});

test('a deletion stays pending when the server fails', async () => {
  const { services, backend } = await createTestServices();
  await services.pendingDeletions.add(DELETION, 'token');
  backend.failOnce('DELETE /items/{id}', new BackendError(503, 'service_unavailable'));

  await expect(services.pendingDeletions.sendAll()).rejects.toMatchObject({ code: 'service_unavailable' });

  expect(services.pendingDeletions.store.getState().deletions).toEqual([DELETION]);
});
