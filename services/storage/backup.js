import {RECORDS} from './recordDefinitions';
import {isWithinRecordLimit} from './recordStorage';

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
const TOO_LARGE = {
  error: 'That file is over 5 MB, so it is not a ShackDial backup.',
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
  if (backup?.format === BACKUP_FORMAT && backup.version > BACKUP_VERSION) {
    return {
      error:
        'That backup is from a newer ShackDial. Update this app, then import it.',
    };
  }
  if (backup?.format !== BACKUP_FORMAT || backup.version !== BACKUP_VERSION) {
    return {error: 'That file is not a ShackDial backup.'};
  }
  const records = {};
  for (const name of BACKUP_RECORD_NAMES) {
    const {data, error} = RECORDS[name].schema.safeParse(
      backup.records?.[name],
    );
    if (error) {
      return {error: describeIssue(RECORDS[name], error.issues[0])};
    }
    records[name] = data;
  }
  return {records};
}

/** Reads a picked `{sizeBytes, byteChunks}` file; the result is parseBackup's. */
export async function readBackup({sizeBytes, byteChunks}) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    return TOO_LARGE;
  }
  const decoder = new TextDecoder();
  let text = '';
  for await (const chunk of byteChunks) {
    text += decoder.decode(chunk, {stream: true});
    // A document provider does not always report the size.
    if (text.length > MAX_BACKUP_BYTES) {
      return TOO_LARGE;
    }
  }
  return parseBackup(text);
}

function mergeRecord(name, currentData, importedData) {
  const {label} = RECORDS[name];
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
  // Imported items come first, so that the backup's active layouts stay active.
  const data = RECORDS[name].schema.parse({
    items: [...importedData.items, ...itemsById.values()],
  });
  return {name, label, data, addedNames, replacedNames};
}

/**
 * Returns `{changes}` or `{error}`. A change is `{name, label, data}`; for a list
 * it also has `addedNames` and `replacedNames`. No item is ever removed.
 */
export function planImport(currentRecords, importedRecords) {
  const changes = BACKUP_RECORD_NAMES.map(name =>
    mergeRecord(name, currentRecords[name], importedRecords[name]),
  );
  const oversizedChange = changes.find(
    ({data}) => !isWithinRecordLimit(JSON.stringify(data)),
  );
  return oversizedChange
    ? {
        error: `That backup would add more ${oversizedChange.label} than can be stored.`,
      }
    : {changes};
}
