import type { VoiceDetector } from '@/types/adapters/speech';

import { planBlock } from './blockPlan';
import { concatenateSamples, countSamples, toSampleCount } from './pcm';
import type { PcmReader } from './pcmReader';

/** Whisper encodes 30 s whatever the input's length, so a full window costs the same as a short one. */
export const MAX_WINDOW_SAMPLES = toSampleCount(30);
/** Sparse speech is recognized once it spans this much audio, so that progress and the resume offset advance. */
const MAX_WINDOW_SPAN_SAMPLES = toSampleCount(120);

export interface Utterance {
  /** The offset in the recording. */
  startSample: number;
  samples: Int16Array;
}

export interface SpeechWindow {
  /** Empty for audio without speech. */
  utterances: Utterance[];
  /** All speech before this offset is in this window or an earlier one. */
  resumeSample: number;
  isLast: boolean;
}

/** Scans the audio block by block and packs whole utterances into windows of at most `MAX_WINDOW_SAMPLES`. */
export async function* readSpeechWindows(
  reader: PcmReader,
  voiceDetector: VoiceDetector,
  startSample: number,
): AsyncGenerator<SpeechWindow, void> {
  let blockStart = startSample;
  let unconsumed: Int16Array = new Int16Array(0);
  let utterances: Utterance[] = [];

  for (;;) {
    const block = concatenateSamples([unconsumed, await reader.read(MAX_WINDOW_SAMPLES - unconsumed.length)]);
    const isLast = block.length < MAX_WINDOW_SAMPLES;
    const plan = planBlock(block, block.length > 0 ? await voiceDetector.detectSpeech(block) : [], isLast);

    for (const range of plan.utterances) {
      const utterance = {
        startSample: blockStart + range.startSample,
        samples: block.slice(range.startSample, range.endSample),
      };
      if (countSamples([...utterances, utterance].map(({ samples }) => samples)) > MAX_WINDOW_SAMPLES) {
        yield { utterances, resumeSample: utterance.startSample, isLast: false };
        utterances = [];
      }
      utterances.push(utterance);
    }

    blockStart += plan.consumedSamples;
    unconsumed = block.slice(plan.consumedSamples);
    const [firstUtterance] = utterances;
    if (isLast || !firstUtterance || blockStart - firstUtterance.startSample >= MAX_WINDOW_SPAN_SAMPLES) {
      yield { utterances, resumeSample: blockStart, isLast };
      utterances = [];
    }
    if (isLast) return;
  }
}
