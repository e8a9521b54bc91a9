import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { shareAsync } from 'expo-sharing';

import { createDeviceSystemAdapters } from './index';

jest.mock('expo-file-system', () => jest.requireActual('@test/media/expoFileSystem'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => new Promise(() => undefined),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./serverConnection', () => ({ createServerConnection: jest.fn() }));

it('shares a file with brackets in its name under a URI that java.net.URI accepts', async () => {
  await createDeviceSystemAdapters().shareDocument({ fileName: 'Talk[2].md', mimeType: 'text/markdown', content: '' });
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/exports/Talk%5B2%5D.md');
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reads the network state %j as isOnline %s', (networkState, isOnline) => {
  const { network } = createDeviceSystemAdapters();
  addNetworkStateListener.mock.lastCall[0](networkState);
  expect(network.getState()).toEqual({ isOnline });
});

it("converts the phone's language codes to the app's", () => {
  getLocales.mockReturnValue(['nb', null, 'in', 'de'].map((languageCode) => ({ languageCode })));
  expect(createDeviceSystemAdapters().getPreferredLanguages()).toEqual(['no', 'id', 'de']);
});
