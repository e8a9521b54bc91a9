import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { HttpClient } from '@/api/httpClient';
import type { RecordStore } from '@/db/recordTable';
import { hasErrorCode } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import type { SecureStore } from '@/types/adapters/storage';
import type { ReadonlyStore } from '@/types/store';

/** `id` is the ID of the item or of the user. */
const deletionSchema = z.object({ kind: z.enum(['item', 'account']), id: z.string() });

export type PendingDeletion = z.infer<typeof deletionSchema>;

/** Server deletions that are stored, each with its token, until the server confirms them. */
export interface PendingDeletions {
  store: ReadonlyStore<{ deletions: PendingDeletion[] }>;
  add(deletion: PendingDeletion, token: string): Promise<void>;
  /** Sends each deletion in order. Rejects at the first one that has to be sent again. */
  sendAll(): Promise<void>;
}

export async function loadPendingDeletions(
  records: RecordStore,
  secureStore: SecureStore,
  httpClient: HttpClient,
): Promise<PendingDeletions> {
  const table = records.openTable('pendingDeletion', deletionSchema);
  const storedDeletions = await table.list();
  const store = createStore(() => ({ deletions: storedDeletions }));
  const enqueue = createSerialQueue();
  const getTokenKey = (deletion: PendingDeletion): string => `deletion-token-${deletion.id}`;

  async function sendDeletion(deletion: PendingDeletion): Promise<void> {
    const url = deletion.kind === 'account' ? '/me' : `/items/${deletion.id}`;
    try {
      await httpClient({ method: 'DELETE', url }, await secureStore.getValue(getTokenKey(deletion)));
    } catch (error) {
      // Both codes are the response to a deletion that the server has already applied.
      if (!hasErrorCode(error, 'not_found', 'unauthorized')) throw error;
    }
    await table.delete(deletion.id);
    await secureStore.deleteValue(getTokenKey(deletion));
    store.setState(({ deletions }) => ({ deletions: deletions.filter(({ id }) => id !== deletion.id) }));
  }

  return {
    store,
    async add(deletion, token) {
      await secureStore.setValue(getTokenKey(deletion), token);
      await table.put(deletion.id, deletion);
      store.setState(({ deletions }) => ({ deletions: [...deletions, deletion] }));
    },
    sendAll: () =>
      enqueue(async () => {
        for (const deletion of store.getState().deletions) await sendDeletion(deletion);
      }),
  };
}
