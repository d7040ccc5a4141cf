import {RECORDS} from '../services/storage/recordDefinitions';
import {createRecordStorage} from '../services/storage/recordStorage';
import {createSecretStorage} from '../services/storage/secretStorage';

export const TEST_FEED = {
  host: 'cluster.example',
  port: 7300,
  loginCall: 'N0CALL-7',
};
const TEST_LOGBOOK_URL = 'https://log.example/wavelog';
export const TEST_API_KEY = 'wl0000000000dea';

/** Links the stand-in cluster node and logbook. */
export async function storeTestLogins({storage, secureStore}) {
  const {saveRecord} = createRecordStorage({storage, onError: console.error});
  const {writeSecret} = createSecretStorage({
    secureStore,
    onError: console.error,
  });
  await saveRecord(RECORDS.spotFeed, {feed: TEST_FEED});
  await saveRecord(RECORDS.logbookLink, {
    link: {baseUrl: TEST_LOGBOOK_URL, stationIds: [1], lastTestOk: true},
  });
  await writeSecret('logbookApiKey', TEST_LOGBOOK_URL, TEST_API_KEY);
}
