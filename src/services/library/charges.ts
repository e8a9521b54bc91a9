import { getChargeMinutes } from '@/lib/time';

import type { LibraryDependencies } from './dependencies';

/** Keeps an item's `chargeState` and the server's count in step. Each function is safe to repeat after a kill. */
export interface ItemCharges {
  openCharge(itemId: string): Promise<void>;
  /** Refunds the current attempt if `chargeState` is `refundDue`. */
  sendDueRefund(itemId: string): Promise<void>;
}

export function createItemCharges({ items, usage }: LibraryDependencies): ItemCharges {
  return {
    async sendDueRefund(itemId) {
      const item = items.get(itemId);
      if (item?.chargeState !== 'refundDue') return;
      await usage.refund({ itemId, attempt: item.chargeAttempt });
      await items.update(itemId, { chargeState: 'none', chargeAttempt: item.chargeAttempt + 1 });
    },
    async openCharge(itemId) {
      const item = items.get(itemId);
      if (!item || item.chargeState === 'open') return;
      await items.update(itemId, { chargeState: 'requested' });
      // After a timeout or a kill the same attempt is sent again, and the server applies it once.
      await usage.charge({ itemId, minutes: getChargeMinutes(item.durationSec), attempt: item.chargeAttempt });
      await items.update(itemId, { chargeState: 'open' });
    },
  };
}
