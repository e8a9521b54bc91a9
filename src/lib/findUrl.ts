/** Whitespace, quotes and CJK punctuation end a URL. */
const URL_CHARACTER = '[^\\s<>"“”«»\\u3000-\\u303f\\uff01-\\uff20]';
const URL_WITH_SCHEME = new RegExp(`https?://[\\p{L}\\p{N}[]${URL_CHARACTER}*`, 'iu');
const URL_WITHOUT_SCHEME = new RegExp(
  `(?:^|[\\s(<"“«])((?:[\\p{L}\\p{N}-]+\\.)+\\p{L}{2,}(?::\\d+)?(?:[/?]${URL_CHARACTER}*)?)[.,!)>"”»]*(?=\\s|$)`,
  'u',
);

/** Returns the first http(s) URL in pasted or shared text. A URL without a scheme gets `https://`. */
export function findUrl(text: string): string | null {
  const url = URL_WITH_SCHEME.exec(text)?.[0];
  if (url) return trimPunctuation(url).replace(/^https?/i, (scheme) => scheme.toLowerCase());
  const urlWithoutScheme = URL_WITHOUT_SCHEME.exec(text)?.[1];
  return urlWithoutScheme ? `https://${trimPunctuation(urlWithoutScheme)}` : null;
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
