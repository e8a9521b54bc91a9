import { AppError, throwIfAborted } from '@/lib/appError';
import type { VideoRequestOptions } from '@/types/adapters/media';

import { getVideoExportModule } from '../../../modules/video-export';
import { getCacheFile } from '../cacheDirectories';
import { requireFreeBytes } from '../storage/fileAccess';

/**
 * Copies a video of the iOS photo library into the cache. expo-media-library's `getUri` reports no progress, cannot be
 * cancelled, ignores edits, and returns a path outside the sandbox that is not always readable.
 */
export async function exportVideo(videoId: string, { onProgress, signal }: VideoRequestOptions): Promise<string> {
  throwIfAborted(signal);
  const nativeModule = getVideoExportModule();
  // The thumbnail's player needs an extension, and AVFoundation opens MP4 content under this one too.
  const file = getCacheFile('photos', `${Date.now()}.mov`);
  file.create();
  const subscription = nativeModule.addListener('onProgress', ({ fraction }) => onProgress(fraction));
  const cancelExport = (): void => void nativeModule.cancelExport();
  signal.addEventListener('abort', cancelExport);
  let isComplete = false;
  try {
    await nativeModule.exportVideo(videoId.replace('ph://', ''), file.uri);
    isComplete = true;
    return file.uri;
  } catch (error) {
    throwIfAborted(signal);
    requireFreeBytes(0, error);
    throw new AppError('cloud_download_failed', `Video ${videoId} could not be exported.`, { cause: error });
  } finally {
    subscription.remove();
    signal.removeEventListener('abort', cancelExport);
    if (!isComplete) file.delete();
  }
}
