import type { ReadonlyStore } from '@/types/store';

import { AppError } from './appError';

/** Resolves as soon as the state satisfies `predicate`. Throws `cancelled` when `signal` aborts first. */
export function waitForState<State>(
  store: ReadonlyStore<State>,
  predicate: (state: State) => boolean,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(checkState);
    signal.addEventListener('abort', checkState);
    checkState();

    function checkState(): void {
      if (!signal.aborted && !predicate(store.getState())) return;
      unsubscribe();
      signal.removeEventListener('abort', checkState);
      if (signal.aborted) reject(new AppError('cancelled', 'The signal was aborted while waiting for a state.'));
      else resolve();
    }
  });
}
