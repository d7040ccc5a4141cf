import {screen} from '@testing-library/react-native';
import {holdRunButton} from '../../support/app/gestures';
import {createMacroRecords} from '../../support/app/records';
import {renderApp, renderConnectedApp} from '../../support/app/renderApp';
import {
  advanceTime,
  getControl,
  queryControl,
  runScreenReaderAction,
  setAppState,
  tapControls,
  triggerEvent,
} from '../../support/app/userActions';

const records = createMacroRecords({
  Morse: [['mode', 'CW']],
  Slow: [
    ['wait', 5000],
    ['afGain', 10],
  ],
  QRP: [['raw', 'transmit set rfpower=5']],
  Carrier: [
    ['raw', 'transmit tune 1'],
    ['wait', 5000],
    ['raw', 'transmit tune 0'],
  ],
});

async function renderMacros() {
  const app = await renderConnectedApp({records});
  await tapControls('Macros tab');
  return app;
}

async function renderKeyedRadio() {
  const app = await renderMacros();
  await tapControls('Run Carrier');
  await holdRunButton(1500);
  expect(app.radio.state.isTransmitting).toBe(true);
  return app;
}

test('a Safe macro runs at once', async () => {
  const {radio} = await renderMacros();

  await tapControls('Run Morse');

  expect(radio.receivedCommands).toEqual(['slice set 0 mode=CW']);
  expect(screen.getByText('“Morse” is done.')).toBeOnTheScreen();
});

test.each([
  ['Run', ['slice set 0 mode=CW']],
  ['Cancel', []],
])(
  'on the air a mode macro is Caution, and "%s" sends %j',
  async (answer, expectedCommands) => {
    const {radio} = await renderMacros();
    await triggerEvent(() => radio.setTransmitting(true));
    expect(getControl(/^Edit Morse, Caution/)).toBeOnTheScreen();

    await tapControls('Run Morse', answer);

    expect(radio.receivedCommands).toEqual(expectedCommands);
  },
);

test.each([
  [1400, []],
  [1500, ['transmit set rfpower=5']],
])(
  'holding a Guarded macro for %i ms sends %j',
  async (durationMs, expectedCommands) => {
    const {radio} = await renderMacros();
    await tapControls('Run QRP');

    await holdRunButton(durationMs);
    await advanceTime(2000);

    expect(radio.receivedCommands).toEqual(expectedCommands);
  },
);

describe('after a screen reader activates "Hold to run"', () => {
  let radio;

  beforeEach(async () => {
    ({radio} = await renderMacros());
    await tapControls('Run QRP');
    await runScreenReaderAction('Hold to run', 'activate');
  });

  test('the macro runs after 1500 ms', async () => {
    expect(radio.receivedCommands).toEqual([]);
    await advanceTime(1500);

    expect(radio.receivedCommands).toEqual(['transmit set rfpower=5']);
  });

  test('a second activation cancels the run', async () => {
    await runScreenReaderAction('Hold to run', 'activate');
    await advanceTime(2000);

    expect(radio.receivedCommands).toEqual([]);
  });

  test('closing the sheet cancels the run', async () => {
    await tapControls('Close');
    await advanceTime(2000);

    expect(radio.receivedCommands).toEqual([]);
  });
});

test('a dry run works without a radio and warns about a raw step', async () => {
  await renderApp({records});

  await tapControls('Settings', 'Macros tab', 'Dry run QRP');

  expect(screen.getByText('transmit set rfpower=5')).toBeOnTheScreen();
  expect(
    screen.getByText(/cannot be predicted. It can key the transmitter/),
  ).toBeOnTheScreen();
});

test('Run without a radio says that it is not connected', async () => {
  await renderApp({records});

  await tapControls('Settings', 'Macros tab', 'Run Morse');

  expect(screen.getByText(/not connected/)).toBeOnTheScreen();
});

test('the Queue shows the current step and the pending item', async () => {
  await renderMacros();

  await tapControls('Run Slow', 'Run Morse', 'Queue (2)');

  expect(screen.getByText('Step 1 of 2: Wait 5,000 ms')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('Clear removes only the finished items', async () => {
  await renderMacros();
  await tapControls('Run Morse', 'Run Slow', 'Queue (1)');
  expect(screen.getByText('Done')).toBeOnTheScreen();

  await tapControls('Clear finished items');

  expect(screen.queryByText('Done')).toBeNull();
  expect(screen.getByText('Running')).toBeOnTheScreen();
});

test('10 min in the background cancels a waiting item and reconnects', async () => {
  const {radio} = await renderMacros();
  await tapControls('Run Slow', 'Queue (1)');

  await setAppState('background');
  await advanceTime(600_000);
  await setAppState('active');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(getControl('Connection: Connected')).toBeOnTheScreen();
  expect(radio.receivedCommands).not.toContain('slice set 0 audio_level=10');
});

test.each([
  ['"Stop transmitting"', () => tapControls('Stop transmitting')],
  ['Cancel', () => tapControls('Cancel Carrier')],
  ['Disconnect', () => tapControls('Deck tab', /^Radio, Shack/, 'Disconnect')],
  ['the background', () => setAppState('background')],
  [
    '"Delete all data"',
    () => tapControls('Settings tab', 'Delete all data', 'Delete everything'),
  ],
])(
  '%s stops a transmission that a macro started',
  async (_, stopTransmission) => {
    const {radio} = await renderKeyedRadio();

    await stopTransmission();

    expect(radio.state.isTransmitting).toBe(false);
    expect(queryControl('Stop transmitting')).toBeNull();
  },
);

test('a lost connection alerts that the radio may still be transmitting', async () => {
  const {radio} = await renderKeyedRadio();

  await triggerEvent(radio.dropConnection);

  expect(screen.getByText(/may still be transmitting/)).toBeOnTheScreen();
});
