import { File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '@/lib/appError';
import type { FileReader, FileWriter } from '@/types/adapters/storage';

/** Left free for the databases. */
const RESERVED_BYTES = 20_000_000;

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Throws `not_enough_storage`. The platforms report a full disk only in localized messages, so space is measured. */
export function requireFreeBytes(bytes: number, cause?: unknown): void {
  const freeBytes = Paths.availableDiskSpace;
  if (freeBytes < bytes + RESERVED_BYTES) {
    throw new AppError('not_enough_storage', `${bytes} bytes are needed; ${freeBytes} are free.`, { cause });
  }
}

export function openFileReader(file: File): FileReader {
  if (!file.exists) throw new AppError('media_missing', 'The file to read does not exist.');
  const handle = file.open(FileMode.ReadOnly);
  return {
    bytes: handle.size ?? 0,
    async readRange(start, end) {
      handle.offset = start;
      return handle.readBytes(end - start);
    },
    close: () => handle.close(),
  };
}

/** Creates the file if it is missing, and keeps its content otherwise. */
export function openFileWriter(file: File): FileWriter {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.ReadWrite);
  return {
    writeRange(start, bytes) {
      try {
        handle.offset = start;
        handle.writeBytes(bytes);
      } catch (error) {
        requireFreeBytes(bytes.length, error);
        throw error;
      }
    },
    close: async () => handle.close(),
  };
}
