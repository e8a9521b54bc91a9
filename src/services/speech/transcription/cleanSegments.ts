import type { TimedText } from '@/types/item';

const BRACKETED_TAG = /\[[^\]]*\]|[♪♫♬]|^\s*(?:>>|- )/gu;
const WHOLE_SEGMENT_TAG = /^\s*(?:[(（][^()（）]*[)）]|\*[^*]*\*)[\s.]*$/u;
/** Inside a sentence, parentheses can hold spoken words, so only known sound descriptions are removed. */
const INLINE_SOUND_TAG =
  /[(*][^()*]{0,20}(?:m[uú]si[ckq]|applau|aplauso|laugh|risas|cough|inaudible)[^()*]{0,20}[)*]/giu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{M}\p{N}]/gu;

/** Thai, kana and Han, which are written without spaces. Each of their characters is one token. */
const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff';
const TOKEN = new RegExp(`\\s*(?:[${UNSPACED}][、。，！？]*|[^\\s${UNSPACED}]+)`, 'gu');

const MAX_PHRASE_TOKENS = 60;
/** People repeat a word or two several times for emphasis, but rarely a longer phrase. */
const SHORT_PHRASE_TOKENS = 2;
const MIN_SHORT_PHRASE_REPEATS = 8;
const MIN_LONG_PHRASE_REPEATS = 4;

interface Token {
  segmentIndex: number;
  /** Includes the leading white space. */
  text: string;
  key: string;
}

/** Removes non-speech tags and decoder loops from the segments of one window, and drops segments left without words. */
export function cleanSegments(segments: TimedText[]): TimedText[] {
  const tokens = collapseLoops(segments.flatMap(({ text }, index) => splitTokens(removeTags(text), index)));
  return segments
    .map((segment, index) => {
      const segmentTokens = tokens.filter(({ segmentIndex }) => segmentIndex === index);
      return { ...segment, text: joinTokens(segmentTokens) };
    })
    .filter(({ text }) => LETTER_OR_DIGIT.test(text));
}

function removeTags(text: string): string {
  return text.replace(BRACKETED_TAG, ' ').replace(WHOLE_SEGMENT_TAG, '').replace(INLINE_SOUND_TAG, ' ');
}

function splitTokens(text: string, segmentIndex: number): Token[] {
  return (text.replace(/\s+/gu, ' ').match(TOKEN) ?? []).map((tokenText) => ({
    segmentIndex,
    text: tokenText,
    key: tokenText.toLowerCase().replace(NOT_LETTER_OR_DIGIT, ''),
  }));
}

function joinTokens(tokens: Token[]): string {
  return tokens.reduce((text, token) => text + token.text, '').trim();
}

/** Keeps the first occurrence of each looped phrase. A loop can run inside one segment or across several. */
function collapseLoops(tokens: Token[]): Token[] {
  const keptTokens: Token[] = [];
  let index = 0;
  while (index < tokens.length) {
    const { phraseLength, loopLength } = findLoop(tokens, index) ?? { phraseLength: 1, loopLength: 1 };
    keptTokens.push(...tokens.slice(index, index + phraseLength));
    index += loopLength;
  }
  return keptTokens;
}

function findLoop(tokens: Token[], startIndex: number): { phraseLength: number; loopLength: number } | null {
  for (let phraseLength = 1; phraseLength <= MAX_PHRASE_TOKENS; phraseLength++) {
    let endIndex = startIndex + phraseLength;
    while (endIndex < tokens.length && tokens[endIndex]?.key === tokens[endIndex - phraseLength]?.key) endIndex++;
    const repeatCount = Math.floor((endIndex - startIndex) / phraseLength);
    if (repeatCount >= (phraseLength <= SHORT_PHRASE_TOKENS ? MIN_SHORT_PHRASE_REPEATS : MIN_LONG_PHRASE_REPEATS)) {
      // A loop that reaches the token limit stops in the middle of its phrase.
      const isCutOff = endIndex === tokens.length;
      return { phraseLength, loopLength: isCutOff ? endIndex - startIndex : repeatCount * phraseLength };
    }
  }
  return null;
}
