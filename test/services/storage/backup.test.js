import * as fc from 'fast-check';
import {
  BACKUP_RECORD_NAMES,
  formatBackup,
  parseBackup,
  planImport,
  readBackup,
} from '../../../services/storage/backup';
import {RECORDS} from '../../../services/storage/recordDefinitions';
import {DEFAULT_LAYOUTS} from '../../../utils/layouts/layouts';
import backup from '../../fixtures/backup.v1.json';
import {splitBytes} from '../../support/adif';
import {buildMacro} from '../../support/macroSteps';
import {assertProperty} from '../../support/properties';

const BACKUP_TEXT = JSON.stringify(backup, null, 2);
const DEFAULT_RECORDS = Object.fromEntries(
  BACKUP_RECORD_NAMES.map(name => [name, RECORDS[name].defaultData]),
);
const RAW_MACRO_PATH = ['records', 'macros', 'items', 1];

function readContent(content, chunkSize) {
  return readBackup({byteChunks: splitBytes(Buffer.from(content), chunkSize)});
}

function parseEditedBackup(path, value) {
  const copy = JSON.parse(BACKUP_TEXT);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], copy);
  parent[path.at(-1)] = value;
  return parseBackup(JSON.stringify(copy));
}

function listPaths(node) {
  return Object.entries(typeof node === 'object' ? node : {}).flatMap(
    ([key, child]) => [[key], ...listPaths(child).map(path => [key, ...path])],
  );
}

function importRecords(currentRecords, importedRecords = backup.records) {
  const {changes} = planImport(
    {...DEFAULT_RECORDS, ...currentRecords},
    importedRecords,
  );
  return Object.fromEntries(changes.map(({name, data}) => [name, data]));
}

describe('reading', () => {
  test.each([
    ['as committed', BACKUP_TEXT],
    ['with a byte order mark', `\ufeff${BACKUP_TEXT}`],
    ['with CRLF line endings', `${BACKUP_TEXT}\n`.replaceAll('\n', '\r\n')],
  ])('opens the version 1 fixture whole, %s, byte by byte', async (_, text) => {
    expect(await readContent(text, 1)).toEqual({records: backup.records});
  });

  test.each([
    ['an empty file', '', 'is incomplete'],
    ['a truncated file', BACKUP_TEXT.slice(0, -10), 'is incomplete'],
    ['other JSON', '{"version":1}', 'is not a ShackDial backup'],
    ['null', 'null', 'is not a ShackDial backup'],
    ['Latin-1', Buffer.from(BACKUP_TEXT, 'latin1'), 'not UTF-8'],
    ['UTF-16', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le'), 'not UTF-8'],
    ['over 5 MB of unreported size', 'ü'.repeat(2_500_001), 'over 5 MB'],
  ])('refuses %s', async (_, content, expectedText) => {
    expect(await readContent(content)).toEqual({
      error: expect.stringContaining(expectedText),
    });
  });

  test('refuses a reported size over 5 MB without reading', async () => {
    expect((await readBackup({sizeBytes: 5_000_001})).error).toContain(
      'over 5 MB',
    );
  });

  test.each([
    [['version'], 2, 'from a newer ShackDial'],
    [['version'], {toString: 1}, 'is not a ShackDial backup'],
    [['records', 'goals'], undefined, 'award goals in that backup'],
    [
      [...RAW_MACRO_PATH, 'steps', 0, 'value'],
      'client gui',
      '(entry 2). “client” is not allowed',
    ],
    [[...RAW_MACRO_PATH, 'id'], backup.records.macros.items[0].id, 'same ID'],
    [['records', 'layouts', 'items', 0, 'tiles', 1, 'row'], 0, 'tiles overlap'],
    [['records', 'stepSet', 'defaultHz'], 7, 'include the default step'],
    [
      ['records', 'spotFilters', 'bands'],
      ['20 m'],
      'spot filters in that backup',
    ],
  ])('refuses %j set to %j', (path, value, expectedText) => {
    expect(parseEditedBackup(path, value)).toEqual({
      error: expect.stringContaining(expectedText),
    });
  });

  test('refuses a large invalid record without listing its issues', () => {
    expect(
      parseEditedBackup(
        ['records', 'macros', 'items'],
        Array(100_000).fill({}),
      ),
    ).toEqual({error: 'The macros in that backup are not valid.'});
  });

  test('opens a large valid record whole', () => {
    const macros = Array.from({length: 500}, () => buildMacro([['wait', 1]]));
    const {records} = parseEditedBackup(['records', 'macros', 'items'], macros);
    expect(records.macros.items).toEqual(macros);
  });

  test('recomputes the class of a macro', () => {
    const {records} = parseEditedBackup([...RAW_MACRO_PATH, 'safety'], 'Safe');
    expect(records.macros.items[1].safety).toBe('Guarded');
  });

  test('any replaced value gives a message or records that load again', () => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.integer({min: -2, max: 30}),
      fc.constant(undefined),
    );
    assertProperty(
      fc.property(
        fc.constantFrom(...listPaths(backup)),
        valueArbitrary,
        (path, value) => {
          const {records, error} = parseEditedBackup(path, value);
          if (!records) {
            expect(error).toMatch(/backup/);
            return;
          }
          for (const [name, data] of Object.entries(
            importRecords({}, records),
          )) {
            expect(RECORDS[name].schema.parse(data)).toEqual(data);
          }
        },
      ),
      2000,
    );
  });

  test('any bytes give a message', () =>
    assertProperty(
      fc.asyncProperty(fc.uint8Array(), async bytes => {
        expect((await readContent(bytes, 3)).error).toMatch(/backup/);
      }),
    ));
});

describe('importing', () => {
  test.each([
    ['the defaults', DEFAULT_RECORDS],
    ['records without the built-in layouts', backup.records],
  ])('export and import restore %s on a fresh install', (_, records) => {
    expect(
      importRecords({}, parseBackup(formatBackup(records)).records),
    ).toEqual(records);
  });

  test('lists what it adds and replaces, and keeps other items', () => {
    const {items} = backup.records.macros;
    const otherMacro = buildMacro([['wait', 1]]);
    const macros = {items: [{...items[0], name: 'Renamed'}, otherMacro]};
    const {changes} = planImport({...DEFAULT_RECORDS, macros}, backup.records);
    expect(changes.find(({name}) => name === 'macros')).toMatchObject({
      addedNames: ['Tune'],
      replacedNames: ['Renamed'],
      data: {items: [...items, otherMacro]},
    });
  });

  test("keeps an edited built-in layout and activates the backup's", () => {
    const layouts = {
      items: [{...DEFAULT_LAYOUTS.phone, tiles: []}, DEFAULT_LAYOUTS.tablet],
    };
    expect(importRecords({layouts}).layouts.items).toMatchObject([
      {name: 'Contest', active: true},
      {name: 'Desk', active: true},
      {name: 'Phone', active: false},
    ]);
  });

  test('refuses a result that is too large to store', () => {
    const steps = Array(100).fill(['raw', 'x'.repeat(500)]);
    const macros = {items: Array.from({length: 30}, () => buildMacro(steps))};
    expect(planImport(DEFAULT_RECORDS, {...backup.records, macros})).toEqual({
      error: 'That backup would add more macros than can be stored.',
    });
  });
});
