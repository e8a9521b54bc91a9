import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Plan, PlanId, StoreBilling, StoreReceipt } from '@/types/adapters/account';

const PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '$5.99', price: 5.99, currencyCode: 'USD' },
  { id: 'yearly', displayPrice: '$39.99', price: 39.99, currencyCode: 'USD' },
];

/** The store account. It outlives a relaunch of the app. */
export interface FakeStoreState {
  isAvailable: boolean;
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
  /** Null is the free entitlement. */
  receipt: StoreReceipt | null;
  isFinished: boolean;
  isManagementOpen: boolean;
}

export interface FakeStoreBilling extends StoreBilling {
  state: StoreApi<FakeStoreState>;
  /** Completes a payment outside `purchase`, as a renewal or an approved pending payment does. */
  completePayment(planId: PlanId): void;
}

export function createFakeStoreBilling(): FakeStoreBilling {
  const state = createStore<FakeStoreState>(() => ({
    isAvailable: true,
    purchaseOutcome: 'purchased',
    receipt: null,
    isFinished: false,
    isManagementOpen: false,
  }));
  const listeners = new Set<() => void>();

  function readState(): FakeStoreState {
    if (!state.getState().isAvailable) throw new Error('The fake store is unavailable.');
    return state.getState();
  }

  function recordPayment(planId: PlanId): StoreReceipt {
    const transactionId = Math.random().toString(36).slice(2);
    const receipt = { transactionId, payload: `dev-receipt:${planId}:${transactionId}` };
    state.setState({ receipt, isFinished: false });
    return receipt;
  }

  return {
    state,
    completePayment(planId) {
      recordPayment(planId);
      listeners.forEach((listener) => listener());
    },
    async getPlans() {
      readState();
      return PLANS;
    },
    async purchase(planId) {
      const status = readState().purchaseOutcome;
      if (status === 'failed') throw new Error('The fake store declined the payment.');
      return status === 'purchased' ? { status, receipt: recordPayment(planId) } : { status };
    },
    restore: async () => readState().receipt,
    getReceipt: async () => readState().receipt,
    async listUnfinishedReceipts() {
      const { receipt, isFinished } = readState();
      return receipt && !isFinished ? [receipt] : [];
    },
    finishTransaction: async () => state.setState({ isFinished: true }),
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSubscriptionManagement: async () => state.setState({ isManagementOpen: true }),
  };
}
