/** Runs the operations that reach the server one at a time, so none sees another's partial work. */
export interface OperationQueue {
  /** Resolves after a sync that starts after this call. Callers share a sync that is waiting. */
  runSync(): Promise<void>;
  /** Aborts the running and the waiting sync, so that the user waits for neither. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createOperationQueue(sync: (signal: AbortSignal) => Promise<void>): OperationQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let waitingSync: Promise<void> | null = null;
  let syncController = new AbortController();

  function appendOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  function runSync(): Promise<void> {
    const { signal } = syncController;
    waitingSync ??= appendOperation(async () => {
      if (signal.aborted) return;
      waitingSync = null;
      await sync(signal);
    });
    return waitingSync;
  }

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    syncController.abort();
    syncController = new AbortController();
    waitingSync = null;
    return appendOperation(operation);
  }

  return { runSync, runExclusive };
}
