import type { SampleRange } from '@/types/adapters/speech';

import { toSampleCount } from './pcm';

/** Kept on both sides of detected speech, because the detector misses soft onsets and endings. */
const PADDING_SAMPLES = toSampleCount(0.4);
/** The end of a block is scanned again: speech that starts there is too short to be detected. */
const RESCAN_SAMPLES = toSampleCount(1);
const FORCED_CUT_SEARCH_SAMPLES = toSampleCount(10);
const ENERGY_FRAME_SAMPLES = toSampleCount(0.02);
/** 120 ms, which is longer than the closure of a stop consonant inside a word. */
const QUIET_FRAME_COUNT = 6;

export interface BlockPlan {
  /** Padded speech that ends at a pause. */
  utterances: SampleRange[];
  /** The samples from this offset on start the next block. */
  consumedSamples: number;
}

/** Decides which of the detected `speech` in `block` is complete. All offsets are relative to `block`. */
export function planBlock(block: Int16Array, speech: SampleRange[], isLastBlock: boolean): BlockPlan {
  const utterances = padRanges(speech, block.length);
  if (isLastBlock) return { utterances, consumedSamples: block.length };

  const rescanStart = block.length - RESCAN_SAMPLES;
  const openUtterance = utterances.find(({ endSample }) => endSample > rescanStart);
  if (!openUtterance) return { utterances, consumedSamples: rescanStart };

  const consumedSamples = Math.min(openUtterance.startSample, rescanStart);
  if (consumedSamples >= RESCAN_SAMPLES) {
    return { utterances: utterances.slice(0, utterances.indexOf(openUtterance)), consumedSamples };
  }
  // The speech has no detected pause for a whole block.
  const cutSample = findQuietestSample(block, block.length - FORCED_CUT_SEARCH_SAMPLES, rescanStart);
  return { utterances: [{ startSample: 0, endSample: cutSample }], consumedSamples: cutSample };
}

/** Neighbours whose padding would overlap meet in the middle of their pause. */
function padRanges(ranges: SampleRange[], blockLength: number): SampleRange[] {
  const getMidpoint = (left: SampleRange, right: SampleRange): number =>
    Math.round((left.endSample + right.startSample) / 2);
  return ranges.map((range, index) => {
    const previous = ranges[index - 1];
    const next = ranges[index + 1];
    return {
      startSample: Math.max(range.startSample - PADDING_SAMPLES, previous ? getMidpoint(previous, range) : 0),
      endSample: Math.min(range.endSample + PADDING_SAMPLES, next ? getMidpoint(range, next) : blockLength),
    };
  });
}

function findQuietestSample(block: Int16Array, startSample: number, endSample: number): number {
  const frameCount = Math.floor((endSample - startSample) / ENERGY_FRAME_SAMPLES);
  const frameEnergies = Array.from({ length: frameCount }, (_, frameIndex) => {
    const frameStart = startSample + frameIndex * ENERGY_FRAME_SAMPLES;
    return block.subarray(frameStart, frameStart + ENERGY_FRAME_SAMPLES).reduce((sum, value) => sum + value * value, 0);
  });
  const spanEnergies = frameEnergies
    .slice(0, 1 - QUIET_FRAME_COUNT)
    .map((_, index) => frameEnergies.slice(index, index + QUIET_FRAME_COUNT).reduce((sum, energy) => sum + energy));
  const quietestIndex = spanEnergies.lastIndexOf(Math.min(...spanEnergies));
  return startSample + (quietestIndex + QUIET_FRAME_COUNT / 2) * ENERGY_FRAME_SAMPLES;
}
