import {lightFormat} from 'date-fns/lightFormat';
import {
  BACKUP_RECORD_NAMES,
  formatBackup,
  planImport,
  readBackup,
} from '../../services/storage/backup';
import {showError} from '../useNoticeStore';
import {RECORD_STORES} from './recordStores';

function getCurrentRecords() {
  return Object.fromEntries(
    BACKUP_RECORD_NAMES.map(name => [name, RECORD_STORES[name].getState()]),
  );
}

export async function exportBackup(files) {
  const name = `shackdial-backup-${lightFormat(Date.now(), 'yyyy-MM-dd')}.json`;
  try {
    await files.shareJsonFile(name, formatBackup(getCurrentRecords()));
  } catch {
    showError(
      'Could not share the backup. Free some storage space and try again.',
    );
  }
}

async function planPickedBackup(file) {
  const {records, error} = await readBackup(file);
  return error ? {error} : planImport(getCurrentRecords(), records);
}

/** Resolves the changes that a picked backup would make, or undefined. */
export async function pickBackup(files) {
  const {changes, error} = await files
    .pickFile()
    .then(file => (file ? planPickedBackup(file) : {}))
    .catch(() => ({error: 'Could not read that file.'}));
  if (error) {
    showError(`Nothing was imported. ${error}`);
  }
  return changes;
}

export function applyImport(changes) {
  changes.forEach(({name, data}) => RECORD_STORES[name].setState(data, true));
}
