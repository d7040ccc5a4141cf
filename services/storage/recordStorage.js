const KEY_PREFIX = 'shackdial/';
// Android stores a larger value, but cannot read a row over 2 MB back.
const MAX_RECORD_BYTES = 1_500_000;

/** Returns the text that stores `data`, or null when it is too large. */
export function formatRecord({version}, data) {
  const text = JSON.stringify({version, data});
  return new TextEncoder().encode(text).length <= MAX_RECORD_BYTES
    ? text
    : null;
}

function parseEnvelope(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/**
 * Reads and writes records, each stored as `{version, data}` under one key of
 * `storage` (AsyncStorage). `onError(message)` receives text for the user.
 */
export function createRecordStorage({storage, onError}) {
  // Writing one of these would destroy a stored value that has no copy.
  const readOnlyNames = new Set();

  async function saveRecord(definition, data) {
    const {name, label} = definition;
    if (readOnlyNames.has(name)) {
      onError(
        `Changes to your ${label} are not being saved. Restart ShackDial and try again.`,
      );
      return;
    }
    const text = formatRecord(definition, data);
    if (text === null) {
      onError(`Your ${label} are too large to save. Delete some of them.`);
      return;
    }
    try {
      await storage.setItem(KEY_PREFIX + name, text);
    } catch {
      onError(
        `Could not save your ${label}. Free some storage space on this device.`,
      );
    }
  }

  async function readRecord(definition) {
    const {name, label, version, schema, defaultData, salvageData} = definition;
    const text = await storage.getItem(KEY_PREFIX + name);
    if (text === null) {
      return defaultData;
    }
    const envelope = parseEnvelope(text);
    const storedData = envelope.version === version ? envelope.data : undefined;
    const {success, data} = schema.safeParse(storedData);
    if (success) {
      return data;
    }

    await storage.setItem(
      `${KEY_PREFIX}unreadable/${name}/${Date.now()}`,
      text,
    );
    const salvagedData = salvageData?.(storedData) ?? defaultData;
    await saveRecord(definition, salvagedData);
    onError(
      `Some of your ${label} could not be read. A copy of the damaged data is kept on this device.`,
    );
    return salvagedData;
  }

  /** Resolves the record's data, or as much of it as is valid. Never rejects. */
  async function loadRecord(definition) {
    try {
      return await readRecord(definition);
    } catch {
      readOnlyNames.add(definition.name);
      onError(
        `Could not open your ${definition.label}. Nothing was deleted. Restart ShackDial to try again.`,
      );
      return definition.defaultData;
    }
  }

  return {loadRecord, saveRecord};
}
