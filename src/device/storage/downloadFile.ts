import { fetch } from 'expo/fetch';
import type { File } from 'expo-file-system';

import { AppError, throwIfAborted } from '@/lib/appError';
import type { DownloadRequest } from '@/types/adapters/storage';

import { getDocumentFile, openFileWriter, requireFreeBytes } from './fileAccess';

const STALL_TIMEOUT_MS = 30_000;
const PROGRESS_STEP_COUNT = 200;
const PARTIAL_CONTENT = 206;
const NOT_FOUND = 404;
const RANGE_NOT_SATISFIABLE = 416;

/**
 * Appends to `<path>.partial` with a Range request. expo-file-system's download task is not used, because on iOS it
 * can only resume from data that an explicit pause returns, and a killed app never pauses.
 */
export async function downloadFile(request: DownloadRequest): Promise<void> {
  throwIfAborted(request.signal);
  const partialFile = getDocumentFile(`${request.path}.partial`);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  const restartStallTimer = (): void => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  };

  request.signal.addEventListener('abort', abort);
  try {
    await appendResponse({ ...request, signal: controller.signal }, partialFile, restartStallTimer);
  } catch (error) {
    throwIfAborted(request.signal);
    if (error instanceof AppError) throw error;
    throw new AppError('offline', `The download of ${request.path} was interrupted.`, { cause: error });
  } finally {
    clearTimeout(stallTimer);
    request.signal.removeEventListener('abort', abort);
    abort();
  }
  await partialFile.move(getDocumentFile(request.path), { overwrite: true });
}

async function appendResponse(request: DownloadRequest, partialFile: File, onData: () => void): Promise<void> {
  const { url, headers, path, signal, onProgress } = request;
  const storedBytes = partialFile.exists ? partialFile.size : 0;
  const response = await fetch(url, {
    // Offsets count the stored bytes, so the response must not be compressed.
    headers: { ...headers, 'Accept-Encoding': 'identity', ...(storedBytes > 0 && { Range: `bytes=${storedBytes}-` }) },
    signal,
  });
  if (response.status === RANGE_NOT_SATISFIABLE && storedBytes > 0) {
    partialFile.delete();
    return appendResponse(request, partialFile, onData);
  }
  if (!response.ok || !response.body) {
    const code = response.status === NOT_FOUND ? 'not_found' : 'service_unavailable';
    throw new AppError(code, `The download of ${path} returned ${response.status}.`);
  }

  let receivedBytes = response.status === PARTIAL_CONTENT ? storedBytes : 0;
  if (receivedBytes < storedBytes) partialFile.delete();
  const remainingBytes = Number(response.headers.get('Content-Length'));
  const totalBytes = receivedBytes + remainingBytes;
  requireFreeBytes(remainingBytes);

  const bodyReader = response.body.getReader();
  const writer = openFileWriter(partialFile);
  let reportedBytes = -Infinity;
  try {
    for (let chunk = await bodyReader.read(); !chunk.done; chunk = await bodyReader.read()) {
      onData();
      writer.writeRange(receivedBytes, chunk.value);
      receivedBytes += chunk.value.length;
      if (receivedBytes - reportedBytes < totalBytes / PROGRESS_STEP_COUNT && receivedBytes < totalBytes) continue;
      reportedBytes = receivedBytes;
      onProgress?.(receivedBytes, Math.max(totalBytes, receivedBytes));
    }
  } finally {
    await writer.close();
  }
  if (receivedBytes < totalBytes) throw new Error(`The body ended after ${receivedBytes} of ${totalBytes} bytes.`);
}
