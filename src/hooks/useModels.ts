import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ModelsState } from '@/services/speech/models/modelService';
import type { DownloadableQuality, Quality } from '@/types/model';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const SIZES_STALE_TIME_MS = 60 * 60 * 1000;

export interface ModelActions {
  download(quality: DownloadableQuality): void;
  activate(quality: Quality): void;
  delete(quality: DownloadableQuality): void;
}

/** Refreshes the sizes from the server. Until that succeeds, the last known sizes are shown. */
export function useModels(): ModelsState {
  const { models } = useServices();
  useQuery({
    queryKey: ['modelSizes'],
    queryFn: () => models.refreshSizes().then(() => null),
    enabled: useIsOnline(),
    staleTime: SIZES_STALE_TIME_MS,
  });
  return useStore(models.store);
}

export function useModelActions(): ModelActions {
  const { models } = useServices();
  return {
    download: useMutation({ mutationFn: models.download }).mutate,
    activate: useMutation({ mutationFn: models.activate }).mutate,
    delete: useMutation({ mutationFn: models.delete }).mutate,
  };
}
