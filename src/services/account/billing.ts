import { AppError, hasErrorCode } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import type { Plan, PlanId, StoreReceipt } from '@/types/adapters/account';

import type { CoreServices } from '../core';

import type { EntitlementService } from './entitlement';

/** `unverified` is paid, and its receipt is sent again at the next launch or reconnect. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'unverified';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled';

export interface BillingService {
  /** Returns at least one plan, the yearly one first. */
  getPlans(): Promise<Plan[]>;
  /** Restores an active subscription instead of buying. Rejects only when nothing was paid, or with `receipt_invalid`. */
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** Moves the store account's subscription to the signed-in user. */
  restore(): Promise<RestoreOutcome>;
  /** Submits the receipts that the server has not seen, then reads the plan. */
  refreshPlan(): Promise<void>;
}

export function createBillingService(
  { adapters, api, session }: CoreServices,
  entitlement: EntitlementService,
): BillingService {
  const { storeBilling } = adapters;
  // One exchange with the server at a time, so that an older plan never replaces a newer one.
  const enqueue = createSerialQueue();

  /** Returns whether the user has Pro. The transaction stays unfinished until the server has judged its receipt. */
  async function submitReceipt({ transactionId, payload }: StoreReceipt): Promise<boolean> {
    try {
      await session.updateUser(() => api.submitReceipt({ platform: adapters.platform, receipt: payload }));
    } catch (error) {
      if (!hasErrorCode(error, 'receipt_invalid')) throw error;
    }
    await storeBilling.finishTransaction(transactionId);
    return entitlement.store.getState().isPro;
  }

  /** A finished receipt is sent only after an expiry. Sent at every launch, it would take Pro from another account. */
  async function listReceiptsToSubmit(): Promise<StoreReceipt[]> {
    const unfinishedReceipts = await storeBilling.listUnfinishedReceipts();
    const hasExpired = session.store.getState().user?.plan === 'pro' && !entitlement.store.getState().isPro;
    if (unfinishedReceipts.length > 0 || !hasExpired) return unfinishedReceipts;
    const renewedReceipt = await storeBilling.getReceipt();
    return renewedReceipt ? [renewedReceipt] : [];
  }

  async function refreshPlan(): Promise<void> {
    const receipts = await listReceiptsToSubmit().catch((error: unknown) => {
      adapters.logError('The store did not list its transactions.', error);
      return [];
    });
    for (const receipt of receipts) await submitReceipt(receipt);
    await session.updateUser(api.getCurrentUser);
  }

  async function verifyPurchase(receipt: StoreReceipt): Promise<PurchaseOutcome> {
    const isPro = await enqueue(() => submitReceipt(receipt)).catch((error: unknown) => {
      adapters.logError(`Transaction ${receipt.transactionId} was paid and not verified.`, error);
      return null;
    });
    if (isPro === null) return 'unverified';
    if (!isPro) throw new AppError('receipt_invalid', `Transaction ${receipt.transactionId} does not grant Pro.`);
    return 'purchased';
  }

  return {
    async getPlans() {
      const plans = await storeBilling.getPlans();
      if (plans.length === 0) throw new AppError('not_found', 'The store returned no plans.');
      return [...plans].sort((first, second) => second.price - first.price);
    },
    async purchase(planId) {
      // No payment starts while the server cannot verify it, or when the user already has Pro.
      await enqueue(refreshPlan);
      if (entitlement.store.getState().isPro) return 'purchased';
      // Google Play would sell the second plan beside a subscription that another account holds, and bill both.
      const activeReceipt = await storeBilling.getReceipt();
      if (activeReceipt && (await enqueue(() => submitReceipt(activeReceipt)))) return 'purchased';
      const result = await storeBilling.purchase(planId, session.getUserId());
      return result.status === 'purchased' ? verifyPurchase(result.receipt) : result.status;
    },
    async restore() {
      await enqueue(refreshPlan);
      try {
        const receipt = await storeBilling.restore();
        if (receipt) await enqueue(() => submitReceipt(receipt));
      } catch (error) {
        if (hasErrorCode(error, 'cancelled')) return 'cancelled';
        throw error;
      }
      return entitlement.store.getState().isPro ? 'restored' : 'nothingToRestore';
    },
    refreshPlan: () => enqueue(refreshPlan),
  };
}
