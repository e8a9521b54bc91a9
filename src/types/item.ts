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
  /** The spoken language that the user chose. Null detects it. */
  requestedLang: z.string().nullable(),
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
  /** True from "Transcribe again" until the new transcript replaces the old one. */
  isTranscribingAgain: z.boolean(),
  /** The attempt under which the current or next transcription is charged. */
  chargeAttempt: z.number(),
  /** `requested` is a charge without a confirmation, which the server may have applied. */
  chargeState: z.enum(['none', 'requested', 'open', 'refundDue']),
  /** True while a link's audio has to be downloaded for playback only. */
  isMediaPending: z.boolean(),
  /** A deleted item is hidden until the deletion is undone or its data is removed. */
  isDeleted: z.boolean(),
  playbackPositionMs: z.number(),
  createdAt: z.number(),
});

export type Item = z.infer<typeof itemSchema>;
export type ItemStatus = Item['status'];
export type SourceType = Item['sourceType'];

export function isProcessing(item: Item): boolean {
  return item.status !== 'ready' && item.status !== 'failed';
}

export function needsTranscript(item: Item): boolean {
  return item.transcriptVersion === 0 || item.isTranscribingAgain;
}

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
