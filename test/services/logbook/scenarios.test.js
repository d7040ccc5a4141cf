import {parseLogbookUrl} from '../../../services/logbook/logbookLink';
import {testLogbookLink} from '../../../services/logbook/wavelogClient';
import {REQUEST_TIMEOUT_MS} from '../../../services/logbook/wavelogRequest';
import {RECORDS} from '../../../services/storage/recordDefinitions';
import {createRecordStorage} from '../../../services/storage/recordStorage';
import {createFakeLogbook} from '../../FakeLogbook';
import storedRecords from '../../fixtures/records.v1.json';
import {
  classifySpotText,
  createGoal,
  createParkQsos,
  createQso,
} from '../../support/awardFixtures';
import {
  LINK,
  openDownloadedLogbook,
  openLogbook,
} from '../../support/logbookFixture';
import {createMemoryStorage} from '../../support/memoryStorage';
import {buildStoredValues} from '../../support/storedFixtures';

async function classifyAgainstLog(spotText, qso, goal) {
  const {getState} = await openDownloadedLogbook({qsos: [createQso(qso)]});
  return classifySpotText(
    spotText,
    getState().awardIndex,
    goal ? [createGoal(goal)] : [],
  );
}

test('a spot at 50313.0 without a comment matches a 6 m FT8 QSO', async () => {
  const result = await classifyAgainstLog(
    '50313.0 DL2ABC',
    {BAND: '6m', MODE: 'FT8'},
    {modes: ['Digital']},
  );
  expect(result.awardStatus).toBe('Worked');
});

test.each([
  [false, 'Worked'],
  [true, 'New'],
])(
  'with isConfirmedOnly %p, an unconfirmed entity is %s',
  async (isConfirmedOnly, expectedStatus) => {
    const result = await classifyAgainstLog(
      '14025.0 DL2ABC',
      {CALL: 'DL1ABC'},
      {isConfirmedOnly},
    );
    expect(result.awardStatus).toBe(expectedStatus);
  },
);

test('a logged call at another listed park is New', async () => {
  const result = await classifyAgainstLog(
    '14025.0 K1ABC POTA US-0002',
    {CALL: 'K1ABC', POTA_REF: 'US-0001'},
    {program: 'Custom', references: ['US-0001', 'US-0002']},
  );
  expect(result).toMatchObject({awardStatus: 'New', reason: 'List: US-0002'});
});

test.each([
  ['POTA US-0002 US-RI', {awardStatus: 'New', reason: 'WAS: RI'}],
  ['POTA US-0002', {awardStatus: 'Unknown', reason: null}],
])(
  'the comment %j decides the state, not the log',
  async (comment, expectedResult) => {
    const result = await classifyAgainstLog(
      `14025.0 K1ABC ${comment}`,
      {CALL: 'K1ABC', STATE: 'CT'},
      {program: 'WAS'},
    );
    expect(result).toMatchObject(expectedResult);
  },
);

test.each([
  'https://log.example/wl',
  'https://log.example/wl/',
  'https://log.example/wl/index.php',
  'https://log.example/wl\n',
  'log.example/wl',
])('the base URL %j reaches the API', async text => {
  const {httpClient, requests} = createFakeLogbook({apiKey: LINK.apiKey});
  await testLogbookLink({
    httpClient,
    apiKey: LINK.apiKey,
    ...parseLogbookUrl(text),
  });
  expect(requests.at(-1).url).toBe(
    'https://log.example/wl/index.php/api/version',
  );
});

test('100,000 QSOs load after a restart from storage with a 1 MB limit', async () => {
  const storage = createMemoryStorage({
    values: buildStoredValues(storedRecords),
    beforeWrite(value) {
      if (value?.length > 1_000_000) {
        throw new Error('value exceeds 1 MB');
      }
    },
  });
  await openDownloadedLogbook({storage, qsos: createParkQsos(100_000)});
  const {getState} = await openLogbook({storage});
  expect(getState().awardIndex.tables.Custom.size).toBe(100_000);
  const {loadRecord} = createRecordStorage({storage, onError: jest.fn()});
  for (const name of ['macros', 'layouts']) {
    expect(await loadRecord(RECORDS[name])).toEqual(
      storedRecords[`shackdial/${name}`].data,
    );
  }
  expect([...storage.values].join().length).toBeLessThan(2_000_000);
});

describe('server failures', () => {
  const FAILURES = [
    {status: 401},
    {status: 404},
    {status: 429},
    {status: 500},
    {body: '<html>Sign in</html>'},
    'timeout',
  ];

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('the link test has a different message for each', async () => {
    const messages = FAILURES.map(failure => {
      const {httpClient, injectFailure} = createFakeLogbook();
      injectFailure(failure);
      return testLogbookLink({httpClient, ...LINK}).catch(
        error => error.message,
      );
    });
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(await Promise.all(messages)).toEqual(
      ['API key', '404', 'too many', '500', 'web page', '10 seconds'].map(
        text => expect.stringContaining(text),
      ),
    );
  });

  test.each(FAILURES)(
    '%j after the first page makes no spot New',
    async failure => {
      const {logbook, server, getStatus} = await openLogbook();
      server.injectFailure(failure, {skipCount: 1});
      await Promise.all([logbook.refreshIndex(), jest.runAllTimersAsync()]);
      expect(getStatus('JA1ABC')).toBe('Unknown');
    },
  );
});
