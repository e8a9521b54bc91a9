import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/types/store';

import type { EntitlementService } from './entitlement';

export type PaywallTrigger =
  { kind: 'minutes'; requiredMinutes: number } | { kind: 'captions' } | { kind: 'ads' } | { kind: 'settings' };

export interface PaywallRequest {
  trigger: PaywallTrigger;
  /** The action that the limit blocked. */
  onUpgrade?: () => void;
}

/** Passes the trigger and the blocked action to the Paywall route, whose parameters cannot hold a function. */
export interface PaywallService {
  store: ReadonlyStore<{ request: PaywallRequest | null }>;
  open(request: PaywallRequest): void;
  /** Runs the blocked action, once, if the user now has Pro. */
  close(): void;
}

export function createPaywallService(entitlement: EntitlementService): PaywallService {
  const store = createStore<{ request: PaywallRequest | null }>(() => ({ request: null }));
  return {
    store,
    open: (request) => store.setState({ request }),
    close() {
      const { request } = store.getState();
      store.setState({ request: null });
      if (entitlement.store.getState().isPro) request?.onUpgrade?.();
    },
  };
}
