import { z } from 'zod';

import type { Failure } from './errors';
import { QUALITIES } from './model';

export const MAX_DURATION_SEC = 4 * 60 * 60;
export const MAX_TITLE_LENGTH = 300;

export const itemSchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  sourceType: z.enum(['link', 'file', 'photo']),
  sourceUrl: z.string().nullable(),
  /** Relative to the document directory, whose absolute path changes between app updates. */
  mediaPath: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  mimeType: z.string(),
  durationSec: z.number(),
  sourceLang: z.string().nullable(),
  status: z.enum(['queued', 'fetching', 'transcribing', 'summarizing', 'ready', 'failed']),
  failure: z.custom<Failure>().nullable(),
  /** Null when the transcript comes from a link's subtitles. */
  modelUsed: z.enum(QUALITIES).nullable(),
  /** Null until the first transcript is complete. */
  transcriptSource: z.enum(['device', 'subtitles']).nullable(),
  /** 0 until the first transcript is complete. Each edit or new transcription increases it. */
  transcriptVersion: z.number(),
  /** The version that the server stores. */
  uploadedTranscriptVersion: z.number(),
  playbackPositionMs: z.number(),
  createdAt: z.number(),
});

export type Item = z.infer<typeof itemSchema>;
export type ItemStatus = Item['status'];
export type SourceType = Item['sourceType'];

export interface TimedText {
  startMs: number;
  endMs: number;
  text: string;
}

export interface Segment extends TimedText {
  id: number;
  /** The recognized text, when the user has edited `text`. */
  originalText: string | null;
}
