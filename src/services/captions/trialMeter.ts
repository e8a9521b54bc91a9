import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import type { ReadonlyStore } from '@/types/store';

import type { AccountServices } from '../account';
import type { CoreServices } from '../core';

const REPORT_INTERVAL_SEC = 15;

const runRecordSchema = z.object({
  runId: z.string(),
  seconds: z.number(),
  /** The trial's total after this run's last second. */
  totalSeconds: z.number(),
});

type RunRecord = z.infer<typeof runRecordSchema>;

export interface TrialState {
  /** Null for Pro. */
  secondsLeft: number | null;
  secondsLimit: number;
}

/** The server's count of the trial, advanced by the seconds that it has not received yet. */
export interface TrialMeter {
  store: ReadonlyStore<TrialState>;
  /** Stores one second of the current run, so that it still counts after a kill. Does nothing for Pro. */
  countSecond(): void;
  finishRun(): void;
  /** Sends the stored runs. Never throws: a run stays stored until the server has counted it. */
  sendReports(): Promise<void>;
  /** Reads the plan and the count from the server. Never throws. */
  refresh(): Promise<void>;
}

export async function loadTrialMeter(dependencies: CoreServices & AccountServices): Promise<TrialMeter> {
  const { adapters, api, billing, createId, entitlement, records, session, usage } = dependencies;
  const table = records.openTable('captionRun', runRecordSchema);
  const runsById = new Map((await table.list()).map((run) => [run.runId, run]));
  const enqueue = createSerialQueue();
  let currentRun: RunRecord | null = null;

  // A maximum, not a sum: a report whose response was lost must not count twice.
  const getSecondsUsed = (): number =>
    Math.max(usage.store.getState().captionTrialSecondsUsed, ...[...runsById.values()].map((run) => run.totalSeconds));

  function computeState(): TrialState {
    const secondsLimit = usage.store.getState().captionTrialSecondsLimit;
    const secondsLeft = entitlement.store.getState().isPro ? null : Math.max(0, secondsLimit - getSecondsUsed());
    return { secondsLeft, secondsLimit };
  }

  const store = createStore(computeState);
  const publish = (): void => store.setState(computeState());
  usage.store.subscribe(publish);
  entitlement.store.subscribe(publish);

  function isSignedIn(): boolean {
    const { user, isExpired } = session.store.getState();
    return user !== null && !isExpired;
  }

  function logUnlessOffline(error: unknown): void {
    if (!hasErrorCode(error, 'offline')) adapters.logError('The caption trial could not be synchronized.', error);
  }

  async function sendReport(run: RunRecord): Promise<void> {
    try {
      const apiUsage = await api.reportCaptionSeconds({ runId: run.runId, seconds: run.seconds });
      // After "Delete all my data" has begun, nothing may be stored.
      if (isSignedIn()) usage.applyServerUsage(apiUsage);
    } catch (error) {
      if (!hasErrorCode(error, 'caption_trial_exhausted') || !isSignedIn()) throw error;
      await usage.refresh();
    }
    const hasAdvanced = runsById.get(run.runId) !== run;
    if (hasAdvanced) return;
    runsById.delete(run.runId);
    await table.delete(run.runId);
    publish();
  }

  function sendReports(): Promise<void> {
    return enqueue(async () => {
      for (const run of [...runsById.values()]) if (isSignedIn()) await sendReport(run);
    }).catch(logUnlessOffline);
  }

  return {
    store,
    countSecond() {
      if (entitlement.store.getState().isPro) return;
      const run = {
        runId: currentRun?.runId ?? createId(),
        seconds: (currentRun?.seconds ?? 0) + 1,
        totalSeconds: getSecondsUsed() + 1,
      };
      currentRun = run;
      runsById.set(run.runId, run);
      table.put(run.runId, run).catch(logUnlessOffline);
      if (run.seconds % REPORT_INTERVAL_SEC === 0) void sendReports();
      publish();
    },
    finishRun() {
      currentRun = null;
      void sendReports();
    },
    sendReports,
    refresh: () => billing.refreshPlan().then(usage.refresh).catch(logUnlessOffline),
  };
}
