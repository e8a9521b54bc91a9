import { router } from 'expo-router';
import { useCallback } from 'react';

import type { PaywallTrigger } from '@/services/account/paywall';

import { useServices } from './useServices';

/** `onUpgrade` runs after the Paywall has closed, if the user then has Pro. */
export function useOpenPaywall(): (trigger: PaywallTrigger, onUpgrade?: () => void) => void {
  const { paywall } = useServices();
  return useCallback(
    (trigger, onUpgrade) => {
      paywall.open({ trigger, onUpgrade });
      router.navigate('/paywall');
    },
    [paywall],
  );
}
