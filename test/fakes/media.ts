import { AppError } from '@/lib/appError';
import type { IncomingShare, MediaAdapters, PhotoAccess, PhotoVideo, PickedFile } from '@/types/adapters/media';

export interface FakePhotoVideo extends PhotoVideo {
  /** Null makes the cloud download fail. */
  uri: string | null;
  isInCloud: boolean;
}

export interface FakeMediaAdapters extends MediaAdapters {
  /** What the user has, and how the user responds to system dialogs. */
  mediaSources: {
    pickedFile: PickedFile | null;
    photoAccess: PhotoAccess;
    photoAccessAfterRequest: PhotoAccess;
    photoVideos: FakePhotoVideo[];
  };
  deliverShare(share: IncomingShare): void;
}

export function createFakeMediaAdapters(): FakeMediaAdapters {
  const shareListeners = new Set<(share: IncomingShare) => void>();
  const sources: FakeMediaAdapters['mediaSources'] = {
    pickedFile: null,
    photoAccess: 'undetermined',
    photoAccessAfterRequest: 'granted',
    photoVideos: [],
  };
  const findVideo = (videoId: string): FakePhotoVideo | undefined =>
    sources.photoVideos.find(({ id }) => id === videoId);

  return {
    mediaSources: sources,
    deliverShare: (share) => shareListeners.forEach((listener) => listener(share)),
    pickMediaFile: async () => sources.pickedFile,
    photoLibrary: {
      getAccess: async () => sources.photoAccess,
      requestAccess: async () => (sources.photoAccess = sources.photoAccessAfterRequest),
      selectMoreVideos: async () => undefined,
      listVideos: async (offset, limit) => sources.photoVideos.slice(offset, offset + limit),
      isInCloud: async (videoId) => findVideo(videoId)?.isInCloud ?? false,
      async getVideoUri(videoId) {
        const uri = findVideo(videoId)?.uri;
        if (!uri) throw new AppError('cloud_download_failed', `Video ${videoId} has no uri.`);
        return uri;
      },
    },
    createThumbnail: async () => null,
    subscribeToShares(listener) {
      shareListeners.add(listener);
      return () => void shareListeners.delete(listener);
    },
  };
}
