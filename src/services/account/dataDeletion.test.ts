import { BackendError } from '@test/backend/state';
import { createTestItem } from '@test/createTestItem';
import { createTestServices } from '@test/createTestServices';

import { createServices } from '../createServices';
import { getModelPath } from '../speech/models/modelFiles';

const NO_DATA = { keys: [], files: [], segments: [], token: null };

async function createWithData() {
  const device = await createTestServices();
  const { services, adapters } = device;
  await services.items.insert(createTestItem());
  await services.items.insert(createTestItem({ id: 'item-2', userId: 'other-user' }));
  await services.segments.replaceAll('item-1', [{ startMs: 0, endMs: 1000, text: 'Coral is an animal.' }]);
  await services.usage.charge({ itemId: 'item-1', attempt: 1, minutes: 12 });
  await services.summaries.create('item-1', 'en');
  await services.settings.update({ defaultLang: 'de' });
  await services.auth.sendSignInLink('user@example.org', 'en');
  await adapters.keyValueStore.setItem('quiz:unreadable', '{');
  for (const path of ['items/item-1/media.mp4', getModelPath('balanced')]) {
    adapters.files.contents.set(adapters.files.getUri(path), new Uint8Array(8));
  }
  return device;
}

async function listStoredData(services) {
  const { keyValueStore, files, secureStore } = services.adapters;
  return {
    keys: await keyValueStore.getAllKeys(),
    files: [...files.contents.keys()],
    segments: await services.segments.list('item-1'),
    token: await secureStore.getValue('session-token'),
  };
}

test('no record, file, segment or token is left on the device', async () => {
  const { services } = await createWithData();

  await services.dataDeletion.deleteAll();

  expect(await listStoredData(services)).toEqual(NO_DATA);
});

test('the caches are cleared', async () => {
  const { services, adapters } = await createWithData();
  const clearCache = jest.spyOn(adapters.files, 'clearCache');

  await services.dataDeletion.deleteAll();

  expect(clearCache).toHaveBeenCalled();
});

test('the server is asked to delete the account', async () => {
  const { services, backend } = await createWithData();

  await services.dataDeletion.deleteAll();

  expect(backend.listRequests('DELETE /me')).toMatchObject([{ token: 'guest-token' }]);
});

test('the next launch completes a deletion that a kill interrupted', async () => {
  const { services, adapters } = await createWithData();
  jest.spyOn(adapters.files, 'deletePath').mockRejectedValueOnce(new Error('Killed'));
  await expect(services.dataDeletion.deleteAll()).rejects.toThrow('Killed');

  const relaunchedServices = await createServices(adapters);

  await relaunchedServices.pendingDeletions.sendDue();
  expect(await listStoredData(relaunchedServices)).toEqual(NO_DATA);
});

test('a call that is rejected during the deletion creates no new guest', async () => {
  const { services, adapters, backend } = await createWithData();
  backend.failOnce('GET /usage', new BackendError(401, 'unauthorized'));
  adapters.files.clearCache = () => services.api.getUsage().catch(() => undefined);

  await services.dataDeletion.deleteAll();

  expect(backend.listRequests('POST /auth/guest')).toEqual([]);
});

test('offline, the server request survives a relaunch and precedes the next sign-in', async () => {
  const { services, adapters, backend } = await createWithData();
  adapters.network.setState({ isOnline: false });
  await services.dataDeletion.deleteAll();
  adapters.network.setState({ isOnline: true });

  await (await createServices(adapters)).auth.signInAsGuest();

  expect(backend.requests.slice(-2).map(({ route }) => route)).toEqual(['DELETE /me', 'POST /auth/guest']);
});

test('a guest whose deletion failed is deleted before a new guest signs in', async () => {
  const { services, backend } = await createWithData();
  backend.failOnce('DELETE /me', new BackendError(500, 'internal_error'));
  await services.dataDeletion.deleteAll();

  await services.auth.signInAsGuest();

  expect(backend.requests.slice(-2).map(({ route }) => route)).toEqual(['DELETE /me', 'POST /auth/guest']);
});

test('an account with an expired token is deleted by its next sign-in, which leaves the user signed out', async () => {
  const { services, backend } = await createTestServices();
  await services.auth.signInWithLink('token');
  services.session.markExpired();
  backend.failOnce('DELETE /me', new BackendError(401, 'unauthorized'));
  await services.dataDeletion.deleteAll();

  await expect(services.auth.signInWithLink('token')).resolves.toBe('accountDeleted');

  expect(backend.requests.at(-1)).toMatchObject({ route: 'DELETE /me', token: 'account-token' });
  expect(services.session.store.getState().user).toBeNull();
});

describe('when a user signs in after a deletion that failed', () => {
  async function signInAfterFailedDeletion() {
    const device = await createWithData();
    const { services, adapters, backend } = device;
    jest.spyOn(adapters.files, 'deletePath').mockRejectedValueOnce(new Error('The file is busy.'));
    await expect(services.dataDeletion.deleteAll()).rejects.toThrow('The file is busy.');
    await services.auth.signInWithLink('token');
    await services.items.insert(createTestItem({ id: 'new-item', userId: backend.state.user.id }));
    return device;
  }

  test('the next launch keeps the new library', async () => {
    const { services } = await createTestServices(await signInAfterFailedDeletion());

    expect(services.items.get('new-item')).toMatchObject({ isDeleted: false });
  });

  test('a second deletion deletes the new account', async () => {
    const { services, backend } = await signInAfterFailedDeletion();

    await services.dataDeletion.deleteAll();

    expect(backend.listRequests('DELETE /me').at(-1)).toMatchObject({ token: 'account-token' });
  });
});
