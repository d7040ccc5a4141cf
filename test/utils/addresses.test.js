import * as fc from 'fast-check';
import {parseAddress} from '../../utils/addresses';
import {assertProperty} from '../support/properties';

test.each([
  ['192.0.2.10', '192.0.2.10', undefined],
  [' 192.0.2.10\r\n', '192.0.2.10', undefined],
  ['192,0,2,10', '192.0.2.10', undefined],
  ['192.000.002.010', '192.0.2.10', undefined],
  ['192.0.2.10:4993', '192.0.2.10', 4993],
  ['192.0.2.10 : 4993', '192.0.2.10', 4993],
  ['Radio.Local', 'radio.local', undefined],
  ['node.example 7300', 'node.example', 7300],
  ['telnet://node.example:7300/', 'node.example', 7300],
])('parses %j as host %s and port %s', (text, host, port) => {
  expect(parseAddress(text)).toEqual({host, port});
});

test.each([
  ['', /Enter an IP address/],
  ['192.0.2', /not an IP address/],
  ['192.0.2.256', /not an IP address/],
  ['radio!', /not an IP address/],
  ['a'.repeat(100_000), /not an IP address/],
  ['192.0.2.10:0', /port must be/],
  ['192.0.2.10:65536', /port must be/],
  ['192.0.2.10:abc', /port must be/],
])('names the cause for invalid address %#', (text, expectedError) => {
  expect(parseAddress(text).error).toMatch(expectedError);
});

test('returns either a host or an error for any text', () => {
  assertProperty(
    fc.property(fc.string({unit: 'binary'}), text => {
      const {host, error} = parseAddress(text);
      expect(Boolean(host)).toBe(!error);
    }),
  );
});
