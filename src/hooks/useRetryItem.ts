import { hasErrorCode } from '@/lib/appError';
import { getChargeMinutes } from '@/lib/time';

import { useOpenPaywall } from './useOpenPaywall';
import { useServices } from './useServices';

/** Returns a function that retries a failed item. While minutes are the cause, it opens the Paywall first. */
export function useRetryItem(): (itemId: string) => void {
  const { adapters, items, pipeline } = useServices();
  const openPaywall = useOpenPaywall();

  return function retryItem(itemId) {
    pipeline.retry(itemId).catch((error: unknown) => {
      const item = items.get(itemId);
      if (item && hasErrorCode(error, 'minutes_exhausted')) {
        openPaywall({ kind: 'minutes', requiredMinutes: getChargeMinutes(item.durationSec) }, () => retryItem(itemId));
      } else {
        adapters.logError(`Item ${itemId} was not retried.`, error);
      }
    });
  };
}
