import { createHash } from 'node:crypto';

import { AppError, throwIfAborted } from '@/lib/appError';
import type { FileStore } from '@/types/adapters/storage';

import { getEntryNames } from './entryNames';

export interface FakeFileStore extends FileStore {
  /** Every file by URI: the app's own, picked files, and the URLs that `downloadFile` can fetch. */
  contents: Map<string, Uint8Array>;
  freeBytes: number;
  documentDirectory: string;
}

export function createFakeFileStore(): FakeFileStore {
  const contents = new Map<string, Uint8Array>();

  function readFile(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) throw new AppError('not_found', `No fake file has the URI ${uri}.`);
    return bytes;
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    if (bytes.length > files.freeBytes) throw new AppError('not_enough_storage', `${path} exceeds freeBytes.`);
    contents.set(files.getUri(path), bytes);
  }

  function listUris(path: string): string[] {
    const uri = files.getUri(path);
    return [...contents.keys()].filter((candidate) => candidate === uri || candidate.startsWith(`${uri}/`));
  }

  const files: FakeFileStore = {
    contents,
    freeBytes: 10_000_000_000,
    documentDirectory: 'file:///documents/',
    getUri: (path) => files.documentDirectory + path,
    hasFile: async (path) => contents.has(files.getUri(path)),
    listFiles: async (directory) =>
      listUris(directory).map((uri) => ({
        path: uri.slice(files.documentDirectory.length),
        bytes: readFile(uri).length,
      })),
    listEntryNames: async (directory) => getEntryNames(files.getUri(directory), listUris(directory)),
    getFreeBytes: async () => files.freeBytes,
    async openReader(uri) {
      const bytes = readFile(uri);
      return { bytes: bytes.length, readRange: async (start, end) => bytes.slice(start, end), close: () => undefined };
    },
    async openWriter(path) {
      let content = new Uint8Array();
      return {
        writeRange(start, bytes) {
          const grownContent = new Uint8Array(Math.max(content.length, start + bytes.length));
          grownContent.set(content);
          grownContent.set(bytes, start);
          content = grownContent;
        },
        close: async () => writeFile(path, content),
      };
    },
    copyFile: async (sourceUri, path) => writeFile(path, readFile(sourceUri)),
    async downloadFile({ url, path, signal, onProgress }) {
      throwIfAborted(signal);
      const bytes = readFile(url);
      writeFile(path, bytes);
      onProgress?.(bytes.length, bytes.length);
    },
    async moveFile(sourcePath, path) {
      contents.set(files.getUri(path), readFile(files.getUri(sourcePath)));
      contents.delete(files.getUri(sourcePath));
    },
    computeSha256: async (path) =>
      createHash('sha256')
        .update(readFile(files.getUri(path)))
        .digest('hex'),
    deletePath: async (path) => listUris(path).forEach((uri) => contents.delete(uri)),
    clearCache: async () => undefined,
  };
  return files;
}
