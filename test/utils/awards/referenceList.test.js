import * as fc from 'fast-check';
import {parseReferenceList} from '../../../utils/awards/referenceList';
import {assertProperty} from '../../support/properties';

const REFERENCES = ['US-0001', 'W7A/AE-001', 'EU-005', 'KFF-0059', '9A/DH-012'];

function buildParkList(parkCount) {
  return Array.from({length: parkCount}, (_, index) => `US-${index}`).join(
    '\n',
  );
}

test('reads any separator and letter case', () => {
  const separators = fc.constantFrom(
    ' ',
    ',',
    ', ',
    ';',
    '\t',
    '\r\n',
    '|',
    '/',
    '","',
    ' - ',
    '\u00a0',
  );
  assertProperty(
    fc.property(
      fc.shuffledSubarray(REFERENCES, {minLength: 1}),
      separators,
      fc.boolean(),
      (references, separator, isLowerCase) => {
        const text = references.join(separator);
        expect(
          parseReferenceList(isLowerCase ? text.toLowerCase() : text),
        ).toEqual({references});
      },
    ),
  );
});

test.each([
  'US 0001',
  'US - 0001',
  'US\u20130001',
  'us0001',
  'US-0001@US-ME',
  'US-0001 us-1',
])('reads %j as one reference', text => {
  expect(parseReferenceList(text)).toEqual({references: ['US-0001']});
});

test('names the first item that is not a reference', () => {
  expect(parseReferenceList('US-0001 Acadia').error).toMatch('"Acadia"');
});

test('rejects a list with separators only', () => {
  expect(parseReferenceList(' ,\n').error).toMatch('at least one');
});

test('accepts 10,000 references', () => {
  expect(parseReferenceList(buildParkList(10_000)).references).toHaveLength(
    10_000,
  );
});

test.each([10_001, 99_999])('rejects %d references', parkCount => {
  expect(parseReferenceList(buildParkList(parkCount)).error).toMatch('10,000');
});

test('gives either references or an error for any text', () => {
  assertProperty(
    fc.property(fc.string(), text => {
      const {references, error} = parseReferenceList(text);
      expect(references?.length > 0).toBe(error === undefined);
    }),
  );
});
