import {setTimeout as delayMs} from 'node:timers/promises';

/** Resolves when `predicate()` is truthy. Requires real timers. */
export async function waitUntil(predicate, timeoutMs = 10_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!predicate()) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `predicate stayed false for ${timeoutMs} ms: ${predicate}`,
      );
    }
    await delayMs(2);
  }
}
