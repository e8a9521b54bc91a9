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

/** Returns the first state of the server's item, from the current one on, that satisfies `predicate`. */
export type WaitForServerItem = (predicate: (serverItem: ServerItem) => boolean) => Promise<ServerItem>;

/**
 * Asks the server to fetch a link, which is idempotent, and follows the item while `task` runs. States arrive over the
 * WebSocket, and by polling while the socket delivers none.
 */
export async function watchLinkItem<Result>(
  { api, adapters, session }: CoreServices,
  request: ApiSchemas['LinkItemRequest'],
  signal: AbortSignal,
  task: (waitForServerItem: WaitForServerItem) => Promise<Result>,
): Promise<Result> {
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

  async function followItem(serverItem: ServerItem, predicate: (item: ServerItem) => boolean): Promise<ServerItem> {
    let latestItem = serverItem;
    let delayMs = FIRST_POLL_DELAY_MS;
    let failureCount = 0;
    while (!predicate(latestItem)) {
      try {
        latestItem = (await waitForEvent(delayMs)) ?? (await api.getItem(request.id));
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        const isTransient = hasErrorCode(error, 'offline', 'timeout', 'service_unavailable', 'rate_limited');
        if (!isTransient || failureCount > MAX_POLL_FAILURE_COUNT) throw error;
      }
      delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
    }
    return latestItem;
  }

  try {
    let currentItem = await api.createLinkItem(request);
    return await task(async (predicate) => (currentItem = await followItem(currentItem, predicate)));
  } finally {
    closeSocket();
  }
}
