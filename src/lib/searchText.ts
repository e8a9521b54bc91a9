/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

/** Latin, Greek and Cyrillic accents, and Arabic vowel signs. Marks in Indic scripts, Thai and kana change the word. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u064b-\u065f]/g;
const LETTER_VARIANTS: Record<string, string> = { ς: 'σ', ß: 'ss', ı: 'i', '’': "'", '‘': "'", '“': '"', '”': '"' };
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');
const FIRST_NON_ASCII_CHARACTER = '\u0080';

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

/** Converts sorted, disjoint ranges in `foldText(text)` to the ranges of the same characters in `text`. */
export function toOriginalRanges<Range extends TextRange>(text: string, foldedRanges: Range[]): Range[] {
  if (foldedRanges.length === 0) return [];
  // For each folded code unit, the offset of the character that it comes from.
  const originalOffsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    // Normalizing is a slow native call in Hermes, and it never changes the length of ASCII.
    const foldedLength = character < FIRST_NON_ASCII_CHARACTER ? 1 : foldText(character).length;
    for (let count = 0; count < foldedLength; count++) originalOffsets.push(offset);
    offset += character.length;
  }

  function findEndOffset(foldedEnd: number): number {
    // A range can end inside a character that folds to several, such as "ß". It then includes that character.
    let nextIndex = foldedEnd;
    while (nextIndex < originalOffsets.length && originalOffsets[nextIndex] === originalOffsets[foldedEnd - 1])
      nextIndex++;
    return originalOffsets[nextIndex] ?? text.length;
  }

  let previousEnd = 0;
  const ranges = foldedRanges.map((range) => {
    // Two matches inside one character must not both cover it.
    const start = Math.max(previousEnd, originalOffsets[range.start] ?? text.length);
    previousEnd = findEndOffset(range.end);
    return { ...range, start, end: previousEnd };
  });
  return ranges.filter(({ start, end }) => start < end);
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
    ranges.push({ start, end });
    start = foldedText.indexOf(foldedQuery, end);
  }
  return toOriginalRanges(text, ranges);
}
