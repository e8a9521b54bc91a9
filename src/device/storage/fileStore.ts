import { Buffer } from 'buffer';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore, StoredFile } from '@/types/adapters/storage';

import { deleteCacheDirectories } from '../cacheDirectories';
import { downloadFile } from './downloadFile';
import { createParentDirectory, getDocumentFile, openFileReader, openFileWriter, requireFreeBytes } from './fileAccess';

const HASH_BLOCK_BYTES = 4 << 20;

export function createDeviceFileStore(): FileStore {
  return {
    getUri: (path) => getDocumentFile(path).uri,
    hasFile: async (path) => getDocumentFile(path).exists,
    listFiles: async (directory) => listFiles(directory),
    listEntryNames: async (directory) => listEntries(directory).map((entry) => entry.name),
    getFreeBytes: async () => Paths.availableDiskSpace,
    openReader: async (uri) => openFileReader(new File(uri)),
    async openWriter(path) {
      deletePath(path);
      return openFileWriter(getDocumentFile(path));
    },
    copyFile,
    downloadFile,
    async moveFile(sourcePath, path) {
      const destination = getDocumentFile(path);
      createParentDirectory(destination);
      await getDocumentFile(sourcePath).move(destination, { overwrite: true });
    },
    computeSha256,
    deletePath: async (path) => deletePath(path),
    async clearCache() {
      deleteCacheDirectories();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}

function listEntries(path: string): (Directory | File)[] {
  const directory = new Directory(Paths.document, path);
  return directory.exists ? directory.list() : [];
}

function listFiles(path: string): StoredFile[] {
  return listEntries(path).flatMap((entry) => {
    const entryPath = `${path.replace(/\/$/, '')}/${entry.name}`;
    return entry instanceof Directory ? listFiles(entryPath) : [{ path: entryPath, bytes: entry.size }];
  });
}

/** `exists` is true only for an entry of the matching kind. */
function deletePath(path: string): void {
  [new Directory(Paths.document, path), getDocumentFile(path)].find((entry) => entry.exists)?.delete();
}

async function copyFile(sourceUri: string, path: string): Promise<void> {
  const source = new File(sourceUri);
  const destination = getDocumentFile(path);
  requireFreeBytes(source.size);
  createParentDirectory(destination);
  try {
    await source.copy(destination, { overwrite: true });
  } catch (error) {
    deletePath(path);
    requireFreeBytes(source.size, error);
    throw error;
  }
}

/**
 * expo-crypto has no incremental digest, so the file is held whole. It is read in blocks, because `File.bytes()`
 * allocates on Android's Java heap, which is smaller than the largest model.
 */
async function computeSha256(path: string): Promise<string> {
  const reader = openFileReader(getDocumentFile(path));
  try {
    const content = new Uint8Array(reader.bytes);
    for (let start = 0; start < reader.bytes; start += HASH_BLOCK_BYTES) {
      content.set(await reader.readRange(start, Math.min(start + HASH_BLOCK_BYTES, reader.bytes)), start);
    }
    return Buffer.from(await digest(CryptoDigestAlgorithm.SHA256, content)).toString('hex');
  } finally {
    reader.close();
  }
}
