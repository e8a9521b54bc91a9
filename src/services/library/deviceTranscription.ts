import { AppError, throwIfAborted } from '@/lib/appError';
import { waitForState } from '@/lib/waitForState';
import { SAMPLE_RATE } from '@/types/adapters/speech';
import type { SystemAdapters } from '@/types/adapters/system';
import type { Item } from '@/types/item';

import type { LibraryDependencies } from './dependencies';
import type { ProgressTracker } from './progress';

/** Returns the URI of the item's media. Throws `media_missing`. */
export async function getMediaUri({ adapters }: LibraryDependencies, { id, mediaPath }: Item): Promise<string> {
  if (mediaPath !== null && (await adapters.files.hasFile(mediaPath))) return adapters.files.getUri(mediaPath);
  throw new AppError('media_missing', `Item ${id} has no file at mediaPath ${mediaPath}.`);
}

/** Recognizes the item's speech from its checkpoint to the end. Throws `no_speech` when there is no segment. */
export async function transcribeOnDevice(
  dependencies: LibraryDependencies,
  progress: ProgressTracker,
  item: Item,
  signal: AbortSignal,
): Promise<void> {
  const { adapters, items, models, segments } = dependencies;
  const isDraft = item.isTranscribingAgain;
  const uri = await getMediaUri(dependencies, item);
  const getFraction = (sample: number): number => Math.min(1, sample / SAMPLE_RATE / item.durationSec);

  async function transcribeFromCheckpoint(runSignal: AbortSignal): Promise<void> {
    const { resumeSample, lang } = await segments.getCheckpoint(item.id);
    const reportProgress = progress.startStep(item.id, getFraction(resumeSample));
    await adapters.transcriber.transcribe(uri, lang ?? item.requestedLang, {
      startSample: resumeSample,
      durationSec: item.durationSec,
      getModel: models.getActiveModel,
      async onWindow(window) {
        await segments.appendWindow(item.id, window, isDraft);
        reportProgress(getFraction(window.resumeSample));
      },
      signal: runSignal,
    });
  }

  if (!(await segments.getCheckpoint(item.id)).isComplete) {
    adapters.setScreenAwake(true);
    try {
      if (adapters.platform === 'ios') await runInForeground(adapters.appState, transcribeFromCheckpoint, signal);
      else await transcribeFromCheckpoint(signal);
    } finally {
      adapters.setScreenAwake(false);
    }
    if ((await segments.count(item.id, isDraft)) === 0) {
      await segments.discardDraft(item.id);
      throw new AppError('no_speech', `The transcriber returned no segment for item ${item.id}.`);
    }
    await segments.completeTranscription(item.id, isDraft);
  }

  const { lang } = await segments.getCheckpoint(item.id);
  await items.update(item.id, ({ transcriptVersion, chargeAttempt }) => ({
    status: 'summarizing',
    sourceLang: lang,
    modelUsed: models.getActiveModel().quality,
    transcriptSource: 'device',
    transcriptVersion: transcriptVersion + 1,
    isTranscribingAgain: false,
    chargeState: 'none',
    chargeAttempt: chargeAttempt + 1,
  }));
}

/** iOS rejects GPU work in the background. The task is aborted when the app leaves the foreground, and repeated. */
async function runInForeground(
  appState: SystemAdapters['appState'],
  task: (signal: AbortSignal) => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    await waitForState(appState, ({ isActive }) => isActive, signal);
    const controller = new AbortController();
    const abortTask = (): void => controller.abort();
    const unsubscribe = appState.subscribe(({ isActive }) => !isActive && abortTask());
    signal.addEventListener('abort', abortTask);
    try {
      throwIfAborted(signal);
      return await task(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      signal.removeEventListener('abort', abortTask);
      unsubscribe();
    }
  }
}
