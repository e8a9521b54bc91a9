import { getChargeMinutes } from '@/lib/time';
import type { Item } from '@/types/item';

import type { LibraryDependencies } from './dependencies';

/** Keeps an item's `chargeState` and the server's count in step. Each function is safe to repeat after a kill. */
export interface ItemCharges {
  openCharge(itemId: string): Promise<void>;
  /** Refunds the current attempt if `chargeState` is `refundDue`. */
  sendDueRefund(itemId: string): Promise<void>;
}

/** Reading a link's subtitles makes its charge final on the server, even if the response is lost. */
export function canChargeBeFinal({ sourceType, mediaPath }: Item): boolean {
  return sourceType === 'link' && mediaPath === null;
}

export function createItemCharges({ items, usage }: LibraryDependencies): ItemCharges {
  return {
    async sendDueRefund(itemId) {
      const item = items.get(itemId);
      if (item?.chargeState !== 'refundDue') return;
      await usage.refund({ itemId, attempt: item.chargeAttempt });
      // The refund of a final charge is refused. Retry then sends the same attempt, which is not counted again.
      const chargeAttempt = canChargeBeFinal(item) ? item.chargeAttempt : item.chargeAttempt + 1;
      await items.update(itemId, { chargeState: 'none', chargeAttempt });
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
