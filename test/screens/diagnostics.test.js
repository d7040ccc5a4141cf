import {screen} from '@testing-library/react-native';
import {setStringAsync} from 'expo-clipboard';
import {SHACK_RADIO} from '../../dev/FakeRadioLink';
import {TEST_API_KEY} from '../../dev/testLogins';
import {
  renderApp,
  renderConnectedApp,
  renderDemo,
} from '../support/app/renderApp';
import {advanceTime, fillField, tapControls} from '../support/app/userActions';

const CHECK_DURATION_MS = 6000;

function getStatus(checkLabel) {
  return screen
    .getByLabelText(new RegExp(`^${checkLabel}: `))
    .props['aria-label'].match(/: (\w+)/)[1];
}

function listLocalStatuses() {
  return ['Discovery packets', 'TCP connect', 'Handshake', 'Round trip'].map(
    getStatus,
  );
}

test('the health chip opens checks that pass against the demo simulator', async () => {
  await renderDemo();

  await tapControls('Connection: Connected');
  await advanceTime(CHECK_DURATION_MS);

  expect(listLocalStatuses()).toEqual(['Pass', 'Pass', 'Pass', 'Pass']);
  expect(screen.getByText(/^Last minute/)).toBeOnTheScreen();
});

test('with no radio, discovery fails and nothing passes', async () => {
  await renderApp({isAnnouncing: false});

  await tapControls('Open Diagnostics');
  await advanceTime(CHECK_DURATION_MS);

  expect(getStatus('Discovery packets')).toBe('Fail');
  expect(screen.queryByText('Pass')).toBeNull();
});

test('a typed address without discovery gives Warn for discovery and Pass for TCP', async () => {
  await renderApp({isAnnouncing: false});

  await tapControls('Open Diagnostics', 'Test an IP address');
  fillField('IP address or host name', SHACK_RADIO.ip);
  await tapControls('Run checks');
  await advanceTime(CHECK_DURATION_MS);

  expect(listLocalStatuses()).toEqual(['Warn', 'Pass', 'Pass', 'Pass']);
});

test('"Run again" performs the checks again', async () => {
  const {network} = await renderConnectedApp();
  await tapControls('Diagnostics tab');
  expect(getStatus('TCP connect')).toBe('Pass');
  network.unregisterServer(SHACK_RADIO.ip, SHACK_RADIO.port);

  await tapControls('Run again');

  expect(getStatus('TCP connect')).toBe('Fail');
});

test('"Copy report" copies the results without the serial or the API key', async () => {
  await renderConnectedApp({statusByCall: {}});

  await tapControls('Diagnostics tab', 'Copy report');

  const [report] = setStringAsync.mock.lastCall;
  expect(report).toContain('[Pass] TCP connect');
  expect(report).not.toContain(SHACK_RADIO.serial);
  expect(report).not.toContain(TEST_API_KEY);
});
