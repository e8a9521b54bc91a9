import type { ApiSchemas as Schemas } from '@/types/api';

import { CANNED_ANSWER, CANNED_LINK_TRANSCRIPT, CANNED_SUMMARY, createCannedQuiz } from './cannedResponses';
import { BackendError, type BackendState, type Charge } from './state';

const DAY_MS = 24 * 60 * 60 * 1000;
const ACCOUNT_ID = '00000000-0000-4000-8000-000000000002';

/** `itemId` is the `{id}` of the path, or empty. */
export type RouteHandler = (body: never, itemId: string) => unknown;

/** Returns the handlers by `METHOD /path`, with paths as in the OpenAPI file. */
export function createRoutes(state: BackendState): Record<string, RouteHandler> {
  function getSession(): Schemas['Session'] {
    return { token: state.token, expiresAt: new Date(Date.now() + 90 * DAY_MS).toISOString(), user: state.user };
  }

  function signInToAccount(): Schemas['Session'] {
    state.user = { ...state.user, id: ACCOUNT_ID, email: 'user@example.org', isGuest: false };
    state.token = 'account-token';
    return getSession();
  }

  function findCharge(itemId: string, attempt: number): Charge | undefined {
    return state.charges.find((charge) => charge.itemId === itemId && charge.attempt === attempt);
  }

  function chargeMinutes({ itemId, minutes, attempt = 1 }: Schemas['ChargeRequest']): Schemas['Usage'] {
    const existingCharge = findCharge(itemId, attempt);
    if (existingCharge?.state === 'refunded') throw new BackendError(409, 'charge_refunded');
    if (existingCharge) return state.usage;
    const minutesUsed = state.usage.minutesUsed + minutes;
    if (state.user.plan === 'free' && minutesUsed > state.usage.minutesLimit) {
      throw new BackendError(402, 'minutes_exhausted');
    }
    state.charges.push({ itemId, attempt, minutes, state: 'open' });
    state.usage.minutesUsed = minutesUsed;
    return state.usage;
  }

  function refundMinutes({ itemId, attempt = 1 }: Schemas['RefundRequest']): Schemas['Usage'] {
    const charge = findCharge(itemId, attempt);
    if (charge?.state === 'final') throw new BackendError(409, 'charge_final');
    if (charge?.state === 'open') {
      charge.state = 'refunded';
      state.usage.minutesUsed -= charge.minutes;
    }
    return state.usage;
  }

  function finalizeCharge(itemId: string): void {
    const charge = state.charges.findLast((entry) => entry.itemId === itemId && entry.state !== 'refunded');
    if (!charge) throw new BackendError(402, 'charge_required');
    charge.state = 'final';
  }

  function reportCaptionSeconds({ runId, seconds }: Schemas['CaptionReport']): Schemas['Usage'] {
    if (state.user.plan === 'pro') return state.usage;
    const { usage, captionSecondsByRunId } = state;
    const previousSeconds = captionSecondsByRunId.get(runId) ?? 0;
    const addedSeconds = Math.max(0, seconds - previousSeconds);
    captionSecondsByRunId.set(runId, previousSeconds + addedSeconds);
    usage.captionTrialSecondsUsed = Math.min(
      usage.captionTrialSecondsLimit,
      usage.captionTrialSecondsUsed + addedSeconds,
    );
    if (usage.captionTrialSecondsUsed === usage.captionTrialSecondsLimit) {
      throw new BackendError(402, 'caption_trial_exhausted');
    }
    return usage;
  }

  function getItem(itemId: string): Schemas['Item'] {
    const item = state.items.get(itemId);
    if (!item) throw new BackendError(404, 'not_found');
    return item;
  }

  function storeItem(
    id: string,
    transcript: Schemas['Transcript'],
    changes: Partial<Schemas['Item']>,
  ): Schemas['Item'] {
    const { title, durationSec, sourceLang, transcriptVersion = 1 } = transcript;
    state.transcripts.set(id, transcript);
    state.items.set(id, {
      id,
      status: 'summarizing',
      audioStatus: 'none',
      hasSubtitles: false,
      hasThumbnail: false,
      createdAt: new Date().toISOString(),
      ...state.items.get(id),
      ...{ title, durationSec, sourceLang, transcriptVersion },
      ...changes,
    });
    return getItem(id);
  }

  function requireChargedItem(itemId: string): void {
    getItem(itemId);
    finalizeCharge(itemId);
  }

  return {
    'POST /auth/guest': getSession,
    'POST /auth/email': () => undefined,
    'POST /auth/verify': signInToAccount,
    'POST /auth/apple': signInToAccount,
    'POST /auth/google': signInToAccount,
    'POST /auth/refresh': getSession,
    'POST /auth/logout': () => undefined,
    'GET /me': (): Schemas['User'] => state.user,
    'DELETE /me': () => state.items.clear(),
    'GET /usage': (): Schemas['Usage'] => state.usage,
    'POST /usage/charge': chargeMinutes,
    'POST /usage/refund': refundMinutes,
    'POST /usage/captions': reportCaptionSeconds,
    'POST /links/preview': ({ url }: Schemas['LinkPreviewRequest']): Schemas['LinkPreview'] => ({
      url,
      title: CANNED_LINK_TRANSCRIPT.title,
      durationSec: CANNED_LINK_TRANSCRIPT.durationSec,
    }),
    'POST /items/link': ({ id, url }: Schemas['LinkItemRequest']) =>
      storeItem(id, CANNED_LINK_TRANSCRIPT, {
        sourceUrl: url,
        status: 'transcribing',
        audioStatus: 'available',
        hasSubtitles: true,
      }),
    'GET /items/{id}': (_, itemId) => getItem(itemId),
    'DELETE /items/{id}': (_, itemId) => void state.items.delete(getItem(itemId).id),
    'GET /items/{id}/transcript': (_, itemId) => {
      requireChargedItem(itemId);
      return state.transcripts.get(itemId);
    },
    'PUT /items/{id}/transcript': (transcript: Schemas['Transcript'], itemId) => {
      finalizeCharge(itemId);
      return storeItem(itemId, transcript, {});
    },
    'POST /items/{id}/summary': ({ lang }: Schemas['SummaryRequest'], itemId): Schemas['Summary'] => {
      requireChargedItem(itemId);
      return { ...CANNED_SUMMARY, lang };
    },
    'POST /items/{id}/quiz': ({ count }: Schemas['QuizRequest'], itemId) => {
      requireChargedItem(itemId);
      return createCannedQuiz(count);
    },
    'POST /items/{id}/chat': (_, itemId) => {
      requireChargedItem(itemId);
      return CANNED_ANSWER;
    },
    'POST /translate': ({ chunks, targetLang }: Schemas['TranslationRequest']): Schemas['Translation'] => ({
      chunks: chunks.map((chunk) => `[${targetLang}] ${chunk}`),
    }),
    'POST /billing/receipt': ({ receipt }: Schemas['Receipt']): Schemas['User'] => {
      if (!receipt.startsWith('dev-receipt:')) throw new BackendError(422, 'receipt_invalid');
      state.user = { ...state.user, plan: 'pro', proExpiresAt: new Date(Date.now() + 30 * DAY_MS).toISOString() };
      return state.user;
    },
    'GET /models': (): Schemas['ModelList'] => ({ models: [] }),
  };
}
