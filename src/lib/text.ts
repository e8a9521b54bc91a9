/** Replaces each run of whitespace and control characters, line breaks included, with one space, and trims the ends. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
