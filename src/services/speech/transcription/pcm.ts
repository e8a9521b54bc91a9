import { SAMPLE_RATE } from '@/types/adapters/speech';

export const INT16_MAX = 32_767;

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function toMilliseconds(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE);
}

export function countSamples(chunks: Int16Array[]): number {
  return chunks.reduce((sampleCount, chunk) => sampleCount + chunk.length, 0);
}

export function concatenateSamples(chunks: Int16Array[]): Int16Array {
  const samples = new Int16Array(countSamples(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** `floatSamples` must be in [-1, 1]. */
export function convertToInt16(floatSamples: Float32Array): Int16Array {
  // On Hermes `length` is a getter call, which would double the cost of this loop.
  const { length } = floatSamples;
  const samples = new Int16Array(length);
  for (let index = 0; index < length; index++) samples[index] = (floatSamples[index] ?? 0) * INT16_MAX;
  return samples;
}
