import { createContext, useContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { selectInitialLang } from '@/services/notes/summaries';
import { createItemViewStore, type ItemTab, type ItemViewStore } from '@/stores/itemViewStore';
import { createPlayback, type Playback, type PlaybackState } from '@/stores/playback';
import type { Item } from '@/types/item';
import type { Summary } from '@/types/notes';

import { useSummaries } from './useNotes';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** The state that an item's tabs, chat and player share. */
export interface ItemScreen {
  item: Item;
  playback: Playback;
  viewStore: ItemViewStore;
}

export const ItemScreenContext = createContext<ItemScreen | null>(null);

export function useCreateItemScreen(item: Item): ItemScreen {
  const { adapters, items } = useServices();
  const [viewStore] = useState(createItemViewStore);
  const [playback] = useState(() =>
    createPlayback(item.playbackPositionMs, (playbackPositionMs) => {
      items
        .update(item.id, { playbackPositionMs })
        .catch((error: unknown) => adapters.logError(`The position of item ${item.id} was not stored.`, error));
    }),
  );
  return useMemo(() => ({ item, playback, viewStore }), [item, playback, viewStore]);
}

export function useItemScreen(): ItemScreen {
  const screen = useContext(ItemScreenContext);
  if (!screen) throw new Error('useItemScreen was called outside ItemScreenContext.');
  return screen;
}

export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useItemScreen().playback.store, selector);
}

/** Until the user chooses, the live transcript shows during processing and the summary after it. */
export function useActiveTab(): ItemTab {
  const { item, viewStore } = useItemScreen();
  const chosenTab = useStore(viewStore, (state) => state.chosenTab);
  return chosenTab ?? (item.status === 'ready' || item.status === 'summarizing' ? 'summary' : 'transcript');
}

export function useSelectedSummary(): { summaries: Summary[] | undefined; lang: string; summary: Summary | null } {
  const { item, viewStore } = useItemScreen();
  const { defaultLang } = useSettings();
  const summaries = useSummaries(item.id);
  const lang = useStore(viewStore, (state) => state.chosenLang) ?? selectInitialLang(summaries ?? [], defaultLang);
  return { summaries, lang, summary: summaries?.find((summary) => summary.lang === lang) ?? null };
}
