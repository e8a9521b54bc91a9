import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { toFailure } from '@/lib/appError';
import type { PhotoAccess, PhotoVideo } from '@/types/adapters/media';
import type { Failure } from '@/types/errors';

import { useServices } from './useServices';

const PAGE_SIZE = 60;

export interface PhotoVideos {
  access: PhotoAccess;
  /** Null while loading. */
  videos: PhotoVideo[] | null;
  failure: Failure | null;
  reload(): void;
  loadMore(): void;
  selectMore(): void;
  openSettings(): void;
}

export interface PhotoSelection {
  select(video: PhotoVideo): void;
  /** The video that is being opened, or that failed to open. */
  video: PhotoVideo | null;
  isPending: boolean;
  /** From 0 to 1 while the video downloads from the cloud, and otherwise null. */
  downloadFraction: number | null;
  failure: Failure | null;
  cancel(): void;
}

/** Asks for access on first use, and reads it again when the user returns from the system settings. */
export function usePhotoVideos(): PhotoVideos {
  const { appState, openAppSettings, photoLibrary } = useServices().adapters;
  const accessQuery = useQuery({
    queryKey: ['photoAccess'],
    async queryFn() {
      const access = await photoLibrary.getAccess();
      return access === 'undetermined' ? photoLibrary.requestAccess() : access;
    },
    gcTime: 0,
  });
  const { data: access = 'undetermined', refetch: refetchAccess } = accessQuery;
  const videosQuery = useInfiniteQuery({
    queryKey: ['photoVideos', access],
    queryFn: ({ pageParam }) => photoLibrary.listVideos(pageParam, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    enabled: access === 'granted' || access === 'limited',
    gcTime: 0,
  });
  const selectMore = useMutation({ mutationFn: photoLibrary.selectMoreVideos, onSuccess: () => videosQuery.refetch() });

  useEffect(() => {
    if (access !== 'denied') return undefined;
    return appState.subscribe(({ isActive }) => isActive && void refetchAccess());
  }, [access, appState, refetchAccess]);

  const error = accessQuery.error ?? videosQuery.error;
  return {
    access,
    videos: videosQuery.data?.pages.flat() ?? null,
    failure: error && toFailure(error),
    reload: () => void (accessQuery.error ? refetchAccess() : videosQuery.refetch()),
    loadMore: () => void (videosQuery.hasNextPage && videosQuery.fetchNextPage({ cancelRefetch: false })),
    selectMore: () => selectMore.mutate(),
    openSettings: () => void openAppSettings(),
  };
}

/** Resolves a video to a file, from the cloud if needed, and continues in the Import sheet. */
export function usePhotoSelection(): PhotoSelection {
  const { adapters, importer } = useServices();
  const [downloadFraction, setDownloadFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const { mutate, reset, variables, isPending, error } = useMutation({
    async mutationFn(video: PhotoVideo) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setDownloadFraction(null);
      const isInCloud = await adapters.photoLibrary.isInCloud(video.id);
      const onProgress = (fraction: number): void => {
        if (isInCloud && !signal.aborted) setDownloadFraction(fraction);
      };
      onProgress(0);
      return adapters.photoLibrary.getVideoUri(video.id, { onProgress, signal });
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    select: (video) =>
      mutate(video, {
        onSuccess(uri) {
          importer.setSource({ kind: 'photo', file: { uri, name: video.name } });
          router.dismissTo('/import');
        },
      }),
    video: variables ?? null,
    isPending,
    downloadFraction: isPending ? downloadFraction : null,
    failure: error && toFailure(error),
    cancel() {
      reset();
      controllerRef.current?.abort();
    },
  };
}
