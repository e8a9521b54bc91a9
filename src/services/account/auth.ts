import { z } from 'zod';

import { AppError } from '@/lib/appError';
import type { IdentityProviderName } from '@/types/adapters/account';
import type { UiLanguageCode } from '@/types/language';

import type { CoreServices } from '../core';
import type { Session } from '../core/session';

const LINK_REQUEST_ID = 'latest';
const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).refine((email) => /@[^.].*\.[^.]+$/.test(email));

/** `accountDeleted`: the account's deletion was waiting for this sign-in, so the user stays signed out. */
export type SignInOutcome = 'signedIn' | 'accountDeleted';

export interface AuthService {
  signInAsGuest(): Promise<SignInOutcome>;
  /** Returns the normalized address. Throws `invalid_email`. */
  sendSignInLink(email: string, uiLang: UiLanguageCode): Promise<string>;
  /** Returns the address that this device last sent a link to, until a sign-in succeeds. */
  getLinkRecipient(): Promise<string | null>;
  /** Throws `sign_in_link_expired`. */
  signInWithLink(token: string): Promise<SignInOutcome>;
  /** Throws `cancelled` when the user closes the provider's dialog. */
  signInWithProvider(providerName: IdentityProviderName): Promise<SignInOutcome>;
  /** Extends the token's lifetime once a launch, and then once a day. */
  refreshTokenIfDue(): Promise<void>;
  /** Works offline. The account's items stay on the device for its next sign-in. */
  signOut(): Promise<void>;
}

export function createAuthService(core: CoreServices): AuthService {
  const { adapters, api, pendingDeletions, records, session } = core;
  const linkRequests = records.openTable('linkRequest', z.object({ email: z.string() }));
  let tokenRefreshedAt = 0;

  async function signIn(requestSession: () => Promise<Session>): Promise<SignInOutcome> {
    const { user, isExpired } = session.store.getState();
    // The server moves a guest's data only for a valid token. This call renews a rejected one.
    if (user?.isGuest && !isExpired) await api.getCurrentUser();
    const newSession = await requestSession();
    await linkRequests.delete(LINK_REQUEST_ID);
    if (await pendingDeletions.completeAccountDeletion(newSession)) return 'accountDeleted';
    await session.save(newSession);
    tokenRefreshedAt = Date.now();
    return 'signedIn';
  }

  return {
    async signInAsGuest() {
      const requestSession = async (): Promise<Session> => api.signInAsGuest(await core.describeDevice());
      const outcome = await signIn(requestSession);
      // The first response named the guest whose deletion was pending. The second names a new guest.
      return outcome === 'accountDeleted' ? signIn(requestSession) : outcome;
    },
    async sendSignInLink(typedEmail, uiLang) {
      const email = typedEmail.trim().toLowerCase();
      if (!emailSchema.safeParse(email).success) throw new AppError('invalid_email', 'email is not an address.');
      await api.sendSignInLink({ email, uiLang });
      await linkRequests.put(LINK_REQUEST_ID, { email });
      return email;
    },
    getLinkRecipient: async () => (await linkRequests.get(LINK_REQUEST_ID))?.email ?? null,
    async signInWithLink(token) {
      if (token === '') throw new AppError('sign_in_link_expired', 'The link has no token.');
      return signIn(async () => api.signInWithEmail({ token, ...(await core.describeDevice()) }));
    },
    async signInWithProvider(providerName) {
      const provider = adapters.identityProviders[providerName];
      if (!provider) throw new AppError('unexpected', `This build has no ${providerName} provider.`);
      if (!adapters.network.getState().isOnline) throw new AppError('offline', `${providerName} needs a network.`);
      const nonce = core.createId();
      const credential = await provider.requestCredential(nonce);
      const body = { ...credential, nonce, ...(await core.describeDevice()) };
      return signIn(() => api.signInWithIdentity(providerName, body));
    },
    async refreshTokenIfDue() {
      if (Math.abs(Date.now() - tokenRefreshedAt) < TOKEN_REFRESH_INTERVAL_MS) return;
      await session.renew(() => api.refreshSession({ timeZone: adapters.getTimeZone() }));
      tokenRefreshedAt = Date.now();
    },
    async signOut() {
      await api.signOut().catch((error: unknown) => adapters.logError('The session was not revoked.', error));
      await session.clear();
    },
  };
}
