import { AppError, throwIfAborted } from '@/lib/appError';
import type { ApiSchemas } from '@/types/api';
import type { ModelState } from '@/types/model';

import type { CoreServices } from '../../core';
import { getRequiredFreeBytes } from './modelCatalog';
import { getDownloadPath, getModelDirectory, getModelPath, readModelState } from './modelFiles';

/** Downloads, verifies and renames one model. Throws `not_enough_storage`, `download_corrupt` or a download error. */
export async function installModel(
  { adapters: { files }, downloadFromApi }: Pick<CoreServices, 'adapters' | 'downloadFromApi'>,
  { quality, bytes, sha256 }: ApiSchemas['ModelFile'],
  signal: AbortSignal,
  onChange: (changes: Partial<ModelState>) => void,
): Promise<void> {
  const downloadPath = getDownloadPath(quality, sha256);
  const storedFiles = await files.listFiles(getModelDirectory(quality));
  if (storedFiles.some(({ path }) => !path.startsWith(downloadPath))) {
    await files.deletePath(getModelDirectory(quality));
  }

  if (!(await files.hasFile(downloadPath))) {
    const { receivedBytes } = await readModelState(files, quality);
    const requiredBytes = getRequiredFreeBytes(bytes, receivedBytes);
    const freeBytes = await files.getFreeBytes();
    if (freeBytes < requiredBytes) {
      throw new AppError('not_enough_storage', `Model ${quality} needs ${requiredBytes} bytes; ${freeBytes} are free.`);
    }
    await downloadFromApi(`/models/${quality}`, {
      path: downloadPath,
      signal,
      onProgress: (totalReceivedBytes) => onChange({ receivedBytes: totalReceivedBytes }),
    });
  }

  onChange({ status: 'verifying', receivedBytes: bytes });
  const actualSha256 = await files.computeSha256(downloadPath);
  throwIfAborted(signal);
  if (actualSha256 !== sha256) {
    await files.deletePath(downloadPath);
    throw new AppError('download_corrupt', `Model ${quality} has SHA-256 ${actualSha256}; expected ${sha256}.`);
  }
  await files.moveFile(downloadPath, getModelPath(quality));
}
