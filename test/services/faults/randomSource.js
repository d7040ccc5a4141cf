import * as fc from 'fast-check';

/** Returns functions that draw the same values for the same `seed`. */
export function createRandomSource(seed) {
  const [stream] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), {
    seed,
    numRuns: 1,
  });
  const drawInteger = limit => stream.next().value % limit;
  return {drawInteger, drawItem: items => items[drawInteger(items.length)]};
}
