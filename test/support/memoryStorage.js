/**
 * AsyncStorage's promise API on the Map `values`. `beforeWrite(value)` runs
 * before each change (`value` is undefined for a removal) and can throw.
 */
export function createMemoryStorage({values = new Map(), beforeWrite} = {}) {
  async function removeItem(key) {
    await beforeWrite?.();
    values.delete(key);
  }

  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      await beforeWrite?.(value);
      values.set(key, value);
    },
    removeItem,
    // On iOS, a large value is a file of its own, so this is not atomic.
    async multiRemove(keys) {
      for (const key of keys) {
        await removeItem(key);
      }
    },
  };
}

/** Returns a storage that can read `values` but rejects every write. */
export function createFullStorage(values) {
  return createMemoryStorage({
    values,
    beforeWrite: () => Promise.reject(new Error('disk full')),
  });
}
