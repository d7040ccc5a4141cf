import {throwIfAborted} from './errors';

const TIME_SLICE_MS = 10;

/** Resolves after `durationMs`, or rejects as soon as `signal` is aborted. */
export async function delayMs(durationMs, signal) {
  throwIfAborted(signal);
  await new Promise(resolve => {
    const timer = setTimeout(endDelay, durationMs);
    function endDelay() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endDelay);
      resolve();
    }
    signal?.addEventListener('abort', endDelay);
  });
  throwIfAborted(signal);
}

/**
 * Returns `yieldIfDue()`. A long computation awaits it between small steps, so
 * that touches and socket data are handled about every TIME_SLICE_MS. It
 * rejects once `signal` is aborted.
 */
export function createYielder(signal) {
  let sliceStartMs = performance.now();
  return async function yieldIfDue() {
    throwIfAborted(signal);
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await delayMs(0, signal);
      sliceStartMs = performance.now();
    }
  };
}
