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

/** `floatSamples` must be interleaved and in [-1, 1]. */
export function convertToMonoInt16(floatSamples: Float32Array, channelCount: number): Int16Array {
  const frameCount = Math.floor(floatSamples.length / channelCount);
  const samples = new Int16Array(frameCount);
  const scale = INT16_MAX / channelCount;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel++) {
      sum += floatSamples[frameIndex * channelCount + channel] ?? 0;
    }
    samples[frameIndex] = sum * scale;
  }
  return samples;
}
