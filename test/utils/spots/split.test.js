import {integer, oneof, property, string, stringMatching} from 'fast-check';
import {findBand} from '../../../utils/bands';
import {parseSplitOffsetHz} from '../../../utils/spots/split';
import {assertProperty} from '../../support/properties';
import {createSpotFixture} from '../../support/spotFixtures';

function parseOffsetHz(comment, frequencyKHz = 14_025) {
  return parseSplitOffsetHz(createSpotFixture({comment, frequencyKHz}));
}

test.each([
  'UP2',
  'UP 2',
  '2 up',
  'wkd 2UP',
  'up-2',
  'UP 2kHz',
  'UP  2-5',
  '2-5 up',
  '73 UP 2',
  '2 UP 73',
  'pile up, 2 up',
  'QSX +2',
  'QSX 14.027',
  'qsx 14,027',
  'QSX 14027.00',
  'QSX 14.027.000',
  'listening on 14027',
  'UP 14027',
  'UP 5 QSX 14.027',
  'not simplex, up 2',
])('reads %j at 14025.0 as +2000 Hz', comment => {
  expect(parseOffsetHz(comment)).toBe(2000);
});

test.each([
  ['UP1.95K', 14_025, 1950],
  ['up 1,5', 14_025, 1500],
  ['UP 1.9', 1825, 1900],
  ['DOWN 3', 14_025, -3000],
  ['1 dn', 14_025, -1000],
  ['QSX 14.03', 14_025, 5000],
  ['LSN 7093.5', 7150, -56_500],
  ['UP', 14_025, 1000],
  ['tnx, up', 14_195, 5000],
  ['working split', 14_195, 5000],
])('reads %j at %d kHz as %d Hz', (comment, frequencyKHz, expectedOffsetHz) => {
  expect(parseOffsetHz(comment, frequencyKHz)).toBe(expectedOffsetHz);
});

test.each([
  '',
  'PILEUP 599',
  'PILE UP 5',
  'NOT SPLIT',
  'SIMPLEX, NO UP1',
  'WARMING UP',
  'band opening up',
  'FN42 -> DM33UP',
  'UP0L',
  '73 UP',
  '5/9 UP',
  'UP 599',
  'UP 10 DB',
  'QSX',
  'QSX 14025',
])('finds no split in %j', comment => {
  expect(parseOffsetHz(comment)).toBeNull();
});

test.each([
  ['below the band', 'DOWN 5', 14_002],
  ['on another band', 'SPLIT QSX 7010', 14_025],
  ['beyond the range of XIT', 'QSX 7205', 7105],
  ['of a spot that is not tunable', 'UP 5', 144_200],
])('rejects a listening frequency %s', (_, comment, frequencyKHz) => {
  expect(parseOffsetHz(comment, frequencyKHz)).toBeNull();
});

test('keeps any offset inside the band and the range of XIT', () => {
  const splitComments = stringMatching(
    /^(UP|DN|QSX) ?(14\.?)?[0-9]{1,3}([.,][0-9]{1,3})?$/,
  );
  assertProperty(
    property(
      oneof(string(), splitComments),
      integer({min: 14_000, max: 14_350}),
      (comment, frequencyKHz) => {
        const offsetHz = parseOffsetHz(comment, frequencyKHz) ?? 0;
        expect(Math.abs(offsetHz)).toBeLessThanOrEqual(99_999);
        expect(findBand(frequencyKHz * 1000 + offsetHz).name).toBe('20m');
      },
    ),
    2000,
  );
});
