import { useEffect, useEffectEvent } from 'react';

import { getChargeMinutes } from '@/lib/time';
import type { Item } from '@/types/item';

import { useRetryItem } from './useRetryItem';
import { useServices } from './useServices';

/**
 * Opens the Paywall when the server has refused an item's first charge, unless the minutes are available again.
 * An item that has a transcript stays readable and opens it only on Retry.
 */
export function usePaywallOnRefusedCharge(item: Item): void {
  const { usage } = useServices();
  const retryItem = useRetryItem();
  const isRefused = item.failure?.code === 'minutes_exhausted' && item.transcriptVersion === 0;

  const openPaywallIfOverLimit = useEffectEvent(() => {
    // Over the limit, a retry opens the Paywall and continues after an upgrade.
    if (!usage.canCharge(getChargeMinutes(item.durationSec))) retryItem(item.id);
  });

  useEffect(() => {
    if (isRefused) openPaywallIfOverLimit();
  }, [isRefused]);
}
