import {AdifParser} from 'adif-parser-ts';
import * as fc from 'fast-check';
import {createAdifScanner} from '../../../services/logbook/adifScanner';
import {QSO_FIELD_NAMES} from '../../../utils/awards/qsos';
import {formatAdif} from '../../support/adif';
import {assertProperty} from '../../support/properties';

const fragments = fc.constantFrom(
  '<',
  '>',
  ':',
  '1',
  ' ',
  'ü',
  'CALL',
  '<EOR>',
  '<EOH>',
  '<DXCC:1>',
  '<call:9>',
);

function scanChunks(...chunks) {
  const qsos = [];
  const scanner = createAdifScanner(qso => qsos.push(qso));
  chunks.forEach(chunk => scanner.scanChunk(chunk));
  return qsos;
}

test('agrees with adif-parser-ts on valid files', () => {
  const records = fc.dictionary(
    fc.constantFrom(...QSO_FIELD_NAMES, 'NAME', 'MY_STATE'),
    fc.string({unit: fragments, minLength: 1}),
    {minKeys: 1},
  );
  assertProperty(
    fc.property(
      fc.array(records, {minLength: 1}),
      fc.constantFrom('', ' ', '\r\n'),
      (qsos, separator) => {
        const text = formatAdif(qsos, {separator});
        const expectedQsos = AdifParser.parseAdi(text).records.map(record =>
          Object.fromEntries(
            QSO_FIELD_NAMES.map(name => [name, record[name.toLowerCase()]]),
          ),
        );
        expect(scanChunks(text)).toEqual(expectedQsos);
      },
    ),
  );
});

test('reads any text the same whole and one character at a time', () => {
  assertProperty(
    fc.property(fc.string({unit: fragments, size: 'medium'}), text => {
      expect(scanChunks(...text)).toEqual(scanChunks(text));
    }),
    1000,
  );
});

test.each([
  ['a type indicator', '<CALL:5:S>K1ABC<EOR>'],
  ['a padded length', '<CALL:005>K1ABC<EOR>'],
  ['brackets between fields', 'a <b> -> <3 <CALL:5>K1ABC<EOR>'],
  ['a length that is too short', '<NAME:2>Zoë <3 <CALL:5>K1ABC<EOR>'],
  ['a length that runs into the next tag', '<NAME:5>Zoë<CALL:5>K1ABC<EOR>'],
  ['a header that starts with a field', '<STATE:2>MA<EOH><CALL:5>K1ABC<EOR>'],
])('reads a record with %s', (description, text) => {
  expect(scanChunks(text)).toEqual([{CALL: 'K1ABC'}]);
});
