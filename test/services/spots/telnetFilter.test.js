import {array, constantFrom, integer, nat, oneof, property} from 'fast-check';
import {createTelnetFilter} from '../../../services/spots/telnetFilter';
import {assertProperty} from '../../support/properties';

const COMMANDS = [
  [0xff, 0xfb, 0x01],
  [0xff, 0xfe, 0xff],
  [0xff, 0xf9],
  [0xff, 0xfa, 0x18, 0xff, 0xff, 0xf0, 0x41, 0xff, 0xf0],
];
const segments = oneof(
  constantFrom(...COMMANDS).map(bytes => ({bytes, data: []})),
  integer({min: 0, max: 0xff}).map(byte => ({
    bytes: byte === 0xff ? [byte, byte] : [byte],
    data: [byte],
  })),
);

test('returns exactly the data bytes of a stream split at any index', () => {
  assertProperty(
    property(array(segments), nat(30), (stream, splitIndex) => {
      const bytes = Uint8Array.from(stream.flatMap(segment => segment.bytes));
      const {removeCommands} = createTelnetFilter();
      expect([
        ...removeCommands(bytes.subarray(0, splitIndex)),
        ...removeCommands(bytes.subarray(splitIndex)),
      ]).toEqual(stream.flatMap(segment => segment.data));
    }),
  );
});
