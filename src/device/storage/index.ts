import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import type { StorageAdapters } from '@/types/adapters/storage';

import { deleteCacheDirectories } from '../cacheDirectories';
import { createDeviceFileStore } from './fileStore';

const DATABASE_NAME = 'dogear.db';

/** iOS can launch the app while the phone is locked, and the default keychain class is unreadable then. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createDeviceStorageAdapters(): StorageAdapters {
  deleteCacheDirectories();
  return {
    keyValueStore: AsyncStorage,
    openSqlConnection: () => openDatabaseAsync(DATABASE_NAME),
    secureStore: {
      getValue: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setValue: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      deleteValue: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    files: createDeviceFileStore(),
  };
}
