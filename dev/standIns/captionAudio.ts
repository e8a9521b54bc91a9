import type { EncodedSpeech } from '@test/fakes/encodedSpeech';

import { toSampleCount } from '@/services/speech/transcription/pcm';
import { SAMPLE_RATE } from '@/types/adapters/speech';
import type { Unsubscribe } from '@/types/store';

import { parseCues } from './speech';

export const CAPTION_SAMPLE = { name: 'supply-and-demand', title: 'Supply and demand', durationSec: 100 };
const BLOCK_MS = 1000;

/** Encodes the sample's subtitles at their true times. */
export async function loadSampleAudio(apiUrl: string, { encodeSpeech }: EncodedSpeech): Promise<Int16Array> {
  const response = await fetch(`${apiUrl}/samples/${CAPTION_SAMPLE.name}.vtt`);
  const audio = new Int16Array(toSampleCount(CAPTION_SAMPLE.durationSec));
  for (const { startMs, endMs, text } of parseCues(await response.text())) {
    audio.set(encodeSpeech(text, (endMs - startMs) / 1000), toSampleCount(startMs / 1000));
  }
  return audio;
}

/** Plays `audio` in a loop, a second at a time. It catches up when the timer is late, as in a hidden browser tab. */
export function playAudio(audio: Int16Array, onBlock: (samples: Int16Array) => void): Unsubscribe {
  const startedAt = Date.now();
  let blockCount = 0;
  const timer = setInterval(() => {
    for (; blockCount < Math.round((Date.now() - startedAt) / BLOCK_MS); blockCount++) {
      const startSample = (blockCount * SAMPLE_RATE) % audio.length;
      onBlock(audio.subarray(startSample, startSample + SAMPLE_RATE));
    }
  }, BLOCK_MS);
  return () => clearInterval(timer);
}
