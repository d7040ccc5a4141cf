import {screen} from '@testing-library/react-native';
import {SHACK_RADIO} from '../../../dev/FakeRadioLink';
import {createMacroRecords} from '../../support/app/records';
import {renderConnectedApp} from '../../support/app/renderApp';
import {
  fillField,
  getControl,
  moveSlider,
  queryControl,
  runScreenReaderAction,
  tapControls,
  triggerEvent,
} from '../../support/app/userActions';

async function renderNewMacro() {
  const app = await renderConnectedApp();
  await tapControls('Macros tab', 'New macro');
  return app;
}

async function renderSavedMacro() {
  const records = createMacroRecords({
    Net: [
      ['mode', 'LSB'],
      ['afGain', 40],
    ],
  });
  const app = await renderConnectedApp({records});
  await tapControls('Macros tab', /^Edit Net/);
  return app;
}

async function addTypedStep(kindLabel, fieldLabel, text) {
  await tapControls('Add step', kindLabel);
  fillField(fieldLabel, text);
  await tapControls('Done');
}

test.each([
  ['Set frequency', /^Frequency/, '7,074', '7.074000 MHz'],
  ['Set filter', /^Filter width/, '2,4k', '2.4 kHz'],
  ['Set RIT', /^Offset/, ' -50 hz', '−50 Hz'],
  ['Wait', /^Time/, '1 500', '1,500 ms'],
  ['Raw command', 'Command', ' atu  bypass\n', 'atu bypass'],
])(
  'adds a "%s" step from typed text',
  async (kindLabel, fieldLabel, text, expectedValue) => {
    await renderNewMacro();

    await addTypedStep(kindLabel, fieldLabel, text);

    expect(
      getControl(`Step 1: ${kindLabel} ${expectedValue}`),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['Set frequency', /^Frequency/, '144200', /from 0.03 to 54 MHz/],
  ['Wait', /^Time/, '60001', /0 to 60,000/],
  [
    'Raw command',
    'Command',
    'Client  Disconnect',
    /can disconnect another client/,
  ],
])(
  'refuses an invalid "%s" step and keeps the text',
  async (kindLabel, fieldLabel, text, expectedMessage) => {
    await renderNewMacro();

    await addTypedStep(kindLabel, fieldLabel, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(fieldLabel)).toHaveProp('value', text);
  },
);

test('a saved macro survives a restart', async () => {
  const {restartApp} = await renderNewMacro();
  fillField('Name', ' Quiet CW ');
  await tapControls(
    'Add step',
    'Set mode',
    'CW',
    'Done',
    'Add step',
    'Set AF gain',
  );
  await moveSlider('AF gain', 10);

  await tapControls('Done', 'Caution', 'Save');
  await restartApp();
  await tapControls('Settings', 'Macros tab');

  expect(getControl('Edit Quiet CW, Caution, 2 steps')).toBeOnTheScreen();
});

test('refuses to save without a name or a step', async () => {
  await renderNewMacro();

  await tapControls('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
});

test('builds a macro from the current settings', async () => {
  await renderConnectedApp();

  await tapControls('Macros tab', 'Save current settings as a macro');

  expect(getControl(/Set frequency 14.074000 MHz$/)).toBeOnTheScreen();
  expect(getControl(/Set filter 2.7 kHz$/)).toBeOnTheScreen();
});

test('a screen reader reorders steps', async () => {
  await renderSavedMacro();

  await runScreenReaderAction(/^Step 1/, 'moveDown');

  expect(getControl('Step 2: Set mode LSB')).toBeOnTheScreen();
});

test('deletes a step', async () => {
  await renderSavedMacro();

  await tapControls(/^Step 1/, 'Delete step', 'Save');

  expect(getControl('Edit Net, Safe, 1 step')).toBeOnTheScreen();
});

test('duplicates a macro', async () => {
  await renderSavedMacro();

  await tapControls('Duplicate');

  expect(getControl('Run Net')).toBeOnTheScreen();
  expect(getControl('Run Net copy')).toBeOnTheScreen();
});

test('deletes a macro after a confirmation', async () => {
  await renderSavedMacro();

  await tapControls('Delete macro', 'Delete');

  expect(screen.getByText('No macros yet')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await renderSavedMacro();
  fillField('Name', 'Renamed');

  await tapControls('Back', 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  await tapControls('Back', 'Discard');

  expect(getControl('Run Net')).toBeOnTheScreen();
});

test('a connection that is lost for good discards no edit', async () => {
  const {radio, network} = await renderSavedMacro();
  fillField('Name', 'Renamed');
  network.unregisterServer(SHACK_RADIO.ip, SHACK_RADIO.port);

  await triggerEvent(radio.dropConnection, 35_000);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  expect(queryControl('Discard')).toBeNull();
});
