import { mockDisk, resetMockDisk } from '@test/media/expoFileSystem';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { createStore } from 'zustand/vanilla';

import { createShareSubscription } from './incomingShares';

jest.mock('expo-file-system', () => jest.requireActual('@test/media/expoFileSystem'));
jest.mock('expo-linking', () => ({ addEventListener: () => ({ remove: () => undefined }) }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const SHARED_URI = 'file:///cache/expo-sharing/1/talk.mp4';

/** Subscribes, then brings the app to the foreground. Like the native module, clearing deletes the shared file. */
async function receiveShares(payload, { isReadable = true } = {}) {
  jest.resetAllMocks();
  resetMockDisk();
  if (isReadable) mockDisk.contents.set(SHARED_URI, new Uint8Array(3));
  getSharedPayloads.mockReturnValue([payload]);
  getResolvedSharedPayloadsAsync.mockResolvedValue([
    { ...payload, contentUri: SHARED_URI, originalName: 'Talk #1.mp4' },
  ]);
  clearSharedPayloads.mockImplementation(() => {
    getSharedPayloads.mockReturnValue([]);
    mockDisk.contents.delete(SHARED_URI);
  });
  const shares = [];
  const appState = createStore(() => ({ isActive: false }));
  createShareSubscription({ appState, logError: jest.fn() })((share) => shares.push(share));
  appState.setState({ isActive: true });
  await new Promise(setImmediate);
  return shares;
}

it('delivers a link once, although two events announce it', async () => {
  const shares = await receiveShares({ shareType: 'url', value: 'https://example.org/v/1' });
  expect(shares).toEqual([{ kind: 'text', text: 'https://example.org/v/1' }]);
});

it('does not request a shared link from the phone', async () => {
  await receiveShares({ shareType: 'url', value: 'https://example.org/v/1' });
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('keeps a shared file readable after the payload is cleared', async () => {
  const [{ file }] = await receiveShares({ shareType: 'video', value: 'content://media/1' });
  expect([file.name, mockDisk.contents.has(file.uri)]).toEqual(['Talk #1.mp4', true]);
});

it('delivers a file that could not be copied, so that the Import sheet reports it', async () => {
  const shares = await receiveShares({ shareType: 'video', value: 'content://media/1' }, { isReadable: false });
  expect(shares).toEqual([{ kind: 'file', file: { uri: SHARED_URI, name: 'Talk #1.mp4' } }]);
});
