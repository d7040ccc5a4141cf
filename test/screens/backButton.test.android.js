import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {renderConnectedApp, renderSettings} from '../support/app/renderApp';
import {
  fillField,
  getControl,
  tapControls,
  triggerEvent,
} from '../support/app/userActions';

function pressBack() {
  return triggerEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back closes the open sheet and stays on the screen', async () => {
  await renderSettings();
  await tapControls(/^About/);

  await pressBack();

  expect(screen.queryByText('Privacy')).toBeNull();
  expect(getControl('Delete all data')).toBeOnTheScreen();
});

test('Back asks before it closes a sheet with typed text', async () => {
  await renderSettings();
  await tapControls(/^My callsign/);
  fillField('Callsign', 'K1A');

  await pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back leaves edit mode and stays on the Deck', async () => {
  await renderConnectedApp();
  await tapControls('Edit layout');

  await pressBack();

  expect(getControl('USB')).toBeOnTheScreen();
});
