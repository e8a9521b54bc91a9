import { BackendError } from '@test/backend/state';
import { createTestServices } from '@test/createTestServices';

const ITEM_DELETION = { kind: 'item', id: 'item-1' } as const;
const UNAUTHORIZED = new BackendError(401, 'unauthorized');
const SERVER_FAILURE = new BackendError(503, 'service_unavailable');
const PAST = '2020-01-01T00:00:00Z';
const FUTURE = '2100-01-01T00:00:00Z';

async function createWithUser({ isGuest, expiresAt }) {
  const device = await createTestServices();
  const user = { ...device.backend.state.user, isGuest };
  await device.services.session.save({ token: 'old-token', user, expiresAt });
  return { ...device, user, pendingDeletions: device.services.pendingDeletions };
}

test('a pending deletion is sent before the next call', async () => {
  const { services, backend } = await createTestServices();
  await services.pendingDeletions.add(ITEM_DELETION, 'token');

  await services.api.getUsage();

  expect(backend.requests.map(({ route }) => route)).toEqual(['DELETE /items/{id}', 'GET /usage']);
});

test('a pending deletion is sent with its own token after a relaunch', async () => {
  const firstLaunch = await createTestServices();
  await firstLaunch.services.pendingDeletions.add({ kind: 'account', id: 'user-1' }, 'old-token');
  const { services, backend } = await createTestServices(firstLaunch);

  await services.pendingDeletions.sendDue();

  expect(backend.listRequests('DELETE /me')).toMatchObject([{ token: 'old-token' }]);
});

describe('when the server fails a deletion', () => {
  async function createWithFailingDeletion() {
    const device = await createTestServices();
    await device.services.pendingDeletions.add(ITEM_DELETION, 'token');
    device.backend.failOnce('DELETE /items/{id}', SERVER_FAILURE);
    return device;
  }

  test('the deletion stays pending', async () => {
    const { services } = await createWithFailingDeletion();

    await services.pendingDeletions.sendDue();

    expect(services.pendingDeletions.store.getState().deletions).toEqual([ITEM_DELETION]);
  });

  test('the next call still succeeds', async () => {
    const { services } = await createWithFailingDeletion();

    await expect(services.api.getUsage()).resolves.toMatchObject({ minutesUsed: 0 });
  });

  test('a later deletion is still sent', async () => {
    const { services, backend } = await createWithFailingDeletion();
    await services.pendingDeletions.add({ kind: 'item', id: 'item-2' }, 'token');

    await services.pendingDeletions.sendDue();

    expect(backend.listRequests('DELETE /items/{id}').map(({ itemId }) => itemId)).toEqual(['item-1', 'item-2']);
  });

  test('calls in the next 30 seconds do not repeat it', async () => {
    const { services, backend } = await createWithFailingDeletion();

    await services.api.getUsage();
    await services.api.getUsage();

    expect(backend.listRequests('DELETE /items/{id}')).toHaveLength(1);
  });

  test('a call after 30 seconds repeats it', async () => {
    const { services } = await createWithFailingDeletion();
    await services.api.getUsage();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

    await services.api.getUsage();

    clock.mockRestore();
    expect(services.pendingDeletions.store.getState().deletions).toEqual([]);
  });
});

