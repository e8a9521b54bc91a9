import { AppError } from '@/lib/appError';
import type { Adapters } from '@/types/adapters';

import { EXTENSIONS_BY_MIME_TYPE, inspectMedia, type MediaInfo } from './inspectMedia';
import { withMediaInput } from './mediaInput';
import { remuxMedia, type RemuxTarget } from './remuxMedia';

export interface StoredMedia {
  mediaPath: string;
  mimeType: string;
}

export interface MediaService {
  /** Reads the type and duration from the content. Throws `unsupported_format`, `no_audio` or `media_too_long`. */
  inspect(uri: string): Promise<MediaInfo>;
  /** Copies the file into `directory` in a form that this platform can play and seek. Throws `not_enough_storage`. */
  store(uri: string, info: MediaInfo, directory: string): Promise<StoredMedia>;
}

export function createMediaService(adapters: Pick<Adapters, 'files' | 'platform'>): MediaService {
  const { files } = adapters;

  /** iOS cannot open WebM. Android cannot seek in a live recording, which has neither a duration nor an index. */
  async function selectRemuxTarget(uri: string, info: MediaInfo): Promise<RemuxTarget | null> {
    if (EXTENSIONS_BY_MIME_TYPE[info.mimeType] !== 'webm') return null;
    if (adapters.platform === 'ios') return 'audio-mp4';
    const declaredDurationSec = await withMediaInput(files, uri, (input) => input.getDurationFromMetadata());
    return declaredDurationSec ? null : 'indexed-matroska';
  }

  async function remuxFile(uri: string, path: string, target: RemuxTarget): Promise<void> {
    try {
      const writer = await files.openWriter(path);
      await withMediaInput(files, uri, (input) => remuxMedia(input, writer, target)).finally(() => writer.close());
    } catch (error) {
      await files.deletePath(path);
      throw toMediaError(error);
    }
  }

  return {
    inspect: (uri) =>
      withMediaInput(files, uri, (input, reader) =>
        inspectMedia(input, reader, adapters.platform).catch((error: unknown) => {
          throw toMediaError(error);
        }),
      ),

    async store(uri, info, directory) {
      const remuxTarget = await selectRemuxTarget(uri, info);
      const mimeType = remuxTarget === 'audio-mp4' ? 'audio/mp4' : info.mimeType;
      // AVFoundation selects its demuxer by the extension, so the extension comes from the content.
      const mediaPath = `${directory.replace(/\/$/, '')}/media.${EXTENSIONS_BY_MIME_TYPE[mimeType]}`;
      await (remuxTarget ? remuxFile(uri, mediaPath, remuxTarget) : files.copyFile(uri, mediaPath));
      return { mediaPath, mimeType };
    },
  };
}

function toMediaError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return new AppError('unsupported_format', 'The file could not be demuxed.', { cause: error });
}
