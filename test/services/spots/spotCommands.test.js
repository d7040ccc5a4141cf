import * as fc from 'fast-check';
import {buildSpotAddCommand} from '../../../services/spots/spotCommands';
import {assertProperty} from '../../support/properties';
import {createSpotFixture} from '../../support/spotFixtures';

// One or more ASCII characters that cannot end a command, a value or a field.
const VALUE = '[^\\x00-\\x20|="\\x80-\\uffff]+';
const COMMAND_PATTERN = new RegExp(
  `^spot add rx_freq=14\\.025000 callsign=${VALUE}( mode=[A-Z]+)? source=ShackDial( spotter_callsign=${VALUE})? lifetime_seconds=600( comment=${VALUE})?$`,
);

const textArbitrary = fc.string({
  size: 'medium',
  unit: fc.oneof(
    fc.string({unit: 'binary', maxLength: 2}),
    fc.string({unit: 'binary-ascii', maxLength: 4}),
    fc.constantFrom('\nC9|xmit 1', '\r', ' tx_freq=7.0', '"', '\x7f', '\u2028'),
  ),
});

test('builds the command with encoded spaces', () => {
  const spot = {...createSpotFixture({comment: 'UP 2'}), awardStatus: 'New'};
  expect(buildSpotAddCommand(spot)).toBe(
    'spot add rx_freq=14.025000 callsign=K1ABC mode=CW color=#FFFFEB3B source=ShackDial spotter_callsign=W3ABC lifetime_seconds=600 comment=UP\x7f2',
  );
});

test('gives a needed band its own color', () => {
  const spot = {...createSpotFixture(), awardStatus: 'NeededBand'};
  expect(buildSpotAddCommand(spot)).toContain(' color=#FFFF9800 ');
});

test('omits the fields that a spot lacks', () => {
  const spot = {
    dxCall: 'K1ABC',
    frequencyHz: 14_025_000,
    mode: null,
    comment: null,
  };
  expect(buildSpotAddCommand(spot)).toBe(
    'spot add rx_freq=14.025000 callsign=K1ABC source=ShackDial lifetime_seconds=600',
  );
});

test('shortens a comment to 60 characters', () => {
  const spot = {...createSpotFixture(), comment: 'x'.repeat(5000)};
  expect(buildSpotAddCommand(spot)).toMatch(/ comment=x{60}$/);
});

test('no call, mode, spotter or comment adds a command or a parameter', () => {
  const fieldsArbitrary = fc.record({
    dxCall: textArbitrary,
    mode: textArbitrary,
    spotter: textArbitrary,
    comment: textArbitrary,
  });
  assertProperty(
    fc.property(fieldsArbitrary, fields => {
      expect(buildSpotAddCommand({...fields, frequencyHz: 14_025_000})).toMatch(
        COMMAND_PATTERN,
      );
    }),
    500,
  );
});
