import { QUALITIES, type DownloadableQuality, type Quality } from '@/types/model';

export const DOWNLOADABLE_QUALITIES: DownloadableQuality[] = ['balanced', 'accurate'];

/** The q8_0 sizes of Whisper tiny, base and small. The server's list replaces the last two. */
export const DEFAULT_MODEL_BYTES: Record<Quality, number> = {
  fast: 44_000_000,
  balanced: 82_000_000,
  accurate: 264_000_000,
};

const FREE_SPACE_FACTOR = 1.2;

/** The lowest level that is usable for a spoken language, where that is not Fast. */
const MINIMUM_QUALITY_BY_LANG: Partial<Record<string, DownloadableQuality>> = {
  ar: 'accurate',
  bn: 'accurate',
  hi: 'accurate',
  da: 'balanced',
  el: 'balanced',
  fi: 'balanced',
  id: 'balanced',
  ms: 'balanced',
  no: 'balanced',
  sv: 'balanced',
  th: 'balanced',
  tr: 'balanced',
  uk: 'balanced',
  vi: 'balanced',
};

/** Bytes that an interrupted download has already stored count towards the requirement. */
export function getRequiredFreeBytes(modelBytes: number, receivedBytes: number): number {
  return Math.ceil(modelBytes * FREE_SPACE_FACTOR) - receivedBytes;
}

/** Returns a better level when `quality` is too weak for speech in `lang`. */
export function suggestQuality(lang: string, quality: Quality): DownloadableQuality | null {
  const minimumQuality = MINIMUM_QUALITY_BY_LANG[lang];
  return minimumQuality && QUALITIES.indexOf(minimumQuality) > QUALITIES.indexOf(quality) ? minimumQuality : null;
}
