import * as fc from 'fast-check';
import {
  buildChangeCommand,
  SLICE_CONTROLS,
} from '../../../../services/radio/controls/sliceControls';
import {assertProperty} from '../../../support/properties';
import {connectRadioFixture} from '../../../support/radioFixtures';

jest.useFakeTimers();

const SLICE = {index: 2, panadapterId: 0x40000001};
const EXPECTED_COMMANDS = [
  ['frequencyHz', 7_000_001, 'slice tune 2 7.000001'],
  ['band', '160m', 'display pan set 0x40000001 band=160'],
  ['mode', 'DIGU', 'slice set 2 mode=DIGU'],
  ['filter', {filterLo: -2800, filterHi: -100}, 'filt 2 -2800 -100'],
  ['isLocked', true, 'slice lock 2'],
  ['isLocked', false, 'slice unlock 2'],
  ['rfGainDb', -8, 'display pan set 0x40000001 rfgain=-8'],
  ['isActive', true, 'slice set 2 active=1'],
  ['ritOn', true, 'slice set 2 rit_on=1'],
  ['ritHz', -120, 'slice set 2 rit_freq=-120'],
  ['xitOn', false, 'slice set 2 xit_on=0'],
  ['xitHz', 2000, 'slice set 2 xit_freq=2000'],
  ['afGain', 35, 'slice set 2 audio_level=35'],
  ['isMuted', true, 'slice set 2 audio_mute=1'],
  ['agc', 'med', 'slice set 2 agc_mode=med'],
  ['agcThreshold', 60, 'slice set 2 agc_threshold=60'],
  ['nrOn', true, 'slice set 2 nr=1'],
  ['nbOn', true, 'slice set 2 nb=1'],
  ['anfOn', true, 'slice set 2 anf=1'],
];
// An allowlist, because the radio has short forms of its keying commands.
const SAFE_COMMAND_PATTERNS = [
  /^slice tune 2 \d+\.\d{6}$/,
  /^slice (un)?lock 2$/,
  /^slice set 2 (mode|agc_mode)=[\w-]+$/,
  /^slice set 2 (active|[rx]it_on|audio_mute|nr|nb|anf)=[01]$/,
  /^slice set 2 ([rx]it_freq|audio_level|agc_threshold)=-?\d+$/,
  /^filt 2 -?\d+ -?\d+$/,
  /^display pan set 0x40000001 (band|rfgain)=-?\d+$/,
];

function isSafeOrRefused(change) {
  try {
    const command = buildChangeCommand(SLICE, change);
    return SAFE_COMMAND_PATTERNS.some(pattern => pattern.test(command));
  } catch {
    return true;
  }
}

test.each(EXPECTED_COMMANDS)(
  '%s = %j is "%s"',
  (control, value, expectedCommand) => {
    expect(buildChangeCommand(SLICE, {control, value})).toBe(expectedCommand);
  },
);

test('every control has an expected command', () => {
  expect(new Set(EXPECTED_COMMANDS.map(([control]) => control))).toEqual(
    new Set(Object.keys(SLICE_CONTROLS)),
  );
});

test.each(EXPECTED_COMMANDS)(
  'no variation of %s = %j keys the radio or sets its power',
  (control, validValue) => {
    const scalar = fc.oneof(
      fc.anything(),
      fc.constantFrom(validValue, undefined, NaN, 1.5),
      fc
        .constantFrom(
          ' tx=1',
          '\nC9|xmit 1',
          '\rC9|transmit set rfpower=100',
          '\n',
        )
        .map(suffix => `${validValue}${suffix}`),
    );
    const anyValue = fc.oneof(
      scalar,
      fc.record({filterLo: scalar, filterHi: scalar}),
    );

    assertProperty(
      fc.property(anyValue, value => {
        expect(isSafeOrRefused({control, value})).toBe(true);
      }),
    );
  },
);

test('asks the radio for the preamp range of the panadapter', async () => {
  const {radio, controls} = await connectRadioFixture();

  expect(await controls.fetchRfGainStepsDb()).toEqual([-8, 0, 8, 16, 24, 32]);
  expect(radio.takeCommands()).toEqual(['display pan rfgain_info 0x40000000']);
});
