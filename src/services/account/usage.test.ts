import { BackendError } from '@test/backend/state';
import { createTestItem } from '@test/createTestItem';
import { createTestServices } from '@test/createTestServices';

const CHARGE = { itemId: 'item-1', attempt: 1, minutes: 12 };

async function createWithUsage(minutesUsed, { isOnline = true } = {}) {
  const device = await createTestServices();
  device.backend.state.usage.minutesUsed = minutesUsed;
  await device.services.items.insert(createTestItem());
  await device.services.usage.refresh();
  const setOnline = (value) => device.adapters.network.setState({ isOnline: value });
  setOnline(isOnline);
  const { usage } = device.services;
  return { ...device, usage, setOnline, getMinutesUsed: () => usage.store.getState().minutesUsed };
}

afterEach(() => jest.restoreAllMocks());

describe('online', () => {
  test('a charge that reaches exactly 60 minutes is accepted', async () => {
    const { usage, getMinutesUsed } = await createWithUsage(48);

    await usage.charge(CHARGE);

    expect(getMinutesUsed()).toBe(60);
  });

  test("a refused charge updates the meter to the server's count", async () => {
    const { usage, backend, getMinutesUsed } = await createWithUsage(0);
    backend.state.usage.minutesUsed = 55;

    await expect(usage.charge(CHARGE)).rejects.toMatchObject({ code: 'minutes_exhausted' });

    expect(getMinutesUsed()).toBe(55);
  });

  test('a refused charge ends a Pro that the server no longer grants', async () => {
    const { services, usage, backend } = await createWithUsage(55);
    await services.billing.purchase('monthly');
    backend.state.user = { ...backend.state.user, plan: 'free', proExpiresAt: undefined };

    await expect(usage.charge(CHARGE)).rejects.toMatchObject({ code: 'minutes_exhausted' });

    expect(services.entitlement.store.getState().isPro).toBe(false);
  });

  test('a charge that times out is not recorded', async () => {
    const { usage, backend, getMinutesUsed } = await createWithUsage(0);
    backend.failOnce('POST /usage/charge', 'timeout');

    await expect(usage.charge(CHARGE)).rejects.toMatchObject({ code: 'timeout' });

    expect(getMinutesUsed()).toBe(0);
  });

  test('a refund that the server fails is sent with the next refresh', async () => {
    const { usage, backend } = await createWithUsage(0);
    await usage.charge(CHARGE);
    backend.failOnce('POST /usage/refund', new BackendError(500, 'internal_error'));
    await usage.refund(CHARGE);

    await usage.refresh();

    expect(backend.state.usage.minutesUsed).toBe(0);
  });

  test('a refund of a final charge leaves the minutes used', async () => {
    const { usage, backend, getMinutesUsed } = await createWithUsage(0);
    await usage.charge(CHARGE);
    backend.state.charges[0].state = 'final';

    await usage.refund(CHARGE);

    expect(getMinutesUsed()).toBe(12);
  });
});

