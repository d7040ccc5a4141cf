import {pre, property, stringMatching} from 'fast-check';
import {normalizeReference} from '../../utils/references';
import {assertProperty} from '../support/properties';

test.each([
  [' us-0001\r\n', 'US-0001'],
  ['US-1', 'US-0001'],
  ['US0001', 'US-0001'],
  ['US \u2013 0001', 'US-0001'],
  ['US-10234', 'US-10234'],
  ['NA-0001', 'NA-0001'],
  ['w7a/ae-1', 'W7A/AE-001'],
  ['G/LD001', 'G/LD-001'],
  ['eu5', 'EU-005'],
  ['EU 005', 'EU-005'],
  ['kff-1', 'KFF-0001'],
  ['9AFF0012', '9AFF-0012'],
])('normalizes %j to %s', (text, expectedReference) => {
  expect(normalizeReference(text)).toBe(expectedReference);
});

test.each(['', 'K1ABC', 'FN42', 'US-RI', 'US-123456', 'US-0001 US-0002'])(
  'returns null for %j',
  text => {
    expect(normalizeReference(text)).toBeNull();
  },
);

test('leaves a normalized reference unchanged', () => {
  const texts = stringMatching(/^(us|eu|NA|kff|W7A\/ae)[- ]?[0-9]{1,5}$/);
  assertProperty(
    property(texts, text => {
      const reference = normalizeReference(text);
      pre(reference !== null);
      expect(normalizeReference(reference)).toBe(reference);
    }),
  );
});
