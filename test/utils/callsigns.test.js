import {property, string, stringMatching, oneof} from 'fast-check';
import {
  buildDefaultLoginCall,
  parseCallsign,
  parseLoginCall,
} from '../../utils/callsigns';
import {assertProperty} from '../support/properties';

describe('parseCallsign', () => {
  test.each(['K1ABC', '3DA0AB', 'A61ABC', '2E0ABC', 'K1ABC/4', 'VP2E/K1ABC/P'])(
    'accepts %s in lower case with surrounding whitespace',
    callsign => {
      expect(parseCallsign(` ${callsign.toLowerCase()}\r\n`)).toBe(callsign);
    },
  );

  test.each(['', 'NOCALL', '12345', 'K1 ABC', 'K1ABC-7', 'K1ABC/'])(
    'returns null for %j',
    text => {
      expect(parseCallsign(text)).toBeNull();
    },
  );
});

describe('parseLoginCall', () => {
  test.each([
    ['N0CALL-7', 'N0CALL-7'],
    [' k1abc - 73\n', 'K1ABC-73'],
    ['k1abc', 'K1ABC'],
    ['K1ABC-100', null],
    ['K1ABC\n-7', null],
    ['K1ABC\r\nbye', null],
  ])('parses %j as %j', (text, expectedLoginCall) => {
    expect(parseLoginCall(text)).toBe(expectedLoginCall);
  });

  test('returns only letters, digits, slashes and hyphens', () => {
    const nearValidTexts = stringMatching(/^\s?k1abc\s?(-7)?\s?(bye)?$/);
    assertProperty(
      property(oneof(string({unit: 'binary'}), nearValidTexts), text => {
        expect(parseLoginCall(text) ?? '').toMatch(/^[A-Z\d/-]*$/);
      }),
    );
  });
});

test.each([
  ['k1abc', 'K1ABC-7'],
  ['K1ABC/P', 'K1ABC-7'],
  ['K1AB/KH6', 'K1AB-7'],
  ['VP2E/K1AB', 'K1AB-7'],
  ['', ''],
])('buildDefaultLoginCall(%j) returns %j', (myCall, expectedLoginCall) => {
  expect(buildDefaultLoginCall(myCall)).toBe(expectedLoginCall);
});
