/** A stand-in for expo-secure-store that keeps plain text in `storage`. */
export function createFakeSecureStore(storage) {
  return {
    getItemAsync: key => storage.getItem(key),
    setItemAsync: (key, value) => storage.setItem(key, value),
    deleteItemAsync: key => storage.removeItem(key),
  };
}
