import * as fc from 'fast-check';
import {createIndexStorage} from '../../../services/logbook/indexStorage';
import {BAND_NAMES} from '../../../utils/awards/qsos';
import storedValues from '../../fixtures/awardIndex.v1.json';
import {buildIndex, createParkQsos} from '../../support/awardFixtures';
import {createMemoryStorage} from '../../support/memoryStorage';
import {assertProperty} from '../../support/properties';
import {buildStoredValues} from '../../support/storedFixtures';

const MANIFEST_KEY = 'shackdial/awardIndex/manifest';
const FIRST_CHUNK_KEY = 'shackdial/awardIndex/1/0';

function createSnapshot(qsos) {
  return {
    awardIndex: buildIndex(qsos),
    source: 'file',
    fileName: 'log.adi',
    updatedAt: qsos.length,
  };
}

const OLD_SNAPSHOT = createSnapshot([{GRIDSQUARE: 'JO62'}]);
const NEW_SNAPSHOT = createSnapshot(createParkQsos(4001));

function loadSnapshot(values) {
  return createIndexStorage(createMemoryStorage({values})).loadSnapshot();
}

// Resolves `values` after a start of the app and a save.
async function saveSnapshot(snapshot, values = new Map(), beforeWrite) {
  const indexStorage = createIndexStorage(
    createMemoryStorage({values, beforeWrite}),
  );
  await indexStorage.loadSnapshot().catch(() => {});
  await indexStorage.saveSnapshot(snapshot).catch(() => {});
  return values;
}

// Resolves the stored values as they are before each write of a replacement.
async function listInterruptedStates() {
  const values = await saveSnapshot(OLD_SNAPSHOT);
  const states = [];
  await saveSnapshot(NEW_SNAPSHOT, values, () => states.push(new Map(values)));
  return states;
}

function rejectParkChunks(value) {
  if (value?.includes('US-0001')) {
    throw new Error('disk full');
  }
}

test('opens the version 1 format', async () => {
  const values = buildStoredValues(storedValues);
  expect(await loadSnapshot(values)).toEqual({
    ...storedValues[MANIFEST_KEY].metadata,
    awardIndex: buildIndex([
      {
        CALL: 'K1ABC',
        STATE: 'ME',
        GRIDSQUARE: 'FN54',
        POTA_REF: 'US-0001,US-0002',
        QSL_RCVD: 'Y',
      },
      {CALL: 'DL1ABC', BAND: '', MODE: ''},
    ]),
  });
});

test('loads any index as it was saved', () => {
  const qsos = fc.record({
    DXCC: fc.nat(5).map(String),
    BAND: fc.constantFrom('', ...BAND_NAMES),
    MODE: fc.constantFrom('', 'CW', 'SSB', 'FT8'),
    QSL_RCVD: fc.constantFrom('Y', 'N'),
    IOTA: fc.oneof(fc.string(), fc.constant('eu 5')),
  });
  return assertProperty(
    fc.asyncProperty(fc.array(qsos).map(createSnapshot), async snapshot => {
      expect(await loadSnapshot(await saveSnapshot(snapshot))).toEqual(
        snapshot,
      );
    }),
  );
});

test('an interruption at any write leaves the old or the new snapshot', async () => {
  const snapshots = await Promise.all(
    (await listInterruptedStates()).map(loadSnapshot),
  );
  expect(snapshots).toEqual([
    ...Array(4).fill(OLD_SNAPSHOT),
    ...Array(2).fill(NEW_SNAPSHOT),
  ]);
});

test('the load after an interruption removes orphan chunks', async () => {
  for (const values of await listInterruptedStates()) {
    await loadSnapshot(values);
    expect(values.size).toBe(
      JSON.parse(values.get(MANIFEST_KEY)).chunkCount + 1,
    );
  }
});

test('a failed save leaves storage as it was', async () => {
  const values = await saveSnapshot(OLD_SNAPSHOT);
  expect(
    await saveSnapshot(NEW_SNAPSHOT, new Map(values), rejectParkChunks),
  ).toEqual(values);
});

test('writes only the manifest when the index is unchanged', async () => {
  const beforeWrite = jest.fn();
  const values = await saveSnapshot(OLD_SNAPSHOT);
  const indexStorage = createIndexStorage(
    createMemoryStorage({values, beforeWrite}),
  );
  await indexStorage.saveSnapshot({
    ...(await indexStorage.loadSnapshot()),
    updatedAt: 7,
  });
  expect(beforeWrite.mock.calls).toEqual([[values.get(MANIFEST_KEY)]]);
});

describe.each([
  ['a damaged manifest', values => values.set(MANIFEST_KEY, '{"vers')],
  ['a newer version', values => values.set(MANIFEST_KEY, '{"version":2}')],
  ['a damaged chunk', values => values.set(FIRST_CHUNK_KEY, '{"rows":7}')],
  ['a missing chunk', values => values.delete(FIRST_CHUNK_KEY)],
])('a snapshot with %s', (description, damageValues) => {
  let values;
  let originalTexts;

  beforeEach(async () => {
    values = await saveSnapshot(OLD_SNAPSHOT);
    damageValues(values);
    originalTexts = [...values.values()];
  });

  test('is reported', async () => {
    await expect(loadSnapshot(values)).rejects.toThrow('could not be read');
  });

  test('survives a failed and a successful save', async () => {
    await saveSnapshot(NEW_SNAPSHOT, values, rejectParkChunks);
    await saveSnapshot(NEW_SNAPSHOT, values);
    expect(await loadSnapshot(values)).toEqual(NEW_SNAPSHOT);
    expect([...values.values()]).toEqual(expect.arrayContaining(originalTexts));
  });
});
