import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/types/store';

import type { CoreServices } from '../core';
import type { LibraryServices } from '../library';
import type { SpeechServices } from '../speech';

import type { AccountServices } from '.';

const MARKER_ID = 'current';

/** Stored from the start of a deletion to its end. */
const markerSchema = z.object({ userId: z.string(), isRequestStored: z.boolean() });

/** The tables that the deletion itself still needs while it removes all other records. */
const RETAINED_KEY_PREFIXES = ['dataDeletion:', 'pendingDeletion:', 'session:'];

export interface DataDeletion {
  /** `isDeleted` is true from the end of a deletion until the next sign-in. */
  store: ReadonlyStore<{ isDeleted: boolean }>;
  /** Wipes the device and signs out. The server's deletion stays in `pendingDeletions` until it is confirmed. */
  deleteAll(): Promise<void>;
}

type Dependencies = CoreServices & AccountServices & SpeechServices & LibraryServices;

/** Before it resolves, it completes a deletion that a kill interrupted. */
export async function createDataDeletion(dependencies: Dependencies): Promise<DataDeletion> {
  const { adapters, library, models, pendingDeletions, records, session, settings, usage } = dependencies;
  const markers = records.openTable('dataDeletion', markerSchema);
  const store = createStore<{ isDeleted: boolean }>(() => ({ isDeleted: false }));
  session.store.subscribe(({ user }) => user && store.setState({ isDeleted: false }));

  async function storeServerRequest(): Promise<void> {
    const { user, token, isExpired } = session.store.getState();
    if (!user) return;
    // From here on, a guest whose token is rejected must not be signed in to a new account.
    session.markExpired();
    const marker = await markers.get(MARKER_ID);
    if (marker?.userId === user.id && marker.isRequestStored) return;
    await markers.put(MARKER_ID, { userId: user.id, isRequestStored: false });
    await pendingDeletions.add({ kind: 'account', id: user.id }, isExpired ? null : token);
    await markers.put(MARKER_ID, { userId: user.id, isRequestStored: true });
  }

  async function wipeDevice(): Promise<void> {
    await storeServerRequest();
    await library.deleteAllItems();
    await Promise.all([models.deleteAll(), usage.clear(), adapters.files.clearCache()]);
    const keys = await adapters.keyValueStore.getAllKeys();
    await adapters.keyValueStore.multiRemove(
      keys.filter((key) => !RETAINED_KEY_PREFIXES.some((prefix) => key.startsWith(prefix))),
    );
  }

  async function signOut(): Promise<void> {
    await settings.reset();
    await session.clear();
    await markers.delete(MARKER_ID);
    store.setState({ isDeleted: true });
  }

  const storedMarker = await markers.get(MARKER_ID);
  if (storedMarker) {
    // A user who signed in after the deletion failed keeps the library.
    if (storedMarker.userId !== session.store.getState().user?.id) await markers.delete(MARKER_ID);
    else await wipeDevice().then(signOut);
  }

  return {
    store,
    async deleteAll() {
      await wipeDevice();
      await pendingDeletions.sendDue();
      await signOut();
    },
  };
}
