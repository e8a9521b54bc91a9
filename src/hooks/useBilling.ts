import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PurchaseOutcome, RestoreOutcome } from '@/services/account/billing';
import type { PaywallTrigger } from '@/services/account/paywall';
import type { Plan, PlanId } from '@/types/adapters/account';

import { useServices } from './useServices';

export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery({ queryKey: ['plans'], queryFn: useServices().billing.getPlans, gcTime: 0 });
}

export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, PlanId> {
  const { billing } = useServices();
  return useMutation({ mutationFn: (planId) => billing.purchase(planId) });
}

export function useRestorePurchases(): UseMutationResult<RestoreOutcome, Error, void> {
  return useMutation({ mutationFn: useServices().billing.restore });
}

export function useProExpiry(): number | null {
  return useStore(useServices().entitlement.store, (state) => state.expiresAt);
}

/** For the Paywall screen. The blocked action runs when the screen unmounts, however it was closed. */
export function usePaywallTrigger(): PaywallTrigger {
  const { paywall } = useServices();
  const [request] = useState(() => paywall.store.getState().request);
  useEffect(() => paywall.close, [paywall]);
  return request?.trigger ?? { kind: 'settings' };
}
