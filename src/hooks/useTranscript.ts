import { keepPreviousData, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { buildSearchIndex, searchTranscript, type SearchResult } from '@/services/notes/transcriptSearch';
import type { Segment } from '@/types/item';

import { useServices } from './useServices';

/** Returns undefined until the first read. It updates as segments are transcribed or edited. */
export function useTranscript(itemId: string): Segment[] | undefined {
  const { segments } = useServices();
  const revision = useStore(segments.store, (state) => state.revisionsByItemId[itemId] ?? 0);
  return useQuery({
    queryKey: ['segments', itemId, revision],
    queryFn: () => segments.list(itemId),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  }).data;
}

export function useEditSegment(itemId: string, segmentId: number): UseMutationResult<void, Error, string> {
  const { editSegment } = useServices();
  return useMutation({ mutationFn: (text) => editSegment(itemId, segmentId, text) });
}

/** Returns null for a blank query. `isExpected` builds the index ahead of the first keystroke. */
export function useTranscriptSearch(segments: Segment[], query: string, isExpected: boolean): SearchResult | null {
  const isSearching = query.trim() !== '';
  // Opening a transcript does not pay for the index.
  const needsIndex = isSearching || isExpected;
  const index = useMemo(
    () => (needsIndex ? buildSearchIndex(segments.map(({ text }) => text)) : null),
    [segments, needsIndex],
  );
  return useMemo(() => (index && isSearching ? searchTranscript(index, query) : null), [index, isSearching, query]);
}
