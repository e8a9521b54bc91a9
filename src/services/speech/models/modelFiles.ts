import type { FileStore } from '@/types/adapters/storage';
import type { DownloadableQuality, ModelState } from '@/types/model';

import { DEFAULT_MODEL_BYTES } from './modelCatalog';

export const MODEL_DIRECTORY = 'models';

export function getModelDirectory(quality: DownloadableQuality): string {
  return `${MODEL_DIRECTORY}/${quality}`;
}

/** A file has this path only after its SHA-256 was verified. */
export function getModelPath(quality: DownloadableQuality): string {
  return `${getModelDirectory(quality)}/model.bin`;
}

/** The digest is in the name, so that a download never continues the bytes of another version. */
export function getDownloadPath(quality: DownloadableQuality, sha256: string): string {
  return `${getModelDirectory(quality)}/${sha256}.download`;
}

/** Derives the state from the files, so that a kill at any step leaves no record that disagrees with them. */
export async function readModelState(
  files: FileStore,
  quality: DownloadableQuality,
  bytes = DEFAULT_MODEL_BYTES[quality],
): Promise<ModelState> {
  const storedFiles = await files.listFiles(getModelDirectory(quality));
  const modelFile = storedFiles.find(({ path }) => path === getModelPath(quality));
  if (modelFile) return { status: 'installed', bytes: modelFile.bytes, receivedBytes: modelFile.bytes, failure: null };
  const receivedBytes = storedFiles[0]?.bytes ?? 0;
  return { status: receivedBytes > 0 ? 'paused' : 'absent', bytes, receivedBytes, failure: null };
}