describe.each([true, false])('with isOnline %s', (isOnline) => {
  test('exactly 12 of 40 parallel 5-minute charges succeed', async () => {
    const { usage } = await createWithUsage(0, { isOnline });

    const results = await Promise.allSettled(
      Array.from({ length: 40 }, (_, index) => usage.charge({ itemId: `item-${index}`, attempt: 1, minutes: 5 })),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(12);
  });

  test('the same charge counts once', async () => {
    const { usage, getMinutesUsed } = await createWithUsage(0, { isOnline });

    await Promise.all([usage.charge(CHARGE), usage.charge(CHARGE)]);

    expect(getMinutesUsed()).toBe(12);
  });

  test('the same refund counts once', async () => {
    const { usage, setOnline, getMinutesUsed } = await createWithUsage(20);
    await usage.charge(CHARGE);
    setOnline(isOnline);

    await Promise.all([usage.refund(CHARGE), usage.refund(CHARGE)]);

    expect(getMinutesUsed()).toBe(20);
  });

  test('Pro is charged past the limit', async () => {
    const { services, usage, setOnline, getMinutesUsed } = await createWithUsage(55);
    await services.billing.purchase('monthly');
    setOnline(isOnline);

    await usage.charge({ ...CHARGE, minutes: 90 });

    expect(getMinutesUsed()).toBe(145);
  });
});

describe('offline', () => {
  test('a charge past the last known count is refused', async () => {
    const { usage } = await createWithUsage(49, { isOnline: false });

    await expect(usage.charge(CHARGE)).rejects.toMatchObject({ code: 'minutes_exhausted' });
  });

  test('a charge is in the meter after a relaunch', async () => {
    const firstLaunch = await createWithUsage(20, { isOnline: false });
    await firstLaunch.usage.charge(CHARGE);

    const { services } = await createTestServices(firstLaunch);

    expect(services.usage.store.getState().minutesUsed).toBe(32);
  });

  test('a charge that the server confirmed before a relaunch is not counted again', async () => {
    const firstLaunch = await createWithUsage(48);
    await firstLaunch.usage.charge(CHARGE);
    firstLaunch.setOnline(false);
    const { services } = await createTestServices(firstLaunch);

    await services.usage.charge(CHARGE);

    expect(services.usage.store.getState().minutesUsed).toBe(60);
  });

  test('settling a stored charge fails', async () => {
    const { usage } = await createWithUsage(0, { isOnline: false });
    await usage.charge(CHARGE);

    await expect(usage.settleCharge('item-1')).rejects.toMatchObject({ code: 'offline' });
  });

  test("a refund after midnight leaves today's count unchanged", async () => {
    const { usage, backend, setOnline, getMinutesUsed } = await createWithUsage(0);
    await usage.charge(CHARGE);
    Object.assign(backend.state.usage, { minutesUsed: 30, resetsAt: '2100-01-01T00:00:00Z' });
    await usage.refresh();
    setOnline(false);

    await usage.refund(CHARGE);

    expect(getMinutesUsed()).toBe(30);
  });

  test("a charge of another user's item is not sent", async () => {
    const { services, usage, backend, setOnline } = await createWithUsage(0, { isOnline: false });
    await usage.charge(CHARGE);
    await services.items.update('item-1', { userId: 'other-user' });
    setOnline(true);

    await usage.refresh();

    expect(backend.state.charges).toEqual([]);
  });
});

describe('a stored charge that gets 402', () => {
  async function createWithRefusedCharge() {
    const device = await createWithUsage(0, { isOnline: false });
    await device.usage.charge(CHARGE);
    device.backend.state.usage.minutesUsed = 55;
    device.setOnline(true);
    await device.usage.refresh();
    return device;
  }

  test('fails to settle', async () => {
    const { usage } = await createWithRefusedCharge();

    await expect(usage.settleCharge('item-1')).rejects.toMatchObject({ code: 'minutes_exhausted' });
  });

  test('settles after a purchase', async () => {
    const { services, usage, backend } = await createWithRefusedCharge();
    await services.billing.purchase('monthly');

    await usage.settleCharge('item-1');

    expect(backend.state.charges).toMatchObject([CHARGE]);
  });

  test("does not take the next day's minutes in the background", async () => {
    const { usage, backend, getMinutesUsed } = await createWithRefusedCharge();
    backend.state.usage.minutesUsed = 0;

    await usage.refresh();

    expect(getMinutesUsed()).toBe(0);
  });
});

describe('with the clock', () => {
  test.each([23, 25])("a %i-hour day resets at the server's time and not before", async (dayHours) => {
    const { usage, backend, getMinutesUsed } = await createWithUsage(60);
    const resetsAt = Date.now() + dayHours * 3_600_000;
    usage.applyServerUsage({ ...backend.state.usage, resetsAt: new Date(resetsAt).toISOString() });

    const minutesUsedByTime = [resetsAt - 1, resetsAt].map((now) => {
      jest.spyOn(Date, 'now').mockReturnValue(now);
      usage.recompute();
      return getMinutesUsed();
    });

    expect(minutesUsedByTime).toEqual([60, 0]);
  });

  test("a clock that is set ahead keeps the server's count", async () => {
    const { usage, getMinutesUsed } = await createWithUsage(60);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 48 * 3_600_000);

    await usage.refresh();

    expect(getMinutesUsed()).toBe(60);
  });
});
