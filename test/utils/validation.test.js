import {buildCopyName, nameSchema, validateInput} from '../../utils/validation';

test.each([
  [' FT8 20m\n', {value: 'FT8 20m'}],
  ['x'.repeat(40), {value: 'x'.repeat(40)}],
  ['  ', {error: 'Enter a name.'}],
  ['x'.repeat(41), {error: 'Use at most 40 characters.'}],
])('nameSchema reads %j as %j', (text, expectedResult) => {
  expect(validateInput(nameSchema, text)).toEqual(expectedResult);
});

test.each([
  ['a short name', 'Contest', 'Contest copy'],
  ['a name of 40 characters', 'x'.repeat(40), `${'x'.repeat(35)} copy`],
  ['an emoji at the cut', `${'x'.repeat(34)}📻`, `${'x'.repeat(34)} copy`],
])('buildCopyName returns a valid name for %s', (_, name, expectedName) => {
  expect(buildCopyName(name)).toBe(expectedName);
});
