import { AudioStreamError, streamAudioData } from '@siteed/audio-studio';

import { AppError } from '@/lib/appError';
import { convertToInt16 } from '@/services/speech/transcription/pcm';
import { SAMPLE_RATE, type DecodeRequest } from '@/types/adapters/speech';
import type { ErrorCode } from '@/types/errors';

const CHUNK_DURATION_MS = 2000;
const MAX_BUFFERED_CHUNKS = 2;

const ERROR_CODES: Partial<Record<AudioStreamError['code'], ErrorCode>> = {
  ERR_AUDIO_STREAM_FILE_NOT_FOUND: 'media_missing',
  ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT: 'unsupported_format',
};

/** Decodes with AVAssetReader or MediaCodec. */
export async function decodeAudio({ uri, startSample, onSamples, signal }: DecodeRequest): Promise<void> {
  try {
    await streamAudioData(
      {
        fileUri: uri,
        // Android takes whole milliseconds. Without a start time it does not seek, which some streams cannot do.
        ...(startSample > 0 && { startTimeMs: Math.round((startSample * 1000) / SAMPLE_RATE) }),
        targetSampleRate: SAMPLE_RATE,
        channels: 1,
        normalizeAudio: true,
        chunkDurationMs: CHUNK_DURATION_MS,
        maxBufferedChunks: MAX_BUFFERED_CHUNKS,
        signal,
      },
      { onChunk: ({ samples }) => onSamples(convertToInt16(samples)) },
    );
  } catch (error) {
    const code = error instanceof AudioStreamError ? ERROR_CODES[error.code] : undefined;
    throw new AppError(code ?? 'transcription_failed', `Decoding from sample ${startSample} failed.`, { cause: error });
  }
}
