import type { Failure } from './errors';

export const QUALITIES = ['fast', 'balanced', 'accurate'] as const;
export type Quality = (typeof QUALITIES)[number];

/** The model to recognize with. Fast is bundled with the app and has no `uri`. */
export interface ModelSource {
  quality: Quality;
  uri: string | null;
}

export type DownloadableQuality = Exclude<Quality, 'fast'>;

export interface ModelState {
  /** `paused` is an interrupted download, which continues from `receivedBytes`. */
  status: 'absent' | 'downloading' | 'paused' | 'verifying' | 'installed';
  bytes: number;
  receivedBytes: number;
  /** Why the last download stopped. */
  failure: Failure | null;
}
