import type { FileReader } from '@/types/adapters/storage';

const BLOCK_BYTES = 1 << 20;
const HEADER_BYTES = 10;
const ID3_MAGIC = 0x494433;

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_SAMPLE_RATES = [44100, 48000, 32000];
/** Indexed by the version field: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const MPEG_SAMPLE_RATE_DIVISORS = [4, 0, 2, 1];
const ADTS_SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];

interface Frame {
  bytes: number;
  durationSec: number;
}

type FrameParser = (view: DataView, offset: number) => Frame | null;

export const parseMp3Frame: FrameParser = (view, offset) => {
  const header = view.getUint32(offset);
  const isLayer3 = header >>> 21 === 0x7ff && ((header >>> 17) & 3) === 1;
  if (!isLayer3) return null;
  const divisor = MPEG_SAMPLE_RATE_DIVISORS[(header >>> 19) & 3];
  const kbps = (divisor === 1 ? MPEG1_KBPS : MPEG2_KBPS)[(header >>> 12) & 15];
  const baseSampleRate = MPEG1_SAMPLE_RATES[(header >>> 10) & 3];
  if (!divisor || !kbps || !baseSampleRate) return null;
  const sampleRate = baseSampleRate / divisor;
  const sampleCount = divisor === 1 ? 1152 : 576;
  const paddingBytes = (header >>> 9) & 1;
  return {
    bytes: Math.floor((sampleCount * kbps * 125) / sampleRate) + paddingBytes,
    durationSec: sampleCount / sampleRate,
  };
};

export const parseAdtsFrame: FrameParser = (view, offset) => {
  if ((view.getUint16(offset) & 0xfff6) !== 0xfff0) return null;
  const sampleRate = ADTS_SAMPLE_RATES[(view.getUint8(offset + 2) >> 2) & 15];
  const bytes = (view.getUint32(offset + 2) >>> 5) & 0x1fff;
  const blockCount = (view.getUint8(offset + 6) & 3) + 1;
  return sampleRate && bytes >= 7 ? { bytes, durationSec: (1024 * blockCount) / sampleRate } : null;
};

/** Returns the ID3v2 tag at `offset` as a frame without sound. Its cover art can contain false frame headers. */
const parseId3Tag: FrameParser = (view, offset) => {
  const size = view.getUint32(offset + 6);
  if (view.getUint32(offset) >>> 8 !== ID3_MAGIC || (size & 0x80808080) !== 0) return null;
  const bytes = ((size >> 24) << 21) | (((size >> 16) & 0x7f) << 14) | (((size >> 8) & 0x7f) << 7) | (size & 0x7f);
  return { bytes: HEADER_BYTES + bytes, durationSec: 0 };
};

/**
 * Sums the frames of an MP3 or ADTS stream, whose headers give no reliable total. mediabunny's `computeDuration`
 * retains one object a frame, about 550,000 for 4 h; this scan holds one block. It stops once `maxSec` is exceeded.
 */
export async function sumFrameDurations(reader: FileReader, parseFrame: FrameParser, maxSec: number): Promise<number> {
  let durationSec = 0;
  let blockStart = 0;
  while (blockStart + HEADER_BYTES <= reader.bytes && durationSec <= maxSec) {
    const block = await reader.readRange(blockStart, Math.min(blockStart + BLOCK_BYTES, reader.bytes));
    const view = new DataView(block.buffer, block.byteOffset, block.byteLength);
    let offset = 0;
    do {
      const frame = parseFrame(view, offset) ?? parseId3Tag(view, offset);
      durationSec += frame?.durationSec ?? 0;
      offset += frame?.bytes ?? 1;
    } while (offset + HEADER_BYTES <= block.length);
    blockStart += offset;
  }
  return durationSec;
}
