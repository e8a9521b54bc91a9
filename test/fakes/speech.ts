import { throwIfAborted } from '@/lib/appError';
import { SAMPLE_RATE, type SpeechAdapters, type Transcriber } from '@/types/adapters/speech';
import type { TimedText } from '@/types/item';

const DEFAULT_WINDOW_MS = 30_000;

export interface FakeTranscriberOptions {
  getSegments(uri: string, durationSec: number): Promise<TimedText[]>;
  /** Stands for the recognition of one window. A test can block in it or throw from it. */
  recognizeWindow(windowStartMs: number): Promise<void>;
  windowMs?: number;
}

/** Emits the given segments window by window, as the real transcriber does. */
export function createFakeTranscriber(options: FakeTranscriberOptions): Transcriber {
  return {
    async transcribe(uri, lang, { startSample, durationSec, getModel, onWindow, signal }) {
      const allSegments = await options.getSegments(uri, durationSec);
      const durationMs = durationSec * 1000;
      const { windowMs = DEFAULT_WINDOW_MS } = options;
      const abortion = new Promise((resolve) => signal.addEventListener('abort', resolve));
      for (let startMs = (startSample / SAMPLE_RATE) * 1000; startMs < durationMs; startMs += windowMs) {
        throwIfAborted(signal);
        getModel();
        await Promise.race([options.recognizeWindow(startMs), abortion]);
        throwIfAborted(signal);
        const endMs = Math.min(startMs + windowMs, durationMs);
        const segments = allSegments.filter((segment) => segment.startMs >= startMs && segment.startMs < endMs);
        await onWindow({ segments, resumeSample: (endMs / 1000) * SAMPLE_RATE, lang: lang ?? 'en' });
      }
    },
  };
}

export interface FakeSpeechAdapters extends SpeechAdapters {
  /** Tests replace its functions to script the transcriber. */
  transcriberOptions: FakeTranscriberOptions;
}

export function createFakeSpeechAdapters(): FakeSpeechAdapters {
  const transcriberOptions: FakeTranscriberOptions = {
    getSegments: async (_uri, durationSec) =>
      Array.from({ length: Math.ceil(durationSec / 10) }, (_, index) => ({
        startMs: index * 10_000,
        endMs: Math.min(index * 10_000 + 9000, durationSec * 1000),
        text: `Sentence ${index + 1}.`,
      })),
    recognizeWindow: async () => undefined,
  };
  return {
    transcriberOptions,
    transcriber: createFakeTranscriber(transcriberOptions),
    recognizer: {
      recognize: async (samples, lang) => ({
        segments: [{ startMs: 0, endMs: (samples.length / SAMPLE_RATE) * 1000, text: 'Recognized text.' }],
        lang: lang ?? 'en',
      }),
    },
    voiceDetector: {
      detectSpeech: async (samples) =>
        samples.some((sample) => sample !== 0) ? [{ startSample: 0, endSample: samples.length }] : [],
    },
  };
}
