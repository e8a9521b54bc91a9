import { useStore } from 'zustand';

import type { ItemProgress } from '@/services/library/progress';

import { useServices } from './useServices';

/** Returns null while the item's current step has no measurable progress. */
export function useItemProgress(itemId: string): ItemProgress | null {
  return useStore(useServices().pipeline.store, (state) => state.progressByItemId[itemId] ?? null);
}
