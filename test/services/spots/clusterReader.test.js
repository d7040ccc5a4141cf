import {integer, property, uint8Array} from 'fast-check';
import {createClusterReader} from '../../../services/spots/clusterReader';
import {assertProperty} from '../../support/properties';
import {buildSpotLine} from '../../support/spotFixtures';

function readMessages(parts, chunkLength = Infinity) {
  const bytes = Buffer.concat(parts.map(part => Buffer.from(part)));
  const messages = [];
  const reader = createClusterReader((type, value) =>
    messages.push({type, value}),
  );
  for (let index = 0; index < bytes.length; index += chunkLength) {
    reader.pushBytes(bytes.subarray(index, index + chunkLength));
  }
  return messages;
}

test('reads a spot after an unterminated prompt at any chunk length', () => {
  const comment = 'Åland, new call: FM19<>JP90';
  const parts = [
    [0xff, 0xfb, 0x01],
    'N0CALL de N0NOD 07-Jan 1200Z arc6>',
    `${buildSpotLine({comment})}\x07\x07\r\0\n`,
  ];
  assertProperty(
    property(integer({min: 1, max: 130}), chunkLength => {
      expect(readMessages(parts, chunkLength)).toMatchObject([
        {type: 'commandPrompt'},
        {type: 'spot', value: {comment}},
      ]);
    }),
  );
});

test('discards a line over 4096 characters and reads the next one', () => {
  const lines = [
    buildSpotLine({comment: 'x'.repeat(4096)}),
    buildSpotLine({dxCall: 'G4ABC'}),
  ];
  expect(readMessages([`${lines.join('\r\n')}\r\n`], 1000)).toMatchObject([
    {value: {dxCall: 'G4ABC'}},
  ]);
});

test('reads a spot after a line of arbitrary data bytes', () => {
  assertProperty(
    property(uint8Array({max: 0xfe}), bytes => {
      const messages = readMessages([bytes, `\r\n${buildSpotLine()}\r\n`]);
      expect(messages.at(-1)).toMatchObject({value: {dxCall: 'K1ABC'}});
    }),
  );
});

test.each([
  'Please login with your callsign',
  'Protect your account with set/password:',
  'WWV de W3ABC <18>: SFI=150, No Storms -> No Storms',
  'N0CALL de W3ABC: >DX de W3ABC: 7025.0 K1ABC 1200Z',
  'N0CALL de W3ABC 1200Z : >DX de W3ABC: 7025.0 K1ABC 1200Z',
])('reports %j as text', line => {
  expect(readMessages([`${line}\r\n`], 1)).toEqual([
    {type: 'text', value: line},
  ]);
});
