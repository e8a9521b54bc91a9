import { INT16_MAX } from '@/services/speech/transcription/pcm';
import { SAMPLE_RATE } from '@/types/adapters/speech';

/**
 * Returns a function that converts consecutive blocks of interleaved float PCM to mono 16-bit PCM at `SAMPLE_RATE`.
 * Each output sample is the mean of the input over its duration, which attenuates what would alias.
 */
export function createResampler(inputRate: number, channelCount: number): (block: Float32Array) => Int16Array {
  // Time is counted in integer ticks: an input frame lasts SAMPLE_RATE of them, and an output sample inputRate.
  let filledTicks = 0;
  let weightedSum = 0;
  return (block) => {
    const frameCount = Math.floor(block.length / channelCount);
    const output = new Int16Array(Math.floor((filledTicks + frameCount * SAMPLE_RATE) / inputRate));
    let outputIndex = 0;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const value = Math.max(-1, Math.min(1, block[frameIndex * channelCount] ?? 0));
      let remainingTicks = SAMPLE_RATE;
      while (remainingTicks > 0) {
        const ticks = Math.min(remainingTicks, inputRate - filledTicks);
        weightedSum += value * ticks;
        filledTicks += ticks;
        remainingTicks -= ticks;
        if (filledTicks === inputRate) {
          output[outputIndex++] = (weightedSum / inputRate) * INT16_MAX;
          filledTicks = 0;
          weightedSum = 0;
        }
      }
    }
    return output;
  };
}
