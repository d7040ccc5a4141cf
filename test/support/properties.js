import {assert} from 'fast-check';

const SEED = 4992;

/** Checks a fast-check `property` with a fixed seed, so that failures repeat. */
export function assertProperty(property, runCount = 200) {
  return assert(property, {seed: SEED, numRuns: runCount});
}
