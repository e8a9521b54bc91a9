import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { RecordStore } from '@/db/recordTable';
import { AppError } from '@/lib/appError';
import type { SecureStore } from '@/types/adapters/storage';
import type { ApiSchemas } from '@/types/api';
import type { ReadonlyStore } from '@/types/store';

const TOKEN_KEY = 'session-token';
const SESSION_ID = 'current';

export type User = ApiSchemas['User'];

const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string().optional(),
  isGuest: z.boolean(),
  plan: z.enum(['free', 'pro']),
  proExpiresAt: z.string().optional(),
  createdAt: z.string(),
});

export interface SessionState {
  /** Null when signed out. */
  user: User | null;
  token: string | null;
}

/** The signed-in user and the bearer token, as stored on the device. */
export interface SessionService {
  store: ReadonlyStore<SessionState>;
  /** Throws `unauthorized` when signed out. */
  getUserId(): string;
  save(session: ApiSchemas['Session']): Promise<void>;
  clear(): Promise<void>;
}

export async function loadSession(records: RecordStore, secureStore: SecureStore): Promise<SessionService> {
  const table = records.openTable('session', userSchema);
  const [user, token] = await Promise.all([table.get(SESSION_ID), secureStore.getValue(TOKEN_KEY)]);
  // The iOS keychain keeps a token after a reinstall. Without its user record the token is ignored.
  const store = createStore<SessionState>(() => ({ user, token: user ? token : null }));

  return {
    store,
    getUserId() {
      const currentUser = store.getState().user;
      if (!currentUser) throw new AppError('unauthorized', 'No user is signed in.');
      return currentUser.id;
    },
    async save(session) {
      await secureStore.setValue(TOKEN_KEY, session.token);
      await table.put(SESSION_ID, session.user);
      store.setState({ user: session.user, token: session.token });
    },
    async clear() {
      await table.delete(SESSION_ID);
      await secureStore.deleteValue(TOKEN_KEY);
      store.setState({ user: null, token: null });
    },
  };
}
