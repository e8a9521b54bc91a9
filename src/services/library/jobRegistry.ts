interface Job {
  controller: AbortController;
  result: Promise<void>;
}

/** Runs at most one abortable job for each item. */
export interface JobRegistry {
  has(itemId: string): boolean;
  listItemIds(): string[];
  /** Returns the result of the item's running job if there is one, and otherwise starts `task`. */
  start(itemId: string, task: (signal: AbortSignal) => Promise<void>): Promise<void>;
  /** Resolves when the job has ended, whatever its result. */
  abort(itemId: string): Promise<void>;
}

export function createJobRegistry(): JobRegistry {
  const jobsByItemId = new Map<string, Job>();

  return {
    has: (itemId) => jobsByItemId.has(itemId),
    listItemIds: () => [...jobsByItemId.keys()],
    start(itemId, task) {
      const runningJob = jobsByItemId.get(itemId);
      if (runningJob) return runningJob.result;
      const controller = new AbortController();
      // The task starts in a microtask, so that the job is registered before the task notifies any store listener.
      const result = Promise.resolve(controller.signal)
        .then(task)
        .finally(() => jobsByItemId.delete(itemId));
      jobsByItemId.set(itemId, { controller, result });
      return result;
    },
    async abort(itemId) {
      const job = jobsByItemId.get(itemId);
      job?.controller.abort();
      await job?.result.catch(() => undefined);
    },
  };
}
