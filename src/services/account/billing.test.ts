import { BackendError } from '@test/backend/state';
import { createTestServices } from '@test/createTestServices';

const FINISHED_SUBSCRIPTION = { receipt: { transactionId: '1', payload: 'dev-receipt:yearly:1' }, isFinished: true };

async function createWithStore(storeState = {}) {
  const device = await createTestServices();
  const { storeBilling } = device.adapters;
  storeBilling.state.setState(storeState);
  const isPro = () => device.services.entitlement.store.getState().isPro;
  return { ...device, billing: device.services.billing, storeBilling, isPro };
}

afterEach(() => jest.restoreAllMocks());

describe('purchase', () => {
  test('gives Pro', async () => {
    const { billing, isPro } = await createWithStore();

    await billing.purchase('yearly');

    expect(isPro()).toBe(true);
  });

  test('finishes the transaction after the server has verified it', async () => {
    const { billing, storeBilling } = await createWithStore();

    await billing.purchase('yearly');

    await expect(storeBilling.listUnfinishedReceipts()).resolves.toEqual([]);
  });

  test.each(['pending', 'cancelled'])('grants nothing when it is %s', async (purchaseOutcome) => {
    const { billing, isPro } = await createWithStore({ purchaseOutcome });

    await expect(billing.purchase('yearly')).resolves.toBe(purchaseOutcome);

    expect(isPro()).toBe(false);
  });

  test('stays free when the server rejects the receipt', async () => {
    const { billing, backend, isPro } = await createWithStore();
    backend.failOnce('POST /billing/receipt', new BackendError(422, 'receipt_invalid'));

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'receipt_invalid' });

    expect(isPro()).toBe(false);
  });

  test('takes no payment while the server is unreachable', async () => {
    const { billing, backend, storeBilling } = await createWithStore();
    backend.failOnce('GET /me', 'unreachable');

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'offline' });

    await expect(storeBilling.getReceipt()).resolves.toBeNull();
  });

  test('takes no second payment after one that was not verified', async () => {
    const { billing, backend, storeBilling } = await createWithStore();
    const storePurchase = jest.spyOn(storeBilling, 'purchase');
    backend.failOnce('POST /billing/receipt', 'timeout');

    const outcomes = [await billing.purchase('yearly'), await billing.purchase('yearly')];

    expect(outcomes).toEqual(['unverified', 'purchased']);
    expect(storePurchase).toHaveBeenCalledTimes(1);
  });

  test('takes no payment when the store account already has a subscription', async () => {
    const { billing, storeBilling } = await createWithStore(FINISHED_SUBSCRIPTION);
    const storePurchase = jest.spyOn(storeBilling, 'purchase');

    await expect(billing.purchase('monthly')).resolves.toBe('purchased');

    expect(storePurchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test("gives Pro for the store account's subscription", async () => {
    const { billing } = await createWithStore(FINISHED_SUBSCRIPTION);

    await expect(billing.restore()).resolves.toBe('restored');
  });

  test('finds nothing without a subscription', async () => {
    const { billing } = await createWithStore();

    await expect(billing.restore()).resolves.toBe('nothingToRestore');
  });

  test('stays free with a forged receipt', async () => {
    const { billing } = await createWithStore({ receipt: { transactionId: '1', payload: 'forged' } });

    await expect(billing.restore()).resolves.toBe('nothingToRestore');
  });
});

describe('refreshPlan', () => {
  test('does not take a finished subscription from another account', async () => {
    const { billing, backend } = await createWithStore(FINISHED_SUBSCRIPTION);

    await billing.refreshPlan();

    expect(backend.listRequests('POST /billing/receipt')).toEqual([]);
  });

  test('submits the renewed receipt once Pro has expired', async () => {
    const { services, billing, backend, isPro } = await createWithStore();
    await billing.purchase('monthly');
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(backend.state.user.proExpiresAt));
    services.entitlement.recompute();

    await billing.refreshPlan();

    expect(isPro()).toBe(true);
  });

  test('ends Pro after a refund', async () => {
    const { billing, backend, isPro } = await createWithStore();
    await billing.purchase('monthly');
    backend.state.user = { ...backend.state.user, plan: 'free', proExpiresAt: undefined };

    await billing.refreshPlan();

    expect(isPro()).toBe(false);
  });

  test('reads the plan while the store is unavailable', async () => {
    const { billing, backend, isPro } = await createWithStore({ isAvailable: false });
    backend.state.user = { ...backend.state.user, plan: 'pro', proExpiresAt: '2100-01-01T00:00:00Z' };

    await billing.refreshPlan();

    expect(isPro()).toBe(true);
  });
});

describe('closing the Paywall', () => {
  test('continues the blocked action once after a purchase', async () => {
    const { services, billing } = await createWithStore();
    const onUpgrade = jest.fn();
    services.paywall.open({ trigger: { kind: 'captions' }, onUpgrade });
    await billing.purchase('monthly');

    services.paywall.close();
    services.paywall.close();

    expect(onUpgrade).toHaveBeenCalledTimes(1);
  });

  test('drops the blocked action without a purchase', async () => {
    const { services } = await createWithStore();
    const onUpgrade = jest.fn();
    services.paywall.open({ trigger: { kind: 'captions' }, onUpgrade });

    services.paywall.close();

    expect(onUpgrade).not.toHaveBeenCalled();
  });
});
