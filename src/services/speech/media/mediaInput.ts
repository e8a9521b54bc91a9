import { ADTS, CustomSource, Input, MATROSKA, MP3, MP4, QTFF, WAVE, WEBM } from 'mediabunny';

import type { FileReader, FileStore } from '@/types/adapters/storage';

// WEBM precedes MATROSKA, which is listed because browsers record `.webm` files with that document type.
const SUPPORTED_FORMATS = [MP4, QTFF, WEBM, MATROSKA, WAVE, MP3, ADTS];

/** Opens `uri` for demuxing, runs `task` and closes the file. */
export async function withMediaInput<Result>(
  files: Pick<FileStore, 'openReader'>,
  uri: string,
  task: (input: Input, reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(uri);
  const source = new CustomSource({
    getSize: () => reader.bytes,
    read: (start, end) => reader.readRange(start, end),
    prefetchProfile: 'fileSystem',
    // A prefetch can still be pending when the file is closed. Nothing needs its result.
    handleUnhandledError: () => undefined,
  });
  const input = new Input({ formats: SUPPORTED_FORMATS, source });
  try {
    return await task(input, reader);
  } finally {
    input.dispose();
    reader.close();
  }
}
