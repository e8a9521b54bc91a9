import type { FileStore } from '@/types/adapters/storage';
import type { Item } from '@/types/item';

export const ITEMS_DIRECTORY = 'items';

export function getItemDirectory(itemId: string): string {
  return `${ITEMS_DIRECTORY}/${itemId}`;
}

export function getThumbnailPath(itemId: string): string {
  return `${getItemDirectory(itemId)}/thumbnail.jpg`;
}

/** A restored backup has the records but no media files, so `mediaPath` alone is not enough. */
export async function hasMediaFile(files: FileStore, { mediaPath }: Item): Promise<boolean> {
  return mediaPath !== null && files.hasFile(mediaPath);
}

/** Returns the total size of each item directory, by item ID. */
export async function measureItemDirectories(files: FileStore): Promise<Map<string, number>> {
  const bytesByItemId = new Map<string, number>();
  for (const { path, bytes } of await files.listFiles(ITEMS_DIRECTORY)) {
    const [, itemId] = path.split('/');
    if (itemId) bytesByItemId.set(itemId, (bytesByItemId.get(itemId) ?? 0) + bytes);
  }
  return bytesByItemId;
}
