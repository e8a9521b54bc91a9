import { collapseWhitespace } from '@/lib/text';

/** 60 code points of up to 4 bytes each leave room for the extension in a file name of 255 bytes. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Dogear';
/** Characters that a file system or a `file:` URI reserves, text direction overrides, and lone surrogates. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%\u202a-\u202e\u2066-\u2069\p{Cs}]/gu;

export function createFileName(title: string, extension: string): string {
  const cleanTitle = collapseWhitespace(title.replace(RESERVED_CHARACTERS, ' ')).replace(/^[.\- ]+/, '');
  const stem = Array.from(cleanTitle)
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${stem || DEFAULT_STEM}.${extension}`;
}
