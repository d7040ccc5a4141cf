import {screen} from '@testing-library/react-native';
import {FEED_RECORDS, renderConnectedApp} from '../../support/app/renderApp';
import {
  advanceTime,
  getControl,
  getFrequencyText,
  queryControl,
  tapControls,
  triggerEvent,
} from '../../support/app/userActions';

async function renderSpot(spot) {
  const app = await renderConnectedApp({records: FEED_RECORDS});
  await app.sendSpots({dxCall: 'K1ABC', frequencyKHz: 14_025, ...spot});
  return app;
}

test('the header names the slice that a tap will tune', async () => {
  await renderSpot();

  await tapControls('Slice B', 'Spots tab');

  expect(screen.getByText('Tap to tune slice B')).toBeOnTheScreen();
});

test('a tap switches leftover XIT off with a notice', async () => {
  await renderSpot();
  await tapControls(/^XIT offset/, '+5 kHz', 'Close');

  await tapControls('Spots tab', /^K1ABC/, 'Deck tab');

  expect(
    screen.getByText('K1ABC: slice A is on 14.025000 CW. XIT switched off.'),
  ).toBeOnTheScreen();
  expect(getControl('XIT')).not.toBeChecked();
});

test('Undo restores the frequency, the mode and XIT', async () => {
  await renderSpot();
  await tapControls(/^XIT offset/, '+5 kHz', 'Close');

  await tapControls('Spots tab', /^K1ABC/, 'Undo', 'Deck tab');

  expect(getFrequencyText()).toBe('14.074000');
  expect(getControl('USB')).toBeChecked();
  expect(getControl('XIT')).toBeChecked();
});

test('the XIT sheet still offers the split after its notice is dismissed', async () => {
  await renderSpot({comment: 'QSX 14.0285'});
  await tapControls('Spots tab', /^K1ABC/, 'Dismiss', 'Deck tab');

  await tapControls(/^XIT offset/, 'Set XIT +3.5 kHz for K1ABC', 'Close');

  expect(getControl('XIT offset +3.5 kHz')).toBeOnTheScreen();
});

test('on another slice it names the transmit slice instead of offering the split', async () => {
  await renderSpot({frequencyKHz: 7025, comment: 'UP 2'});

  await tapControls('Slice B', 'Spots tab', /^K1ABC/);

  expect(screen.getByText(/slice A transmits, on 14.074000/)).toBeOnTheScreen();
  expect(queryControl(/^Set XIT/)).toBeNull();
});

test('a spot above 54 MHz is listed but not tuned', async () => {
  const {radio} = await renderSpot({frequencyKHz: 144_200});

  await tapControls('Spots tab', /^K1ABC/);

  expect(screen.getByText(/tunes only from 0.03 to 54 MHz/)).toBeOnTheScreen();
  expect(radio.receivedCommands).toEqual([]);
});

test('a tap while Lost says so and is not sent after the reconnect', async () => {
  const {radio} = await renderSpot();
  await triggerEvent(radio.dropConnection);

  await tapControls('Spots tab', /^K1ABC/);
  expect(screen.getByText(/not connected/)).toBeOnTheScreen();
  await advanceTime(2000);
  await tapControls('Deck tab');

  expect(getControl('Connection: Connected')).toBeOnTheScreen();
  expect(getFrequencyText()).toBe('14.074000');
});

test('sends needed spots to the radio only after the setting is switched on', async () => {
  const {radio, sendSpots} = await renderConnectedApp({
    statusByCall: {K1ABC: 'Worked'},
  });
  await sendSpots({dxCall: 'K1ABC'}, {dxCall: '3B9ABC'});
  await advanceTime(2000);
  expect(radio.receivedCommands).toEqual([]);

  await tapControls('Settings tab', 'Show needed spots in my desktop client');
  await advanceTime(2000);

  expect(radio.receivedCommands).toEqual([
    expect.stringMatching(/^spot add .*callsign=3B9ABC/),
  ]);
});
