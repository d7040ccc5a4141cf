import * as fc from 'fast-check';
import {parseRadioLine} from '../../../services/radio/protocol/radioLine';
import {SLICE_FIELDS} from '../../../services/radio/protocol/sliceFields';
import {assertProperty} from '../../support/properties';
import {
  advanceTime,
  connectRadioFixture,
  turnKnob,
} from '../../support/radioFixtures';

jest.useFakeTimers();

const OBJECTS = [
  'slice',
  'slice 0',
  'slice 1',
  'slice 7 RF_frequency=7.1 client_handle=0x1A2B3C4D index_letter=C active=1',
  'slice -1',
  'slice __proto__',
  'slice constructor',
  'client 0x1A2B3C4D connected',
  'client 0x1A2B3C4D disconnected',
  'client 0x9 connected',
  'client',
  'display',
  'display pan 0x40000000',
  'interlock',
  'wan',
  'meter',
  'profile',
  'constructor',
  '',
];
const KEYS = [
  ...Object.values(SLICE_FIELDS).map(({key}) => key),
  'in_use',
  'client_id',
  'station',
  'state',
  'tx_client_handle',
  'rfgain',
  '__proto__',
];
const VALUES = [
  '',
  '0',
  '1',
  '-0',
  '-7',
  '1e9',
  '14.2',
  'NaN',
  '0x0',
  'RTTY',
  'DIGL',
  'constructor',
  'TRANSMITTING',
  '"USB tx=1"',
  '1\rC9|xmit\x7f1',
  '"x\rC9|xmit 1"',
  '"',
];

const fieldText = fc
  .tuple(
    fc.constantFrom(...KEYS),
    fc.oneof(fc.constantFrom(...VALUES), fc.string()),
  )
  .map(pair => pair.join('='));
const statusLine = fc
  .tuple(
    fc.constantFrom('0', '5D000001'),
    fc.constantFrom(...OBJECTS),
    fc.array(fieldText),
  )
  .map(
    ([handle, object, fields]) => `S${handle}|${object} ${fields.join(' ')}`,
  );
const anyLine = fc.oneof(
  statusLine,
  fc
    .tuple(statusLine, fc.nat(80))
    .map(([line, length]) => line.slice(0, length)),
  fc
    .tuple(
      fc.constantFrom('', 'S0|', 'R0|', 'M1|', 'H', 'V'),
      fc.string({unit: 'binary'}),
    )
    .map(parts => parts.join('')),
);

const EXPECTED_COMMAND_PATTERN =
  /^(slice tune \d+ \d+\.\d{6}|filt \d+ -?\d+ -?\d+|slice set \d+ (mode=[A-Z\d]+|active=1)|display pan set 0x[\dA-F]{8} band=80|client bind client_id=[\w-]+)$/;

/** Delivers `lines`, then uses each control that builds on reported values. */
async function operateAfter(lines) {
  const {radio, session, controls, errors, getSlice} =
    await connectRadioFixture();
  const [serverSocket] = radio.openSockets;
  serverSocket.peer.receiveBytes(Buffer.from(`${lines.join('\n')}\n`));
  turnKnob(controls, 1);
  controls.setFilterWidth(500);
  controls.tuneTo({frequencyHz: 3_573_000, mode: getSlice()?.mode});
  await advanceTime(3000);
  session.close();
  return {commands: radio.takeCommands(), errors};
}

test('parseRadioLine returns a known type for any line', () => {
  assertProperty(
    fc.property(anyLine, line => {
      expect(parseRadioLine(line).type).toMatch(
        /^(version|handle|reply|message|status|malformed)$/,
      );
    }),
    2000,
  );
});

test('no received line adds a command or a parameter', async () => {
  await assertProperty(
    fc.asyncProperty(fc.array(anyLine), async lines => {
      const {commands} = await operateAfter(lines);

      expect(
        commands.filter(command => !EXPECTED_COMMAND_PATTERN.test(command)),
      ).toEqual([]);
    }),
  );
});

test('no received line causes an error without a message for the user', async () => {
  await assertProperty(
    fc.asyncProperty(fc.array(anyLine), async lines => {
      const {errors} = await operateAfter(lines);

      expect(errors.filter(error => !error.userMessage)).toEqual([]);
    }),
  );
});

test('does not bind to a client_id that contains a second parameter', async () => {
  const {commands} = await operateAfter([
    'S0|client 0x1A2B3C4D disconnected',
    'S0|client 0x9 connected client_id="a b=1"',
  ]);

  expect(commands).toEqual([]);
});
