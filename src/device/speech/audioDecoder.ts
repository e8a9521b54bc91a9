import { AudioStreamError, streamAudioData, type StreamAudioDataChunk } from '@siteed/audio-studio';

import { AppError } from '@/lib/appError';
import { convertToMonoInt16, toMilliseconds } from '@/services/speech/transcription/pcm';
import { SAMPLE_RATE, type DecodeRequest } from '@/types/adapters/speech';
import type { ErrorCode } from '@/types/errors';

const CHUNK_DURATION_MS = 2000;
const MAX_BUFFERED_CHUNKS = 2;
/** These have no index, so the platforms estimate a seek from the bit rate, and miss by minutes when it varies. */
const UNINDEXED_FILE = /\.(mp3|aac)$/;

const ERROR_CODES: Partial<Record<AudioStreamError['code'], ErrorCode>> = {
  ERR_AUDIO_STREAM_FILE_NOT_FOUND: 'media_missing',
  ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT: 'unsupported_format',
};

/** Decodes with AVAssetReader or MediaCodec. */
export async function decodeAudio({ uri, startSample, onSamples, signal }: DecodeRequest): Promise<void> {
  const seekSample = UNINDEXED_FILE.test(uri) ? 0 : startSample;
  let position = seekSample;

  // On iOS audio-studio casts the `channels` option from Double to Int, which fails, so a chunk can be stereo.
  async function onChunk({ samples, channels }: StreamAudioDataChunk): Promise<void> {
    const skippedCount = Math.max(0, startSample - position);
    position += samples.length / channels;
    if (position > startSample)
      await onSamples(convertToMonoInt16(samples.subarray(skippedCount * channels), channels));
  }

  try {
    await streamAudioData(
      {
        fileUri: uri,
        // Android takes whole milliseconds. Without a start time it does not seek, which some streams cannot do.
        ...(seekSample > 0 && { startTimeMs: toMilliseconds(seekSample) }),
        targetSampleRate: SAMPLE_RATE,
        channels: 1,
        normalizeAudio: true,
        chunkDurationMs: CHUNK_DURATION_MS,
        maxBufferedChunks: MAX_BUFFERED_CHUNKS,
        signal,
      },
      { onChunk },
    );
  } catch (error) {
    const code = error instanceof AudioStreamError ? ERROR_CODES[error.code] : undefined;
    throw new AppError(code ?? 'transcription_failed', `Decoding from sample ${startSample} failed.`, { cause: error });
  }
}
