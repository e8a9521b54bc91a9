import { AppError, hasErrorCode, throwIfAborted } from '@/lib/appError';
import { needsTranscript, type Item } from '@/types/item';

import type { ItemCharges } from './charges';
import type { LibraryDependencies } from './dependencies';
import { getMediaUri, transcribeOnDevice } from './deviceTranscription';
import { hasMediaFile } from './itemFiles';
import { downloadAudio, resolveLink } from './linkMedia';
import type { MediaDownloads } from './mediaDownloads';
import type { ProgressTracker } from './progress';
import { createTranscriptionQueue } from './transcriptionQueue';

/**
 * Returns the function that takes an item to `ready`. The next step follows from what the item has stored, so the same
 * call starts an item, resumes it after a kill and retries it after a failure.
 */
export function createStepRunner(
  dependencies: LibraryDependencies,
  charges: ItemCharges,
  progress: ProgressTracker,
  mediaDownloads: MediaDownloads,
): (itemId: string, signal: AbortSignal) => Promise<void> {
  const { adapters, api, items, segments, settings, summaries, usage } = dependencies;
  const queue = createTranscriptionQueue();

  function getItem(itemId: string): Item {
    const item = items.get(itemId);
    if (!item) throw new AppError('cancelled', `Item ${itemId} was deleted.`);
    return item;
  }

  async function fetchLink(itemId: string, signal: AbortSignal): Promise<void> {
    await items.update(itemId, { status: 'fetching', mediaPath: null });
    const serverItem = await resolveLink(dependencies, getItem(itemId), signal);
    await items.update(itemId, { durationSec: serverItem.durationSec });
    throwIfAborted(signal);
    if (serverItem.hasSubtitles && !getItem(itemId).isTranscribingAgain) return takeSubtitles(itemId);
    await downloadAudio(dependencies, getItem(itemId), progress.startStep(itemId, 0), signal);
  }

  async function takeSubtitles(itemId: string): Promise<void> {
    await charges.openCharge(itemId);
    await items.update(itemId, { status: 'transcribing' });
    await usage.settleCharge(itemId);
    const { sourceLang, transcriptVersion = 1, segments: subtitles } = await api.getTranscript(itemId);
    await segments.replaceAll(itemId, subtitles);
    await items.update(itemId, ({ chargeAttempt }) => ({
      status: 'summarizing',
      sourceLang,
      transcriptSource: 'subtitles',
      transcriptVersion,
      uploadedTranscriptVersion: transcriptVersion,
      chargeState: 'none',
      chargeAttempt: chargeAttempt + 1,
      isMediaPending: true,
    }));
    mediaDownloads.resumePending();
  }

  async function transcribe(itemId: string, signal: AbortSignal): Promise<void> {
    if (queue.isBusy()) await items.update(itemId, { status: 'queued' });
    await queue.run(async () => {
      await getMediaUri(dependencies, getItem(itemId));
      await charges.openCharge(itemId);
      throwIfAborted(signal);
      await items.update(itemId, { status: 'transcribing' });
      await transcribeOnDevice(dependencies, progress, getItem(itemId), signal);
    }, signal);
  }

  async function summarize(itemId: string, signal: AbortSignal): Promise<void> {
    const { sourceLang } = getItem(itemId);
    const { defaultLang } = settings.store.getState();
    try {
      await summaries.create(itemId, defaultLang, { signal });
    } catch (error) {
      if (!hasErrorCode(error, 'translation_unavailable') || sourceLang === null) throw error;
      await summaries.create(itemId, sourceLang, { signal });
    }
    await items.update(itemId, { status: 'ready' });
  }

  return async (itemId, signal) => {
    for (let item = getItem(itemId); item.status !== 'ready'; item = getItem(itemId)) {
      throwIfAborted(signal);
      try {
        if (!needsTranscript(item)) await summarize(itemId, signal);
        else if (item.sourceType === 'link' && !(await hasMediaFile(adapters.files, item)))
          await fetchLink(itemId, signal);
        else await transcribe(itemId, signal);
      } finally {
        progress.endStep(itemId);
      }
    }
  };
}
