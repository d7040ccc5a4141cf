import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {turnKnob} from '../support/app/gestures';
import {createMacroRecords} from '../support/app/records';
import {
  FEED_RECORDS,
  renderApp,
  renderConnectedApp,
  renderDemo,
} from '../support/app/renderApp';
import {
  advanceTime,
  enterFrequency,
  fillField,
  getControl,
  getFrequencyText,
  tapControls,
  triggerEvent,
  waitForBandChange,
} from '../support/app/userActions';

const SPOT_LINE = 'DX de W3LK: 14025.0 K1ABC CW 1201Z';

test('1: a fresh install starts demo at 14.074000 USB with no macros', async () => {
  await renderDemo();

  expect(getFrequencyText()).toBe('14.074000');
  expect(getControl('USB')).toBeChecked();
  expect(screen.getByText('DEMO')).toBeOnTheScreen();
  await tapControls('Macros tab');
  expect(screen.getByText('No macros yet')).toBeOnTheScreen();
});

test('2: three detents at 1 kHz tune to 14.077000', async () => {
  await renderDemo();
  await tapControls(/^Step/, '1 kHz');

  await turnKnob(3);

  expect(getFrequencyText()).toBe('14.077000');
});

test('3: a detent below the lower limit flashes and keeps the value', async () => {
  await renderDemo();
  await enterFrequency('0.031');
  await tapControls(/^Step/, '10 kHz');

  await turnKnob(-1);
  await advanceTime();

  expect(
    getAnimatedStyle(screen.getByTestId('readout-flash')).opacity,
  ).toBeGreaterThan(0.5);
  expect(getFrequencyText()).toBe('0.031000');
});

test('4: a band recalls its last frequency and mode', async () => {
  await renderDemo();
  await enterFrequency('7.010');
  await tapControls('CW', '20 m');
  await waitForBandChange();
  expect(getFrequencyText()).toBe('14.074000');

  await tapControls('40 m');
  await waitForBandChange();

  expect(getFrequencyText()).toBe('7.010000');
  expect(getControl('CW')).toBeChecked();
});

test('5: a macro with a raw step refuses Safe and shows Guarded', async () => {
  await renderDemo();
  await tapControls('Macros tab', 'New macro', 'Add step', 'Raw command');
  fillField('Command', 'transmit set rfpower=5');
  await tapControls('Done');

  await tapControls('Safe');

  expect(screen.getByText(/It cannot be Safe/)).toBeOnTheScreen();
  expect(getControl('Guarded')).toBeChecked();
});

test('6: a dry run lists the commands and sends none', async () => {
  const records = createMacroRecords({
    'FT8 20m': [
      ['frequency', 14_074_000],
      ['mode', 'DIGU'],
    ],
  });
  const {radio} = await renderConnectedApp({records});
  await triggerEvent(() => radio.runDesktopCommand('slice tune 0 14.200000'));

  await tapControls('Macros tab', 'Dry run FT8 20m');

  expect(screen.getByText('Safe')).toBeOnTheScreen();
  expect(screen.getByText('slice tune 0 14.074000')).toBeOnTheScreen();
  expect(screen.getByText('slice set 0 mode=DIGU')).toBeOnTheScreen();
  await tapControls('Close', 'Deck tab');
  expect(getFrequencyText()).toBe('14.200000');
  expect(radio.receivedCommands).toEqual([]);
});

test('7: a rejected step 2 fails the item and step 3 is not sent', async () => {
  const records = createMacroRecords({
    Net: [
      ['mode', 'CW'],
      ['afGain', 30],
      ['filter', 400],
    ],
  });
  const {radio} = await renderConnectedApp({records});
  radio.rejectStep(2);

  await tapControls('Macros tab', 'Run Net', 'Queue');

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText(/^Failed at step 2 of 3/)).toBeOnTheScreen();
  expect(radio.receivedCommands).toEqual([
    'slice set 0 mode=CW',
    'slice set 0 audio_level=30',
  ]);
});

test('8: a 6 s network cut shows Lost and starts reconnecting', async () => {
  const {radio, net} = await renderConnectedApp();
  const createConnection = jest.spyOn(net, 'createConnection');

  await triggerEvent(() => radio.setSilent(true), 6000);

  expect(screen.getByText('Lost')).toBeOnTheScreen();
  expect(createConnection).toHaveBeenCalledTimes(1);
});

test('8, converse: 60 s of ping replies without status stays Connected', async () => {
  const {net} = await renderConnectedApp();
  const createConnection = jest.spyOn(net, 'createConnection');

  await advanceTime(60_000);

  expect(getControl('Connection: Connected')).toBeOnTheScreen();
  expect(createConnection).not.toHaveBeenCalled();
});

test('9: tapping a spot moves the slice to 14.025000 CW', async () => {
  const {cluster} = await renderConnectedApp({records: FEED_RECORDS});
  await triggerEvent(() => cluster.sendLine(SPOT_LINE), 300);

  await tapControls('Spots tab', /^K1ABC/, 'Deck tab');

  expect(getFrequencyText()).toBe('14.025000');
  expect(getControl('CW')).toBeChecked();
});

test('10: without a logbook the badge is Unknown and "Needed only" is disabled', async () => {
  const {cluster} = await renderConnectedApp({records: FEED_RECORDS});
  await triggerEvent(() => cluster.sendLine(SPOT_LINE), 300);

  await tapControls('Spots tab');

  expect(screen.getByText('Unknown')).toBeOnTheScreen();
  expect(getControl('Needed only')).toBeDisabled();
  expect(screen.getByText(/“Needed only” need a logbook/)).toBeOnTheScreen();
});

test('11: deleting the only phone layout is blocked with a message', async () => {
  await renderApp();

  await tapControls('Settings', /^Phone/, 'Delete layout');

  expect(
    screen.getByText(/only phone layout, so it cannot be deleted/),
  ).toBeOnTheScreen();
  await tapControls('Close');
  expect(getControl(/^Phone/)).toBeOnTheScreen();
});

test('12: a denied local network permission shows the guidance', async () => {
  await renderApp({
    isAnnouncing: false,
    getLocalNetworkPermission: async () => 'denied',
  });

  expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
  expect(getControl('Open system settings')).toBeOnTheScreen();
});
