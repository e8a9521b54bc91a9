import { createHash } from 'node:crypto';

import { mockDisk, resetMockDisk } from '@test/media/expoFileSystem';
import { fetch } from 'expo/fetch';

import { createDeviceFileStore } from './fileStore';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@test/media/expoFileSystem'));
jest.mock('expo-image', () => ({}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, data) => jest.requireActual('node:crypto').webcrypto.subtle.digest(algorithm, data),
}));

const CONTENT = Uint8Array.from({ length: 100 }, (_, index) => index);
const FILE_URI = 'file:///documents/models/a.bin';
const PARTIAL_URI = `${FILE_URI}.partial`;
const files = createDeviceFileStore();

/** `afterBody` runs in place of the end of the body. */
function respondOnce(status, body = new Uint8Array(), { contentLength = body.length, afterBody } = {}) {
  fetch.mockImplementationOnce(async (_url, { signal }) => {
    const read = jest.fn(async () => afterBody?.(signal) ?? { done: true }).mockResolvedValueOnce({ value: body });
    const headers = new Map([['Content-Length', String(contentLength)]]);
    return { status, ok: status < 300, headers, body: { getReader: () => ({ read }) } };
  });
}

const rejectOnAbort = (signal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

const download = (options = {}) =>
  files.downloadFile({
    url: 'https://api.example.org/models/balanced',
    headers: { Authorization: 'Bearer token' },
    path: 'models/a.bin',
    signal: new AbortController().signal,
    ...options,
  });

beforeEach(() => {
  resetMockDisk();
  fetch.mockReset();
});

afterEach(() => jest.useRealTimers());

describe('downloadFile', () => {
  it('stores the body under its final name', async () => {
    respondOnce(200, CONTENT);
    await download();
    expect(mockDisk.contents).toEqual(new Map([[FILE_URI, CONTENT]]));
  });

  it('keeps the received bytes when the body ends early', async () => {
    respondOnce(200, CONTENT.slice(0, 40), { contentLength: 100 });
    await expect(download()).rejects.toMatchObject({ code: 'offline' });
    expect(mockDisk.contents).toEqual(new Map([[PARTIAL_URI, CONTENT.slice(0, 40)]]));
  });

  it('continues the partial file of an earlier launch', async () => {
    mockDisk.contents.set(PARTIAL_URI, CONTENT.slice(0, 40));
    respondOnce(206, CONTENT.slice(40));
    const onProgress = jest.fn();

    await download({ onProgress });

    expect(fetch.mock.calls[0][1].headers).toMatchObject({ Range: 'bytes=40-', Authorization: 'Bearer token' });
    expect(onProgress).toHaveBeenLastCalledWith(100, 100);
    expect(mockDisk.contents.get(FILE_URI)).toEqual(CONTENT);
  });

  it.each([
    ['ignores Range', () => undefined],
    ['refuses the range', () => respondOnce(416)],
  ])('starts again when the server %s', async (_name, prepareResponse) => {
    mockDisk.contents.set(PARTIAL_URI, new Uint8Array(150));
    prepareResponse();
    respondOnce(200, CONTENT);

    await download();

    expect(mockDisk.contents.get(FILE_URI)).toEqual(CONTENT);
  });

  it.each([
    [404, 'not_found'],
    [503, 'service_unavailable'],
  ])('reports status %d as %s', async (status, code) => {
    respondOnce(status);
    await expect(download()).rejects.toMatchObject({ code });
  });

  it('stops when it is cancelled', async () => {
    const controller = new AbortController();
    const afterBody = (signal) => Promise.all([rejectOnAbort(signal), controller.abort()]);
    respondOnce(200, CONTENT.slice(0, 40), { contentLength: 100, afterBody });

    await expect(download({ signal: controller.signal })).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('gives up on a stalled connection', async () => {
    jest.useFakeTimers();
    respondOnce(200, CONTENT.slice(0, 40), { contentLength: 100, afterBody: rejectOnAbort });

    const failure = download().catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await failure).toMatchObject({ code: 'offline' });
  });

  it('refuses a body that does not fit', async () => {
    mockDisk.freeBytes = 50;
    respondOnce(200, CONTENT);
    await expect(download()).rejects.toMatchObject({ code: 'not_enough_storage' });
  });
});

describe('copyFile', () => {
  it('leaves no partial file when the disk fills during the copy', async () => {
    mockDisk.contents.set('file:///cache/talk.mp4', CONTENT);
    mockDisk.afterCopy = () => {
      mockDisk.freeBytes = 0;
      throw new Error('ENOSPC');
    };

    await expect(files.copyFile('file:///cache/talk.mp4', 'items/1/media.mp4')).rejects.toMatchObject({
      code: 'not_enough_storage',
    });
    expect(await files.listFiles('items')).toEqual([]);
  });
});

it('lists nested files by their relative paths', async () => {
  mockDisk.contents.set('file:///documents/items/1/media.mp4', CONTENT);
  expect(await files.listFiles('items')).toEqual([{ path: 'items/1/media.mp4', bytes: 100 }]);
});

it('lists the names in a directory without its nested files', async () => {
  mockDisk.contents.set('file:///documents/items/1/media.mp4', CONTENT);
  expect(await files.listEntryNames('items')).toEqual(['1']);
});

it('deletes a directory with its content', async () => {
  mockDisk.contents.set(FILE_URI, CONTENT);
  await files.deletePath('models');
  expect(mockDisk.contents.size).toBe(0);
});

it('hashes a file of several blocks', async () => {
  const content = Buffer.alloc(9_000_000, 'abcdefg');
  mockDisk.contents.set(FILE_URI, content);
  expect(await files.computeSha256('models/a.bin')).toBe(createHash('sha256').update(content).digest('hex'));
});

it('reports a missing file as missing media', async () => {
  await expect(files.openReader(FILE_URI)).rejects.toMatchObject({ code: 'media_missing' });
});
