import {constantFrom, integer, property, string} from 'fast-check';
import {RADIO_BANDS} from '../../../utils/bands';
import {inferSpotMode} from '../../../utils/spots/spotMode';
import {assertProperty} from '../../support/properties';

test.each([
  ['tnx rtty qso', 14_075, 'RTTY'],
  ['FT-8 F/H', 14_090, 'FT8'],
  ['BPSK31', 14_071, 'BPSK31'],
  ['USB', 7160, 'USB'],
  ['SSB', 7160, 'LSB'],
  ['SSB', 5357, 'USB'],
  ['SSB', 28_462, 'USB'],
  ['AM net', 3885, 'AM'],
  ['am', 7160, 'AM'],
  ['FM repeater', 145_500, 'FM'],
])(
  'takes the mode from the comment %j at %d kHz',
  (comment, kHz, expectedMode) => {
    expect(inferSpotMode(comment, kHz * 1000)).toBe(expectedMode);
  },
);

test.each(['FM19', 'I am QRP', '73 fm Ohio', 'FT-817', 'W7W/CW-001'])(
  'finds no mode in the comment %j',
  comment => {
    expect(inferSpotMode(comment, 14_250_000)).toBe('USB');
  },
);

test.each([
  [1825, 'CW'],
  [1845, 'LSB'],
  [3575, 'FT4'],
  [3575.4, 'FT8'],
  [3577, 'FT4'],
  [5332, 'USB'],
  [7047.5, 'FT4'],
  [7065, 'LSB'],
  [10_145, 'DATA'],
  [14_069.9, 'CW'],
  [14_070, 'DATA'],
  [14_077, 'FT8'],
  [14_077.1, 'DATA'],
  [14_100, 'CW'],
  [14_101, 'USB'],
  [28_250, 'CW'],
  [29_600, 'FM'],
  [50_125, 'USB'],
  [50_313, 'FT8'],
  [9500, null],
  [432_200, null],
])('infers from %d kHz alone the mode %s', (kHz, expectedMode) => {
  expect(inferSpotMode('', Math.round(kHz * 1000))).toBe(expectedMode);
});

test('returns a mode for any comment from 160 m to 6 m', () => {
  const frequenciesHz = constantFrom(...RADIO_BANDS).chain(band =>
    integer({min: band.lowHz, max: band.highHz}),
  );
  assertProperty(
    property(string(), frequenciesHz, (comment, frequencyHz) => {
      expect(inferSpotMode(comment, frequencyHz)).toMatch(/^[A-Z\d]+$/);
    }),
  );
});
