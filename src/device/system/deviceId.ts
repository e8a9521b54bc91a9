import { getAndroidId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const KEYCHAIN_KEY = 'device-id';
/** The keychain outlives a reinstall. This class keeps the ID out of backups, so that two phones never share one. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function getDeviceId(): Promise<string> {
  if (Platform.OS === 'android') return digestStringAsync(CryptoDigestAlgorithm.SHA256, `dogear:${getAndroidId()}`);
  // The synchronous calls keep concurrent callers from creating different IDs.
  const storedId = SecureStore.getItem(KEYCHAIN_KEY, KEYCHAIN_OPTIONS);
  if (storedId !== null) return storedId;
  const deviceId = randomUUID();
  SecureStore.setItem(KEYCHAIN_KEY, deviceId, KEYCHAIN_OPTIONS);
  return deviceId;
}
