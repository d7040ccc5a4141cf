import {screen} from '@testing-library/react-native';
import {performAndroidHapticsAsync, selectionAsync} from 'expo-haptics';
import {Platform} from 'react-native';
import {DEFAULT_PREFS} from '../../../utils/prefs';
import {
  dragThrough,
  turnKnob,
  turnKnobThrough,
} from '../../support/app/gestures';
import {renderConnectedApp} from '../../support/app/renderApp';
import {
  advanceTime,
  enterFrequency,
  getControl,
  getFrequencyText,
  runScreenReaderAction,
  tapControls,
  triggerEvent,
  waitForBandChange,
} from '../../support/app/userActions';

const playHaptic = Platform.select({
  android: performAndroidHapticsAsync,
  ios: selectionAsync,
});

test('a counterclockwise turn tunes down', async () => {
  const {radio} = await renderConnectedApp();

  await turnKnob(-2);

  expect(radio.receivedCommands).toEqual(['slice tune 0 14.072000']);
});

test('0.4 detent and back sends no command and no haptic pulse', async () => {
  const {radio} = await renderConnectedApp();

  await turnKnobThrough(0.4, 0);

  expect(radio.receivedCommands).toEqual([]);
  expect(playHaptic).not.toHaveBeenCalled();
});

test('a full turn counts every detent across the top of the knob', async () => {
  await renderConnectedApp();

  await turnKnobThrough(8, 16, 23, 25.5);

  expect(getFrequencyText()).toBe('14.099000');
});

test.each([
  [true, 2],
  [false, 0],
])(
  'with haptics %s, two detents give %i pulses',
  async (haptics, expectedCount) => {
    await renderConnectedApp({records: {prefs: {...DEFAULT_PREFS, haptics}}});

    await turnKnobThrough(1.1, 2.1);

    expect(playHaptic).toHaveBeenCalledTimes(expectedCount);
  },
);

test('dragging the readout to the right tunes up', async () => {
  await renderConnectedApp();

  await dragThrough('tuning-drag', [
    {x: 100, y: 20},
    {x: 162, y: 20},
  ]);

  expect(getFrequencyText()).toBe('14.078000');
});

test('a screen reader adjusts the knob by one step', async () => {
  await renderConnectedApp();

  await runScreenReaderAction('Tuning knob', 'increment');

  expect(
    screen.getByRole('adjustable', {name: 'Tuning knob'}),
  ).toHaveAccessibilityValue({text: '14.075000 megahertz'});
});

test('the slice switch makes the knob tune the other slice', async () => {
  const {radio} = await renderConnectedApp();

  await tapControls('Slice B');
  await turnKnob(1);

  expect(radio.receivedCommands).toEqual([
    'slice set 1 active=1',
    'slice tune 1 7.151000',
  ]);
});

test('follows the slice that the desktop client activates', async () => {
  const {radio} = await renderConnectedApp();

  await triggerEvent(() => radio.runDesktopCommand('slice set 1 active=1'));

  expect(getControl('Slice B')).toBeChecked();
});

test('the keypad names the range for a frequency outside it', async () => {
  const {radio} = await renderConnectedApp();

  await enterFrequency('144200');

  expect(screen.getByText(/from 0.03 to 54 MHz/)).toBeOnTheScreen();
  expect(radio.receivedCommands).toEqual([]);
});

test('a locked slice refuses the knob with a message', async () => {
  const {radio} = await renderConnectedApp();

  await tapControls('Lock tuning');
  await turnKnob(1);

  expect(screen.getByText(/slice is locked/)).toBeOnTheScreen();
  expect(radio.receivedCommands).toEqual(['slice lock 0']);
});

test('a refused tune reverts the readout', async () => {
  const {radio} = await renderConnectedApp();
  radio.rejectStep(1, 'sliceLocked');

  await turnKnob(1);

  expect(getFrequencyText()).toBe('14.074000');
  expect(screen.getByText(/slice is locked/)).toBeOnTheScreen();
});

test('"Previous frequency" returns across bands', async () => {
  await renderConnectedApp();
  await enterFrequency('7030');

  await tapControls('Previous frequency');
  await waitForBandChange();

  expect(getFrequencyText()).toBe('14.074000');
});

test('discards a turn with a message while the slice transmits', async () => {
  const {radio} = await renderConnectedApp();
  await triggerEvent(() => radio.setTransmitting(true));

  await turnKnob(1);

  expect(screen.getByText('ON AIR')).toBeOnTheScreen();
  expect(screen.getByText(/radio is transmitting/)).toBeOnTheScreen();
  expect(radio.receivedCommands).toEqual([]);
});

test('a turn while Lost says so and is not sent after the reconnect', async () => {
  const {radio} = await renderConnectedApp();
  await triggerEvent(radio.dropConnection);

  await turnKnob(1);
  expect(screen.getByText(/not connected/)).toBeOnTheScreen();
  await advanceTime(2000);

  expect(getControl('Connection: Connected')).toBeOnTheScreen();
  expect(radio.receivedCommands).not.toContainEqual(
    expect.stringContaining('slice tune'),
  );
});
