import { SAMPLE_RATE, type SampleRange } from '@/types/adapters/speech';

const SAMPLES_PER_CENTISECOND = SAMPLE_RATE / 100;

/** Options of whisper.cpp's Silero detector. Padding and the cutting of long speech are left to `planBlock`. */
export const SILERO_OPTIONS = {
  // Below the default of 0.5, which loses quiet speech.
  threshold: 0.35,
  minSpeechDurationMs: 100,
  minSilenceDurationMs: 100,
  maxSpeechDurationS: 60,
  speechPadMs: 0,
};

/** `t0` and `t1` are centiseconds, and `t1` can be past the last sample. */
export function toSampleRanges(segments: { t0: number; t1: number }[], sampleCount: number): SampleRange[] {
  return segments
    .map(({ t0, t1 }) => ({
      startSample: Math.round(t0 * SAMPLES_PER_CENTISECOND),
      endSample: Math.min(Math.round(t1 * SAMPLES_PER_CENTISECOND), sampleCount),
    }))
    .filter(({ startSample, endSample }) => endSample > startSample);
}
