import { keepPreviousData, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { toFailure } from '@/lib/appError';
import { DOWNLOADABLE_QUALITIES } from '@/services/speech/models/modelCatalog';
import type { Failure } from '@/types/errors';
import type { Item } from '@/types/item';

import { useLibraryItems } from './useLibraryItems';
import { useServices } from './useServices';

export interface StoredRecording {
  item: Item;
  bytes: number;
}

export interface StorageUsage {
  /** The items that have a media file, largest first. */
  recordings: StoredRecording[];
  modelBytes: number;
  /** Recordings and downloaded models. */
  usedBytes: number;
  freeBytes: number;
}

/** `usage` is null while the files are measured. */
export function useStorageUsage(): { usage: StorageUsage | null; failure: Failure | null; reload(): void } {
  const { adapters, library, models } = useServices();
  const modelBytes = useStore(models.store, (state) =>
    DOWNLOADABLE_QUALITIES.map((quality) => state[quality]).reduce(
      (sum, model) => sum + (model.status === 'installed' ? model.bytes : model.receivedBytes),
      0,
    ),
  );
  const items = useLibraryItems().filter((item) => item.mediaPath !== null);
  const { data, error, refetch } = useQuery({
    queryKey: ['storageUsage', items.map((item) => item.id)],
    queryFn: () => Promise.all([library.measureStorage(), adapters.files.getFreeBytes()]),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const status = { failure: error && toFailure(error), reload: () => void refetch() };
  if (!data) return { ...status, usage: null };

  const [bytesByItemId, freeBytes] = data;
  const recordings = items
    .map((item) => ({ item, bytes: bytesByItemId.get(item.id) ?? 0 }))
    .filter(({ bytes }) => bytes > 0)
    .sort((first, second) => second.bytes - first.bytes);
  const usedBytes = recordings.reduce((sum, { bytes }) => sum + bytes, modelBytes);
  return { ...status, usage: { recordings, modelBytes, usedBytes, freeBytes } };
}

export function useRemoveMedia(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useServices().library.removeMedia });
}
