import { toSampleCount } from '../speech/transcription/pcm';

export const CHUNK_SEC = 3;
export const CHUNK_SAMPLES = toSampleCount(CHUNK_SEC);

/** Returns a function that takes blocks of any length and calls `onChunk` for every `CHUNK_SAMPLES` of them. */
export function createChunker(onChunk: (chunk: Int16Array) => void): (samples: Int16Array) => void {
  let chunk = new Int16Array(CHUNK_SAMPLES);
  let filledCount = 0;
  return (samples) => {
    let offset = 0;
    while (offset < samples.length) {
      const part = samples.subarray(offset, offset + CHUNK_SAMPLES - filledCount);
      chunk.set(part, filledCount);
      filledCount += part.length;
      offset += part.length;
      if (filledCount === CHUNK_SAMPLES) {
        onChunk(chunk);
        chunk = new Int16Array(CHUNK_SAMPLES);
        filledCount = 0;
      }
    }
  };
}
