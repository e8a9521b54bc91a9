/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

/** Latin, Greek and Cyrillic accents, and Arabic vowel signs. Marks in Indic scripts, Thai and kana change the word. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u064b-\u065f]/g;
const LETTER_VARIANTS: Record<string, string> = { ς: 'σ', ß: 'ss', ı: 'i', '’': "'", '‘': "'", '“': '"', '”': '"' };
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

/** Removes differences of case, accent, width and quote style. Each character is folded independently. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter] ?? letter);
}

export function foldQuery(query: string): string {
  return foldText(query).trim().replace(/\s+/g, ' ');
}

/** Converts a range in `foldText(text)` to the range of the same characters in `text`. */
export function toOriginalRange(text: string, foldedRange: TextRange): TextRange {
  let start = 0;
  let offset = 0;
  let foldedOffset = 0;
  for (const character of text) {
    const foldedLength = foldText(character).length;
    if (foldedOffset >= foldedRange.end && foldedLength > 0) break;
    if (foldedOffset <= foldedRange.start && foldedLength > 0) start = offset;
    offset += character.length;
    foldedOffset += foldedLength;
  }
  return { start, end: offset };
}

/** Returns the ranges of `text` that match `query`, ignoring what `foldText` removes. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === '') return [];
  const foldedText = foldText(text);
  const ranges: TextRange[] = [];
  let start = foldedText.indexOf(foldedQuery);
  while (start !== -1) {
    const end = start + foldedQuery.length;
    ranges.push(toOriginalRange(text, { start, end }));
    start = foldedText.indexOf(foldedQuery, end);
  }
  return ranges;
}
