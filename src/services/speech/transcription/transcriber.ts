import { AppError, throwIfAborted } from '@/lib/appError';
import type {
  AudioDecoder,
  Recognition,
  Recognizer,
  Transcriber,
  TranscriptionOptions,
  VoiceDetector,
} from '@/types/adapters/speech';

import { cleanSegments } from './cleanSegments';
import { concatenateSamples, toSampleCount } from './pcm';
import { openPcmReader } from './pcmReader';
import { mapToRecording } from './segmentTimes';
import { readSpeechWindows, type SpeechWindow } from './speechWindows';

/** Less speech, such as a greeting in a jingle, is too little to fix the language for the whole recording. */
const MIN_LANGUAGE_DETECTION_SAMPLES = toSampleCount(5);

export interface TranscriberDependencies {
  decoder: AudioDecoder;
  voiceDetector: VoiceDetector;
  recognizer: Recognizer;
}

export function createTranscriber({ decoder, voiceDetector, recognizer }: TranscriberDependencies): Transcriber {
  async function recognizeSamples(
    samples: Int16Array,
    lang: string | null,
    { getModel, signal }: TranscriptionOptions,
  ): Promise<Recognition> {
    const model = getModel();
    try {
      return await recognizer.recognize(samples, lang, model, signal);
    } catch (error) {
      // The user can delete the model while it is loading.
      if (getModel().quality === model.quality) throw error;
      return recognizer.recognize(samples, lang, getModel(), signal);
    }
  }

  async function transcribeWindows(
    windows: AsyncIterable<SpeechWindow>,
    initialLang: string | null,
    options: TranscriptionOptions,
  ): Promise<void> {
    let fixedLang = initialLang;
    let detectedLang = initialLang;
    for await (const { utterances, resumeSample, isLast } of windows) {
      throwIfAborted(options.signal);
      const samples = concatenateSamples(utterances.map((utterance) => utterance.samples));
      const recognition = samples.length > 0 ? await recognizeSamples(samples, fixedLang, options) : null;
      throwIfAborted(options.signal);
      const segments = cleanSegments(recognition?.segments ?? []).map((segment) => mapToRecording(segment, utterances));
      if (recognition && segments.length > 0) {
        detectedLang = recognition.lang;
        if (samples.length >= MIN_LANGUAGE_DETECTION_SAMPLES) fixedLang ??= detectedLang;
      }
      if (isLast) fixedLang ??= detectedLang;
      await options.onWindow({ segments, resumeSample, lang: fixedLang });
    }
  }

  return {
    async transcribe(uri, lang, options) {
      const { signal, startSample } = options;
      throwIfAborted(signal);
      const reader = openPcmReader(decoder, uri, startSample);
      signal.addEventListener('abort', reader.close);
      try {
        await transcribeWindows(prefetchValues(readSpeechWindows(reader, voiceDetector, startSample)), lang, options);
      } catch (error) {
        throwIfAborted(signal);
        if (error instanceof AppError) throw error;
        throw new AppError('transcription_failed', `The run from sample ${startSample} failed.`, { cause: error });
      } finally {
        signal.removeEventListener('abort', reader.close);
        reader.close();
      }
    },
  };
}

/** Produces the next value while the consumer works on the current one. */
async function* prefetchValues<Value>(source: AsyncIterator<Value, void>): AsyncGenerator<Value, void> {
  let current = await source.next();
  while (!current.done) {
    const next = source.next();
    // The rejection is thrown by the await below, unless the consumer stops first.
    next.catch(() => undefined);
    yield current.value;
    current = await next;
  }
}
