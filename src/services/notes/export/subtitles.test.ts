import { execFileSync, spawnSync } from 'node:child_process';

import { textWithMarkup } from '@test/notesFixtures';
import { sample } from 'fast-check';

import { collapseWhitespace } from '@/lib/text';

import { formatSrt, formatVtt } from './subtitles';

const FORMATS = [
  ['srt', formatSrt],
  ['webvtt', formatVtt],
];

const SEGMENTS = [
  { startMs: 0, endMs: 1001, text: 'Before --> after, and a < b & c.' },
  { startMs: 1001, endMs: 59_999, text: '12' },
  { startMs: 3_599_999, endMs: 3_600_000, text: 'Café, 珊瑚, مرجان 🪸' },
  { startMs: 14_399_000, endMs: 14_400_000, text: 'NOTE C++ is 100% "fine"' },
];

function createSegments(texts) {
  return texts.map((text, index) => ({ startMs: index * 1000, endMs: index * 1000 + 900, text }));
}

function parseTime(time) {
  return Date.parse(`1970-01-01T${time.replace(',', '.')}Z`);
}

/** Decodes the cues with ffmpeg, which drops whatever it takes for markup. */
function readWithFfmpeg(content, inputFormat) {
  const options = ['-v', 'error', '-f', inputFormat, '-i', 'pipe:0', '-c:s', 'text', '-f', 'srt', 'pipe:1'];
  const output = execFileSync('ffmpeg', options, { input: content, encoding: 'utf8' });
  return [...output.matchAll(/^\d+\n(\S+) --> (\S+)\n([^]*?)\n\n/gm)].map(([, start, end, text]) => ({
    startMs: parseTime(start),
    endMs: parseTime(end),
    text,
  }));
}

const removeWordJoiners = (segment) => ({ ...segment, text: segment.text.replaceAll('\u2060', '') });
const collapseText = (segment) => ({ ...segment, text: collapseWhitespace(segment.text) });

beforeAll(() => {
  if (spawnSync('ffmpeg', ['-version']).error) throw new Error('These tests need ffmpeg on PATH.');
});

describe('subtitle export', () => {
  it.each(FORMATS)('ffmpeg reads %s back unchanged', (format, formatSegments) => {
    expect(readWithFfmpeg(formatSegments(SEGMENTS), format)).toEqual(SEGMENTS);
  });

  it('ffmpeg reads the same visible text from SRT for any segment', () => {
    const segments = createSegments(sample(textWithMarkup, 500));
    expect(readWithFfmpeg(formatSrt(segments), 'srt').map(removeWordJoiners)).toEqual(segments.map(collapseText));
  });

  it('ffmpeg reads the same text from VTT for any segment', () => {
    // ffmpeg's VTT decoder leaves its own ASS escapes on braces and backslashes, which are not syntax in VTT.
    const texts = sample(textWithMarkup, 500).map((text) => text.replace(/[{}\\]/g, 'x'));
    const segments = createSegments(texts);
    expect(readWithFfmpeg(formatVtt(segments), 'webvtt')).toEqual(segments.map(collapseText));
  });
});
