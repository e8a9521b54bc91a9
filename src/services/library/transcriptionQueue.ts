import { createStore } from 'zustand/vanilla';

import { waitForState } from '@/lib/waitForState';

/** Runs one transcription at a time, in call order. */
export interface TranscriptionQueue {
  isBusy(): boolean;
  /** Throws `cancelled` at once when `signal` aborts before the task has started. */
  run(task: () => Promise<void>, signal: AbortSignal): Promise<void>;
}

export function createTranscriptionQueue(): TranscriptionQueue {
  const store = createStore<{ tasks: (() => Promise<void>)[] }>(() => ({ tasks: [] }));

  return {
    isBusy: () => store.getState().tasks.length > 0,
    async run(task, signal) {
      store.setState(({ tasks }) => ({ tasks: [...tasks, task] }));
      try {
        await waitForState(store, ({ tasks }) => tasks[0] === task, signal);
        await task();
      } finally {
        store.setState(({ tasks }) => ({ tasks: tasks.filter((queuedTask) => queuedTask !== task) }));
      }
    },
  };
}
