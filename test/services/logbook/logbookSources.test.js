import {MAX_FILE_BYTES} from '../../../services/logbook/adifImport';
import {
  INITIAL_LOGBOOK_STATE,
  MAX_INDEX_AGE_MS,
} from '../../../services/logbook/logbookState';
import {createAdifFile} from '../../support/adif';
import {buildIndex} from '../../support/awardFixtures';
import {
  createLogFile,
  LINK,
  openDownloadedLogbook,
  openLogbook,
} from '../../support/logbookFixture';
import {createFullStorage} from '../../support/memoryStorage';
import {waitUntil} from '../../support/waitUntil';

async function openImportedLogbook() {
  const fixture = await openLogbook({link: null});
  await fixture.logbook.importAdifFile(createLogFile('JA1ABC'));
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

describe('setLink', () => {
  test.each([
    {...LINK, baseUrl: 'https://other.example'},
    {...LINK, apiKey: 'wlother'},
    {...LINK, stationIds: [1, 2]},
    null,
  ])('clears the index for %j', async link => {
    const {logbook, storage, getState} = await openDownloadedLogbook();
    await logbook.setLink(link);
    expect(getState().awardIndex).toBeNull();
    expect(storage.values.size).toBe(0);
  });

  test('keeps the index for an equal link', async () => {
    const {logbook, getStatus} = await openDownloadedLogbook();
    await logbook.setLink({...LINK});
    expect(getStatus('DL1ABC')).toBe('Worked');
  });

  test('aborts a download from the previous link', async () => {
    const {logbook, server, getState} = await openLogbook();
    server.injectFailure('timeout', {skipCount: 1});
    logbook.refreshIndex();
    await waitUntil(() => server.requests.length === 2);
    await logbook.setLink(null);
    expect(getState()).toEqual(INITIAL_LOGBOOK_STATE);
  });

  test('replaces an imported file', async () => {
    const {logbook, getState} = await openImportedLogbook();
    await logbook.setLink(LINK);
    expect(getState()).toEqual({...INITIAL_LOGBOOK_STATE, source: 'wavelog'});
  });

  test('null keeps an imported file', async () => {
    const {logbook, getStatus} = await openImportedLogbook();
    await logbook.setLink(null);
    expect(getStatus('JA1ABC')).toBe('Worked');
  });
});

describe('import', () => {
  test('replaces a link', async () => {
    const {logbook, getState} = await openDownloadedLogbook();
    expect(await logbook.importAdifFile(createLogFile('JA1ABC'))).toBe(true);
    expect(getState()).toMatchObject({
      source: 'file',
      fileName: 'log.adi',
      awardIndex: buildIndex([{CALL: 'JA1ABC'}]),
    });
  });

  test('does not expire', async () => {
    const {storage} = await openImportedLogbook();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MAX_INDEX_AGE_MS * 9);
    const {getStatus} = await openLogbook({storage, link: null});
    expect(getStatus('JA1ABC')).toBe('Worked');
  });

  test.each([
    ['cut off', createAdifFile('<CALL:6>JA1')],
    ['150 MB', {...createLogFile(), sizeBytes: MAX_FILE_BYTES + 1}],
    ['storage space', createLogFile()],
  ])(
    'keeps the link and its index after "%s"',
    async (expectedMessage, file) => {
      const {storage} = await openDownloadedLogbook();
      const {logbook, getState} = await openLogbook({
        storage: createFullStorage(storage.values),
      });
      const previousState = getState();
      expect(await logbook.importAdifFile(file)).toBe(false);
      expect(getState()).toEqual({
        ...previousState,
        errorMessage: expect.stringContaining(expectedMessage),
      });
    },
  );

  test('its error message outlasts a poll', async () => {
    const {logbook, server, getState} = await openDownloadedLogbook();
    await logbook.importAdifFile(createAdifFile(''));
    logbook.startPolling();
    await waitUntil(() => server.requests.length === 3 && !getState().transfer);
    logbook.stopPolling();
    expect(getState().errorMessage).toMatch('empty');
  });

  test('continues when polling stops', async () => {
    const {logbook} = await openLogbook({link: null});
    const result = logbook.importAdifFile(createLogFile());
    logbook.stopPolling();
    expect(await result).toBe(true);
  });

  test('can be removed', async () => {
    const {logbook, storage, getState} = await openImportedLogbook();
    await logbook.removeImportedLog();
    expect(getState()).toEqual(INITIAL_LOGBOOK_STATE);
    expect(storage.values.size).toBe(0);
  });
});
