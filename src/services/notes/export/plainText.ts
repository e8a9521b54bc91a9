import { collapseWhitespace } from '@/lib/text';
import { formatTimestamp } from '@/lib/time';
import type { TimedText } from '@/types/item';
import type { Summary } from '@/types/notes';

/** Section headings in the interface language. */
export interface NoteHeadings {
  keyPoints: string;
  chapters: string;
  transcript: string;
}

export function formatTranscriptText(title: string, segments: TimedText[]): string {
  const lines = segments.map(({ startMs, text }) => formatTimedLine(startMs, text));
  return `${collapseWhitespace(title)}\n\n${lines.join('\n')}\n`;
}

export function formatSummaryText(title: string, summary: Summary, headings: NoteHeadings): string {
  const formatSection = (heading: string, lines: string[]): string[] =>
    lines.length > 0 ? [[heading, ...lines].join('\n')] : [];
  const keyPointLines = summary.keyPoints.map(({ startMs, text }) => formatTimedLine(startMs, text));
  const chapterLines = summary.chapters.map((chapter) => formatTimedLine(chapter.startMs, chapter.title));
  return [
    collapseWhitespace(title),
    summary.overview,
    ...formatSection(headings.keyPoints, keyPointLines),
    ...formatSection(headings.chapters, chapterLines),
  ].join('\n\n');
}

function formatTimedLine(startMs: number, text: string): string {
  return `[${formatTimestamp(startMs)}] ${collapseWhitespace(text)}`;
}
