import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ItemRepository } from '@/db/itemRepository';
import type { RecordStore } from '@/db/recordTable';
import { AppError } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import type { SecureStore } from '@/types/adapters/storage';
import type { ApiSchemas } from '@/types/api';
import type { ReadonlyStore } from '@/types/store';

const TOKEN_KEY = 'session-token';
const SESSION_ID = 'current';

export type User = ApiSchemas['User'];
export type Session = ApiSchemas['Session'];

const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string().optional(),
  isGuest: z.boolean(),
  plan: z.enum(['free', 'pro']),
  proExpiresAt: z.string().optional(),
  createdAt: z.string(),
});

const sessionRecordSchema = z.object({
  user: userSchema,
  expiresAt: z.string(),
  /** The guest whose items are being moved to `user`. It is absent once all of them are moved. */
  previousGuestId: z.string().optional(),
});

type SessionRecord = z.infer<typeof sessionRecordSchema>;

export interface SessionState {
  /** Null when signed out. */
  user: User | null;
  token: string | null;
  expiresAt: string | null;
  /** True when `token` no longer works and only a new sign-in replaces it. The user and the library stay. */
  isExpired: boolean;
}

const SIGNED_OUT_STATE: SessionState = { user: null, token: null, expiresAt: null, isExpired: false };

/** The signed-in user and the bearer token, as stored on the device. */
export interface SessionService {
  store: ReadonlyStore<SessionState>;
  /** Throws `unauthorized` when signed out. */
  getUserId(): string;
  /** When `session` replaces a guest, that guest's items move to its user. */
  save(session: Session): Promise<void>;
  /** Saves the requested session, unless the user signed out or changed during the request. */
  renew(requestSession: () => Promise<Session>): Promise<void>;
  /** Saves the requested user, unless the user signed out or changed during the request. */
  updateUser(requestUser: () => Promise<User>): Promise<void>;
  markExpired(): void;
  clear(): Promise<void>;
}

export async function loadSession(
  records: RecordStore,
  secureStore: SecureStore,
  items: ItemRepository,
): Promise<SessionService> {
  const table = records.openTable('session', sessionRecordSchema);
  const [storedRecord, storedToken] = await Promise.all([table.get(SESSION_ID), secureStore.getValue(TOKEN_KEY)]);
  // The iOS keychain keeps a token after a reinstall. Without its record the token is ignored.
  const store = createStore<SessionState>(() =>
    storedRecord
      ? { user: storedRecord.user, token: storedToken, expiresAt: storedRecord.expiresAt, isExpired: false }
      : SIGNED_OUT_STATE,
  );
  const enqueue = createSerialQueue();

  async function moveGuestItems({ previousGuestId, ...record }: SessionRecord): Promise<void> {
    if (!previousGuestId) return;
    for (const item of items.listByUser(previousGuestId)) await items.update(item.id, { userId: record.user.id });
    await table.put(SESSION_ID, record);
  }

  async function writeSession({ token, user, expiresAt }: Session): Promise<void> {
    const previousUser = store.getState().user;
    const previousGuestId = previousUser?.isGuest && previousUser.id !== user.id ? previousUser.id : undefined;
    const record = { user, expiresAt, previousGuestId };
    await secureStore.setValue(TOKEN_KEY, token);
    await table.put(SESSION_ID, record);
    store.setState({ user, token, expiresAt, isExpired: false });
    await moveGuestItems(record);
  }

  async function applyResponse(sendRequest: () => Promise<Pick<Session, 'user'> & Partial<Session>>): Promise<void> {
    const requestUserId = store.getState().user?.id;
    const response = await sendRequest();
    await enqueue(async () => {
      const { user, token, expiresAt, isExpired } = store.getState();
      if (!user || isExpired || (user.id !== requestUserId && user.id !== response.user.id)) return;
      const session = { token, expiresAt, ...response };
      if (session.token && session.expiresAt) {
        await writeSession({ user: session.user, token: session.token, expiresAt: session.expiresAt });
      }
    });
  }

  if (storedRecord) await moveGuestItems(storedRecord);

  return {
    store,
    getUserId() {
      const currentUser = store.getState().user;
      if (!currentUser) throw new AppError('unauthorized', 'No user is signed in.');
      return currentUser.id;
    },
    save: (session) => enqueue(() => writeSession(session)),
    renew: applyResponse,
    updateUser: (requestUser) => applyResponse(async () => ({ user: await requestUser() })),
    markExpired: () => store.setState({ isExpired: true }),
    clear: () =>
      enqueue(async () => {
        await table.delete(SESSION_ID);
        await secureStore.deleteValue(TOKEN_KEY);
        store.setState(SIGNED_OUT_STATE);
      }),
  };
}
