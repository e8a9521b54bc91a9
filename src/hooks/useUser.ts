import { useStore } from 'zustand';

import type { User } from '@/services/core/session';

import { useServices } from './useServices';

/** Returns null when signed out. */
export function useUser(): User | null {
  return useStore(useServices().session.store, (state) => state.user);
}
