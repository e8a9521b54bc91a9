import { createStore } from 'zustand/vanilla';

import { openWebSocket } from '@/api/openWebSocket';
import type { SharedDocument, SystemAdapters } from '@/types/adapters/system';

import type { PreviewEnvironment } from '../previewEnvironment';

const DEVICE_ID_KEY = 'preview-device-id';

function getDeviceId(): string {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

function downloadDocument({ fileName, mimeType, content }: SharedDocument): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Options: `platform`, `isOnline` and `isInBackground`. */
export function createPreviewSystemAdapters({ apiUrl, options }: PreviewEnvironment): SystemAdapters {
  const isOnline = (): boolean => options.getState().isOnline && navigator.onLine;
  const isActive = (): boolean => options.getState().isInBackground !== true;
  const network = createStore(() => ({ isOnline: isOnline() }));
  const appState = createStore(() => ({ isActive: isActive() }));

  function publishChanges(): void {
    if (isOnline() !== network.getState().isOnline) network.setState({ isOnline: isOnline() });
    if (isActive() !== appState.getState().isActive) appState.setState({ isActive: isActive() });
  }
  options.subscribe(publishChanges);
  window.addEventListener('online', publishChanges);
  window.addEventListener('offline', publishChanges);

  return {
    platform: options.getState().platform,
    server: { baseUrl: apiUrl, transport: 'xhr', openSocket: openWebSocket },
    network,
    appState,
    getDeviceId: async () => getDeviceId(),
    getPreferredLanguages: () => navigator.languages.map((tag) => tag.slice(0, 2)),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    setScreenAwake: () => undefined,
    readClipboard: () => navigator.clipboard.readText(),
    writeClipboard: (text) => navigator.clipboard.writeText(text),
    shareDocument: async (sharedDocument) => downloadDocument(sharedDocument),
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openAppSettings: async () => console.info('On a phone, this opens the system settings of Dogear.'),
    logError: (message, error) => console.warn(message, error),
  };
}
