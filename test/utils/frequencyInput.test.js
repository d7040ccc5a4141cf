import * as fc from 'fast-check';
import {formatMegahertz, formatOffset} from '../../utils/formatting';
import {parseFrequencyHz, parseHertz} from '../../utils/frequencyInput';
import {assertProperty} from '../support/properties';

const typedText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string({unit: fc.constantFrom(...'0123456789., -+e', 'k', 'Hz', 'MHz')}),
);

describe('parseFrequencyHz', () => {
  test.each([
    '14.074',
    '14,074',
    '14074',
    '14074.0',
    '14074,0',
    '14074.',
    '14.074.000',
    '14,074,000',
    '14 074 000',
    '14,074.0',
    '14 074',
    ' 14.074\r\n',
    '14.074 MHz',
    '14074KHZ',
    '14074k',
    '14074000 hz',
  ])('reads %j as 14.074 MHz', text => {
    expect(parseFrequencyHz(text)).toBe(14_074_000);
  });

  test.each([
    ['54', 54_000_000],
    ['54.1', 54_100],
    ['0.03', 30_000],
    ['.475', 475_000],
    ['50 kHz', 50_000],
  ])('reads %j as %i Hz', (text, expectedHz) => {
    expect(parseFrequencyHz(text)).toBe(expectedHz);
  });

  test.each([
    '',
    '.',
    'abc',
    '-14.074',
    '0.029',
    '54001',
    '144 MHz',
    '14 kHz',
    '1e1',
    '0x10',
    '14..074',
    '14.074 USB',
  ])('rejects %j', text => {
    expect(parseFrequencyHz(text)).toBeNull();
  });

  test('reads back every tunable frequency', () => {
    assertProperty(
      fc.property(fc.integer({min: 30_000, max: 54_000_000}), frequencyHz => {
        expect(parseFrequencyHz(formatMegahertz(frequencyHz))).toBe(
          frequencyHz,
        );
      }),
    );
  });

  test('returns null or a tunable integer for any text', () => {
    assertProperty(
      fc.property(typedText, text => {
        const hertz = parseFrequencyHz(text);

        expect(
          hertz === null ||
            (Number.isInteger(hertz) && hertz >= 30_000 && hertz <= 54_000_000),
        ).toBe(true);
      }),
      2000,
    );
  });
});

describe('parseHertz', () => {
  test.each([
    ['500', 500],
    [' 500 HZ\n', 500],
    ['2.7k', 2700],
    ['2,7 kHz', 2700],
    ['1,500', 1500],
    ['1.500', 1500],
    ['1 500', 1500],
    ['1.001k', 1001],
    ['+120', 120],
    ['- 50', -50],
    ['−2 kHz', -2000],
    ['-0', 0],
  ])('reads %j as %i', (text, expectedHz) => {
    expect(parseHertz(text)).toBe(expectedHz);
  });

  test.each(['', '-', '2.5', '0.500', '--5', '5-', '1e3', 'wide'])(
    'rejects %j',
    text => {
      expect(parseHertz(text)).toBeNull();
    },
  );

  test('reads back every displayed offset', () => {
    assertProperty(
      fc.property(fc.integer({min: -99_999, max: 99_999}), offsetHz => {
        expect(parseHertz(formatOffset(offsetHz))).toBe(offsetHz);
      }),
    );
  });

  test('returns null or an integer for any text', () => {
    assertProperty(
      fc.property(typedText, text => {
        const hertz = parseHertz(text);

        expect(hertz === null || Number.isSafeInteger(hertz)).toBe(true);
      }),
      2000,
    );
  });
});
