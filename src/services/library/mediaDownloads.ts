import { hasErrorCode } from '@/lib/appError';

import type { CoreServices } from '../core';
import { createJobRegistry } from './jobRegistry';
import { downloadAudio } from './linkMedia';
import type { ProgressTracker } from './progress';

/** Downloads the audio of links that already have a transcript. Their pipeline does not wait for it. */
export interface MediaDownloads {
  download(itemId: string): Promise<void>;
  /** Continues the signed-in user's pending downloads, and stops every download when no user is signed in. */
  resumePending(): void;
  abort(itemId: string): Promise<void>;
  abortAll(): void;
}

export function createMediaDownloads(core: CoreServices, progress: ProgressTracker): MediaDownloads {
  const { items, session, adapters } = core;
  const jobs = createJobRegistry();

  async function runDownload(itemId: string, signal: AbortSignal): Promise<void> {
    const item = items.get(itemId);
    if (!item) return;
    try {
      progress.setDownloadFraction(itemId, 0);
      await items.update(itemId, { isMediaPending: true });
      await downloadAudio(core, item, (fraction) => progress.setDownloadFraction(itemId, fraction), signal);
    } catch (error) {
      // Only an interrupted download resumes by itself. After any other failure the user starts it again.
      if (!hasErrorCode(error, 'offline', 'cancelled')) await items.update(itemId, { isMediaPending: false });
      throw error;
    } finally {
      progress.setDownloadFraction(itemId, null);
    }
  }

  const download = (itemId: string): Promise<void> => jobs.start(itemId, (signal) => runDownload(itemId, signal));

  function abortAll(): void {
    for (const itemId of jobs.listItemIds()) void jobs.abort(itemId);
  }

  function resumePending(): void {
    const { user } = session.store.getState();
    if (!user) return abortAll();
    if (!adapters.network.getState().isOnline) return;
    for (const { id, isMediaPending, isDeleted } of items.listByUser(user.id)) {
      if (!isMediaPending || isDeleted || jobs.has(id)) continue;
      download(id).catch((error: unknown) => {
        if (!hasErrorCode(error, 'cancelled')) adapters.logError(`Item ${id} has no audio yet.`, error);
      });
    }
  }

  return { download, resumePending, abort: jobs.abort, abortAll };
}
