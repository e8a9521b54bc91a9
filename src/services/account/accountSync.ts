import { hasErrorCode } from '@/lib/appError';
import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';

import type { AuthService } from './auth';
import type { BillingService } from './billing';
import type { EntitlementService } from './entitlement';
import type { UsageService } from './usage';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface Dependencies extends CoreServices {
  auth: AuthService;
  billing: BillingService;
  entitlement: EntitlementService;
  usage: UsageService;
}

/**
 * Synchronizes the token, plan, usage and pending deletions with the server: at launch, sign-in, reconnect, return
 * to the foreground, a store transaction, midnight and the expiry of Pro.
 */
export function startAccountSync(dependencies: Dependencies): Unsubscribe {
  const { adapters, auth, billing, entitlement, pendingDeletions, session, usage } = dependencies;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function sendRequests(): Promise<void> {
    await pendingDeletions.sendDue();
    // The plan goes first: a token refresh replaces the expired plan that calls for a renewed receipt, and a charge
    // stored offline may need Pro.
    for (const step of [billing.refreshPlan, auth.refreshTokenIfDue, usage.refresh]) {
      const { user, isExpired } = session.store.getState();
      if (!user || isExpired) return;
      await step().catch((error: unknown) => {
        if (!hasErrorCode(error, 'offline')) adapters.logError('The account could not be synchronized.', error);
      });
    }
  }

  function synchronize(): void {
    usage.recompute();
    entitlement.recompute();
    if (adapters.network.getState().isOnline) void sendRequests();
  }

  function scheduleNextChange(): void {
    const changesAt = Math.min(usage.store.getState().resetsAt, entitlement.store.getState().expiresAt ?? Infinity);
    clearTimeout(timer);
    timer = setTimeout(synchronize, Math.min(changesAt - Date.now(), MAX_TIMEOUT_MS));
  }

  const stopFunctions = [
    usage.store.subscribe(scheduleNextChange),
    entitlement.store.subscribe(scheduleNextChange),
    adapters.network.subscribe((state, previous) => state.isOnline && !previous.isOnline && synchronize()),
    adapters.appState.subscribe((state, previous) => state.isActive && !previous.isActive && synchronize()),
    adapters.storeBilling.subscribeToTransactions(synchronize),
    session.store.subscribe((state, previous) => {
      if (state.user?.id !== previous.user?.id || (previous.isExpired && !state.isExpired)) synchronize();
    }),
  ];
  synchronize();

  return () => {
    stopFunctions.forEach((stop) => stop());
    clearTimeout(timer);
  };
}
