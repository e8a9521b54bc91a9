import type { SampleRange } from '@/types/adapters/speech';
import type { TimedText } from '@/types/item';

import { toMilliseconds, toSampleCount } from './pcm';
import type { Utterance } from './speechWindows';

/** The recognizer's times are this imprecise, so a shorter overlap does not assign a segment to an utterance. */
const MIN_OVERLAP_SAMPLES = toSampleCount(0.6);
/** A segment ends before skipped audio of this length instead of spanning it. */
const MAX_SPANNED_GAP_SAMPLES = toSampleCount(3);
const MIN_SEGMENT_SAMPLES = toSampleCount(0.1);

/** Converts the times of `segment` from the concatenated `utterances` to the recording. */
export function mapToRecording(segment: TimedText, utterances: Utterance[]): TimedText {
  const overlaps = findOverlaps(segment, utterances);
  const getLength = ({ startSample, endSample }: SampleRange): number => endSample - startSample;
  const minLength = Math.min(MIN_OVERLAP_SAMPLES, Math.max(...overlaps.map(getLength)));
  const { startSample, endSample } = overlaps
    .filter((overlap) => getLength(overlap) >= minLength)
    .reduce((range, overlap) =>
      overlap.startSample - range.endSample < MAX_SPANNED_GAP_SAMPLES
        ? { startSample: range.startSample, endSample: overlap.endSample }
        : range,
    );
  return { startMs: toMilliseconds(startSample), endMs: toMilliseconds(endSample), text: segment.text };
}

/** Returns at least one range: Whisper can report times past the end of its input, and those are clamped. */
function findOverlaps(segment: TimedText, utterances: Utterance[]): SampleRange[] {
  const windowLength = utterances.reduce((length, { samples }) => length + samples.length, 0);
  const segmentStart = Math.min(toSampleCount(segment.startMs / 1000), windowLength - MIN_SEGMENT_SAMPLES);
  const segmentEnd = Math.max(toSampleCount(segment.endMs / 1000), segmentStart + MIN_SEGMENT_SAMPLES);
  const overlaps: SampleRange[] = [];
  let windowOffset = 0;
  for (const { startSample, samples } of utterances) {
    const start = Math.max(segmentStart - windowOffset, 0);
    const end = Math.min(segmentEnd - windowOffset, samples.length);
    if (end > start) overlaps.push({ startSample: startSample + start, endSample: startSample + end });
    windowOffset += samples.length;
  }
  return overlaps;
}
