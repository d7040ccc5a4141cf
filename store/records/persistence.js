import {RECORDS} from '../../services/storage/recordDefinitions';
import {createRecordStorage} from '../../services/storage/recordStorage';
import {showAlert} from '../useNoticeStore';
import {RECORD_STORES} from './recordStores';

/** Loads every record, then saves each change. Resolves the stop function. */
export async function startPersistence(storage) {
  const {loadRecord, saveRecord} = createRecordStorage({
    storage,
    onError: showAlert,
  });
  const definitions = Object.values(RECORDS);
  const loadedData = await Promise.all(definitions.map(loadRecord));

  const subscriptions = definitions.map((definition, index) => {
    const store = RECORD_STORES[definition.name];
    store.setState(loadedData[index], true);
    return store.subscribe(data => saveRecord(definition, data));
  });
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
