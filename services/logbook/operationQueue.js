/**
 * Runs the logbook's operations one at a time, so that none sees the partial
 * result of another. An operation has a `kind` and receives an AbortSignal.
 */
export function createOperationQueue() {
  const operations = new Set();
  let lastCompletion = Promise.resolve();
  let isClosed = false;

  /** Resolves the result of `task(signal)`, or false once the queue is closed. */
  function enqueueOperation(kind, task) {
    if (isClosed) {
      return Promise.resolve(false);
    }
    const controller = new AbortController();
    const operation = {kind, controller};
    operation.result = lastCompletion
      .then(() => task(controller.signal))
      .finally(() => operations.delete(operation));
    operations.add(operation);
    // The caller receives a rejection; later operations still run.
    lastCompletion = operation.result.catch(() => {});
    return operation.result;
  }

  function listOperations(kinds) {
    return [...operations].filter(
      ({kind, controller}) =>
        kinds.includes(kind) && !controller.signal.aborted,
    );
  }

  return {
    enqueueOperation,
    /** Returns the result promise of an unfinished operation of `kinds`. */
    findPendingResult: kinds => listOperations(kinds)[0]?.result,
    abortOperations(kinds) {
      listOperations(kinds).forEach(({controller}) => controller.abort());
    },
    isClosed: () => isClosed,
    async close() {
      isClosed = true;
      await lastCompletion;
    },
  };
}
