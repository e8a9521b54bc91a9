import { AppError, hasErrorCode, toFailure } from '@/lib/appError';
import { getChargeMinutes } from '@/lib/time';
import type { Failure } from '@/types/errors';
import { isProcessing, needsTranscript, type Item } from '@/types/item';
import type { ReadonlyStore, Unsubscribe } from '@/types/store';

import { canChargeBeFinal, createItemCharges } from './charges';
import type { LibraryDependencies } from './dependencies';
import { getMediaUri } from './deviceTranscription';
import { createJobRegistry } from './jobRegistry';
import { createMediaDownloads } from './mediaDownloads';
import { createProgressTracker, type PipelineState } from './progress';
import { createStepRunner } from './steps';

export interface Pipeline {
  store: ReadonlyStore<PipelineState>;
  /** Resumes a failed item at its failed step. Throws `minutes_exhausted` while that is still the cause. */
  retry(itemId: string): Promise<void>;
  /** Refunds an unfinished transcription. An item that was being transcribed again returns to its old transcript. */
  cancel(itemId: string): Promise<void>;
  /** Throws `media_missing` or `minutes_exhausted`. */
  transcribeAgain(itemId: string): Promise<void>;
  /** Downloads a link's audio for playback. */
  downloadMedia(itemId: string): Promise<void>;
  /** Stops the item's audio download and keeps the partial file. */
  abortDownload(itemId: string): Promise<void>;
  /** Runs a job for each processing item of the signed-in user until the returned function is called. */
  start(): Unsubscribe;
}

export function createPipeline(dependencies: LibraryDependencies): Pipeline {
  const { adapters, items, segments, session, usage } = dependencies;
  const charges = createItemCharges(dependencies);
  const progress = createProgressTracker();
  const mediaDownloads = createMediaDownloads(dependencies, progress);
  const runSteps = createStepRunner(dependencies, charges, progress, mediaDownloads);
  const jobs = createJobRegistry();
  const cancellingItemIds = new Set<string>();
  let isStarted = false;

  /** A hidden item is paused, so that its charge does not become final while Undo is offered. */
  function canRun(item: Item | null): boolean {
    return isStarted && item !== null && !item.isDeleted && item.userId === session.store.getState().user?.id;
  }

  function hasWork(item: Item): boolean {
    return !cancellingItemIds.has(item.id) && (isProcessing(item) || item.chargeState === 'refundDue');
  }

  /** Makes the running jobs match the stored items. An interrupted transcription starts before queued items. */
  function reconcileJobs(): void {
    for (const itemId of jobs.listItemIds()) {
      if (!canRun(items.get(itemId))) void jobs.abort(itemId);
    }
    const getRank = (item: Item): number => (item.status === 'transcribing' ? 0 : item.createdAt);
    const waitingItems = Object.values(items.store.getState().itemsById)
      .filter((item) => hasWork(item) && canRun(item) && !jobs.has(item.id))
      .sort((first, second) => getRank(first) - getRank(second));
    for (const { id } of waitingItems) {
      jobs
        .start(id, (signal) => runJob(id, signal))
        .then(reconcileJobs, (error: unknown) => adapters.logError(`The state of item ${id} was not stored.`, error));
    }
  }

  async function runJob(itemId: string, signal: AbortSignal): Promise<void> {
    if (items.get(itemId)?.chargeState === 'refundDue') return charges.sendDueRefund(itemId);
    try {
      await runSteps(itemId, signal);
    } catch (error) {
      // An aborted job leaves the item as it is, to be resumed or cancelled.
      if (signal.aborted) return;
      if (!(error instanceof AppError)) adapters.logError(`Item ${itemId} failed unexpectedly.`, error);
      await items.update(itemId, (item) =>
        // The server has closed this attempt. The item is still processing, so its next job charges a new one.
        hasErrorCode(error, 'charge_refunded') && needsTranscript(item)
          ? { chargeState: 'none', chargeAttempt: item.chargeAttempt + 1 }
          : getFailureChanges(item, toFailure(error)),
      );
    }
  }

  function requireMinutes({ id, durationSec }: Item): void {
    const minutes = getChargeMinutes(durationSec);
    if (!usage.canCharge(minutes)) throw new AppError('minutes_exhausted', `Item ${id} needs ${minutes} minutes.`);
  }

  return {
    store: progress.store,
    async retry(itemId) {
      const item = items.get(itemId);
      if (item?.status !== 'failed') return;
      if (item.failure?.code === 'minutes_exhausted') {
        if (item.chargeState !== 'open' && needsTranscript(item)) requireMinutes(item);
        else await usage.settleCharge(itemId);
      }
      await items.update(itemId, { status: needsTranscript(item) ? 'queued' : 'summarizing', failure: null });
    },
    async cancel(itemId) {
      cancellingItemIds.add(itemId);
      try {
        await jobs.abort(itemId);
        await items.update(itemId, getCancellationChanges);
        if (items.get(itemId)?.status === 'ready') await segments.discardDraft(itemId);
        await charges.sendDueRefund(itemId);
      } finally {
        cancellingItemIds.delete(itemId);
        reconcileJobs();
      }
    },
    async transcribeAgain(itemId) {
      const item = items.get(itemId);
      if (!item || isProcessing(item) || item.transcriptVersion === 0) return;
      await getMediaUri(dependencies, item);
      requireMinutes(item);
      await segments.discardDraft(itemId);
      await items.update(itemId, { status: 'queued', failure: null, isTranscribingAgain: true });
    },
    downloadMedia: mediaDownloads.download,
    abortDownload: mediaDownloads.abort,
    start() {
      isStarted = true;
      const stopFunctions = [
        items.store.subscribe(reconcileJobs),
        session.store.subscribe(reconcileJobs),
        // A job whose state could not be stored starts again when the user returns, perhaps from freeing space.
        adapters.appState.subscribe(reconcileJobs),
        session.store.subscribe(mediaDownloads.resumePending),
        adapters.network.subscribe(mediaDownloads.resumePending),
        adapters.appState.subscribe(mediaDownloads.resumePending),
      ];
      reconcileJobs();
      mediaDownloads.resumePending();
      return () => {
        isStarted = false;
        stopFunctions.forEach((stop) => stop());
        reconcileJobs();
        mediaDownloads.abortAll();
      };
    },
  };
}

function getFailureChanges(item: Item, failure: Failure): Partial<Item> {
  const isRefundDue = item.chargeState === 'open' && !canChargeBeFinal(item);
  return { status: 'failed', failure, chargeState: isRefundDue ? 'refundDue' : item.chargeState };
}

function getCancellationChanges(item: Item): Partial<Item> {
  const chargeState = item.chargeState === 'none' ? 'none' : 'refundDue';
  if (item.isTranscribingAgain) return { status: 'ready', failure: null, isTranscribingAgain: false, chargeState };
  return isProcessing(item) ? { status: 'failed', failure: { code: 'cancelled' }, chargeState } : { chargeState };
}
