import { AppError } from '@/lib/appError';
import type { ApiSchemas } from '@/types/api';
import type { Item } from '@/types/item';

import type { CoreServices } from '../core';
import { getItemDirectory, getThumbnailPath } from './itemFiles';
import { watchLinkItem, type ServerItem } from './linkStatus';

export const LINK_MIME_TYPE = 'audio/mp4';

function toLinkRequest({ id, sourceUrl, requestedLang }: Item): ApiSchemas['LinkItemRequest'] {
  if (sourceUrl === null) throw new AppError('media_missing', `Item ${id} has no sourceUrl to fetch.`);
  return { id, url: sourceUrl, sourceLang: requestedLang ?? undefined };
}

function toLinkError({ id, status, audioStatus, errorCode, errorReason }: ServerItem): AppError {
  const message = `Link item ${id} has status ${status} and audioStatus ${audioStatus}.`;
  return new AppError(errorCode ?? 'link_unavailable', message, { reason: errorReason });
}

function isResolved({ status }: ServerItem): boolean {
  return status !== 'queued' && status !== 'fetching';
}

/** Returns the server's item as soon as its subtitles or its audio can be downloaded. */
export async function resolveLink(core: CoreServices, item: Item, signal: AbortSignal): Promise<ServerItem> {
  const serverItem = await watchLinkItem(core, toLinkRequest(item), signal, (waitFor) => waitFor(isResolved));
  if (serverItem.status === 'failed') throw toLinkError(serverItem);
  return serverItem;
}

/** A thumbnail is optional, so a failure is only logged. */
async function downloadThumbnail(core: CoreServices, serverItem: ServerItem, signal: AbortSignal): Promise<void> {
  const { id, hasThumbnail } = serverItem;
  if (!hasThumbnail || core.items.get(id)?.thumbnailPath !== null) return;
  try {
    const path = getThumbnailPath(id);
    await core.downloadFromApi(`/items/${id}/thumbnail`, { path, signal });
    await core.items.update(id, { thumbnailPath: path });
  } catch (error) {
    if (!signal.aborted) core.adapters.logError(`The thumbnail of item ${id} was not downloaded.`, error);
  }
}

/** Continues a partial download. The server fetches audio that has expired again, at no charge. */
export async function downloadAudio(
  core: CoreServices,
  item: Item,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const serverItem = await watchLinkItem(core, toLinkRequest(item), signal, async (waitFor) => {
    await downloadThumbnail(core, await waitFor(isResolved), signal);
    return waitFor(({ status, audioStatus }) => status === 'failed' || audioStatus !== 'pending');
  });
  if (serverItem.audioStatus !== 'available') throw toLinkError(serverItem);
  const path = `${getItemDirectory(item.id)}/media.m4a`;
  await core.downloadFromApi(`/items/${item.id}/audio`, {
    path,
    signal,
    onProgress: (receivedBytes, totalBytes) => onProgress(totalBytes > 0 ? receivedBytes / totalBytes : 0),
  });
  await core.items.update(item.id, { mediaPath: path, mimeType: LINK_MIME_TYPE, isMediaPending: false });
}
