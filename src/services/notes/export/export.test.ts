import { CANNED_SUMMARY } from '@test/backend/cannedResponses';
import { createTestItem } from '@test/createTestItem';
import { textWithMarkup } from '@test/notesFixtures';
import { assert, property } from 'fast-check';
import MarkdownIt from 'markdown-it';

import { collapseWhitespace } from '@/lib/text';

import { createExportDocument } from '.';
import { createFileName } from './fileName';
import { formatSummaryText } from './plainText';

const HEADINGS = { keyPoints: 'Key points', chapters: 'Chapters', transcript: 'Transcript' };
const SOURCE = {
  item: createTestItem({ sourceUrl: 'https://example.org/talk' }),
  summary: { overview: 'Overview.', keyPoints: [{ text: 'A point.', startMs: 48_000 }], chapters: [] },
  segments: [{ startMs: 3_661_000, endMs: 3_662_000, text: 'A segment.' }],
  headings: HEADINGS,
};

const markdownParser = new MarkdownIt({ html: true });

function listInlineTokens(markdown) {
  return markdownParser.parse(markdown, {}).flatMap(({ children }) => children ?? []);
}

describe('Markdown notes', () => {
  it('links every timestamp and omits empty sections', () => {
    expect(createExportDocument('md', SOURCE).content.split('\n\n')).toEqual([
      '# Why coral reefs bleach',
      'Overview.',
      '## Key points',
      '- [0:48](https://example.org/talk#t=48) A point.',
      '## Transcript',
      '- [1:01:01](https://example.org/talk#t=3661) A segment.\n',
    ]);
  });

  it('contains the transcript when there is no summary', () => {
    expect(createExportDocument('md', { ...SOURCE, summary: null }).content).toMatch(/^# .+\n\n## Transcript\n/);
  });

  it('keeps a source address with parentheses and entities intact', () => {
    const item = createTestItem({ sourceUrl: 'https://example.org/a)b(?x=1&copy;=2' });
    const link = listInlineTokens(createExportDocument('md', { ...SOURCE, item }).content).find(
      ({ tag }) => tag === 'a',
    );
    expect(link.attrGet('href')).toBe('https://example.org/a)b(?x=1&copy;=2#t=48');
  });

  it('renders any title, overview and segment as the same text', () => {
    assert(
      property(textWithMarkup, textWithMarkup, textWithMarkup, (title, overview, text) => {
        const { content } = createExportDocument('md', {
          item: { ...SOURCE.item, title },
          summary: { overview, keyPoints: [], chapters: [] },
          segments: [{ startMs: 0, endMs: 1, text }],
          headings: HEADINGS,
        });
        expect(listInlineTokens(content).map((token) => (token.type === 'text' ? token.content : token.type))).toEqual([
          ...[collapseWhitespace(title), collapseWhitespace(overview), 'Transcript'],
          ...['link_open', '0:00', 'link_close', ` ${collapseWhitespace(text)}`],
        ]);
      }),
      { numRuns: 500 },
    );
  });
});

describe('plain text', () => {
  it('writes the transcript with one timestamped line a segment', () => {
    expect(createExportDocument('txt', SOURCE)).toEqual({
      fileName: 'Why coral reefs bleach.txt',
      mimeType: 'text/plain',
      content: 'Why coral reefs bleach\n\n[1:01:01] A segment.\n',
    });
  });

  it('writes a summary with its key points and chapters', () => {
    expect(formatSummaryText('Title', CANNED_SUMMARY, HEADINGS).split('\n\n')).toEqual([
      'Title',
      CANNED_SUMMARY.overview,
      'Key points\n[0:48] Algae supply most of the food of a coral.\n[4:12] Warm water makes corals expel their algae.',
      'Chapters\n[0:00] How corals feed\n[4:12] Heat stress',
    ]);
  });
});

describe('createFileName', () => {
  it.each([
    ['../a: "b" <i>', 'a b i.md'],
    ['珊瑚礁 🪸', '珊瑚礁 🪸.md'],
    ['???', 'Dogear.md'],
  ])('names %j', (title, expected) => {
    expect(createFileName(title, 'md')).toBe(expected);
  });

  it('returns one visible path component of at most 255 bytes for any title', () => {
    assert(
      property(textWithMarkup, (text) => {
        const fileName = createFileName(text.repeat(20), 'srt');
        expect(fileName).toMatch(/^(?![.\- ])[^/\\:*?"<>|#%\p{Cc}]+\.srt$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
    );
  });
});
