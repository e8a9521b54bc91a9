import { collapseWhitespace } from '@/lib/text';
import type { TimedText } from '@/types/item';

const WORD_JOINER = '\u2060';
/** Matches the first character of a tag, an override block, an ASS escape, or the arrow of a timing line. */
const SRT_MARKUP_START = /<(?=.*>)|\{(?=\\|[A-Za-z]:)|\\(?=[Nnh])|(?<=\d\s*)-(?=->\s*[+-]?\d)/g;

export function formatSrt(segments: TimedText[]): string {
  return segments
    .map((segment, index) => `${index + 1}\n${formatTiming(segment, ',')}\n${escapeSrt(segment.text)}\n\n`)
    .join('');
}

export function formatVtt(segments: TimedText[]): string {
  const cues = segments.map((segment) => `${formatTiming(segment, '.')}\n${escapeVtt(segment.text)}\n\n`);
  return `WEBVTT\n\n${cues.join('')}`;
}

/** SRT has no escape syntax, so an invisible word joiner keeps players from reading text as markup. */
function escapeSrt(text: string): string {
  return collapseWhitespace(text).replace(SRT_MARKUP_START, `$&${WORD_JOINER}`);
}

function escapeVtt(text: string): string {
  return collapseWhitespace(text).replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function formatTiming({ startMs, endMs }: TimedText, decimalSeparator: string): string {
  const formatTime = (timeMs: number): string =>
    new Date(timeMs).toISOString().slice('1970-01-01T'.length, -1).replace('.', decimalSeparator);
  return `${formatTime(startMs)} --> ${formatTime(endMs)}`;
}