describe('when the stored token is rejected', () => {
  test("a guest's item is deleted with the token of the account that the guest signed in to", async () => {
    const { services, backend, user } = await createWithUser({ isGuest: true, expiresAt: FUTURE });
    await services.pendingDeletions.add(ITEM_DELETION, 'old-token');
    await services.session.save({ token: 'new-token', user: { ...user, id: 'account' }, expiresAt: FUTURE });
    backend.failOnce('DELETE /items/{id}', UNAUTHORIZED);

    await services.pendingDeletions.sendDue();

    expect(backend.listRequests('DELETE /items/{id}').map(({ token }) => token)).toEqual(['old-token', 'new-token']);
  });

  test("an account's item stays pending while another user is signed in", async () => {
    const { services, backend, user, pendingDeletions } = await createWithUser({ isGuest: false, expiresAt: PAST });
    await pendingDeletions.add(ITEM_DELETION, 'old-token');
    await services.session.save({ token: 'other-token', user: { ...user, id: 'other' }, expiresAt: FUTURE });
    backend.failOnce('DELETE /items/{id}', UNAUTHORIZED);

    await pendingDeletions.sendDue();

    expect(pendingDeletions.store.getState().deletions).toEqual([ITEM_DELETION]);
  });

  test('an expired guest is deleted with a token obtained by device ID', async () => {
    const { backend, user, pendingDeletions } = await createWithUser({ isGuest: true, expiresAt: PAST });
    await pendingDeletions.add({ kind: 'account', id: user.id }, 'old-token');
    backend.failOnce('DELETE /me', UNAUTHORIZED);

    await pendingDeletions.sendDue();

    expect(backend.listRequests('DELETE /me').map(({ token }) => token)).toEqual(['old-token', 'guest-token']);
  });

  test('an expired account waits for a sign-in', async () => {
    const { backend, user, pendingDeletions } = await createWithUser({ isGuest: false, expiresAt: PAST });
    await pendingDeletions.add({ kind: 'account', id: user.id }, 'old-token');
    backend.failOnce('DELETE /me', UNAUTHORIZED);

    await pendingDeletions.sendDue();

    expect(pendingDeletions.store.getState().isSignInRequired).toBe(true);
  });

  test('an account whose token was revoked before the first request waits for a sign-in', async () => {
    const { adapters, backend, user, pendingDeletions } = await createWithUser({ isGuest: false, expiresAt: FUTURE });
    await pendingDeletions.add({ kind: 'account', id: user.id }, 'old-token');
    adapters.network.setState({ isOnline: false });
    await pendingDeletions.sendDue();
    adapters.network.setState({ isOnline: true });
    backend.failOnce('DELETE /me', UNAUTHORIZED);

    await pendingDeletions.sendDue();

    expect(pendingDeletions.store.getState().isSignInRequired).toBe(true);
  });

  test.each([
    { email: 'user@example.org', isSignInRequired: false },
    { email: 'other@example.org', isSignInRequired: true },
  ])('after $email signs in to a new account, isSignInRequired is $isSignInRequired', async (expected) => {
    const { services, backend } = await createTestServices();
    const user = { ...backend.state.user, isGuest: false, email: 'user@example.org' };
    await services.session.save({ user, token: 'revoked-token', expiresAt: FUTURE });
    await services.pendingDeletions.add({ kind: 'account', id: user.id }, null);
    backend.failOnce('DELETE /me', UNAUTHORIZED);
    await services.pendingDeletions.sendDue();

    const newUser = { ...user, id: 'new-account', email: expected.email };
    await services.pendingDeletions.completeAccountDeletion({ user: newUser, token: 'new-token', expiresAt: FUTURE });

    expect(services.pendingDeletions.store.getState().isSignInRequired).toBe(expected.isSignInRequired);
    expect(backend.listRequests('DELETE /me')).toMatchObject([{ token: null }]);
  });

  test('an account counts as deleted when the response to an earlier request was lost', async () => {
    const firstLaunch = await createWithUser({ isGuest: false, expiresAt: FUTURE });
    await firstLaunch.pendingDeletions.add({ kind: 'account', id: firstLaunch.user.id }, 'old-token');
    firstLaunch.backend.failOnce('DELETE /me', 'timeout');
    await firstLaunch.pendingDeletions.sendDue();
    const { services, backend } = await createTestServices(firstLaunch);
    backend.failOnce('DELETE /me', UNAUTHORIZED);

    await services.pendingDeletions.sendDue();

    expect(services.pendingDeletions.store.getState()).toEqual({ deletions: [], isSignInRequired: false });
  });
});
