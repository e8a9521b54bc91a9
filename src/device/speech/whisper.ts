import { initWhisper, initWhisperVad, type WhisperContext, type WhisperVadContext } from 'whisper.rn/index';

import { throwIfAborted } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import { SILERO_OPTIONS, toSampleRanges } from '@/services/speech/transcription/sileroVad';
import type { Recognition, Recognizer, VoiceDetector } from '@/types/adapters/speech';
import type { ModelSource, Quality } from '@/types/model';

import bundledModels from './bundledModels.json';

const MS_PER_CENTISECOND = 10;
/** A loaded model takes hundreds of megabytes, which makes the system kill the app sooner. */
const IDLE_RELEASE_DELAY_MS = 60_000;

/** Keeps one model loaded. A context runs one job at a time, so calls are queued. */
export function createWhisperRecognizer(): Recognizer {
  const runSerially = createSerialQueue();
  let loaded: { quality: Quality; context: WhisperContext } | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function releaseContext(): Promise<void> {
    const context = loaded?.context;
    loaded = null;
    await context?.release();
  }

  async function loadContext({ quality, uri }: ModelSource): Promise<WhisperContext> {
    if (loaded?.quality === quality) return loaded.context;
    await releaseContext();
    // whisper.rn strips `file://` but does not decode the path.
    const filePath = uri === null ? bundledModels.fast : decodeURI(uri);
    loaded = { quality, context: await initWhisper({ filePath, isBundleAsset: uri === null, useCoreMLIos: false }) };
    return loaded.context;
  }

  return {
    recognize: (samples, lang, model, signal = new AbortController().signal) =>
      runSerially(async () => {
        throwIfAborted(signal);
        clearTimeout(idleTimer);
        try {
          return await transcribeSamples(await loadContext(model), samples, lang, signal);
        } catch (error) {
          // A Metal command that iOS rejected in the background leaves the context unusable.
          await releaseContext();
          throw error;
        } finally {
          idleTimer = setTimeout(() => void runSerially(releaseContext), IDLE_RELEASE_DELAY_MS);
        }
      }),
  };
}

async function transcribeSamples(
  context: WhisperContext,
  samples: Int16Array,
  lang: string | null,
  signal: AbortSignal,
): Promise<Recognition> {
  throwIfAborted(signal);
  // Without `language`, whisper.cpp assumes English.
  const job = context.transcribeData(samples.slice().buffer, { language: lang ?? 'auto' });
  const stopJob = (): void => void job.stop();
  signal.addEventListener('abort', stopJob);
  const result = await job.promise.finally(() => signal.removeEventListener('abort', stopJob));
  throwIfAborted(signal);
  return {
    lang: lang ?? result.language,
    segments: result.segments.map(({ t0, t1, text }) => ({
      startMs: t0 * MS_PER_CENTISECOND,
      endMs: t1 * MS_PER_CENTISECOND,
      text,
    })),
  };
}

export function createSileroVoiceDetector(): VoiceDetector {
  const runSerially = createSerialQueue();
  let context: WhisperVadContext | undefined;
  return {
    detectSpeech: (samples) =>
      runSerially(async () => {
        // The network is so small that more threads only compete with the recognizer.
        context ??= await initWhisperVad({ filePath: bundledModels.voiceActivity, isBundleAsset: true, nThreads: 1 });
        return toSampleRanges(await context.detectSpeechData(samples.slice().buffer, SILERO_OPTIONS), samples.length);
      }),
  };
}
