import Constants from 'expo-constants';

import { openWebSocket } from '@/api/openWebSocket';
import type { ServerConnection } from '@/types/adapters/system';

const DEVELOPMENT_SERVER_PORT = 8080;

export function createServerConnection(): ServerConnection {
  return {
    baseUrl: resolveBaseUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
    transport: 'xhr',
    openSocket: openWebSocket,
  };
}

/** `metroHostUri` exists only in a development build. app.config.ts refuses a release bundle without an https URL. */
export function resolveBaseUrl(configuredUrl: string | undefined, metroHostUri: string | undefined): string {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (!metroHostUri) throw new Error('EXPO_PUBLIC_API_URL is not set, and the bundle does not come from Metro.');
  return `http://${metroHostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_SERVER_PORT}`;
}
