import type { Item } from '@/types/item';

import { createBackendState } from './backend/state';

/** Returns a ready file item of the fake backend's guest. */
export function createTestItem(changes: Partial<Item> = {}): Item {
  return {
    id: 'item-1',
    userId: createBackendState().user.id,
    title: 'Why coral reefs bleach',
    sourceType: 'file',
    sourceUrl: null,
    mediaPath: 'items/item-1/media.mp4',
    thumbnailPath: null,
    mimeType: 'video/mp4',
    durationSec: 690,
    sourceLang: 'en',
    status: 'ready',
    failure: null,
    modelUsed: 'fast',
    transcriptSource: 'device',
    transcriptVersion: 1,
    uploadedTranscriptVersion: 0,
    requestedLang: null,
    isTranscribingAgain: false,
    chargeAttempt: 2,
    chargeState: 'none',
    isMediaPending: false,
    isDeleted: false,
    playbackPositionMs: 0,
    createdAt: Date.UTC(2027, 0, 11),
    ...changes,
  };
}
