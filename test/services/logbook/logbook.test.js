import {PAGE_SIZE} from '../../../services/logbook/wavelogClient';
import {createFakeLogbook} from '../../FakeLogbook';
import {
  buildIndex,
  createParkQsos,
  createQso,
} from '../../support/awardFixtures';
import {
  createLogFile,
  LINK,
  openDownloadedLogbook,
  openLogbook,
} from '../../support/logbookFixture';
import {
  createFullStorage,
  createMemoryStorage,
} from '../../support/memoryStorage';
import {waitUntil} from '../../support/waitUntil';

describe('download', () => {
  test('gives each call the status that FakeLogbook was given', async () => {
    const statusByCall = {VP8ABC: 'New', JA1ABC: 'NeededBand', K1ABC: 'Worked'};
    const server = createFakeLogbook({apiKey: LINK.apiKey, statusByCall});
    const {getStatus} = await openDownloadedLogbook({server});
    expect(Object.keys(statusByCall).map(call => getStatus(call))).toEqual(
      Object.values(statusByCall),
    );
  });

  test.each([
    ['wlfixture', null],
    ['wl2_fixture', 0.5],
  ])(
    'reports progress, but no partial index, for %s',
    async (apiKey, fraction) => {
      const {states} = await openDownloadedLogbook({
        link: {...LINK, apiKey},
        qsos: createParkQsos(PAGE_SIZE * 2),
      });
      expect(states).toContainEqual(
        expect.objectContaining({
          awardIndex: null,
          transfer: {kind: 'rebuild', qsoCount: PAGE_SIZE, fraction},
        }),
      );
    },
  );

  test('an empty delta keeps the index object', async () => {
    const {logbook, getState} = await openDownloadedLogbook();
    const {awardIndex} = getState();
    await logbook.refreshIndex();
    expect(getState().awardIndex).toBe(awardIndex);
  });

  test('a delta does not mutate the published index', async () => {
    const {logbook, server, getState} = await openDownloadedLogbook();
    const {awardIndex} = getState();
    server.qsos.push(createQso({BAND: '40m'}));
    await logbook.refreshIndex();
    expect(awardIndex).toEqual(buildIndex([{}]));
  });

  test('a failed rebuild keeps the index and names the cause', async () => {
    const {logbook, server, getState} = await openDownloadedLogbook();
    const previousState = getState();
    server.qsos[0].CALL = 'JA1ABC';
    server.injectFailure({status: 503}, {skipCount: 1});
    await logbook.rebuildIndex();
    expect(getState()).toEqual({
      ...previousState,
      errorMessage: expect.stringContaining('503'),
    });
  });

  test('a cancelled rebuild keeps the index and says so', async () => {
    const {logbook, server, getState} = await openDownloadedLogbook();
    const previousState = getState();
    server.injectFailure('timeout');
    const rebuild = logbook.rebuildIndex();
    await waitUntil(() => getState().transfer);
    logbook.cancelTransfer();
    await rebuild;
    expect(getState()).toEqual({
      ...previousState,
      errorMessage: expect.stringContaining('Cancelled'),
    });
  });

  test('is used, with a message, when it cannot be stored', async () => {
    const {getState} = await openDownloadedLogbook({
      storage: createFullStorage(),
    });
    expect(getState()).toMatchObject({
      awardIndex: {qsoCount: 1},
      errorMessage: expect.stringContaining('storage space'),
    });
  });

  test('does not store the API key', async () => {
    const {storage} = await openDownloadedLogbook();
    expect([...storage.values].join()).not.toMatch(LINK.apiKey);
  });
});

describe('start-up', () => {
  test('loads the stored index without a request', async () => {
    const previous = await openDownloadedLogbook();
    const {server, getState} = await openLogbook({storage: previous.storage});
    expect(getState()).toEqual(previous.getState());
    expect(server.requests).toEqual([]);
  });

  test('discards the index of another link', async () => {
    const {storage} = await openDownloadedLogbook();
    const {getStatus} = await openLogbook({
      storage,
      link: {...LINK, stationIds: [2]},
    });
    expect(getStatus('DL1ABC')).toBe('Unknown');
  });

  test('reports an unreadable index', async () => {
    const values = new Map([['shackdial/awardIndex/manifest', '{']]);
    const {getState} = await openLogbook({
      storage: createMemoryStorage({values}),
    });
    expect(getState().errorMessage).toMatch('could not be read');
  });
});

describe('close', () => {
  test('waits for a save that has started', async () => {
    let closing;
    const beforeWrite = jest.fn(() => {
      closing ??= logbook.close().then(() => beforeWrite.mockClear());
    });
    const {logbook} = await openLogbook({
      storage: createMemoryStorage({beforeWrite}),
    });
    await logbook.refreshIndex();
    await closing;
    expect(closing).toBeDefined();
    expect(beforeWrite).not.toHaveBeenCalled();
  });

  test('refuses later operations', async () => {
    const {logbook, storage} = await openLogbook();
    await logbook.close();
    await logbook.refreshIndex();
    await logbook.importAdifFile(createLogFile());
    expect(storage.values.size).toBe(0);
  });
});
