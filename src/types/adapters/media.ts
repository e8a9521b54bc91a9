import type { Unsubscribe } from '../store';

export interface PickedFile {
  uri: string;
  /** The display name, with its extension if it has one. */
  name: string;
}

export type PhotoAccess = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PhotoVideo {
  id: string;
  name: string;
  durationMs: number;
  /** A source that expo-image can render. */
  thumbnailUri: string;
}

export interface VideoRequestOptions {
  /** Reports a download from the cloud, from 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export interface PhotoLibrary {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Lets a user with limited access change the selection. Resolves when the system picker closes. */
  selectMoreVideos(): Promise<void>;
  /** Lists videos, newest first. */
  listVideos(offset: number, limit: number): Promise<PhotoVideo[]>;
  isInCloud(videoId: string): Promise<boolean>;
  /** Downloads a video that is only in the cloud. Throws `cloud_download_failed`, `not_enough_storage` or `cancelled`. */
  getVideoUri(videoId: string, options: VideoRequestOptions): Promise<string>;
}

export type IncomingShare = { kind: 'text'; text: string } | { kind: 'file'; file: PickedFile };

export interface MediaAdapters {
  /** Resolves to null when the user cancels. */
  pickMediaFile(): Promise<PickedFile | null>;
  photoLibrary: PhotoLibrary;
  /** Returns the URI of a temporary JPEG of the frame at `positionMs`, or null when it cannot be decoded. */
  createThumbnail(videoUri: string, positionMs: number): Promise<string | null>;
  /** Delivers each share from another app once, including the one that launched Dogear. */
  subscribeToShares(listener: (share: IncomingShare) => void): Unsubscribe;
}
