import type { CreateAxiosDefaults } from 'axios';

import type { ReadonlyStore, Unsubscribe } from '../store';

export interface ServerConnection {
  /** Has no trailing slash. */
  baseUrl: string;
  transport: CreateAxiosDefaults['adapter'];
  /** Opens a WebSocket. `onClose` is also called when the connection cannot be opened. */
  openSocket(url: string, protocols: string[], listeners: SocketListeners): Unsubscribe;
}

export interface SocketListeners {
  onMessage(data: string): void;
  onClose(): void;
}

export interface SharedDocument {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface SystemAdapters {
  platform: 'ios' | 'android';
  server: ServerConnection;
  network: ReadonlyStore<{ isOnline: boolean }>;
  /** `isActive` is false as soon as the app starts to leave the foreground. */
  appState: ReadonlyStore<{ isActive: boolean }>;
  /** Returns the same value after a reinstall. */
  getDeviceId(): Promise<string>;
  /** Returns the phone's language codes, most preferred first. */
  getPreferredLanguages(): string[];
  getTimeZone(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  setScreenAwake(isAwake: boolean): void;
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  shareDocument(document: SharedDocument): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Records a failure that the app recovers from without telling the user. */
  logError(message: string, error: unknown): void;
}
