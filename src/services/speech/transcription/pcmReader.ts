import type { AudioDecoder } from '@/types/adapters/speech';

import { concatenateSamples, countSamples, toSampleCount } from './pcm';

const READ_AHEAD_SAMPLES = toSampleCount(30);

export interface PcmReader {
  /** Returns fewer than `sampleCount` samples only at the end. `sampleCount` must not exceed the 30 s read-ahead. */
  read(sampleCount: number): Promise<Int16Array>;
  /** Stops the decoder. A pending `read` resolves as if the audio had ended. */
  close(): void;
}

/** Turns the decoder's callbacks into reads. The decoder runs ahead of the reader by a bounded amount. */
export function openPcmReader(decoder: AudioDecoder, uri: string, startSample: number): PcmReader {
  const controller = new AbortController();
  let chunks: Int16Array[] = [];
  let isFinished = false;
  let resumeReader = (): void => undefined;
  let resumeDecoder = (): void => undefined;

  async function onSamples(samples: Int16Array): Promise<void> {
    if (isFinished) return;
    chunks.push(samples);
    resumeReader();
    while (!isFinished && countSamples(chunks) >= READ_AHEAD_SAMPLES) {
      await new Promise<void>((resolve) => (resumeDecoder = resolve));
    }
  }

  function finish(): void {
    isFinished = true;
    resumeReader();
    resumeDecoder();
  }

  const decoding = decoder.decode({ uri, startSample, onSamples, signal: controller.signal });
  decoding.then(finish, finish);

  return {
    async read(sampleCount) {
      while (!isFinished && countSamples(chunks) < sampleCount) {
        await new Promise<void>((resolve) => (resumeReader = resolve));
      }
      const samples = concatenateSamples(chunks);
      // Rethrows a decoder failure, which must not pass for the end of the audio.
      if (samples.length < sampleCount && !controller.signal.aborted) await decoding;
      chunks = [samples.slice(sampleCount)];
      resumeDecoder();
      return samples.subarray(0, sampleCount);
    },
    close() {
      controller.abort();
      chunks = [];
      finish();
    },
  };
}
