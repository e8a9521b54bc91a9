import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { HttpClient, HttpRequest, SendRequest } from '@/api/httpClient';
import type { RecordStore } from '@/db/recordTable';
import { hasErrorCode } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import type { Adapters } from '@/types/adapters';
import type { ReadonlyStore } from '@/types/store';

import type { Session, SessionService, User } from './session';

const RETRY_DELAY_MS = 30_000;

const deletionRecordSchema = z.object({
  kind: z.enum(['item', 'account']),
  /** The ID of the item or of the user. */
  id: z.string(),
  ownerId: z.string(),
  ownerEmail: z.string().optional(),
  isOwnerGuest: z.boolean(),
  tokenExpiresAt: z.string().nullable(),
  /** True once a request may have reached the server. */
  isSent: z.boolean(),
  /** True once the server has rejected the stored token. The deletion then waits for a token of its owner. */
  isTokenRejected: z.boolean(),
});

type DeletionRecord = z.infer<typeof deletionRecordSchema>;
export type PendingDeletion = Pick<DeletionRecord, 'kind' | 'id'>;

export interface PendingDeletionsState {
  deletions: PendingDeletion[];
  /** True when an account can be deleted only after its owner signs in again. */
  isSignInRequired: boolean;
}

/** Server deletions that are stored, each with its token, until the server confirms them. */
export interface PendingDeletions {
  store: ReadonlyStore<PendingDeletionsState>;
  /** The deletion belongs to the signed-in user. */
  add(deletion: PendingDeletion, token: string | null): Promise<void>;
  /**
   * Tries each deletion and never rejects. A failed one stays stored. For `RETRY_DELAY_MS` after a failure nothing is
   * sent, so that the calls that wait for this function are not delayed again.
   */
  sendDue(): Promise<void>;
  /** Deletes the account of `session` if its deletion is pending. Returns whether it was. */
  completeAccountDeletion(session: Session): Promise<boolean>;
}

interface Dependencies {
  adapters: Pick<Adapters, 'secureStore' | 'network' | 'logError'>;
  records: RecordStore;
  session: SessionService;
  httpClient: HttpClient;
  sendAuthorizedRequest: SendRequest;
  requestGuestSession(): Promise<Session>;
}

export async function loadPendingDeletions(dependencies: Dependencies): Promise<PendingDeletions> {
  const { adapters, records, session, httpClient, sendAuthorizedRequest, requestGuestSession } = dependencies;
  const table = records.openTable('pendingDeletion', deletionRecordSchema);
  const recordsById = new Map((await table.list()).map((record) => [record.id, record]));
  const store = createStore(computeState);
  const enqueue = createSerialQueue();
  let retryAt = 0;

  function computeState(): PendingDeletionsState {
    const storedRecords = [...recordsById.values()];
    return {
      deletions: storedRecords.map(({ kind, id }) => ({ kind, id })),
      isSignInRequired: storedRecords.some(
        (record) => record.kind === 'account' && record.isTokenRejected && !record.isOwnerGuest,
      ),
    };
  }

  async function putRecord(record: DeletionRecord): Promise<void> {
    await table.put(record.id, record);
    recordsById.set(record.id, record);
    store.setState(computeState());
  }

  /** The deletion of an account also covers its items. */
  async function removeRecord({ kind, id }: DeletionRecord): Promise<void> {
    for (const record of [...recordsById.values()]) {
      if (record.id !== id && !(kind === 'account' && record.ownerId === id)) continue;
      await table.delete(record.id);
      await adapters.secureStore.deleteValue(getTokenKey(record));
      recordsById.delete(record.id);
    }
    store.setState(computeState());
  }

  /** Returns false when the token is rejected and the deletion may not have been applied. */
  async function sendWithStoredToken(record: DeletionRecord): Promise<boolean> {
    const token = await adapters.secureStore.getValue(getTokenKey(record));
    if (!record.isSent && adapters.network.getState().isOnline) await putRecord({ ...record, isSent: true });
    try {
      await httpClient(createRequest(record), token);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      // Deleting an account revokes its tokens, so an unexpired token is rejected when the deletion is repeated.
      const isUnexpired = token !== null && Date.parse(record.tokenExpiresAt ?? '') > Date.now();
      if (record.kind === 'account' && record.isSent && isUnexpired) return true;
      await putRecord({ ...record, isTokenRejected: true });
      return false;
    }
  }

  /** Returns false when no token of the owner can be obtained without a sign-in. */
  async function sendWithNewToken(record: DeletionRecord): Promise<boolean> {
    if (record.kind === 'account') {
      if (!record.isOwnerGuest) return false;
      const guestSession = await requestGuestSession();
      if (guestSession.user.id === record.id) await httpClient(createRequest(record), guestSession.token);
      return true;
    }
    // A guest's items belong to the user who signed in after that guest.
    const { user, isExpired } = session.store.getState();
    if (!user || isExpired || (user.id !== record.ownerId && !record.isOwnerGuest)) return false;
    await sendAuthorizedRequest(createRequest(record));
    return true;
  }

  async function sendDeletion(record: DeletionRecord): Promise<void> {
    try {
      const isApplied =
        (!record.isTokenRejected && (await sendWithStoredToken(record))) || (await sendWithNewToken(record));
      if (!isApplied) return;
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    await removeRecord(record);
  }

  /** An address that now signs in to another account shows that its former account was deleted on another device. */
  async function removeRecordsOfFormerAccount({ id, email }: User): Promise<void> {
    if (!email) return;
    for (const record of recordsById.values()) {
      if (record.isTokenRejected && record.ownerEmail === email && record.ownerId !== id) await removeRecord(record);
    }
  }

  async function sendDueRecords(): Promise<void> {
    if (Date.now() < retryAt) return;
    for (const record of recordsById.values()) {
      try {
        await sendDeletion(record);
      } catch (error) {
        if (hasErrorCode(error, 'offline')) return;
        adapters.logError(`The deletion of ${record.kind} ${record.id} failed.`, error);
        retryAt = Date.now() + RETRY_DELAY_MS;
        if (hasErrorCode(error, 'timeout')) return;
      }
    }
  }

  return {
    store,
    async add(deletion, token) {
      const { user, expiresAt } = session.store.getState();
      const owner = { ownerId: session.getUserId(), ownerEmail: user?.email, isOwnerGuest: user?.isGuest === true };
      if (token !== null) await adapters.secureStore.setValue(getTokenKey(deletion), token);
      await putRecord({ ...deletion, ...owner, tokenExpiresAt: expiresAt, isSent: false, isTokenRejected: false });
      retryAt = 0;
    },
    sendDue: () => enqueue(sendDueRecords),
    completeAccountDeletion: ({ user, token }) =>
      enqueue(async () => {
        await removeRecordsOfFormerAccount(user);
        const record = recordsById.get(user.id);
        if (!record) return false;
        await httpClient(createRequest(record), token);
        await removeRecord(record);
        return true;
      }),
  };
}

function getTokenKey({ id }: PendingDeletion): string {
  return `deletion-token-${id}`;
}

function createRequest({ kind, id }: PendingDeletion): HttpRequest {
  return { method: 'DELETE', url: kind === 'account' ? '/me' : `/items/${id}` };
}
