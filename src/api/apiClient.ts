import type { ApiSchemas as Schemas } from '@/types/api';

import type { SendRequest } from './httpClient';

const SLOW_CALL_TIMEOUT_MS = 60_000;

export interface ApiClient {
  signInAsGuest(body: Schemas['Device']): Promise<Schemas['Session']>;
  sendSignInLink(body: Schemas['SignInLinkRequest']): Promise<void>;
  signInWithEmail(body: Schemas['EmailSignInRequest']): Promise<Schemas['Session']>;
  signInWithIdentity(provider: 'apple' | 'google', body: Schemas['IdentitySignInRequest']): Promise<Schemas['Session']>;
  refreshSession(body: Schemas['RefreshRequest']): Promise<Schemas['Session']>;
  signOut(): Promise<void>;
  getCurrentUser(): Promise<Schemas['User']>;
  getUsage(): Promise<Schemas['Usage']>;
  chargeMinutes(body: Schemas['ChargeRequest']): Promise<Schemas['Usage']>;
  refundMinutes(body: Schemas['RefundRequest']): Promise<Schemas['Usage']>;
  reportCaptionSeconds(body: Schemas['CaptionReport']): Promise<Schemas['Usage']>;
  previewLink(body: Schemas['LinkPreviewRequest'], signal?: AbortSignal): Promise<Schemas['LinkPreview']>;
  createLinkItem(body: Schemas['LinkItemRequest']): Promise<Schemas['Item']>;
  getItem(itemId: string): Promise<Schemas['Item']>;
  getTranscript(itemId: string): Promise<Schemas['Transcript']>;
  putTranscript(itemId: string, body: Schemas['Transcript']): Promise<Schemas['Item']>;
  createSummary(itemId: string, body: Schemas['SummaryRequest'], signal?: AbortSignal): Promise<Schemas['Summary']>;
  createQuiz(itemId: string, body: Schemas['QuizRequest']): Promise<Schemas['Quiz']>;
  answerQuestion(itemId: string, body: Schemas['ChatRequest']): Promise<Schemas['ChatAnswer']>;
  translateChunks(body: Schemas['TranslationRequest'], signal?: AbortSignal): Promise<Schemas['Translation']>;
  submitReceipt(body: Schemas['Receipt']): Promise<Schemas['User']>;
  listModels(): Promise<Schemas['ModelList']>;
}

export function createApiClient(sendRequest: SendRequest): ApiClient {
  const get = <Body>(url: string): Promise<Body> => sendRequest({ method: 'GET', url });
  const post = <Body>(url: string, data?: unknown): Promise<Body> => sendRequest({ method: 'POST', url, data });
  const postSlowCall = <Body>(url: string, data: unknown, signal?: AbortSignal): Promise<Body> =>
    sendRequest({ method: 'POST', url, data, signal, timeout: SLOW_CALL_TIMEOUT_MS });

  return {
    signInAsGuest: (body) => post('/auth/guest', body),
    sendSignInLink: (body) => post('/auth/email', body),
    signInWithEmail: (body) => post('/auth/verify', body),
    signInWithIdentity: (provider, body) => post(`/auth/${provider}`, body),
    refreshSession: (body) => post('/auth/refresh', body),
    signOut: () => post('/auth/logout'),
    getCurrentUser: () => get('/me'),
    getUsage: () => get('/usage'),
    chargeMinutes: (body) => post('/usage/charge', body),
    refundMinutes: (body) => post('/usage/refund', body),
    reportCaptionSeconds: (body) => post('/usage/captions', body),
    previewLink: (body, signal) => postSlowCall('/links/preview', body, signal),
    createLinkItem: (body) => post('/items/link', body),
    getItem: (itemId) => get(`/items/${itemId}`),
    getTranscript: (itemId) => get(`/items/${itemId}/transcript`),
    putTranscript: (itemId, data) =>
      sendRequest({ method: 'PUT', url: `/items/${itemId}/transcript`, data, timeout: SLOW_CALL_TIMEOUT_MS }),
    createSummary: (itemId, body, signal) => postSlowCall(`/items/${itemId}/summary`, body, signal),
    createQuiz: (itemId, body) => postSlowCall(`/items/${itemId}/quiz`, body),
    answerQuestion: (itemId, body) => postSlowCall(`/items/${itemId}/chat`, body),
    translateChunks: (body, signal) => postSlowCall('/translate', body, signal),
    submitReceipt: (body) => post('/billing/receipt', body),
    listModels: () => get('/models'),
  };
}
