import * as MediaLibrary from 'expo-media-library';

import type { PhotoAccess, PhotoLibrary } from '@/types/adapters/media';
import type { SystemAdapters } from '@/types/adapters/system';

import { exportVideo } from './videoExport';

const IS_WRITE_ONLY = false;

export function createPhotoLibrary(platform: SystemAdapters['platform']): PhotoLibrary {
  return {
    getAccess: async () => toPhotoAccess(await MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, ['video'])),
    requestAccess: async () => toPhotoAccess(await MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, ['video'])),
    async selectMoreVideos() {
      await MediaLibrary.presentPermissionsPicker(['video']);
      if (platform === 'ios') await waitForLibraryChange();
    },
    async listVideos(offset, limit) {
      const assets = await new MediaLibrary.Query()
        .eq(MediaLibrary.AssetField.MEDIA_TYPE, MediaLibrary.MediaType.VIDEO)
        .orderBy({ key: MediaLibrary.AssetField.CREATION_TIME, ascending: false })
        .offset(offset)
        .limit(limit)
        .exeForMetadata();
      // An ID is a `ph://` or `content://` URI, and expo-image renders a frame of either.
      return assets.map(({ id, filename, duration }) => ({
        id,
        name: filename ?? '',
        durationMs: duration ?? 0,
        thumbnailUri: id,
      }));
    },
    isInCloud: async (videoId) => platform === 'ios' && new MediaLibrary.Asset(videoId).getIsInCloud(),
    getVideoUri: (videoId, options) =>
      platform === 'ios' ? exportVideo(videoId, options) : new MediaLibrary.Asset(videoId).getUri(),
  };
}

function toPhotoAccess({ status, accessPrivileges }: MediaLibrary.PermissionResponse): PhotoAccess {
  return accessPrivileges === 'limited' ? 'limited' : status;
}

/** On iOS `presentPermissionsPicker` resolves as the picker opens, and only a changed selection is reported. */
function waitForLibraryChange(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = MediaLibrary.addListener(() => {
      subscription.remove();
      resolve();
    });
  });
}
