import { createStore } from 'zustand/vanilla';

import { AppError } from '@/lib/appError';
import type { SerialQueue } from '@/lib/serialQueue';
import { collapseWhitespace } from '@/lib/text';
import { getChargeMinutes } from '@/lib/time';
import type { PickedFile } from '@/types/adapters/media';
import type { Failure } from '@/types/errors';
import { MAX_TITLE_LENGTH, type Item } from '@/types/item';
import type { ReadonlyStore } from '@/types/store';

import type { MediaInfo } from '../speech';
import type { LibraryDependencies } from './dependencies';
import { getItemDirectory, getThumbnailPath } from './itemFiles';
import { LINK_MIME_TYPE } from './linkMedia';

const MEDIA_EXTENSION = /\.(mp4|m4v|mov|m4a|wav|mp3|webm|aac)$/i;
/** The first frames of a video are often black. */
const THUMBNAIL_POSITION_FRACTION = 0.1;

/** What an import will create. Nothing is stored or charged for a preview. */
export type ImportPreview = { title: string; durationSec: number; thumbnailUri: string | null } & (
  { sourceType: 'link'; url: string } | { sourceType: 'file' | 'photo'; uri: string; info: MediaInfo }
);

/** What the user has entered in the Import sheet, picked, or shared from another app, or why it could not be read. */
export type ImportSource =
  | { kind: 'text'; text: string; isTyping?: boolean }
  | { kind: 'file' | 'photo'; file: PickedFile }
  | { kind: 'failure'; failure: Failure };

export interface Importer {
  /** Passes the source between routes. It is not a route parameter, so that a deep link cannot name a local file. */
  store: ReadonlyStore<{ source: ImportSource | null }>;
  setSource(source: ImportSource | null): void;
  previewLink(url: string, signal?: AbortSignal): Promise<ImportPreview>;
  /** Throws `unsupported_format`, `no_audio` or `media_too_long`. */
  previewFile(file: PickedFile, sourceType: 'file' | 'photo'): Promise<ImportPreview>;
  /** Queues an item and returns its ID. Throws `minutes_exhausted`, `offline` or `not_enough_storage`. */
  createItem(preview: ImportPreview, requestedLang: string | null): Promise<string>;
}

/** `enqueueFileTask` keeps the removal of orphans away from files whose item is not inserted yet. */
export function createImporter(dependencies: LibraryDependencies, enqueueFileTask: SerialQueue): Importer {
  const { adapters, api, items, media, session, usage } = dependencies;
  const store = createStore<{ source: ImportSource | null }>(() => ({ source: null }));

  async function storeSource(
    itemId: string,
    preview: ImportPreview,
  ): Promise<Pick<Item, 'sourceUrl' | 'mediaPath' | 'mimeType' | 'thumbnailPath'>> {
    if (preview.sourceType === 'link') {
      if (!adapters.network.getState().isOnline) throw new AppError('offline', 'A link import needs the network.');
      return { sourceUrl: preview.url, mediaPath: null, mimeType: LINK_MIME_TYPE, thumbnailPath: null };
    }
    const { mediaPath, mimeType } = await media.store(preview.uri, preview.info, getItemDirectory(itemId));
    return { sourceUrl: null, mediaPath, mimeType, thumbnailPath: await storeThumbnail(itemId, preview.thumbnailUri) };
  }

  /** A thumbnail is optional, so a failure is only logged. */
  async function storeThumbnail(itemId: string, thumbnailUri: string | null): Promise<string | null> {
    if (thumbnailUri === null) return null;
    try {
      await adapters.files.copyFile(thumbnailUri, getThumbnailPath(itemId));
      return getThumbnailPath(itemId);
    } catch (error) {
      adapters.logError(`The thumbnail of item ${itemId} was not stored.`, error);
      return null;
    }
  }

  async function insertItem(itemId: string, preview: ImportPreview, requestedLang: string | null): Promise<void> {
    try {
      await items.insert({
        ...(await storeSource(itemId, preview)),
        id: itemId,
        userId: session.getUserId(),
        title: preview.title,
        sourceType: preview.sourceType,
        durationSec: preview.durationSec,
        sourceLang: requestedLang,
        requestedLang,
        status: 'queued',
        failure: null,
        modelUsed: null,
        transcriptSource: null,
        transcriptVersion: 0,
        uploadedTranscriptVersion: 0,
        isTranscribingAgain: false,
        chargeAttempt: 1,
        chargeState: 'none',
        isMediaPending: false,
        isDeleted: false,
        playbackPositionMs: 0,
        createdAt: Date.now(),
      });
    } catch (error) {
      await adapters.files.deletePath(getItemDirectory(itemId));
      throw error;
    }
  }

  return {
    store,
    setSource: (source) => store.setState({ source }),
    async previewLink(url, signal) {
      const { title, durationSec, thumbnailDataUrl = null, url: resolvedUrl } = await api.previewLink({ url }, signal);
      return {
        sourceType: 'link',
        url: resolvedUrl,
        title: toTitle(title),
        durationSec,
        thumbnailUri: thumbnailDataUrl,
      };
    },
    async previewFile({ uri, name }, sourceType) {
      const info = await media.inspect(uri);
      const positionMs = Math.round(info.durationSec * 1000 * THUMBNAIL_POSITION_FRACTION);
      const thumbnailUri = info.hasVideo ? await adapters.createThumbnail(uri, positionMs) : null;
      const title = toTitle(name.replace(MEDIA_EXTENSION, '')) || name;
      return { sourceType, uri, info, title, durationSec: info.durationSec, thumbnailUri };
    },
    async createItem(preview, requestedLang) {
      const minutes = getChargeMinutes(preview.durationSec);
      if (!usage.canCharge(minutes)) throw new AppError('minutes_exhausted', `The import needs ${minutes} minutes.`);
      const itemId = dependencies.createId();
      await enqueueFileTask(() => insertItem(itemId, preview, requestedLang));
      return itemId;
    },
  };
}

/** Truncates by code point, so that no surrogate pair is split. */
function toTitle(text: string): string {
  return Array.from(collapseWhitespace(text)).slice(0, MAX_TITLE_LENGTH).join('');
}
