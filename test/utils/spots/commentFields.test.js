import {array, oneof, property, string, stringMatching} from 'fast-check';
import {normalizeReference} from '../../../utils/references';
import {
  findGrid,
  findReferences,
  findState,
} from '../../../utils/spots/commentFields';
import {assertProperty} from '../../support/properties';

const UNITED_STATES = 291;
const NETHERLANDS = 263;

const fieldLikeWords = stringMatching(
  /^(fn|eu|us|ct|kff|w7a\/ae)[- ]?[0-9]{0,5}$/,
);
const comments = array(oneof(string(), fieldLikeWords), {maxLength: 4}).map(
  words => words.join(' '),
);

test.each([
  ['FT8 -12 dB fn42', 'FN42'],
  ['JN58TD<>GK03FE tnx', 'GK03'],
  ['from FM19 -> IO91', 'IO91'],
  ['FT8 from FK88', null],
  ['FM19<ES>IO9', null],
  ['FT8 RR73', null],
  ['JT65', null],
])('findGrid(%j) returns %j', (comment, expectedGrid) => {
  expect(findGrid(comment)).toBe(expectedGrid);
});

describe('findState', () => {
  test.each([
    ['UP 1 ct', 'CT'],
    ['US-0002 US-RI tnx', 'RI'],
    ['OR', 'OR'],
    ['POTA US-0001 ME', 'ME'],
    ['CW 20 dB 25 WPM CQ     IN', 'IN'],
    ['heard in NH       TX', 'TX'],
    ['POTA US-0002', null],
    ['599 into N. MI', null],
    ['heard in NH', null],
    ['ALL OK', null],
    ['CQ DX', null],
  ])('reads %j as %j', (comment, expectedState) => {
    expect(findState(comment, UNITED_STATES)).toBe(expectedState);
  });

  test('returns null for a station outside the United States', () => {
    expect(findState('CQ     PA', NETHERLANDS)).toBeNull();
  });
});

describe('findReferences', () => {
  test.each([
    ['pota us-0001/US-10234', ['US-0001', 'US-10234']],
    ['SOTA:W7A/AE-1,2000M', ['W7A/AE-001']],
    ['W4C/NA-001', ['W4C/NA-001']],
    ['IOTA EU005 EU-5', ['EU-005']],
    ['IOTA SA 008', ['SA-008']],
    ['KFF0001 US-0001', ['KFF-0001', 'US-0001']],
    ['EU 599 TNX JEFF 73', []],
    ['IC-7300 FT-1000', []],
  ])('reads %j as %j', (comment, expectedReferences) => {
    expect(findReferences(comment)).toEqual(expectedReferences);
  });

  test('returns only normalized references', () => {
    assertProperty(
      property(comments, comment => {
        const references = findReferences(comment);
        expect(references.map(normalizeReference)).toEqual(references);
      }),
    );
  });
});

test.each([findGrid, findState, findReferences])(
  '%p ignores letter case',
  findField => {
    assertProperty(
      property(comments, comment => {
        expect(findField(comment.toUpperCase(), UNITED_STATES)).toEqual(
          findField(comment, UNITED_STATES),
        );
      }),
    );
  },
);
