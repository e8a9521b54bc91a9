import { AppError, hasErrorCode } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import type { ApiSchemas } from '@/types/api';
import type { ReadonlyStore } from '@/types/store';

import type { CoreServices } from '../core';

import type { EntitlementService } from './entitlement';
import { loadUsageLedger, type ChargeKey } from './usageLedger';
import { getMinutesLeft, type ChargeRecord, type UsageState } from './usageState';

export interface Charge extends ChargeKey {
  minutes: number;
}

export interface UsageService {
  /** The server's last count, adjusted by the charges and refunds that it has not received yet. */
  store: ReadonlyStore<UsageState>;
  /** Applies a midnight that has passed, with no request. */
  recompute(): void;
  /** Sends the stored charges and refunds, then reads the server's count. */
  refresh(): Promise<void>;
  canCharge(minutes: number): boolean;
  /**
   * Idempotent by `itemId` and `attempt`. Offline, the charge is checked against the last count and stored.
   * Throws `minutes_exhausted` or `timeout`.
   */
  charge(charge: Charge): Promise<void>;
  /** Sends the item's stored charge, if it has one. Throws `minutes_exhausted` or `offline`. */
  settleCharge(itemId: string): Promise<void>;
  /** Never throws. A refund that cannot be sent is stored and sent later. */
  refund(key: ChargeKey): Promise<void>;
  applyServerUsage(apiUsage: ApiSchemas['Usage']): void;
  clear(): Promise<void>;
}

export async function createUsageService(
  { adapters, api, items, records, session }: CoreServices,
  entitlement: Pick<EntitlementService, 'store'>,
): Promise<UsageService> {
  const ledger = await loadUsageLedger(records);
  // One request at a time, so that an older count never replaces a newer one.
  const enqueue = createSerialQueue();

  function logUnlessOffline(error: unknown): void {
    if (!hasErrorCode(error, 'offline')) adapters.logError('The usage could not be synchronized.', error);
  }

  function canCharge(minutes: number): boolean {
    return entitlement.store.getState().isPro || minutes <= getMinutesLeft(ledger.store.getState());
  }

  /** The charges of another user's items wait until that user signs in again. */
  function listOwnCharges(status: ChargeRecord['status']): ChargeRecord[] {
    const userId = session.store.getState().user?.id;
    return ledger
      .listCharges()
      .filter((charge) => charge.status === status && (items.get(charge.itemId)?.userId ?? userId) === userId);
  }

  async function readServerUsage(): Promise<void> {
    await ledger.putServerUsage(await api.getUsage());
  }

  async function sendCharge({ itemId, attempt, minutes }: Charge): Promise<void> {
    const charge = { itemId, attempt, minutes };
    try {
      await ledger.putCharge({ ...charge, status: 'confirmed' }, await api.chargeMinutes(charge));
    } catch (error) {
      if (hasErrorCode(error, 'charge_refunded')) await ledger.deleteCharge(charge);
      if (hasErrorCode(error, 'minutes_exhausted')) {
        if (ledger.getCharge(charge)) await ledger.putCharge({ ...charge, status: 'refused' });
        await readServerUsage().catch(logUnlessOffline);
        // The server never refuses Pro, so the subscription was refunded or moved to another account.
        if (entitlement.store.getState().isPro) await session.updateUser(api.getCurrentUser).catch(logUnlessOffline);
      }
      throw error;
    }
  }

  async function sendRefunds(): Promise<void> {
    for (const { itemId, attempt } of listOwnCharges('refunding')) {
      const key = { itemId, attempt };
      try {
        await ledger.deleteCharge(key, await api.refundMinutes(key));
      } catch (error) {
        if (!hasErrorCode(error, 'charge_final', 'not_found', 'invalid_request')) throw error;
        await ledger.deleteCharge(key);
      }
    }
  }

  /** Refunds go first, because the charges accepted offline may depend on their minutes. */
  async function sendStoredChanges(): Promise<void> {
    await sendRefunds();
    for (const charge of listOwnCharges('unsent')) {
      await sendCharge(charge).catch((error: unknown) => {
        if (!hasErrorCode(error, 'minutes_exhausted', 'charge_refunded')) throw error;
      });
    }
  }

  async function applyCharge(charge: Charge): Promise<void> {
    const status = ledger.getCharge(charge)?.status;
    if (status === 'confirmed' || status === 'unsent') return;
    if (status === 'refunding') throw new AppError('charge_refunded', `Attempt ${charge.attempt} was refunded.`);
    try {
      await sendStoredChanges();
      await sendCharge(charge);
    } catch (error) {
      if (!hasErrorCode(error, 'offline')) throw error;
      ledger.publish();
      if (!canCharge(charge.minutes)) {
        throw new AppError('minutes_exhausted', `${charge.minutes} minutes exceed the last known allowance.`);
      }
      await ledger.putCharge({ ...charge, status: 'unsent' });
    }
  }

  async function settleCharge(itemId: string): Promise<void> {
    const charges = [...listOwnCharges('refused'), ...listOwnCharges('unsent')].filter(
      (charge) => charge.itemId === itemId,
    );
    if (charges.length === 0) return;
    await sendRefunds();
    for (const charge of charges) await sendCharge(charge);
  }

  /** The refund is sent even without a confirmed charge: the response to the charge may have been lost. */
  async function applyRefund({ itemId, attempt }: ChargeKey): Promise<void> {
    const minutes = ledger.getCharge({ itemId, attempt })?.minutes ?? 0;
    await ledger.putCharge({ itemId, attempt, minutes, status: 'refunding' });
    await sendRefunds();
  }

  for (const charge of ledger.listCharges()) {
    const isSettled = charge.status === 'confirmed' || charge.status === 'refused';
    if (isSettled && !items.get(charge.itemId)) await ledger.deleteCharge(charge);
  }

  return {
    store: ledger.store,
    recompute: ledger.publish,
    refresh: () => enqueue(() => sendStoredChanges().then(readServerUsage)),
    canCharge,
    charge: (charge) => enqueue(() => applyCharge(charge)),
    settleCharge: (itemId) => enqueue(() => settleCharge(itemId)),
    refund: (key) => enqueue(() => applyRefund(key)).catch(logUnlessOffline),
    applyServerUsage: (apiUsage) => void ledger.putServerUsage(apiUsage).catch(logUnlessOffline),
    clear: () => enqueue(ledger.clear),
  };
}
