import { toMilliseconds, toSampleCount } from '@/services/speech/transcription/pcm';
import type { SampleRange, SpeechAdapters } from '@/types/adapters/speech';

const FIRST_WORD_VALUE = 1000;

/** Audio in which each sample's value names a word and zero is silence, with the adapters that read it back. */
export interface EncodedSpeech extends Pick<SpeechAdapters, 'recognizer' | 'voiceDetector'> {
  /** Gives each word of `text` an equal share of `durationSec`. An empty text is silence. */
  encodeSpeech(text: string, durationSec: number): Int16Array;
}

export function createEncodedSpeech(lang: string): EncodedSpeech {
  const vocabulary: string[] = [];

  function getWordValue(word: string): number {
    if (!vocabulary.includes(word)) vocabulary.push(word);
    return FIRST_WORD_VALUE + vocabulary.indexOf(word);
  }

  return {
    encodeSpeech(text, durationSec) {
      const samples = new Int16Array(toSampleCount(durationSec));
      const words = text.split(' ').filter(Boolean);
      words.forEach((word, index) => samples.fill(getWordValue(word), (index * samples.length) / words.length));
      return samples;
    },
    recognizer: {
      async recognize(samples) {
        const words = findSoundRanges(samples).map((range) => vocabulary[range.value - FIRST_WORD_VALUE]);
        return { lang, segments: [{ startMs: 0, endMs: toMilliseconds(samples.length), text: words.join(' ') }] };
      },
    },
    voiceDetector: { detectSpeech: async (samples) => findSoundRanges(samples) },
  };
}

/** Returns each run of equal, non-zero samples. */
function findSoundRanges(samples: Int16Array): (SampleRange & { value: number })[] {
  const ranges = [];
  let startSample = 0;
  for (let index = 1; index <= samples.length; index++) {
    const value = samples[startSample] ?? 0;
    if (samples[index] === value) continue;
    if (value !== 0) ranges.push({ startSample, endSample: index, value });
    startSample = index;
  }
  return ranges;
}
