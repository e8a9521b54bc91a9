import { createFakeAccountAdapters, createFakeIdentityProvider } from '@test/fakes/account';
import type { FakeStoreBilling, FakeStoreState } from '@test/fakes/storeBilling';
import type { AccountAdapters, StoreBilling } from '@/types/adapters/account';

import { waitUntilReleased, type PreviewEnvironment } from '../previewEnvironment';
import { FakeAd } from './accountAd';

const STORE_ACCOUNT_KEY = 'preview-store-account';

/**
 * Options: `identityEmail`, `hasFakeAd`, `isStoreUnavailable`, `isStoreHeld` and `purchaseOutcome` (purchased,
 * pending, cancelled or failed). Changing `purchaseOutcome` from pending to purchased approves the payment.
 */
export function createPreviewAccountAdapters(environment: PreviewEnvironment): AccountAdapters {
  const { options } = environment;
  const adapters = createFakeAccountAdapters();
  const provider = createFakeIdentityProvider(() => String(options.getState().identityEmail ?? 'user@example.org'));
  return {
    ...adapters,
    identityProviders:
      options.getState().platform === 'ios' ? { apple: provider, google: provider } : { google: provider },
    storeBilling: connectStoreBilling(adapters.storeBilling, environment),
    AdContent: options.getState().hasFakeAd ? FakeAd : null,
  };
}

function connectStoreBilling(billing: FakeStoreBilling, environment: PreviewEnvironment): StoreBilling {
  const { options } = environment;

  function applyOptions(): void {
    const { isStoreUnavailable, purchaseOutcome = 'purchased' } = options.getState();
    billing.state.setState({
      isAvailable: !isStoreUnavailable,
      purchaseOutcome: purchaseOutcome as FakeStoreState['purchaseOutcome'],
    });
  }

  billing.state.setState(JSON.parse(localStorage.getItem(STORE_ACCOUNT_KEY) ?? '{}'));
  billing.state.subscribe((state) => localStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(state)));
  applyOptions();
  options.subscribe((current, previous) => {
    applyOptions();
    const isApproved = previous.purchaseOutcome === 'pending' && current.purchaseOutcome === 'purchased';
    if (isApproved) billing.completePayment('yearly');
  });

  return {
    ...billing,
    getPlans: () => waitUntilReleased(environment, 'isStoreHeld').then(billing.getPlans),
    purchase: (planId, userId) =>
      waitUntilReleased(environment, 'isStoreHeld').then(() => billing.purchase(planId, userId)),
  };
}
