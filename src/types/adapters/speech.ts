import type { TimedText } from '../item';
import type { ModelSource } from '../model';

export const SAMPLE_RATE = 16_000;

/** The result of one window. It is committed together with `resumeSample`. */
export interface TranscriptionWindow {
  segments: TimedText[];
  /** The offset, in samples at `SAMPLE_RATE`, at which the next window starts. */
  resumeSample: number;
  /** Null until enough speech has been heard to detect it. */
  lang: string | null;
}

export interface TranscriptionOptions {
  startSample: number;
  durationSec: number;
  /** Called for each window, because the user can delete the active model during a run. */
  getModel(): ModelSource;
  /** The next window is not recognized until the returned promise resolves. */
  onWindow(window: TranscriptionWindow): Promise<void>;
  signal: AbortSignal;
}

export interface Transcriber {
  /** Detects the language when `lang` is null. Throws `cancelled` or `transcription_failed`. */
  transcribe(uri: string, lang: string | null, options: TranscriptionOptions): Promise<void>;
}

export interface Recognition {
  /** Times are relative to the first sample. */
  segments: TimedText[];
  lang: string;
}

/** Recognizes up to 30 s of mono PCM at `SAMPLE_RATE`. Concurrent calls run one at a time. */
export interface Recognizer {
  /** Throws `cancelled` when `signal` is aborted. */
  recognize(samples: Int16Array, lang: string | null, model: ModelSource, signal?: AbortSignal): Promise<Recognition>;
}

export interface SampleRange {
  startSample: number;
  endSample: number;
}

/** Finds speech in mono PCM at `SAMPLE_RATE`. Concurrent calls run one at a time. */
export interface VoiceDetector {
  detectSpeech(samples: Int16Array): Promise<SampleRange[]>;
}

export interface DecodeRequest {
  uri: string;
  startSample: number;
  /** Decoding pauses until the returned promise resolves. */
  onSamples(samples: Int16Array): Promise<void>;
  signal: AbortSignal;
}

/** Streams the first audio track as mono PCM at `SAMPLE_RATE`. */
export interface AudioDecoder {
  /** Resolves at the end of the track, or once `signal` is aborted. */
  decode(request: DecodeRequest): Promise<void>;
}

export interface SpeechAdapters {
  transcriber: Transcriber;
  recognizer: Recognizer;
  voiceDetector: VoiceDetector;
}
