import { createStore, type StoreApi } from 'zustand/vanilla';

export const ITEM_TABS = ['summary', 'transcript', 'quiz'] as const;
export type ItemTab = (typeof ITEM_TABS)[number];

/** What the user has chosen on an item's screens. */
export interface ItemViewState {
  /** Null follows the item's status. */
  chosenTab: ItemTab | null;
  /** Null selects a stored summary. */
  chosenLang: string | null;
  isPlayerCompact: boolean;
  transcriptQuery: string;
  /** The unsent question, which outlives the chat screen. */
  chatDraft: string;
}

export type ItemViewStore = StoreApi<ItemViewState>;

export function createItemViewStore(): ItemViewStore {
  return createStore<ItemViewState>(() => ({
    chosenTab: null,
    chosenLang: null,
    isPlayerCompact: false,
    transcriptQuery: '',
    chatDraft: '',
  }));
}
