import * as fc from 'fast-check';
import {createLineSplitter} from '../../../services/network/lineSplitter';
import {assertProperty} from '../../support/properties';

function splitChunks(chunks, maxLineLength = 1000) {
  const result = {lines: [], overflowCount: 0};
  const splitter = createLineSplitter({
    maxLineLength,
    onLine: line => result.lines.push(line),
    onOverflow: () => result.overflowCount++,
  });
  chunks.forEach(chunk => splitter.pushBytes(Buffer.from(chunk)));
  return result;
}

test('emits the same lines for a split at any byte', () => {
  const bytes = Buffer.from('first\r\nJürgen 山田\n\nlast\n');
  assertProperty(
    fc.property(fc.nat(bytes.length), offset => {
      const chunks = [bytes.subarray(0, offset), bytes.subarray(offset)];
      expect(splitChunks(chunks).lines).toEqual([
        'first',
        'Jürgen 山田',
        '',
        'last',
      ]);
    }),
  );
});

test.each([
  ['one chunk', ['0123456789ABC\nnext\n']],
  ['several chunks', ['0123456789ABC', '0123456789ABC', 'end\nnext\n']],
])('discards an oversized line that arrives in %s', (_, chunks) => {
  expect(splitChunks(chunks, 10)).toEqual({lines: ['next'], overflowCount: 1});
});
