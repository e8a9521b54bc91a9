import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/appError';
import { waitForState } from '@/lib/waitForState';
import type { ApiSchemas } from '@/types/api';

import type { CoreServices } from '../core';

const FIRST_POLL_DELAY_MS = 250;
const MAX_POLL_DELAY_MS = 2000;
/** While the socket delivers events, polling only guards against a connection that dies without closing. */
const SOCKET_POLL_DELAY_MS = 15_000;
/** Consecutive failed polls that are tolerated, so that a server restart does not fail the item. */
const MAX_POLL_FAILURE_COUNT = 5;

export type ServerItem = ApiSchemas['Item'];

interface WatchState {
  serverItem: ServerItem | null;
  isSocketDelivering: boolean;
  isPollDue: boolean;
}

/**
 * Asks the server to fetch a link, which is idempotent, and returns the first state of the item that satisfies
 * `predicate`. States arrive over the WebSocket, and by polling while the socket delivers none.
 */
export async function requestLinkItem(
  { api, adapters, session }: CoreServices,
  request: ApiSchemas['LinkItemRequest'],
  predicate: (serverItem: ServerItem) => boolean,
  signal: AbortSignal,
): Promise<ServerItem> {
  const store = createStore<WatchState>(() => ({ serverItem: null, isSocketDelivering: false, isPollDue: false }));
  const socketUrl = `${adapters.server.baseUrl.replace(/^http/, 'ws')}/events`;
  const closeSocket = adapters.server.openSocket(socketUrl, ['bearer', session.store.getState().token ?? ''], {
    onMessage(data) {
      const serverItem: ServerItem = JSON.parse(data);
      if (serverItem.id === request.id) store.setState({ serverItem, isSocketDelivering: true });
    },
    onClose: () => store.setState({ isSocketDelivering: false, isPollDue: true }),
  });

  /** Returns the item of the next event, or null when it is time to poll. */
  async function waitForEvent(pollDelayMs: number): Promise<ServerItem | null> {
    const delayMs = store.getState().isSocketDelivering ? SOCKET_POLL_DELAY_MS : pollDelayMs;
    const timer = setTimeout(() => store.setState({ isPollDue: true }), delayMs);
    try {
      await waitForState(store, (state) => state.serverItem !== null || state.isPollDue, signal);
    } finally {
      clearTimeout(timer);
    }
    const { serverItem } = store.getState();
    store.setState({ serverItem: null, isPollDue: false });
    return serverItem;
  }

  try {
    let serverItem = await api.createLinkItem(request);
    let failureCount = 0;
    for (
      let delayMs = FIRST_POLL_DELAY_MS;
      !predicate(serverItem);
      delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS)
    ) {
      try {
        serverItem = (await waitForEvent(delayMs)) ?? (await api.getItem(request.id));
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        const isTransient = hasErrorCode(error, 'offline', 'timeout', 'service_unavailable', 'rate_limited');
        if (!isTransient || failureCount > MAX_POLL_FAILURE_COUNT) throw error;
      }
    }
    return serverItem;
  } finally {
    closeSocket();
  }
}
