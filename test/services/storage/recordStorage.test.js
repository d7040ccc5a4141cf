import * as fc from 'fast-check';
import {RECORDS} from '../../../services/storage/recordDefinitions';
import {createRecordStorage} from '../../../services/storage/recordStorage';
import storedRecords from '../../fixtures/records.v1.json';
import {
  createFullStorage,
  createMemoryStorage,
} from '../../support/memoryStorage';
import {assertProperty} from '../../support/properties';
import {buildStoredValues} from '../../support/storedFixtures';

const MACROS_KEY = 'shackdial/macros';
const [CAUTION_MACRO, RAW_MACRO] = getFixtureData('macros').items;
const DAMAGED_MACROS_TEXT = formatMacros([CAUTION_MACRO, {name: 'Damaged'}]);

function getFixtureData(name) {
  return storedRecords[`shackdial/${name}`].data;
}

function formatMacros(items, version = 1) {
  return JSON.stringify({version, data: {items}});
}

function buildValues(macrosText) {
  return buildStoredValues(storedRecords).set(MACROS_KEY, macrosText);
}

function openRecords(
  values = buildStoredValues(storedRecords),
  storage = createMemoryStorage({values}),
) {
  const errors = [];
  const recordStorage = createRecordStorage({
    storage,
    onError: message => errors.push(message),
  });
  return {...recordStorage, values, storage, errors};
}

function listPreservedTexts(values) {
  return [...values]
    .filter(([key]) => key.startsWith('shackdial/unreadable/'))
    .map(([, text]) => text);
}

describe.each(Object.values(RECORDS))('$name', definition => {
  const expectedData = getFixtureData(definition.name);

  test('opens its version 1 fixture whole', async () => {
    const {loadRecord, errors} = openRecords();
    expect(await loadRecord(definition)).toEqual(expectedData);
    expect(errors).toEqual([]);
  });

  test('has a valid default, which a fresh install does not write', async () => {
    const {loadRecord, values} = openRecords(new Map());
    expect(await loadRecord(definition)).toEqual(
      definition.schema.parse(definition.defaultData),
    );
    expect(values.size).toBe(0);
  });

  test('survives a restart', async () => {
    const {saveRecord, values} = openRecords(new Map());
    await saveRecord(definition, expectedData);
    expect(await openRecords(values).loadRecord(definition)).toEqual(
      expectedData,
    );
  });
});

test('recomputes the class of a macro on load', async () => {
  const {loadRecord} = openRecords(
    buildValues(formatMacros([{...RAW_MACRO, safety: 'Safe'}])),
  );
  expect((await loadRecord(RECORDS.macros)).items[0].safety).toBe('Guarded');
});

describe('a damaged record', () => {
  const refusedMacro = {
    ...RAW_MACRO,
    steps: [{kind: 'raw', value: 'radio reboot'}],
  };

  describe.each([
    ['truncated JSON', '{"version":1,"da', []],
    ['no text', '', []],
    ['null', 'null', []],
    ['a newer version', formatMacros([RAW_MACRO], 2), []],
    ['one invalid item', DAMAGED_MACROS_TEXT, [CAUTION_MACRO]],
    ['a refused raw command', formatMacros([refusedMacro]), []],
    ['a repeated ID', formatMacros([RAW_MACRO, RAW_MACRO]), [RAW_MACRO]],
  ])('with %s', (_, text, expectedItems) => {
    test('loads its valid items', async () => {
      expect(
        await openRecords(buildValues(text)).loadRecord(RECORDS.macros),
      ).toEqual({items: expectedItems});
    });

    test('is preserved and reported once in two loads', async () => {
      const {loadRecord, values, errors} = openRecords(buildValues(text));
      await loadRecord(RECORDS.macros);
      await loadRecord(RECORDS.macros);
      expect(listPreservedTexts(values)).toEqual([text]);
      expect(errors).toEqual([
        expect.stringContaining('macros could not be read'),
      ]);
    });
  });

  test('does not affect another record', async () => {
    const {loadRecord} = openRecords(buildValues('{'));
    await loadRecord(RECORDS.macros);
    expect(await loadRecord(RECORDS.goals)).toEqual(getFixtureData('goals'));
  });

  test('is never overwritten when its copy cannot be written', async () => {
    const {loadRecord, saveRecord, storage, values} = openRecords(
      buildValues(DAMAGED_MACROS_TEXT),
    );
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValueOnce(new Error('disk full'));
    await loadRecord(RECORDS.macros);
    await saveRecord(RECORDS.macros, {items: []});
    expect(values.get(MACROS_KEY)).toBe(DAMAGED_MACROS_TEXT);
  });

  test('loads as valid data, whatever JSON it holds', () =>
    assertProperty(
      fc.asyncProperty(
        fc.constantFrom(...Object.values(RECORDS)),
        fc.oneof(fc.jsonValue(), fc.record({items: fc.array(fc.jsonValue())})),
        async (definition, data) => {
          const values = buildStoredValues({
            [`shackdial/${definition.name}`]: {version: 1, data},
          });
          const {loadRecord, errors} = openRecords(values);
          expect(
            definition.schema.safeParse(await loadRecord(definition)).success,
          ).toBe(true);
          expect(errors.join()).not.toContain('Could not open');
        },
      ),
    ));
});

