import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/types/store';

import type { SessionService, User } from '../core/session';

export interface EntitlementState {
  isPro: boolean;
  /** The time at which Pro ends unless it is renewed. Null for a free user. */
  expiresAt: number | null;
}

/** The plan that the server last reported. Pro holds offline until it expires. */
export interface EntitlementService {
  store: ReadonlyStore<EntitlementState>;
  /** Applies an expiry that has passed, with no request. */
  recompute(): void;
}

export function createEntitlementService(session: SessionService): EntitlementService {
  const computeState = (): EntitlementState => computeEntitlement(session.store.getState().user, Date.now());
  const store = createStore(computeState);
  const recompute = (): void => store.setState(computeState());
  session.store.subscribe(recompute);
  return { store, recompute };
}

function computeEntitlement(user: User | null, now: number): EntitlementState {
  const expiresAt = user?.proExpiresAt ? Date.parse(user.proExpiresAt) : null;
  const isPro = user?.plan === 'pro' && (expiresAt === null || expiresAt > now);
  return { isPro, expiresAt: isPro ? expiresAt : null };
}
