import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import { SAMPLE_RATE, type AudioDecoder, type DecodeRequest } from '@/types/adapters/speech';
import type { FileStore } from '@/types/adapters/storage';

import { withMediaInput } from '../media/mediaInput';
import { INT16_MAX } from './pcm';

interface SampleFormat {
  bytes: number;
  /** Returns a value in [-1, 1], except for float audio, which can exceed it. */
  read(view: DataView, offset: number): number;
}

/** Of an integer sample, only the 16 most significant bits are read. */
const HIGH_RESOLUTION_FORMATS: Partial<Record<string, SampleFormat>> = {
  'pcm-s24': { bytes: 3, read: (view, offset) => view.getInt16(offset + 1, true) / INT16_MAX },
  'pcm-s32': { bytes: 4, read: (view, offset) => view.getInt16(offset + 2, true) / INT16_MAX },
  'pcm-f32': { bytes: 4, read: (view, offset) => view.getFloat32(offset, true) },
  'pcm-f64': { bytes: 8, read: (view, offset) => view.getFloat64(offset, true) },
};

/** Decodes WAV files of more than 16 bits a sample, and passes every other file to `platformDecoder`. */
export function createWavDecoder(files: Pick<FileStore, 'openReader'>, platformDecoder: AudioDecoder): AudioDecoder {
  return {
    async decode(request) {
      if (!request.uri.endsWith('.wav')) return platformDecoder.decode(request);
      return withMediaInput(files, request.uri, async (input) => {
        const [track] = await input.getAudioTracks();
        const format = HIGH_RESOLUTION_FORMATS[(await track?.getCodec()) ?? ''];
        return track && format ? decodeTrack(track, format, request) : platformDecoder.decode(request);
      });
    },
  };
}

async function decodeTrack(track: InputAudioTrack, format: SampleFormat, request: DecodeRequest): Promise<void> {
  const sourceRate = await track.getSampleRate();
  const channelCount = await track.getNumberOfChannels();
  const sink = new EncodedPacketSink(track);
  let outputIndex = request.startSample;
  let sum = 0;
  let valueCount = 0;

  /** Each output sample is the mean of the source values in its interval, which downmixes and low-pass filters. */
  function resamplePacket(data: Uint8Array, firstFrameIndex: number): Int16Array {
    const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
    const frameCount = Math.floor(data.length / (format.bytes * channelCount));
    const samples: number[] = [];
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const outputEnd = ((firstFrameIndex + frameIndex + 1) * SAMPLE_RATE) / sourceRate;
      if (outputEnd <= outputIndex) continue;
      for (let channel = 0; channel < channelCount; channel++) {
        sum += format.read(view, (frameIndex * channelCount + channel) * format.bytes);
      }
      valueCount += channelCount;
      if (outputEnd < outputIndex + 1) continue;
      const sample = Math.max(-1, Math.min(1, sum / valueCount)) * INT16_MAX;
      for (; outputIndex + 1 <= outputEnd; outputIndex++) samples.push(sample);
      sum = 0;
      valueCount = 0;
    }
    return Int16Array.from(samples);
  }

  let packet = await sink.getPacket(request.startSample / SAMPLE_RATE);
  while (packet && !request.signal.aborted) {
    await request.onSamples(resamplePacket(packet.data, Math.round(packet.timestamp * sourceRate)));
    packet = await sink.getNextPacket(packet);
  }
}
