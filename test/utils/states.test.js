import {US_STATE_NAMES, normalizeState} from '../../utils/states';

test('lists 50 states', () => {
  expect(Object.keys(US_STATE_NAMES)).toHaveLength(50);
});

test.each([
  [' ct ', 291, 'CT'],
  ['AK', 6, 'AK'],
  ['HI', 110, 'HI'],
  ['DC', 291, 'MD'],
  ['WA', 150, null],
  ['ON', 291, null],
  ['', 291, null],
  [undefined, 291, null],
  ['CT', undefined, null],
])('normalizes %j in entity %j to %j', (text, dxccCode, expectedState) => {
  expect(normalizeState(text, dxccCode)).toBe(expectedState);
});
