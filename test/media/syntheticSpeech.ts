import { execFileSync } from 'node:child_process';

import { concatenateSamples, toMilliseconds, toSampleCount } from '@/services/speech/transcription/pcm';
import type { AudioDecoder, SampleRange, VoiceDetector } from '@/types/adapters/speech';
import type { TimedText } from '@/types/item';

import { pipeThroughFfmpeg } from './generateMedia';

const FRAME_SAMPLES = 160;
const SILENCE_AMPLITUDE = 100;
const MIN_PAUSE_SAMPLES = toSampleCount(0.2);
const FINGERPRINT_SAMPLES = 1600;

export interface SpokenWord extends SampleRange {
  text: string;
  samples: Int16Array;
}

export interface Recording {
  samples: Int16Array;
  words: SpokenWord[];
}

/** Returns the file's audio as mono PCM at 16 kHz. */
export function decodeWithFfmpeg(content: Uint8Array): Int16Array {
  return new Int16Array(pipeThroughFfmpeg(content, '-ac 1 -ar 16000 -f s16le').buffer);
}

/** Speaks `text` with espeak-ng and trims the silence around it. */
export function synthesizeSpeech(text: string): Int16Array {
  const samples = decodeWithFfmpeg(execFileSync('espeak-ng', ['--stdout', text]));
  const isAudible = (sample: number): boolean => Math.abs(sample) > SILENCE_AMPLITUDE;
  return samples.slice(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
}

/** Joins words and pauses, the latter in seconds, and records where each word is. */
export function buildRecording(vocabulary: Map<string, Int16Array>, script: (string | number)[]): Recording {
  const words: SpokenWord[] = [];
  let startSample = 0;
  const chunks = script.map((entry) => {
    const samples = typeof entry === 'number' ? new Int16Array(toSampleCount(entry)) : vocabulary.get(entry);
    if (!samples) throw new Error(`The vocabulary has no word ${entry}.`);
    const endSample = startSample + samples.length;
    if (typeof entry === 'string') words.push({ text: entry, samples, startSample, endSample });
    startSample = endSample;
    return samples;
  });
  return { samples: concatenateSamples(chunks), words };
}

/** Returns one segment for each word of `vocabulary` that `samples` contains whole. */
export function findWholeWords(vocabulary: Map<string, Int16Array>, samples: Int16Array): TimedText[] {
  const toBuffer = (pcm: Int16Array): Buffer => Buffer.from(pcm.buffer, pcm.byteOffset, pcm.byteLength);
  const segments: TimedText[] = [];
  const haystack = toBuffer(samples);
  for (const [text, wordSamples] of vocabulary) {
    const needle = toBuffer(wordSamples);
    const fingerprint = needle.subarray(0, FINGERPRINT_SAMPLES);
    for (let offset = haystack.indexOf(fingerprint); offset >= 0; offset = haystack.indexOf(fingerprint, offset + 1)) {
      if (!needle.equals(haystack.subarray(offset, offset + needle.length))) continue;
      const [startMs, endMs] = [toMilliseconds(offset / 2), toMilliseconds(offset / 2 + wordSamples.length)];
      segments.push({ text, startMs, endMs });
    }
  }
  return segments.sort((left, right) => left.startMs - right.startMs);
}

/** Streams `samples`, repeated up to `totalSamples`, in chunks whose length is no divisor of a window. */
export function createMemoryDecoder(samples: Int16Array, totalSamples = samples.length): AudioDecoder {
  return {
    async decode({ startSample, onSamples, signal }) {
      for (let position = startSample; position < totalSamples && !signal.aborted;) {
        const offset = position % samples.length;
        const chunk = samples.slice(offset, offset + Math.min(15_991, totalSamples - position));
        position += chunk.length;
        await onSamples(chunk);
      }
    },
  };
}

/** Treats any sound as speech. Like Silero in whisper.cpp, it reports no pause shorter than 200 ms. */
export const amplitudeVoiceDetector: VoiceDetector = {
  async detectSpeech(samples) {
    const ranges: SampleRange[] = [];
    for (let startSample = 0; startSample < samples.length; startSample += FRAME_SAMPLES) {
      const endSample = Math.min(startSample + FRAME_SAMPLES, samples.length);
      if (!samples.subarray(startSample, endSample).some((sample) => sample > SILENCE_AMPLITUDE)) continue;
      const previous = ranges.at(-1);
      if (previous && startSample - previous.endSample < MIN_PAUSE_SAMPLES) previous.endSample = endSample;
      else ranges.push({ startSample, endSample });
    }
    return ranges;
  },
};
