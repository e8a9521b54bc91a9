import { useStore } from 'zustand';

import type { Item } from '@/types/item';

import { useServices } from './useServices';
import { useUser } from './useUser';

/** Returns null when the item is deleted or belongs to another user. */
export function useItem(itemId: string): Item | null {
  const userId = useUser()?.id;
  const item = useStore(useServices().items.store, (state) => state.itemsById[itemId]);
  return item && item.userId === userId && !item.isDeleted ? item : null;
}
