import { AppError } from '@/lib/appError';
import type { IncomingShare, MediaAdapters, PhotoAccess, PhotoLibrary, PhotoVideo } from '@/types/adapters/media';

import { waitUntilReleased, type PreviewEnvironment } from '../previewEnvironment';
import { showFilePicker } from './filePicker';
import { fetchBlob } from './fileStore';

const SAMPLES = [
  { fileName: 'coral-reefs', name: 'Why coral reefs bleach.mp4', durationMs: 690_000 },
  { fileName: 'supply-and-demand', name: 'Supply and demand.mp4', durationMs: 100_000 },
];
const THUMBNAIL_WIDTH = 640;
const HELD_DOWNLOAD_FRACTION = 0.4;

declare global {
  interface Window {
    /** Acts as a share from another app. */
    previewShare(share: IncomingShare): void;
    /** More videos for the photo library. The `id` of each is its URL. */
    previewPhotoVideos?: PhotoVideo[];
  }
}

export function createPreviewMediaAdapters(environment: PreviewEnvironment): MediaAdapters {
  const sampleVideos = SAMPLES.map(({ fileName, name, durationMs }) => {
    const url = `${environment.apiUrl}/samples/${fileName}`;
    return { id: `${url}.mp4`, name, durationMs, thumbnailUri: `${url}.jpg` };
  });
  const shareListeners = new Set<(share: IncomingShare) => void>();
  window.previewShare = (share) => shareListeners.forEach((listener) => listener(share));

  return {
    pickMediaFile: () => showFilePicker(sampleVideos.map(({ id, name }) => ({ uri: id, name }))),
    photoLibrary: createPhotoLibrary(environment, sampleVideos),
    createThumbnail,
    subscribeToShares(listener) {
      shareListeners.add(listener);
      return () => void shareListeners.delete(listener);
    },
  };
}

/** Options: `photoAccess`, `photoAccessAfterRequest`, `isPhotoLibraryEmpty`, `arePhotosInCloud` and `isCloudDownloadHeld`. */
function createPhotoLibrary(environment: PreviewEnvironment, sampleVideos: PhotoVideo[]): PhotoLibrary {
  const { options } = environment;
  const getAccess = async (): Promise<PhotoAccess> => (options.getState().photoAccess ?? 'undetermined') as PhotoAccess;
  const isInCloud = async (): Promise<boolean> => options.getState().arePhotosInCloud === true;
  return {
    getAccess,
    requestAccess() {
      options.setState({ photoAccess: options.getState().photoAccessAfterRequest ?? 'granted' });
      return getAccess();
    },
    selectMoreVideos: async () => undefined,
    async listVideos(offset, limit) {
      const videos = options.getState().isPhotoLibraryEmpty
        ? []
        : [...(window.previewPhotoVideos ?? []), ...sampleVideos];
      return videos.slice(offset, offset + limit);
    },
    isInCloud,
    async getVideoUri(videoId, { onProgress }) {
      onProgress(HELD_DOWNLOAD_FRACTION);
      await waitUntilReleased(environment, 'isCloudDownloadHeld');
      if ((await isInCloud()) && !options.getState().isOnline) {
        throw new AppError('cloud_download_failed', `${videoId} is in the cloud and isOnline is false.`);
      }
      return videoId;
    },
  };
}

async function createThumbnail(videoUri: string, positionMs: number): Promise<string | null> {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(await fetchBlob(videoUri));
  const hasFrame = await new Promise<boolean>((resolve) => {
    video.onloadedmetadata = () => (video.currentTime = positionMs / 1000);
    video.onseeked = () => resolve(video.videoWidth > 0);
    video.onerror = () => resolve(false);
  });
  if (!hasFrame) return null;
  const canvas = new OffscreenCanvas(THUMBNAIL_WIDTH, (THUMBNAIL_WIDTH * video.videoHeight) / video.videoWidth);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  URL.revokeObjectURL(video.src);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
