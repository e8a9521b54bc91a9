import { findFloorIndex } from '@/lib/binarySearch';
import { foldQuery, foldText, toOriginalRanges, type TextRange } from '@/lib/searchText';

/** Thai, kana, Han and their punctuation, which are written without spaces between words. */
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f\u3001-\u30ff\u3400-\u9fff]/;

/** The folded text of all segments as one string, so that a match can span segments. */
export interface SearchIndex {
  texts: readonly string[];
  foldedText: string;
  /** The offset of each segment in `foldedText`. */
  segmentOffsets: number[];
}

export interface SearchResult {
  index: SearchIndex;
  /** The offset of each match in `index.foldedText`, ascending. */
  matchOffsets: number[];
  /** 0 for a blank query. */
  matchLength: number;
}

export interface Highlight extends TextRange {
  matchIndex: number;
}

export function buildSearchIndex(texts: readonly string[]): SearchIndex {
  const parts: string[] = [];
  const segmentOffsets: number[] = [];
  let offset = 0;
  for (const [segmentIndex, text] of texts.entries()) {
    const part = foldText(text).replace(/\s/g, ' ') + getSeparator(text, texts[segmentIndex + 1] ?? '');
    parts.push(part);
    segmentOffsets.push(offset);
    offset += part.length;
  }
  return { texts, foldedText: parts.join(''), segmentOffsets };
}

function getSeparator(text: string, nextText: string): string {
  return UNSPACED_CHARACTER.test(text.slice(-1)) && UNSPACED_CHARACTER.test(nextText.charAt(0)) ? '' : ' ';
}

/** Finds offsets only. `listHighlights` converts them for the few segments that are on screen. */
export function searchTranscript(index: SearchIndex, query: string): SearchResult {
  const foldedQuery = foldQuery(query);
  const matchOffsets: number[] = [];
  let offset = foldedQuery === '' ? -1 : index.foldedText.indexOf(foldedQuery);
  while (offset !== -1) {
    matchOffsets.push(offset);
    offset = index.foldedText.indexOf(foldedQuery, offset + foldedQuery.length);
  }
  return { index, matchOffsets, matchLength: foldedQuery.length };
}

/** Returns the index of the segment in which a match starts, or -1 when there is no such match. */
export function getMatchSegmentIndex({ index, matchOffsets }: SearchResult, matchIndex: number): number {
  return findFloorIndex(index.segmentOffsets, matchOffsets[matchIndex] ?? -1);
}

/** Returns the index of the first match that ends in or after a segment, or the match count when there is none. */
export function findFirstMatchIndex({ index, matchOffsets, matchLength }: SearchResult, segmentIndex: number): number {
  return findFloorIndex(matchOffsets, (index.segmentOffsets[segmentIndex] ?? 0) - matchLength) + 1;
}

/** Returns the matched ranges of one segment's original text. */
export function listHighlights(result: SearchResult, segmentIndex: number): Highlight[] {
  const { index, matchOffsets, matchLength } = result;
  const segmentStart = index.segmentOffsets[segmentIndex] ?? 0;
  const segmentEnd = index.segmentOffsets[segmentIndex + 1] ?? index.foldedText.length;
  const firstMatchIndex = findFirstMatchIndex(result, segmentIndex);
  const lastMatchIndex = findFloorIndex(matchOffsets, segmentEnd - 1);
  const foldedHighlights = matchOffsets.slice(firstMatchIndex, lastMatchIndex + 1).map((offset, count) => ({
    start: Math.max(0, offset - segmentStart),
    end: offset + matchLength - segmentStart,
    matchIndex: firstMatchIndex + count,
  }));
  return toOriginalRanges(index.texts[segmentIndex] ?? '', foldedHighlights);
}
