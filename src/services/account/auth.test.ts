import { BackendError } from '@test/backend/state';
import { createTestItem } from '@test/createTestItem';
import { createTestDevice, createTestServices } from '@test/createTestServices';

import { createServices } from '../createServices';

async function createGuestWithItems() {
  const device = await createTestServices();
  for (const id of ['item-1', 'item-2']) await device.services.items.insert(createTestItem({ id }));
  return device;
}

function listOwnItemIds(services) {
  return services.items.listByUser(services.session.getUserId()).map(({ id }) => id);
}

test('a guest sign-in sends the device ID and the time zone', async () => {
  const { adapters, backend } = createTestDevice();
  const { auth } = await createServices(adapters);

  await auth.signInAsGuest();

  expect(backend.listRequests('POST /auth/guest')[0].body).toEqual({ deviceId: 'test-device-id', timeZone: 'UTC' });
});

test.each([' User@Example.org ', 'user@example.org', 'USER@EXAMPLE.ORG\n'])(
  '%j is sent as one address',
  async (email) => {
    const { services, backend } = await createTestServices();

    await services.auth.sendSignInLink(email, 'de');

    expect(backend.listRequests('POST /auth/email')[0].body).toEqual({ email: 'user@example.org', uiLang: 'de' });
  },
);

test.each(["o'neil+notes@example.org", 'user@bücher.example'])('%j is accepted', async (email) => {
  const { services } = await createTestServices();

  await expect(services.auth.sendSignInLink(email, 'en')).resolves.toBe(email);
});

test.each(['', 'user', 'user@', 'user@example', 'a b@example.org', 'a@example.org,b@example.org'])(
  '%j is refused as an invalid address',
  async (email) => {
    const { services } = await createTestServices();

    await expect(services.auth.sendSignInLink(email, 'en')).rejects.toMatchObject({ code: 'invalid_email' });
  },
);

test('the recipient of a link is known after a relaunch, for a resend', async () => {
  const firstLaunch = await createTestServices();
  await firstLaunch.services.auth.sendSignInLink('user@example.org', 'en');

  const { services } = await createTestServices(firstLaunch);

  await expect(services.auth.getLinkRecipient()).resolves.toBe('user@example.org');
});

test('an expired link leaves the guest signed in', async () => {
  const { services, backend } = await createTestServices();
  backend.failOnce('POST /auth/verify', new BackendError(410, 'sign_in_link_expired'));

  await expect(services.auth.signInWithLink('token')).rejects.toMatchObject({ code: 'sign_in_link_expired' });

  expect(services.session.store.getState()).toMatchObject({ token: 'guest-token', isExpired: false });
});

test("a provider sign-in sends the provider's nonce with the guest's token", async () => {
  const { services, adapters, backend } = await createTestServices();
  const requestCredential = jest.spyOn(adapters.identityProviders.apple, 'requestCredential');

  await services.auth.signInWithProvider('apple');

  const nonce = requestCredential.mock.calls[0][0];
  expect(backend.listRequests('POST /auth/apple')).toMatchObject([{ token: 'guest-token', body: { nonce } }]);
});

test("a guest's expired token is renewed before a sign-in, so that the server can move the guest's data", async () => {
  const { services, backend } = await createTestServices();
  backend.state.token = 'renewed-token';
  backend.failOnce('GET /me', new BackendError(401, 'unauthorized'));

  await services.auth.signInWithLink('token');

  expect(backend.listRequests('POST /auth/verify')).toMatchObject([{ token: 'renewed-token' }]);
});

test('a guest who signs in keeps the library', async () => {
  const { services } = await createGuestWithItems();

  await services.auth.signInWithLink('token');

  expect(listOwnItemIds(services)).toEqual(['item-1', 'item-2']);
});

test('a kill while the items move is completed at the next launch', async () => {
  const firstLaunch = await createGuestWithItems();
  const { update } = firstLaunch.services.items;
  jest
    .spyOn(firstLaunch.services.items, 'update')
    .mockImplementationOnce(update)
    .mockRejectedValue(new Error('Killed'));
  await expect(firstLaunch.services.auth.signInWithLink('token')).rejects.toThrow('Killed');

  const { services } = await createTestServices(firstLaunch);

  expect(listOwnItemIds(services)).toEqual(['item-1', 'item-2']);
});

test("a kill after only the account's token was stored is completed by the next read of the user", async () => {
  const firstLaunch = await createGuestWithItems();
  const { token, user } = firstLaunch.backend.routes['POST /auth/verify']();
  await firstLaunch.adapters.secureStore.setValue('session-token', token);
  const { services } = await createTestServices(firstLaunch);

  await services.billing.refreshPlan();

  expect(services.items.listByUser(user.id)).toHaveLength(2);
});

test("after a sign-out, the next guest does not get the account's items", async () => {
  const { services, backend } = await createGuestWithItems();
  const guest = backend.state.user;
  await services.auth.signInWithLink('token');
  await services.auth.signOut();
  backend.state.user = guest;

  await services.auth.signInAsGuest();

  expect(listOwnItemIds(services)).toEqual([]);
});

test('a sign-out works offline', async () => {
  const { services, adapters } = await createTestServices();
  adapters.network.setState({ isOnline: false });

  await services.auth.signOut();

  expect(services.session.store.getState()).toMatchObject({ user: null, token: null });
});

test('a token refresh that answers after a sign-out does not sign the user in again', async () => {
  const { services, backend } = await createTestServices();
  const refreshSession = backend.routes['POST /auth/refresh'];
  backend.routes['POST /auth/refresh'] = () => services.auth.signOut().then(refreshSession);

  await services.auth.refreshTokenIfDue();

  expect(services.session.store.getState().user).toBeNull();
});

test('the token is refreshed once a day', async () => {
  const { services, backend } = await createTestServices();

  await services.auth.refreshTokenIfDue();
  await services.auth.refreshTokenIfDue();

  expect(backend.listRequests('POST /auth/refresh')).toHaveLength(1);
});
