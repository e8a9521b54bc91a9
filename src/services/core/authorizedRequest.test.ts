import { BackendError } from '@test/backend/state';
import { createTestItem } from '@test/createTestItem';
import { createTestServices } from '@test/createTestServices';

/** The server accepts only `backend.state.token`, which no longer matches the device's token. */
async function createWithExpiredToken({ isGuest }) {
  const device = await createTestServices();
  const { services, backend } = device;
  const user = { ...backend.state.user, isGuest };
  await services.session.save({ token: 'expired-token', user, expiresAt: '2020-01-01T00:00:00Z' });
  await services.items.insert(createTestItem());
  backend.routes['GET /usage'] = () => {
    if (backend.requests.at(-1)?.token !== backend.state.token) throw new BackendError(401, 'unauthorized');
    return backend.state.usage;
  };
  return device;
}

test("a guest's call succeeds after its token has expired", async () => {
  const { services } = await createWithExpiredToken({ isGuest: true });

  await expect(services.api.getUsage()).resolves.toMatchObject({ minutesLimit: 60 });
});

test('parallel calls of a guest share one renewal', async () => {
  const { services, backend } = await createWithExpiredToken({ isGuest: true });

  await Promise.all([services.api.getUsage(), services.api.getUsage(), services.api.getUsage()]);

  expect(backend.listRequests('POST /auth/guest')).toHaveLength(1);
});

test('a guest keeps the library when the renewal returns another guest', async () => {
  const { services, backend } = await createWithExpiredToken({ isGuest: true });
  backend.state.user = { ...backend.state.user, id: 'new-guest' };

  await services.api.getUsage();

  expect(services.items.listByUser('new-guest')).toHaveLength(1);
});

test("an account's expired token marks the session as expired", async () => {
  const { services } = await createWithExpiredToken({ isGuest: false });

  await expect(services.api.getUsage()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(services.session.store.getState().isExpired).toBe(true);
});

test("an account's expired token keeps the user and the library", async () => {
  const { services } = await createWithExpiredToken({ isGuest: false });

  await services.api.getUsage().catch(() => undefined);

  expect(services.items.listByUser(services.session.getUserId())).toHaveLength(1);
});
