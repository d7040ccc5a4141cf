/** Returns the storage values of a file from test/fixtures. */
export function buildStoredValues(fixture) {
  return new Map(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
