import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useIsPro(): boolean {
  return useStore(useServices().entitlement.store, (state) => state.isPro);
}
