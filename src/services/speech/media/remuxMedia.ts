import {
  Conversion,
  MkvOutputFormat,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type Input,
  type StreamTargetChunk,
} from 'mediabunny';

import { AppError } from '@/lib/appError';
import type { FileWriter } from '@/types/adapters/storage';

const WRITE_CHUNK_BYTES = 1 << 20;

/** `audio-mp4` keeps only the sound. `indexed-matroska` keeps video too, and adds the duration and the seek index. */
export type RemuxTarget = 'audio-mp4' | 'indexed-matroska';

/** Copies encoded packets into another container, without decoding them. */
export async function remuxMedia(input: Input, writer: FileWriter, target: RemuxTarget): Promise<void> {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => writer.writeRange(position, data),
  });
  const isAudioOnly = target === 'audio-mp4';
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: isAudioOnly ? new Mp4OutputFormat({ fastStart: false }) : new MkvOutputFormat(),
      target: new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_BYTES }),
    }),
    tracks: 'primary',
    video: { discard: isAudioOnly },
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some((track) => track.isAudioTrack())) {
    throw new AppError('unsupported_format', `The audio track cannot be copied to ${target}.`);
  }
  await conversion.execute();
}
