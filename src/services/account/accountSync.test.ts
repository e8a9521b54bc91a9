import { createTestServices } from '@test/createTestServices';

let stopServices;

/** Returns once the synchronization at launch has ended. */
async function launch(previousLaunch) {
  const device = await createTestServices(previousLaunch);
  stopServices = device.services.startAccountServices();
  await runPendingWork();
  return { ...device, isPro: () => device.services.entitlement.store.getState().isPro };
}

function runPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

afterEach(() => {
  stopServices();
  jest.useRealTimers();
});

test('a kill between payment and verification gives Pro at the next launch', async () => {
  const firstLaunch = await createTestServices();
  await firstLaunch.adapters.storeBilling.purchase('yearly', 'user-id');

  const { isPro } = await launch(firstLaunch);

  expect(isPro()).toBe(true);
});

test('a pending payment gives Pro when the store approves it', async () => {
  const { adapters, isPro } = await launch();

  adapters.storeBilling.completePayment('monthly');
  await runPendingWork();

  expect(isPro()).toBe(true);
});

test('a renewal that the server has not heard of gives Pro at the next launch', async () => {
  const firstLaunch = await createTestServices();
  const { state } = firstLaunch.backend;
  await firstLaunch.services.billing.purchase('monthly');
  jest.setSystemTime(Date.parse(state.user.proExpiresAt));
  state.user = { ...state.user, plan: 'free', proExpiresAt: undefined };

  const { isPro } = await launch(firstLaunch);

  expect(isPro()).toBe(true);
});

test('Pro holds offline until it expires', async () => {
  const firstLaunch = await createTestServices();
  await firstLaunch.services.billing.purchase('monthly');
  firstLaunch.adapters.network.setState({ isOnline: false });
  const { backend, isPro } = await launch(firstLaunch);

  await jest.advanceTimersByTimeAsync(Date.parse(backend.state.user.proExpiresAt) - Date.now() - 1);
  const wasProBeforeExpiry = isPro();
  await jest.advanceTimersByTimeAsync(1);

  expect([wasProBeforeExpiry, isPro()]).toEqual([true, false]);
});

test('the meter resets at midnight while offline', async () => {
  const { services, adapters } = await launch();
  await services.usage.charge({ itemId: 'item-1', attempt: 1, minutes: 60 });
  adapters.network.setState({ isOnline: false });

  await jest.advanceTimersByTimeAsync(services.usage.store.getState().resetsAt - Date.now());

  expect(services.usage.store.getState().minutesUsed).toBe(0);
});

test('a charge stored offline is sent on reconnect', async () => {
  const { services, adapters, backend } = await launch();
  adapters.network.setState({ isOnline: false });
  await services.usage.charge({ itemId: 'item-1', attempt: 1, minutes: 12 });

  adapters.network.setState({ isOnline: true });
  await runPendingWork();

  expect(backend.state.usage.minutesUsed).toBe(12);
});

test('a return to the foreground reads minutes used on another device', async () => {
  const { services, adapters, backend } = await launch();
  adapters.appState.setState({ isActive: false });
  backend.state.usage.minutesUsed = 30;

  adapters.appState.setState({ isActive: true });
  await runPendingWork();

  expect(services.usage.store.getState().minutesUsed).toBe(30);
});

test('a deletion made offline is sent on reconnect while signed out', async () => {
  const { services, adapters, backend } = await launch();
  adapters.network.setState({ isOnline: false });
  await services.dataDeletion.deleteAll();

  adapters.network.setState({ isOnline: true });
  await runPendingWork();

  expect(backend.requests.at(-1)).toMatchObject({ route: 'DELETE /me', token: 'guest-token' });
});
