import { mockDisk, resetMockDisk } from '@test/media/expoFileSystem';

import { getVideoExportModule } from '../../../modules/video-export';
import { exportVideo } from './videoExport';

jest.mock('expo-file-system', () => jest.requireActual('@test/media/expoFileSystem'));
jest.mock('../../../modules/video-export', () => ({ getVideoExportModule: jest.fn() }));

/** The export stays pending until the test calls `request.resolve` or `request.reject`. */
function startExport() {
  resetMockDisk();
  const request = {};
  const nativeModule = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    exportVideo: jest.fn(() => new Promise((resolve, reject) => Object.assign(request, { resolve, reject }))),
    cancelExport: async () => request.reject(new Error('Cancelled')),
  };
  getVideoExportModule.mockReturnValue(nativeModule);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = exportVideo('ph://A1/L0/001', { onProgress, signal: controller.signal });
  return { nativeModule, request, controller, onProgress, result };
}

it('returns the file that the asset was written to', async () => {
  const { nativeModule, request, result } = startExport();
  request.resolve();
  expect(nativeModule.exportVideo).toHaveBeenCalledWith('A1/L0/001', await result);
});

it('reports the progress of a download', () => {
  const { nativeModule, onProgress } = startExport();
  nativeModule.addListener.mock.lastCall[1]({ fraction: 0.4 });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it('cancels the download when the signal is aborted', async () => {
  const { controller, result } = startExport();
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

it.each([
  [10_000_000_000, 'cloud_download_failed'],
  [0, 'not_enough_storage'],
])('reports a failure with %d free bytes as %s', async (freeBytes, code) => {
  const { request, result } = startExport();
  mockDisk.freeBytes = freeBytes;
  request.reject(new Error('Failed'));
  await expect(result).rejects.toMatchObject({ code });
});

it('leaves no partial file after a failure', async () => {
  const { request, result } = startExport();
  request.reject(new Error('Failed'));
  await result.catch(() => undefined);
  expect(mockDisk.contents.size).toBe(0);
});
