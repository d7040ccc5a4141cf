import {RECORDS} from './recordDefinitions';
import {formatRecord} from './recordStorage';

export const BACKUP_RECORD_NAMES = [
  'layouts',
  'macros',
  'goals',
  'stepSet',
  'prefs',
  'spotFilters',
];

const BACKUP_FORMAT = 'shackdial-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 5_000_000;
// `safeParse` collects every issue, which takes over a minute for a million
// of them, whereas `validate` stops at the first.
const MAX_DESCRIBED_LENGTH = 50_000;
const TOO_LARGE = {
  error: 'That file is over 5 MB, so it is not a ShackDial backup.',
};
const NOT_UTF8 = {
  error: 'That file is not UTF-8 text, so it is not a ShackDial backup.',
};

/** `records` maps each of BACKUP_RECORD_NAMES to its data. None holds a secret. */
export function formatBackup(records) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    records,
  });
}

function describeIssue({label}, {path, message}) {
  const itemNumber =
    path[0] === 'items' && path.length > 1 ? ` (entry ${path[1] + 1})` : '';
  return `The ${label} in that backup are not valid${itemNumber}. ${message}`;
}

/** Validates a whole backup. Returns `{records}`, or `{error}` for the user. */
export function parseBackup(text) {
  let backup;
  try {
    backup = JSON.parse(text);
  } catch {
    return {error: 'That file is incomplete, or is not a ShackDial backup.'};
  }
  const version = backup?.format === BACKUP_FORMAT ? backup.version : null;
  if (Number.isInteger(version) && version > BACKUP_VERSION) {
    return {
      error:
        'That backup is from a newer ShackDial. Update this app, then import it.',
    };
  }
  if (version !== BACKUP_VERSION) {
    return {error: 'That file is not a ShackDial backup.'};
  }
  const records = {};
  for (const name of BACKUP_RECORD_NAMES) {
    const {label, schema} = RECORDS[name];
    const record = backup.records?.[name];
    if (text.length > MAX_DESCRIBED_LENGTH && !schema.validate(record)) {
      return {error: `The ${label} in that backup are not valid.`};
    }
    const {data, error} = schema.safeParse(record);
    if (error) {
      return {error: describeIssue(RECORDS[name], error.issues[0])};
    }
    records[name] = data;
  }
  return {records};
}

// TextDecoder removes a byte order mark. Returns null for another encoding.
function decodeUtf8(chunks) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  try {
    return chunks.map(chunk => decoder.decode(chunk, {stream: true})).join('');
  } catch {
    return null;
  }
}

/** Reads a picked `{sizeBytes, byteChunks}` file; the result is parseBackup's. */
export async function readBackup({sizeBytes, byteChunks}) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    return TOO_LARGE;
  }
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of byteChunks) {
    chunks.push(chunk);
    byteCount += chunk.length;
    // A document provider does not always report the size.
    if (byteCount > MAX_BACKUP_BYTES) {
      return TOO_LARGE;
    }
  }
  const text = decodeUtf8(chunks);
  return text === null ? NOT_UTF8 : parseBackup(text);
}

// A built-in layout that was never changed is not the user's work. Keeping it
// would bring it back on every new device after the user deleted it.
function isUnchangedDefault({defaultData}, item) {
  return defaultData.items.some(
    defaultItem => JSON.stringify(defaultItem) === JSON.stringify(item),
  );
}

function mergeRecord(name, currentData, importedData) {
  const {label, normalizeItems} = RECORDS[name];
  if (!importedData.items) {
    return {name, label, data: importedData};
  }
  const itemsById = new Map(currentData.items.map(item => [item.id, item]));
  const addedNames = [];
  const replacedNames = [];
  for (const item of importedData.items) {
    const currentItem = itemsById.get(item.id);
    (currentItem ? replacedNames : addedNames).push((currentItem ?? item).name);
    itemsById.delete(item.id);
  }
  const keptItems = [...itemsById.values()].filter(
    item => !isUnchangedDefault(RECORDS[name], item),
  );
  // Imported items come first, so that the backup's active layouts stay active.
  const data = {items: normalizeItems([...importedData.items, ...keptItems])};
  return {name, label, data, addedNames, replacedNames};
}

/**
 * Returns `{changes}` or `{error}`. A change is `{name, label, data}`; for a list
 * it also has `addedNames` and `replacedNames`. No item of the user's is removed.
 */
export function planImport(currentRecords, importedRecords) {
  const changes = BACKUP_RECORD_NAMES.map(name =>
    mergeRecord(name, currentRecords[name], importedRecords[name]),
  );
  const oversizedChange = changes.find(
    ({name, data}) => formatRecord(RECORDS[name], data) === null,
  );
  return oversizedChange
    ? {
        error: `That backup would add more ${oversizedChange.label} than can be stored.`,
      }
    : {changes};
}
