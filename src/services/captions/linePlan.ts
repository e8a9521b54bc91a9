import type { SampleRange } from '@/types/adapters/speech';

import { toSampleCount } from '../speech/transcription/pcm';

const PAUSE_SAMPLES = toSampleCount(0.5);
/** From this length a line ends at a shorter pause, so that it is rarely cut inside a word. */
const LONG_LINE_SAMPLES = toSampleCount(6);
const SHORT_PAUSE_SAMPLES = toSampleCount(0.2);
/** From this length a line ends without a pause. */
const MAX_OPEN_LINE_SAMPLES = toSampleCount(9);
/** The detector marks the start and end of speech a little inside the word. */
export const PADDING_SAMPLES = toSampleCount(0.1);

/** The range to recognize as one line. */
interface LinePlan extends SampleRange {
  /** True when the result replaces the text of the previous line. */
  isContinuation: boolean;
  /** True when the next audio belongs to another line. */
  isComplete: boolean;
}

/**
 * Plans one recognition over `sampleCount` samples, whose first `recognizedCount` are the previous, incomplete line.
 * Returns null when they hold no new speech.
 */
export function planLine(speechRanges: SampleRange[], sampleCount: number, recognizedCount: number): LinePlan | null {
  const pauseSamples = sampleCount >= LONG_LINE_SAMPLES ? SHORT_PAUSE_SAMPLES : PAUSE_SAMPLES;
  const utterances = mergeRanges(speechRanges, pauseSamples).filter(({ endSample }) => endSample > recognizedCount);
  const [firstUtterance] = utterances;
  if (!firstUtterance) return null;

  const isContinuation = firstUtterance.startSample < recognizedCount;
  const startSample = isContinuation ? 0 : Math.max(0, firstUtterance.startSample - PADDING_SAMPLES);
  const lastBeforePause = utterances.filter(({ endSample }) => sampleCount - endSample >= pauseSamples).at(-1);
  if (lastBeforePause) {
    return { startSample, endSample: lastBeforePause.endSample + PADDING_SAMPLES, isContinuation, isComplete: true };
  }
  const isComplete = sampleCount - startSample >= MAX_OPEN_LINE_SAMPLES;
  return { startSample, endSample: sampleCount, isContinuation, isComplete };
}

function mergeRanges(ranges: SampleRange[], minGapSamples: number): SampleRange[] {
  const mergedRanges: SampleRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.startSample - previous.endSample < minGapSamples) previous.endSample = range.endSample;
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}
