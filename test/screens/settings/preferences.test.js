import {screen} from '@testing-library/react-native';
import {turnKnob} from '../../support/app/gestures';
import {renderConnectedApp, renderSettings} from '../../support/app/renderApp';
import {
  fillField,
  getControl,
  getFrequencyText,
  moveSlider,
  tapControls,
} from '../../support/app/userActions';

test.each([
  [/^My callsign/, 'Callsign', 'hello', 'Save', /not a callsign/],
  [/^Tuning steps/, 'New step', '1 khz', 'Add step', /already in the list/],
  [/^Tuning steps/, 'New step', '100001', 'Add step', /1 Hz to 100 kHz/],
  [/^Phone/, 'Name', '  ', 'Save', /Enter a name/],
])(
  '%s refuses %s %j and keeps the text',
  async (rowName, fieldLabel, text, submitName, expectedMessage) => {
    await renderSettings();

    await tapControls(rowName);
    fillField(fieldLabel, text);
    await tapControls(submitName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(fieldLabel)).toHaveProp('value', text);
  },
);

test('preferences survive a restart', async () => {
  const {restartApp} = await renderSettings();
  await tapControls('Haptics', /^My callsign/);
  fillField('Callsign', ' k1abc ');
  await tapControls('Save');

  await restartApp();
  await tapControls('Settings');

  expect(getControl('My callsign, K1ABC')).toBeOnTheScreen();
  expect(getControl('Haptics')).not.toBeChecked();
});

test('closing a sheet with typed text asks first', async () => {
  await renderSettings();
  await tapControls(/^My callsign/);
  fillField('Callsign', 'K1A');

  await tapControls('Close', 'Keep editing');

  expect(screen.getByLabelText('Callsign')).toHaveDisplayValue('K1A');
});

test('an added step can become the default of the Deck', async () => {
  await renderConnectedApp();
  await tapControls('Settings tab', /^Tuning steps/);

  fillField('New step', '2,5 kHz');
  await tapControls('Add step', '2.5 kHz', 'Close', 'Deck tab');

  expect(getControl('Step 2.5 kHz')).toBeOnTheScreen();
});

test('the Deck returns to the default when its step is removed', async () => {
  await renderConnectedApp();
  await tapControls(/^Step/, '10 Hz');

  await tapControls(
    'Settings tab',
    /^Tuning steps/,
    'Remove 10 Hz',
    'Close',
    'Deck tab',
  );

  expect(getControl('Step 1 kHz')).toBeOnTheScreen();
});

test('refuses to remove the default step', async () => {
  await renderSettings();

  await tapControls(/^Tuning steps/, 'Remove 1 kHz');

  expect(screen.getByText(/This is the default step/)).toBeOnTheScreen();
});

test('doubling the sensitivity doubles the steps of a turn', async () => {
  await renderConnectedApp();
  await tapControls('Settings tab');

  await moveSlider('Knob sensitivity', 36);
  expect(screen.getByText('48 steps per turn')).toBeOnTheScreen();
  await tapControls('Deck tab');
  await turnKnob(2);

  expect(getFrequencyText()).toBe('14.078000');
});

test('a new layout can be set active for its device class only', async () => {
  await renderSettings();
  await tapControls('New layout');
  fillField('Name', 'Contest');

  await tapControls('Create', /^Contest/, 'Set active');

  expect(screen.getAllByLabelText(/Active$/)).toEqual([
    getControl(/^Contest/),
    getControl(/^Tablet/),
  ]);
});

test('renames a layout', async () => {
  await renderSettings();
  await tapControls(/^Phone/);

  fillField('Name', 'Pocket');
  await tapControls('Save');

  expect(getControl(/^Pocket/)).toBeOnTheScreen();
});

test('deleting the active layout activates another', async () => {
  await renderSettings();

  await tapControls(
    /^Phone/,
    'Duplicate',
    /^Phone,/,
    'Delete layout',
    'Delete',
  );

  expect(getControl(/^Phone copy.*Active$/)).toBeOnTheScreen();
});
