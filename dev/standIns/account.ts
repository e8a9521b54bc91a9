import { createFakeAccountAdapters, createFakeIdentityProvider } from '@test/fakes/account';
import type { FakeStoreBilling, FakeStoreState } from '@test/fakes/storeBilling';
import type { AccountAdapters, StoreBilling } from '@/types/adapters/account';

import type { PreviewEnvironment } from '../previewEnvironment';

const STORE_ACCOUNT_KEY = 'preview-store-account';

/**
 * Options: `identityEmail`; `purchaseOutcome` (purchased, pending, cancelled, failed); `isStoreUnavailable`;
 * `isStorePaused`, which delays plans and purchases while it is true. Changing `purchaseOutcome` from pending to
 * purchased approves the payment.
 */
export function createPreviewAccountAdapters({ options }: PreviewEnvironment): AccountAdapters {
  const adapters = createFakeAccountAdapters();
  const provider = createFakeIdentityProvider(() => String(options.getState().identityEmail ?? 'user@example.org'));
  return {
    ...adapters,
    get identityProviders() {
      return options.getState().platform === 'ios' ? { apple: provider, google: provider } : { google: provider };
    },
    storeBilling: connectStoreBilling(adapters.storeBilling, options),
  };
}

function connectStoreBilling(billing: FakeStoreBilling, options: PreviewEnvironment['options']): StoreBilling {
  function applyOptions(): void {
    const { isStoreUnavailable, purchaseOutcome = 'purchased' } = options.getState();
    billing.state.setState({
      isAvailable: !isStoreUnavailable,
      purchaseOutcome: purchaseOutcome as FakeStoreState['purchaseOutcome'],
    });
  }

  async function waitUntilResumed(): Promise<void> {
    while (options.getState().isStorePaused) {
      await new Promise<void>((resolve) => {
        const unsubscribe = options.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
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
    getPlans: () => waitUntilResumed().then(billing.getPlans),
    purchase: (planId, userId) => waitUntilResumed().then(() => billing.purchase(planId, userId)),
  };
}
