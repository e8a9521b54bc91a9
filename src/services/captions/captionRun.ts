import type { StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/appError';
import { SAMPLE_RATE } from '@/types/adapters/speech';
import type { LanguageCode } from '@/types/language';

import type { CoreServices } from '../core';
import type { SpeechServices } from '../speech';

import type { CaptionLine, CaptionState, CaptionWarning } from './captionState';
import { createChunker } from './chunker';
import { createLineRecognizer, type RecognizedLine } from './lineRecognizer';
import { createLineTranslator } from './lineTranslator';
import type { TrialMeter } from './trialMeter';

export const MAX_LINE_COUNT = 50;
/** A muted microphone and blocked playback deliver zeros. A quiet room is louder than this. */
const MAX_SILENT_AMPLITUDE = 4;
const NO_SOUND_CHUNK_COUNT = 3;

interface CaptionRunOptions extends Pick<CoreServices & SpeechServices, 'adapters' | 'api' | 'models' | 'settings'> {
  store: StoreApi<CaptionState>;
  trial: TrialMeter;
  onFailure(): void;
  signal: AbortSignal;
}

/** Returns the function that turns captured samples into the lines, time and warning of `store`, until `signal` aborts. */
export function createCaptionRun(options: CaptionRunOptions): (samples: Int16Array) => void {
  const { adapters, api, models, settings, store, trial, onFailure, signal } = options;
  let sampleCount = 0;
  let silentChunkCount = 0;
  let translationWarning: CaptionWarning | null = null;

  function publishWarning(): void {
    const networkWarning = adapters.network.getState().isOnline ? translationWarning : 'offline';
    store.setState({ warning: silentChunkCount >= NO_SOUND_CHUNK_COUNT ? 'no_sound' : networkWarning });
  }

  function showOriginal({ id, text }: RecognizedLine, isTranslating: boolean): void {
    const { lines } = store.getState();
    const earlierTranslation = isTranslating ? lines.find((line) => line.id === id)?.translation : null;
    const newLine: CaptionLine = { id, original: text, translation: earlierTranslation ?? null, isTranslating };
    store.setState({ lines: [...lines.filter((line) => line.id !== id), newLine].slice(-MAX_LINE_COUNT) });
  }

  function showTranslation({ id, text }: RecognizedLine, translation: string | null): void {
    // The line may have grown since `text` was sent. A line that needs no translation any more stays as it is.
    const updateLine = (line: CaptionLine): CaptionLine =>
      line.id === id && line.isTranslating ? { ...line, translation, isTranslating: line.original !== text } : line;
    store.setState({ lines: store.getState().lines.map(updateLine) });
    if (translation !== null) translationWarning = null;
    publishWarning();
  }

  function handleTranslationError(error: unknown): void {
    translationWarning = hasErrorCode(error, 'offline') ? 'offline' : 'translation_unavailable';
    if (hasErrorCode(error, 'caption_trial_exhausted')) void trial.refresh();
  }

  const getTargetLang = (): LanguageCode => settings.store.getState().captionLang;
  const translator = createLineTranslator({
    api,
    getTargetLang,
    onResult: showTranslation,
    onError: handleTranslationError,
    signal,
  });

  const recognizeChunk = createLineRecognizer({
    recognizer: adapters.recognizer,
    voiceDetector: adapters.voiceDetector,
    getModel: models.getActiveModel,
    onLine(line) {
      const needsTranslation = line.lang !== getTargetLang() && adapters.network.getState().isOnline;
      showOriginal(line, needsTranslation);
      if (needsTranslation) translator.submitLine(line);
      else translationWarning = null;
    },
    onError(error, isFatal) {
      adapters.logError('A caption chunk was not recognized.', error);
      if (isFatal) onFailure();
    },
    signal,
  });

  const appendSamples = createChunker((chunk) => {
    silentChunkCount = chunk.some((sample) => Math.abs(sample) > MAX_SILENT_AMPLITUDE) ? 0 : silentChunkCount + 1;
    translator.advanceClock();
    publishWarning();
    recognizeChunk(chunk);
  });

  signal.addEventListener('abort', adapters.network.subscribe(publishWarning));
  publishWarning();

  return (samples) => {
    if (signal.aborted) return;
    appendSamples(samples);
    sampleCount += samples.length;
    while (!signal.aborted && store.getState().elapsedSec < Math.floor(sampleCount / SAMPLE_RATE)) {
      store.setState(({ elapsedSec }) => ({ elapsedSec: elapsedSec + 1 }));
      trial.countSecond();
    }
  };
}
