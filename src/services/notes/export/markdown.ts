import { collapseWhitespace } from '@/lib/text';
import { formatTimestamp } from '@/lib/time';
import type { Item, TimedText } from '@/types/item';
import type { Summary } from '@/types/notes';

import { getTimestampUrl } from '../timestampUrl';
import type { NoteHeadings } from './plainText';

/** Inline syntax of CommonMark, and of the tables, strikethrough and mathematics that notes apps add. */
const INLINE_SYNTAX = /[\\`*_[\]<>#&|~$]/g;
/** The last character of a list marker at the start of a line. */
const LIST_MARKER = /^[-+]|(?<=^\d+)[.)]/;

export function formatMarkdownNotes(
  item: Item,
  summary: Summary | null,
  segments: TimedText[],
  headings: NoteHeadings,
): string {
  function formatSection(heading: string, entries: Pick<TimedText, 'startMs' | 'text'>[]): string[] {
    const lines = entries.map(({ startMs, text }) => {
      const destination = getTimestampUrl(item, startMs).replace(/[\\()]|&(?=#?\w+;)/g, '\\$&');
      return `- [${formatTimestamp(startMs)}](${destination}) ${escapeMarkdown(text)}`;
    });
    return lines.length > 0 ? [`## ${heading}`, lines.join('\n')] : [];
  }

  const chapters = summary?.chapters.map(({ startMs, title }) => ({ startMs, text: title }));
  const blocks = [
    `# ${escapeMarkdown(item.title)}`,
    ...(summary ? [escapeMarkdown(summary.overview)] : []),
    ...formatSection(headings.keyPoints, summary?.keyPoints ?? []),
    ...formatSection(headings.chapters, chapters ?? []),
    ...formatSection(headings.transcript, segments),
  ];
  return `${blocks.join('\n\n')}\n`;
}

function escapeMarkdown(text: string): string {
  return collapseWhitespace(text).replace(INLINE_SYNTAX, '\\$&').replace(LIST_MARKER, '\\$&');
}
