import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { foldQuery } from '@/lib/searchText';
import {
  groupByPeriod,
  rankSearchResults,
  type LibraryEntry,
  type SearchResult,
} from '@/services/library/libraryEntries';
import type { Item } from '@/types/item';

import { useServices } from './useServices';
import { useUser } from './useUser';

export interface LibrarySearch {
  /** The query that `results` belong to. It is behind the typed one while a search runs. */
  query: string;
  results: SearchResult[];
}

/** Returns the signed-in user's items, newest first. */
export function useLibraryItems(): Item[] {
  const userId = useUser()?.id;
  const itemsById = useStore(useServices().items.store, (state) => state.itemsById);
  return useMemo(
    () =>
      Object.values(itemsById)
        .filter((item) => item.userId === userId && !item.isDeleted)
        .sort((first, second) => second.createdAt - first.createdAt),
    [itemsById, userId],
  );
}

/** Groups by date again whenever the app returns to the foreground, because the day may have changed. */
export function useLibraryEntries(items: Item[]): LibraryEntry[] {
  const { appState } = useServices().adapters;
  const [now, setNow] = useState(Date.now);
  useEffect(() => appState.subscribe(() => setNow(Date.now())), [appState]);
  return useMemo(() => groupByPeriod(items, now), [items, now]);
}

/** Returns null for a blank query and until its first results arrive. If the transcripts cannot be read, titles still match. */
export function useLibrarySearch(items: Item[], query: string): LibrarySearch | null {
  const { library, segments } = useServices();
  const revisionsByItemId = useStore(segments.store, (state) => state.revisionsByItemId);
  const { data, isError } = useQuery({
    queryKey: ['librarySearch', query, revisionsByItemId],
    queryFn: async ({ signal }) => ({ query, matchesByItemId: await library.findLibraryMatches(query, signal) }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return useMemo(() => {
    const search = isError ? { query, matchesByItemId: new Map() } : data;
    if (!search || foldQuery(query) === '' || foldQuery(search.query) === '') return null;
    return { query: search.query, results: rankSearchResults(items, search.query, search.matchesByItemId) };
  }, [data, isError, items, query]);
}

export function usePreloadTranscripts(): () => void {
  return useServices().library.preloadTranscripts;
}

export function usePendingItemDeletionCount(): number {
  const { store } = useServices().pendingDeletions;
  return useStore(store, ({ deletions }) => deletions.filter(({ kind }) => kind === 'item').length);
}
