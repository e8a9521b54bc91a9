import type { HttpClient, HttpRequest, SendRequest } from '@/api/httpClient';
import { hasErrorCode } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';

import type { Session, SessionService } from './session';

/**
 * Returns a function that sends a request with the session's token. When the server rejects that token, a guest
 * signs in again by device ID, an account is marked as expired, and the request is repeated once.
 */
export function createAuthorizedRequest(
  httpClient: HttpClient,
  session: SessionService,
  requestGuestSession: () => Promise<Session>,
): SendRequest {
  const enqueueRenewal = createSerialQueue();

  function getUsableToken(): string | null {
    const { token, isExpired } = session.store.getState();
    return isExpired ? null : token;
  }

  async function renewToken(rejectedToken: string | null): Promise<void> {
    const { user, token, isExpired } = session.store.getState();
    if (!user || isExpired || token !== rejectedToken) return;
    if (user.isGuest) await session.renew(requestGuestSession);
    else session.markExpired();
  }

  return async <Body>(request: HttpRequest): Promise<Body> => {
    const token = getUsableToken();
    try {
      return await httpClient<Body>(request, token);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      await enqueueRenewal(() => renewToken(token));
      if (getUsableToken() === token) throw error;
      // With an expired account the repeat has no token, which lets a sign-in request succeed.
      return httpClient<Body>(request, getUsableToken());
    }
  };
}
