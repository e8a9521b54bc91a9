import type { Recognizer, VoiceDetector } from '@/types/adapters/speech';
import type { ModelSource } from '@/types/model';

import { cleanSegments } from '../speech/transcription/cleanSegments';
import { concatenateSamples, toSampleCount } from '../speech/transcription/pcm';

import { PADDING_SAMPLES, planLine } from './linePlan';

/** While the recognizer is busy, only this many of the newest chunks wait for it. */
const MAX_WAITING_CHUNKS = 2;
/** Detection takes a second encoder pass, so a language heard for this long is kept until the next silent chunk. */
const MIN_LANGUAGE_DETECTION_SAMPLES = toSampleCount(5);
/** whisper.cpp returns nothing for a very short input, such as a single word. */
const MIN_INPUT_SAMPLES = toSampleCount(1.1);
const MAX_CONSECUTIVE_FAILURES = 3;

export interface RecognizedLine {
  id: number;
  text: string;
  lang: string;
}

interface LineRecognizerOptions {
  recognizer: Recognizer;
  voiceDetector: VoiceDetector;
  getModel(): ModelSource;
  onLine(line: RecognizedLine): void;
  /** `isFatal` is true after `MAX_CONSECUTIVE_FAILURES`. */
  onError(error: unknown, isFatal: boolean): void;
  signal: AbortSignal;
}

/**
 * Returns the function that takes each chunk. At most one call is in the recognizer's queue, so an import that shares
 * it gets every other turn.
 */
export function createLineRecognizer(options: LineRecognizerOptions): (chunk: Int16Array) => void {
  const { recognizer, voiceDetector, getModel, onLine, onError, signal } = options;
  const waitingChunks: Int16Array[] = [];
  let hasDroppedAudio = false;
  let isBusy = false;
  /** The audio since the last pause. `isLineOpen` is true when it has been recognized as line `lineId`. */
  let context: Int16Array = new Int16Array(0);
  let isLineOpen = false;
  let lineId = 0;
  let fixedLang: string | null = null;
  let failureCount = 0;

  function takeSamples(): { samples: Int16Array; recognizedCount: number } {
    const usableContext = hasDroppedAudio ? new Int16Array(0) : context;
    hasDroppedAudio = false;
    return {
      samples: concatenateSamples([usableContext, ...waitingChunks.splice(0)]),
      recognizedCount: isLineOpen ? usableContext.length : 0,
    };
  }

  async function recognizeWaitingChunks(): Promise<void> {
    const { samples, recognizedCount } = takeSamples();
    const plan = planLine(await voiceDetector.detectSpeech(samples), samples.length, recognizedCount);
    if (!plan) {
      context = samples.slice(-PADDING_SAMPLES);
      isLineOpen = false;
      fixedLang = null;
      return;
    }

    const speech = samples.subarray(plan.startSample, plan.endSample);
    const { segments, lang } = await recognizer.recognize(padWithSilence(speech), fixedLang, getModel(), signal);
    failureCount = 0;
    context = samples.slice(plan.isComplete ? plan.endSample : plan.startSample);
    isLineOpen = !plan.isComplete;
    if (!plan.isContinuation) lineId++;

    const text = cleanSegments(segments)
      .map((segment) => segment.text)
      .join(' ');
    if (text === '' || signal.aborted) return;
    if (speech.length >= MIN_LANGUAGE_DETECTION_SAMPLES) fixedLang = lang;
    onLine({ id: lineId, text, lang });
  }

  async function drainChunks(): Promise<void> {
    isBusy = true;
    while (waitingChunks.length > 0 && !signal.aborted) {
      await recognizeWaitingChunks().catch((error: unknown) => {
        hasDroppedAudio = true;
        if (!signal.aborted) onError(error, ++failureCount >= MAX_CONSECUTIVE_FAILURES);
      });
    }
    isBusy = false;
  }

  return (chunk) => {
    waitingChunks.push(chunk);
    if (waitingChunks.length > MAX_WAITING_CHUNKS) {
      waitingChunks.shift();
      hasDroppedAudio = true;
    }
    if (!isBusy) void drainChunks();
  };
}

function padWithSilence(samples: Int16Array): Int16Array {
  return concatenateSamples([samples, new Int16Array(Math.max(0, MIN_INPUT_SAMPLES - samples.length))]);
}