describe('a failing storage', () => {
  test('reports a failed read and refuses to overwrite that record', async () => {
    const {loadRecord, saveRecord, storage, values, errors} = openRecords();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    await saveRecord(RECORDS.macros, await loadRecord(RECORDS.macros));
    expect(values).toEqual(buildStoredValues(storedRecords));
    expect(errors).toEqual([
      expect.stringContaining('Could not open your macros'),
      expect.stringContaining('not being saved'),
    ]);
  });

  test('reports a failed write', async () => {
    const values = new Map();
    const {saveRecord, errors} = openRecords(values, createFullStorage(values));
    await saveRecord(RECORDS.macros, {items: []});
    expect(errors).toEqual([
      expect.stringContaining('Could not save your macros'),
    ]);
  });

  test.each([
    ['x', 1_500_000],
    ['語', 500_000],
  ])('refuses a record with "%s" %i times', async (character, count) => {
    const {saveRecord, values, errors} = openRecords();
    await saveRecord(RECORDS.macros, {items: [character.repeat(count)]});
    expect(values).toEqual(buildStoredValues(storedRecords));
    expect(errors).toEqual([expect.stringContaining('too large to save')]);
  });
});

describe('an interruption at each write', () => {
  const editedPrefs = {...getFixtureData('prefs'), haptics: true};

  // Resolves the stored values before each write of a repair and two edits.
  async function listInterruptedStates() {
    const values = buildValues(DAMAGED_MACROS_TEXT);
    const states = [];
    const {loadRecord, saveRecord} = openRecords(
      values,
      createMemoryStorage({
        values,
        beforeWrite: () => states.push(new Map(values)),
      }),
    );
    await Promise.all(Object.values(RECORDS).map(loadRecord));
    await saveRecord(RECORDS.macros, {items: [CAUTION_MACRO, RAW_MACRO]});
    await saveRecord(RECORDS.prefs, editedPrefs);
    expect(states).toHaveLength(4);
    return [...states, values];
  }

  test('leaves every record in its previous or its new state', async () => {
    const otherStates = {macros: {items: [CAUTION_MACRO]}, prefs: editedPrefs};
    for (const values of await listInterruptedStates()) {
      for (const [name, definition] of Object.entries(RECORDS)) {
        const expectedStates = [getFixtureData(name), otherStates[name]].filter(
          Boolean,
        );
        expect(expectedStates).toContainEqual(
          await openRecords(values).loadRecord(definition),
        );
      }
    }
  });

  test('keeps a copy of the damaged text', async () => {
    for (const values of await listInterruptedStates()) {
      await openRecords(values).loadRecord(RECORDS.macros);
      expect(listPreservedTexts(values)).toContain(DAMAGED_MACROS_TEXT);
    }
  });
});
