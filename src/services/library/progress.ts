import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/types/store';

/** An estimate from less time than this is dominated by the time to load the model. */
const MIN_MEASUREMENT_MS = 1000;

export interface ItemProgress {
  fraction: number;
  remainingSec: number | null;
}

export interface PipelineState {
  /** The progress of the step that the item's status names. */
  progressByItemId: Readonly<Record<string, ItemProgress>>;
  /** Has an entry while a link's audio is downloaded for playback only. */
  downloadFractionByItemId: Readonly<Record<string, number>>;
}

export interface ProgressTracker {
  store: ReadonlyStore<PipelineState>;
  /** Publishes `startFraction`, and returns the function that publishes later fractions with the time left. */
  startStep(itemId: string, startFraction: number): (fraction: number) => void;
  endStep(itemId: string): void;
  setDownloadFraction(itemId: string, fraction: number | null): void;
}

export function createProgressTracker(): ProgressTracker {
  const store = createStore<PipelineState>(() => ({ progressByItemId: {}, downloadFractionByItemId: {} }));

  function setProgress(itemId: string, progress: ItemProgress | null): void {
    store.setState((state) => ({ progressByItemId: replaceEntry(state.progressByItemId, itemId, progress) }));
  }

  return {
    store,
    startStep(itemId, startFraction) {
      const startedAt = Date.now();
      setProgress(itemId, { fraction: startFraction, remainingSec: null });
      return (fraction) => {
        const elapsedMs = Date.now() - startedAt;
        const remainingMs = (elapsedMs * (1 - fraction)) / (fraction - startFraction);
        const hasEstimate = elapsedMs >= MIN_MEASUREMENT_MS && fraction > startFraction;
        setProgress(itemId, { fraction, remainingSec: hasEstimate ? Math.ceil(remainingMs / 1000) : null });
      };
    },
    endStep: (itemId) => setProgress(itemId, null),
    setDownloadFraction: (itemId, fraction) =>
      store.setState((state) => ({
        downloadFractionByItemId: replaceEntry(state.downloadFractionByItemId, itemId, fraction),
      })),
  };
}

function replaceEntry<Value>(record: Record<string, Value>, key: string, value: Value | null): Record<string, Value> {
  const result = { ...record };
  if (value === null) delete result[key];
  else result[key] = value;
  return result;
}
