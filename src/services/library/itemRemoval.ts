import type { SerialQueue } from '@/lib/serialQueue';
import { needsTranscript, type Item } from '@/types/item';

import type { LibraryDependencies } from './dependencies';
import { getItemDirectory, ITEMS_DIRECTORY } from './itemFiles';
import type { Pipeline } from './pipeline';

export interface ItemRemoval {
  /** Hides an item. Unless `restoreItem` follows, `deleteItem` or the next start-up removes it. */
  hideItem(itemId: string): Promise<void>;
  restoreItem(itemId: string): Promise<void>;
  /** Stops and refunds unfinished work, and deletes the item on the device and on the server. */
  deleteItem(itemId: string): Promise<void>;
  /** Deletes the media file and keeps the transcript and the notes. Does nothing while the file is still needed. */
  removeMedia(itemId: string): Promise<void>;
  /** Deletes every item on the device, and sends no deletion to the server. */
  deleteAllItems(): Promise<void>;
  /** Completes what a kill interrupted: hidden items, and files or segments without an item. */
  removeOrphans(): Promise<void>;
}

export function canRemoveMedia(item: Item): boolean {
  return item.mediaPath !== null && !needsTranscript(item);
}

export function createItemRemoval(
  dependencies: LibraryDependencies,
  pipeline: Pipeline,
  enqueueFileTask: SerialQueue,
): ItemRemoval {
  const { adapters, items, pendingDeletions, segments, session } = dependencies;

  /** Segments go last: after a kill they identify the orphan whose notes are left. */
  async function deleteLocalData(itemId: string): Promise<void> {
    await items.delete(itemId);
    await dependencies.deleteNotes(itemId);
    await adapters.files.deletePath(getItemDirectory(itemId));
    await segments.deleteByItem(itemId);
  }

  async function stopWork(itemId: string): Promise<void> {
    await items.update(itemId, { isDeleted: true });
    await pipeline.cancel(itemId);
    await pipeline.abortDownload(itemId);
  }

  async function deleteItem(itemId: string): Promise<void> {
    await stopWork(itemId);
    const item = items.get(itemId);
    if (!item) return;
    const { token } = session.store.getState();
    const canExistOnServer = item.sourceType === 'link' || item.transcriptVersion > 0;
    if (canExistOnServer) await pendingDeletions.add({ kind: 'item', id: itemId }, token);
    await deleteLocalData(itemId);
    await pendingDeletions.sendDue();
  }

  return {
    hideItem: (itemId) => items.update(itemId, { isDeleted: true }),
    restoreItem: (itemId) => items.update(itemId, { isDeleted: false }),
    deleteItem,
    async removeMedia(itemId) {
      await pipeline.abortDownload(itemId);
      const item = items.get(itemId);
      if (!item?.mediaPath || !canRemoveMedia(item)) return;
      await adapters.files.deletePath(item.mediaPath);
      await items.update(itemId, { mediaPath: null, isMediaPending: false });
    },
    async deleteAllItems() {
      const itemIds = await items.listStoredIds();
      await Promise.all(itemIds.map(stopWork));
      for (const itemId of new Set([...itemIds, ...(await segments.listItemIds())])) await deleteLocalData(itemId);
      await adapters.files.deletePath(ITEMS_DIRECTORY);
    },
    async removeOrphans() {
      const userId = session.store.getState().user?.id;
      const hiddenItems = userId ? items.listByUser(userId).filter((item) => item.isDeleted) : [];
      await enqueueFileTask(async () => {
        // The query goes first: the Library renders while it runs, and listing files blocks the JavaScript thread.
        const transcriptIds = await segments.listItemIds();
        const ownerIds = new Set([...transcriptIds, ...(await adapters.files.listEntryNames(ITEMS_DIRECTORY))]);
        for (const storedId of await items.listStoredIds()) ownerIds.delete(storedId);
        for (const orphanId of ownerIds) await deleteLocalData(orphanId);
      });
      for (const { id } of hiddenItems) await deleteItem(id);
    },
  };
}
