import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/types/store';

import type { CoreServices } from '../core';

/** Only the latest deletion can be undone. One that is neither undone nor confirmed completes at the next start-up. */
export interface UndoableDeletion {
  undoStore: ReadonlyStore<{ itemId: string | null }>;
  /** Hides the item, and confirms the previous deletion. */
  deleteWithUndo(itemId: string): Promise<void>;
  undoDeletion(): Promise<void>;
  confirmDeletion(): Promise<void>;
}

export function createUndoableDeletion(
  { items }: CoreServices,
  deleteItem: (itemId: string) => Promise<void>,
): UndoableDeletion {
  const undoStore = createStore<{ itemId: string | null }>(() => ({ itemId: null }));

  function swapItemId(itemId: string | null): string | null {
    const previousItemId = undoStore.getState().itemId;
    undoStore.setState({ itemId });
    return previousItemId;
  }

  return {
    undoStore,
    async deleteWithUndo(itemId) {
      await items.update(itemId, { isDeleted: true });
      const previousItemId = swapItemId(itemId);
      if (previousItemId !== null && previousItemId !== itemId) await deleteItem(previousItemId);
    },
    async undoDeletion() {
      const itemId = swapItemId(null);
      if (itemId !== null) await items.update(itemId, { isDeleted: false });
    },
    async confirmDeletion() {
      const itemId = swapItemId(null);
      if (itemId !== null) await deleteItem(itemId);
    },
  };
}
