import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';

import { createSerialQueue } from '@/lib/serialQueue';
import type { IncomingShare, MediaAdapters } from '@/types/adapters/media';
import type { SystemAdapters } from '@/types/adapters/system';

import { deleteCacheDirectory, getCacheFile } from '../cacheDirectories';

export function createShareSubscription({
  appState,
  logError,
}: Pick<SystemAdapters, 'appState' | 'logError'>): MediaAdapters['subscribeToShares'] {
  // One share raises both a URL event and a change of app state. The queue lets only the first find the payload.
  const runSerially = createSerialQueue();

  return (listener) => {
    function deliverPendingShare(): void {
      runSerially(takeShare)
        .then((share) => share && listener(share))
        .catch((error: unknown) => logError('An incoming share could not be read.', error));
    }
    const urlSubscription = Linking.addEventListener('url', deliverPendingShare);
    const unsubscribeFromAppState = appState.subscribe(({ isActive }) => isActive && deliverPendingShare());
    deliverPendingShare();
    return () => {
      urlSubscription.remove();
      unsubscribeFromAppState();
    };
  };
}

async function takeShare(): Promise<IncomingShare | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  try {
    // Text is not resolved, because expo-sharing would request a shared URL from the phone.
    const isText = payloads.every(({ shareType }) => shareType === 'text' || shareType === 'url');
    return isText ? { kind: 'text', text: payloads.map(({ value }) => value).join('\n') } : await takeSharedFile();
  } finally {
    clearSharedPayloads();
  }
}

/** Moves the file out of expo-sharing's directory, which `clearSharedPayloads` deletes. */
async function takeSharedFile(): Promise<IncomingShare | null> {
  const payloads = await getResolvedSharedPayloadsAsync();
  const payload = payloads.find(({ shareType }) => shareType !== 'text' && shareType !== 'url');
  if (!payload?.contentUri) return null;
  const file = new File(payload.contentUri);
  const name = payload.originalName ?? file.name;
  // On Android a failed copy is not reported. The Import sheet shows `media_missing` for it.
  if (!file.exists) return { kind: 'file', file: { uri: file.uri, name } };
  deleteCacheDirectory('shares');
  const destination = getCacheFile('shares', `${Date.now()}${file.extension}`);
  await file.move(destination);
  return { kind: 'file', file: { uri: destination.uri, name } };
}
