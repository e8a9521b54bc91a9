import type { SharedDocument } from '@/types/adapters/system';
import type { Item, TimedText } from '@/types/item';
import type { Summary } from '@/types/notes';

import { createFileName } from './fileName';
import { formatMarkdownNotes } from './markdown';
import { formatTranscriptText, type NoteHeadings } from './plainText';
import { formatSrt, formatVtt } from './subtitles';

/** Each format is named after its file extension. */
export const EXPORT_FORMATS = ['md', 'txt', 'srt', 'vtt'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportSource {
  item: Item;
  summary: Summary | null;
  segments: TimedText[];
  headings: NoteHeadings;
}

const WRITERS: Record<ExportFormat, { mimeType: string; formatContent(source: ExportSource): string }> = {
  md: {
    mimeType: 'text/markdown',
    formatContent: ({ item, summary, segments, headings }) => formatMarkdownNotes(item, summary, segments, headings),
  },
  txt: { mimeType: 'text/plain', formatContent: ({ item, segments }) => formatTranscriptText(item.title, segments) },
  srt: { mimeType: 'application/x-subrip', formatContent: ({ segments }) => formatSrt(segments) },
  vtt: { mimeType: 'text/vtt', formatContent: ({ segments }) => formatVtt(segments) },
};

export function createExportDocument(format: ExportFormat, source: ExportSource): SharedDocument {
  const { mimeType, formatContent } = WRITERS[format];
  return { fileName: createFileName(source.item.title, format), mimeType, content: formatContent(source) };
}
