import { AppError, throwIfAborted } from '@/lib/appError';
import type { DownloadRequest, FileStore } from '@/types/adapters/storage';
import { getEntryNames } from '@test/fakes/entryNames';

import { waitUntilReleased, type PreviewEnvironment } from '../previewEnvironment';

const DEFAULT_FREE_BYTES = 20_000_000_000;

/**
 * Keeps files in the Cache API, so that they survive a reload.
 * Options: `freeBytes`, `isCopyHeld`, and `isDownloadHeld`, which stops a download at 60%.
 */
export async function loadBrowserFileStore(environment: PreviewEnvironment): Promise<FileStore> {
  const cache = await caches.open('documents');
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();
  const getFreeBytes = (): number => Number(environment.options.getState().freeBytes ?? DEFAULT_FREE_BYTES);
  const listPaths = (directory: string): string[] =>
    [...filesByPath.keys()].filter((path) => path === directory || path.startsWith(`${directory}/`));

  async function loadFile(path: string): Promise<void> {
    const blob = await (await cache.match(`/${path}`))?.blob();
    if (blob) filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(path: string): Blob {
    const file = filesByPath.get(path);
    if (!file) throw new AppError('not_found', `No file has the path ${path}.`);
    return file.blob;
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    if (blob.size > getFreeBytes()) throw new AppError('not_enough_storage', `${path} exceeds freeBytes.`);
    await cache.put(`/${path}`, new Response(blob));
    await loadFile(path);
  }

  async function deletePath(directory: string): Promise<void> {
    for (const path of listPaths(directory)) {
      filesByPath.delete(path);
      await cache.delete(`/${path}`);
    }
  }

  async function downloadFile(request: DownloadRequest): Promise<void> {
    if (!environment.options.getState().isOnline) throw new AppError('offline', 'The option isOnline is false.');
    const blob = await fetchBlob(request.url, { headers: request.headers });
    request.onProgress?.(Math.round(blob.size * 0.6), blob.size);
    await waitUntilReleased(environment, 'isDownloadHeld', request.signal);
    throwIfAborted(request.signal);
    await writeFile(request.path, blob);
    request.onProgress?.(blob.size, blob.size);
  }

  await Promise.all((await cache.keys()).map((request) => loadFile(new URL(request.url).pathname.slice(1))));

  return {
    getUri: (path) => filesByPath.get(path)?.uri ?? `blob:missing/${path}`,
    hasFile: async (path) => filesByPath.has(path),
    listFiles: async (directory) => listPaths(directory).map((path) => ({ path, bytes: getBlob(path).size })),
    listEntryNames: async (directory) => getEntryNames(directory, listPaths(directory)),
    getFreeBytes: async () => getFreeBytes(),
    async openReader(uri) {
      const blob = await fetchBlob(uri);
      return {
        bytes: blob.size,
        readRange: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
        close: () => undefined,
      };
    },
    async openWriter(path) {
      let blob = new Blob();
      return {
        writeRange(start, bytes) {
          const gap = new Uint8Array(Math.max(0, start - blob.size));
          blob = new Blob([blob.slice(0, start), gap, bytes.slice(), blob.slice(start + bytes.length)]);
        },
        close: () => writeFile(path, blob),
      };
    },
    async copyFile(sourceUri, path) {
      await waitUntilReleased(environment, 'isCopyHeld');
      await writeFile(path, await fetchBlob(sourceUri));
    },
    downloadFile,
    async moveFile(sourcePath, path) {
      await writeFile(path, getBlob(sourcePath));
      await deletePath(sourcePath);
    },
    async computeSha256(path) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await getBlob(path).arrayBuffer()));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    deletePath,
    clearCache: async () => undefined,
  };
}

export async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options).catch((error: unknown) => {
    throw new AppError('offline', `${url} is unreachable.`, { cause: error });
  });
  if (response.ok) return response.blob();
  throw new AppError(
    response.status === 404 ? 'not_found' : 'service_unavailable',
    `${url} returned ${response.status}.`,
  );
}
