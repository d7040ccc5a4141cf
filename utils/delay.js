/** Resolves after `delayMs`, or as soon as the optional `signal` is aborted. */
export function waitForDelay(delayMs, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(finishDelay, delayMs);
    signal?.addEventListener('abort', finishDelay);
    if (signal?.aborted) {
      finishDelay();
    }

    function finishDelay() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishDelay);
      resolve();
    }
  });
}
