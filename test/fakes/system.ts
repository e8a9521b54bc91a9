import { randomBytes } from 'node:crypto';

import type { AxiosAdapter } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SharedDocument, SocketListeners, SystemAdapters } from '@/types/adapters/system';

export interface FakeSystemAdapters extends SystemAdapters {
  network: StoreApi<{ isOnline: boolean }>;
  appState: StoreApi<{ isActive: boolean }>;
  /** What the app has done to the system. */
  system: {
    clipboard: string;
    isScreenAwake: boolean;
    sharedDocuments: SharedDocument[];
    openedUrls: string[];
    loggedErrors: { message: string; error: unknown }[];
    openSockets: Set<SocketListeners>;
  };
}

export function createFakeSystemAdapters(transport: AxiosAdapter): FakeSystemAdapters {
  const system: FakeSystemAdapters['system'] = {
    clipboard: '',
    isScreenAwake: false,
    sharedDocuments: [],
    openedUrls: [],
    loggedErrors: [],
    openSockets: new Set(),
  };
  return {
    system,
    platform: 'android',
    server: {
      baseUrl: 'https://api.example.org',
      transport,
      openSocket(_url, _protocols, listeners) {
        system.openSockets.add(listeners);
        return () => void system.openSockets.delete(listeners);
      },
    },
    network: createStore<{ isOnline: boolean }>(() => ({ isOnline: true })),
    appState: createStore<{ isActive: boolean }>(() => ({ isActive: true })),
    getDeviceId: async () => 'test-device-id',
    getPreferredLanguages: () => ['en'],
    getTimeZone: () => 'UTC',
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    setScreenAwake: (isAwake) => void (system.isScreenAwake = isAwake),
    readClipboard: async () => system.clipboard,
    writeClipboard: async (text) => void (system.clipboard = text),
    shareDocument: async (document) => void system.sharedDocuments.push(document),
    openUrl: async (url) => void system.openedUrls.push(url),
    openAppSettings: async () => void system.openedUrls.push('app-settings:'),
    logError: (message, error) => void system.loggedErrors.push({ message, error }),
  };
}
