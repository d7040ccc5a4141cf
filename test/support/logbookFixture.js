import {createLogbook} from '../../services/logbook/logbook';
import {INITIAL_LOGBOOK_STATE} from '../../services/logbook/logbookState';
import {createFakeLogbook} from '../FakeLogbook';
import {createAdifFile, formatAdif} from './adif';
import {classifySpotText, createQso} from './awardFixtures';
import {createMemoryStorage} from './memoryStorage';

export const LINK = {
  baseUrl: 'https://log.example/wl',
  apiKey: 'wlfixture',
  stationIds: [1],
};

export function createLogFile(call = 'JA1ABC') {
  return createAdifFile(formatAdif([createQso({CALL: call})]));
}

/** Resolves a logbook that has loaded `storage` and has made no request. */
export async function openLogbook({
  link = LINK,
  storage = createMemoryStorage(),
  qsos = [createQso()],
  server = createFakeLogbook({apiKey: (link ?? LINK).apiKey, qsos}),
} = {}) {
  const states = [INITIAL_LOGBOOK_STATE];
  const logbook = createLogbook({
    httpClient: server.httpClient,
    storage,
    onChange: state => states.push(state),
  });
  await logbook.loadStoredIndex(link);

  const getState = () => states.at(-1);
  const getStatus = (call, goals) =>
    classifySpotText(`14025.0 ${call}`, getState().awardIndex, goals)
      .awardStatus;
  return {logbook, server, storage, states, getState, getStatus};
}

/** Resolves a logbook whose first download is complete. */
export async function openDownloadedLogbook(options) {
  const fixture = await openLogbook(options);
  await fixture.logbook.refreshIndex();
  return fixture;
}
