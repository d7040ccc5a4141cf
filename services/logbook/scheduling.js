import {waitForDelay} from '../../utils/delay';
import {throwIfAborted} from './errors';

const TIME_SLICE_MS = 10;

/** Resolves after `durationMs`, or rejects as soon as `signal` is aborted. */
export async function waitUnlessAborted(durationMs, signal) {
  await waitForDelay(durationMs, signal);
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
      await waitUnlessAborted(0, signal);
      sliceStartMs = performance.now();
    }
  };
}
