import { getDocumentAsync } from 'expo-document-picker';

import type { MediaAdapters, PickedFile } from '@/types/adapters/media';
import type { SystemAdapters } from '@/types/adapters/system';

import { createShareSubscription } from './incomingShares';
import { createPhotoLibrary } from './photoLibrary';
import { createThumbnail } from './thumbnail';

/** Android providers report `application/octet-stream` for media without an extension. On iOS it matches any file. */
const PICKER_TYPES: Record<SystemAdapters['platform'], string[]> = {
  android: ['audio/*', 'video/*', 'application/octet-stream'],
  ios: ['audio/*', 'video/*'],
};

export function createDeviceMediaAdapters(system: SystemAdapters): MediaAdapters {
  /** The picker's copy is needed: a `content://` URI can be a stream without random access. */
  async function pickMediaFile(): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ type: PICKER_TYPES[system.platform], copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  }

  async function tryCreateThumbnail(videoUri: string, positionMs: number): Promise<string | null> {
    try {
      // On Android, expo-video opens the URI as a path without decoding it.
      return await createThumbnail(system.platform === 'android' ? decodeURIComponent(videoUri) : videoUri, positionMs);
    } catch (error) {
      system.logError(`The frame at ${positionMs} ms could not be decoded.`, error);
      return null;
    }
  }

  return {
    pickMediaFile,
    photoLibrary: createPhotoLibrary(system.platform),
    createThumbnail: tryCreateThumbnail,
    subscribeToShares: createShareSubscription(system),
  };
}
