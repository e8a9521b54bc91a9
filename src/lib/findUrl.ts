/** Whitespace, invisible formatting characters, quotes and CJK punctuation end a URL. */
const WORD_SEPARATOR = /[\s\p{Cf}<>"“”«»\u3000-\u303f\uff01-\uff20]+/u;
const URL_WITH_SCHEME = /https?:\/\/[\p{L}\p{N}[].*/iu;
const URL_WITHOUT_SCHEME = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?].*)?$/u;

/** Returns the first http(s) URL in pasted or shared text. A URL without a scheme gets `https://`. */
export function findUrl(text: string): string | null {
  const words = text.split(WORD_SEPARATOR);
  const url = words.map((word) => URL_WITH_SCHEME.exec(word)?.[0]).find(Boolean);
  if (url) return trimPunctuation(url).replace(/^https?/i, (scheme) => scheme.toLowerCase());

  const candidates = words
    .map((word) => trimPunctuation(word.replace(/^\(/, '')))
    .filter((word) => URL_WITHOUT_SCHEME.test(word));
  // Two sentences without a space between them look like a host, so a candidate with a path is preferred.
  const candidate = candidates.find((word) => word.includes('/')) ?? candidates[0];
  return candidate ? `https://${candidate}` : null;
}

/** Returns the host for display, without `www.` and the port. */
export function getHostName(url: string): string {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(url)?.[1]?.toLowerCase() ?? url;
}

/** Removes the punctuation of the surrounding sentence. A `)` that closes a `(` of the URL is part of the URL. */
function trimPunctuation(url: string): string {
  const trimmedUrl = url.replace(/[.,;:!?'…]+$/, '');
  const hasUnmatchedParenthesis = trimmedUrl.split(')').length > trimmedUrl.split('(').length;
  return hasUnmatchedParenthesis && trimmedUrl.endsWith(')') ? trimPunctuation(trimmedUrl.slice(0, -1)) : trimmedUrl;
}
