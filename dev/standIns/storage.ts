import { openDatabaseAsync } from 'expo-sqlite';

import type { KeyValueStore, SecureStore, SqlConnection, StorageAdapters } from '@/types/adapters/storage';

import type { PreviewEnvironment } from '../previewEnvironment';
import { loadBrowserFileStore } from './fileStore';

declare global {
  interface Window {
    /** The app's open database, through which a benchmark stores transcripts in bulk. */
    previewSqlConnection: Promise<SqlConnection>;
  }
}

/** Prefixes keep the app's records apart from the preview's own keys in localStorage. */
const RECORD_PREFIX = 'record:';
const SECURE_PREFIX = 'secure:';

const keyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(RECORD_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(RECORD_PREFIX + key, value),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(RECORD_PREFIX))
      .map((key) => key.slice(RECORD_PREFIX.length)),
  multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(RECORD_PREFIX + key)]),
  multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(RECORD_PREFIX + key)),
};

const secureStore: SecureStore = {
  getValue: async (key) => localStorage.getItem(SECURE_PREFIX + key),
  setValue: async (key, value) => localStorage.setItem(SECURE_PREFIX + key, value),
  deleteValue: async (key) => localStorage.removeItem(SECURE_PREFIX + key),
};

export async function loadPreviewStorageAdapters(environment: PreviewEnvironment): Promise<StorageAdapters> {
  return {
    keyValueStore,
    secureStore,
    files: await loadBrowserFileStore(environment),
    openSqlConnection: () => (window.previewSqlConnection = openDatabaseAsync('dogear.db')),
  };
}
