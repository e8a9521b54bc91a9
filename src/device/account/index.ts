import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';

import type { AccountAdapters } from '@/types/adapters/account';

import { createAppleProvider, createGoogleProvider } from './identityProviders';
import { createDeviceStoreBilling } from './storeBilling';

export function createDeviceAccountAdapters(): AccountAdapters {
  const isIos = Platform.OS === 'ios';
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  return {
    identityProviders: {
      apple: isIos ? createAppleProvider() : undefined,
      google: webClientId && (iosClientId || !isIos) ? createGoogleProvider({ webClientId, iosClientId }) : undefined,
    },
    storeBilling: createDeviceStoreBilling(),
    AdContent: null,
    appVersion: nativeApplicationVersion ?? '',
  };
}
