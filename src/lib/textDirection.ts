const RIGHT_TO_LEFT_LANGS = new Set(['ar', 'fa', 'he', 'ps', 'sd', 'ur', 'yi']);
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/g;
const LETTER = /\p{L}/gu;

export function isRightToLeftLang(lang: string | null): boolean {
  return lang !== null && RIGHT_TO_LEFT_LANGS.has(lang);
}

/** For text of an unknown language: true when most of its letters are Arabic or Hebrew. */
export function isRightToLeftText(text: string): boolean {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return 2 * countMatches(RIGHT_TO_LEFT_LETTER) > countMatches(LETTER);
}
