import * as Clipboard from 'expo-clipboard';
import { getRandomBytes } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { SharedDocument, SystemAdapters } from '@/types/adapters/system';

import { deleteCacheDirectory, getCacheFile } from '../cacheDirectories';
import { getDeviceId } from './deviceId';
import { createServerConnection } from './serverConnection';

const KEEP_AWAKE_TAG = 'dogear';

export function createDeviceSystemAdapters(): SystemAdapters {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    server: createServerConnection(),
    network: createNetworkStore(),
    appState: createAppStateStore(),
    getDeviceId,
    getPreferredLanguages: () => getLocales().flatMap(({ languageCode }) => normalizeLanguageCode(languageCode)),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getRandomBytes,
    setScreenAwake(isAwake) {
      const change = isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG);
      // Android rejects the change while the app has no activity.
      change.catch((error: unknown) => logError(`setScreenAwake(${isAwake}) failed.`, error));
    },
    readClipboard: () => Clipboard.getStringAsync(),
    writeClipboard: async (text) => void (await Clipboard.setStringAsync(text)),
    shareDocument,
    openUrl: async (url) => void (await Linking.openURL(url)),
    openAppSettings: () => Linking.openSettings(),
    logError,
  };
}

function logError(message: string, error: unknown): void {
  console.warn(message, error);
}

/** Phones report Norwegian as Bokmål or Nynorsk, and older Android versions report Indonesian as `in`. */
function normalizeLanguageCode(code: string | null): string[] {
  const aliases: Partial<Record<string, string>> = { nb: 'no', nn: 'no', in: 'id' };
  return code === null ? [] : [aliases[code] ?? code];
}

/** Uses `isConnected`: `isInternetReachable` is false on a network that reaches only a self-hosted server. */
function createNetworkStore(): SystemAdapters['network'] {
  const store = createStore(() => ({ isOnline: true }));
  const applyState = ({ isConnected }: NetworkState): void => {
    const isOnline = isConnected !== false;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  };
  const refreshState = (): void => {
    getNetworkStateAsync().then(applyState, (error: unknown) => logError('The network state is unknown.', error));
  };
  addNetworkStateListener(applyState);
  // A suspended app can miss a change.
  AppState.addEventListener('change', (status) => status === 'active' && refreshState());
  refreshState();
  return store;
}

function createAppStateStore(): SystemAdapters['appState'] {
  const store = createStore(() => ({ isActive: AppState.currentState === 'active' }));
  AppState.addEventListener('change', (status) => store.setState({ isActive: status === 'active' }));
  return store;
}

/** The file outlives the call, because the receiving app can read it after the share sheet has closed. */
async function shareDocument({ fileName, mimeType, content }: SharedDocument): Promise<void> {
  deleteCacheDirectory('exports');
  const file = getCacheFile('exports', fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
