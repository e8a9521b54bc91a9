import {
  ADTS,
  EncodedPacketSink,
  MatroskaInputFormat,
  MP3,
  MP4,
  QTFF,
  WAVE,
  type Input,
  type InputAudioTrack,
  type InputFormat,
} from 'mediabunny';

import { AppError } from '@/lib/appError';
import type { FileReader } from '@/types/adapters/storage';
import type { SystemAdapters } from '@/types/adapters/system';
import { MAX_DURATION_SEC } from '@/types/item';

import { parseAdtsFrame, parseMp3Frame, sumFrameDurations } from './frameDuration';

/** Encoders add priming and padding samples, which must not turn 60.0 s into a second minute. */
const ENCODER_PADDING_SEC = 0.15;

export const EXTENSIONS_BY_MIME_TYPE = {
  'video/mp4': 'mp4',
  'audio/mp4': 'm4a',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'audio/webm': 'webm',
  'audio/wav': 'wav',
  'audio/mpeg': 'mp3',
  'audio/aac': 'aac',
} as const;

export interface MediaInfo {
  mimeType: keyof typeof EXTENSIONS_BY_MIME_TYPE;
  /** Rounded up to whole seconds. */
  durationSec: number;
  hasVideo: boolean;
}

/** Throws `no_audio`, `media_too_long`, `unsupported_format`, or mediabunny's error for content it cannot parse. */
export async function inspectMedia(
  input: Input,
  reader: FileReader,
  platform: SystemAdapters['platform'],
): Promise<MediaInfo> {
  const format = await input.getFormat();
  const [audioTrack] = await input.getAudioTracks();
  const hasVideo = (await input.getVideoTracks()).length > 0;
  if (!audioTrack) throw new AppError(hasVideo ? 'no_audio' : 'unsupported_format', 'The file has no audio track.');
  if (platform === 'ios' && (await audioTrack.getCodec()) === 'vorbis') {
    throw new AppError('unsupported_format', 'iOS has no decoder for the codec vorbis.');
  }

  const exactDurationSec = await measureDuration(input, reader, audioTrack);
  if (!(exactDurationSec > 0)) throw new AppError('no_audio', `The duration is ${exactDurationSec} s.`);
  const durationSec = Math.max(1, Math.ceil(exactDurationSec - ENCODER_PADDING_SEC));
  if (durationSec > MAX_DURATION_SEC) {
    throw new AppError('media_too_long', `durationSec ${durationSec} exceeds ${MAX_DURATION_SEC}.`);
  }
  return { mimeType: getMimeType(format, hasVideo), durationSec, hasVideo };
}

async function measureDuration(input: Input, reader: FileReader, audioTrack: InputAudioTrack): Promise<number> {
  const format = await input.getFormat();
  if (format === MP3 && (await isLayer3(audioTrack))) {
    return sumFrameDurations(reader, parseMp3Frame, MAX_DURATION_SEC + 1);
  }
  if (format === ADTS) return sumFrameDurations(reader, parseAdtsFrame, MAX_DURATION_SEC + 1);
  // Without cues, finding the last packet of a WebM file reads every cluster.
  const declaredDurationSec = format instanceof MatroskaInputFormat ? await input.getDurationFromMetadata() : null;
  return declaredDurationSec || input.computeDuration();
}

/** mediabunny's MP3 format also reads Layer II, which broadcasters save as `.mp3`. */
async function isLayer3(track: InputAudioTrack): Promise<boolean> {
  const packet = await new EncodedPacketSink(track).getFirstPacket();
  return packet !== null && parseMp3Frame(new DataView(packet.data.buffer), packet.data.byteOffset) !== null;
}

function getMimeType(format: InputFormat, hasVideo: boolean): MediaInfo['mimeType'] {
  if (format === MP3) return 'audio/mpeg';
  if (format === ADTS) return 'audio/aac';
  if (format === WAVE) return 'audio/wav';
  if (format === MP4 || format === QTFF) {
    if (!hasVideo) return 'audio/mp4';
    return format === MP4 ? 'video/mp4' : 'video/quicktime';
  }
  return hasVideo ? 'video/webm' : 'audio/webm';
}
