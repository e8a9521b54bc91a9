import { hasErrorCode, toFailure } from '@/lib/appError';
import { getChargeMinutes } from '@/lib/time';

import { useFailureText } from './useFailureText';
import { useOpenPaywall } from './useOpenPaywall';
import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';

/** Returns a function that retries a failed item. While minutes are the cause, it opens the Paywall first. */
export function useRetryItem(): (itemId: string) => void {
  const { items, pipeline } = useServices();
  const openPaywall = useOpenPaywall();
  const showSnackbar = useShowSnackbar();
  const getFailureText = useFailureText();

  return function retryItem(itemId) {
    pipeline.retry(itemId).catch((error: unknown) => {
      const item = items.get(itemId);
      if (item && hasErrorCode(error, 'minutes_exhausted')) {
        openPaywall({ kind: 'minutes', requiredMinutes: getChargeMinutes(item.durationSec) }, () => retryItem(itemId));
      } else {
        showSnackbar({ text: getFailureText(toFailure(error)).title });
      }
    });
  };
}
