import * as z from 'zod';

const SECRET_KEYS = {
  logbookApiKey: 'shackdial.logbookApiKey',
  spotFeedPassword: 'shackdial.spotFeedPassword',
};
const FORMAT_VERSION = 1;

const entrySchema = z
  .object({
    version: z.literal(FORMAT_VERSION),
    server: z.string(),
    secret: z.string(),
  })
  .nullable();

/**
 * Keeps secrets in `secureStore` (expo-secure-store). Each is stored with the
 * `server` it belongs to, so an interrupted save cannot send it to another one.
 */
export function createSecretStorage({secureStore, onError}) {
  /** Resolves the secret for `server`, or '' when there is none. */
  async function readSecret(name, server) {
    try {
      const text = await secureStore.getItemAsync(SECRET_KEYS[name]);
      const entry = entrySchema.parse(JSON.parse(text));
      return entry?.server === server ? entry.secret : '';
    } catch {
      onError(
        'Could not read a saved password or key. Enter it again in Settings.',
      );
      return '';
    }
  }

  /** Resolves whether the secret was stored. */
  async function writeSecret(name, server, secret) {
    try {
      await secureStore.setItemAsync(
        SECRET_KEYS[name],
        JSON.stringify({version: FORMAT_VERSION, server, secret}),
      );
      return true;
    } catch {
      onError('Could not save the password or key on this device.');
      return false;
    }
  }

  async function deleteSecret(name) {
    try {
      await secureStore.deleteItemAsync(SECRET_KEYS[name]);
    } catch {
      onError('Could not remove a saved password or key from this device.');
    }
  }

  return {readSecret, writeSecret, deleteSecret};
}

export function deleteAllSecrets(secureStore) {
  return Promise.all(
    Object.values(SECRET_KEYS).map(key => secureStore.deleteItemAsync(key)),
  );
}
