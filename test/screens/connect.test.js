import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {SHACK_RADIO} from '../../dev/FakeRadioLink';
import {renderApp, renderConnectedApp} from '../support/app/renderApp';
import {
  advanceTime,
  fillField,
  getControl,
  getFrequencyText,
  queryControl,
  tapControls,
  triggerEvent,
} from '../support/app/userActions';

const ADDRESS_LABEL = 'IP address or host name';
const FAILING_DGRAM = {
  createSocket() {
    throw new Error('native module is missing');
  },
};

async function connectByAddress(address) {
  await tapControls('Enter IP address');
  fillField(ADDRESS_LABEL, address);
  await tapControls('Connect');
}

async function renderWithSavedRadio() {
  const app = await renderApp({isAnnouncing: false});
  await connectByAddress(SHACK_RADIO.ip);
  await app.restartApp();
  return app;
}

test('lists a discovered radio with its model, address, serial and status', async () => {
  await renderApp();

  expect(getControl(/^Connect to Shack/)).toHaveTextContent(
    /Shack.*FLEX-6600 · 192\.0\.2\.10.*0000-0000-6600-0001.*In use by another client · Desk PC/,
  );
});

test('opens Diagnostics from the empty state', async () => {
  await renderApp({isAnnouncing: false});
  expect(screen.getByText('No radios found on this network')).toBeOnTheScreen();

  await tapControls('Open Diagnostics');

  expect(screen.getByText('Local network')).toBeOnTheScreen();
});

test('offers system settings in the empty state when the permission is unknown', async () => {
  await renderApp({
    isAnnouncing: false,
    getLocalNetworkPermission: async () => 'unknown',
  });

  await tapControls('Open system settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['192.0.2.300', /not an IP address/],
  ['192.0.2.99', /Could not reach the radio/],
])(
  'keeps the typed address %s and shows the cause',
  async (address, expectedMessage) => {
    await renderApp();

    await connectByAddress(address);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue(address);
  },
);

describe('when the UDP socket cannot be created', () => {
  beforeEach(() => renderApp({dgram: FAILING_DGRAM}));

  test('explains that it cannot search', () => {
    expect(screen.getByText('Cannot search for radios')).toBeOnTheScreen();
  });

  test('connects to a typed address', async () => {
    await connectByAddress(' 192,0,2,10:4992 ');

    expect(getFrequencyText()).toBe('14.074000');
  });

  test('starts demo', async () => {
    await tapControls('Try demo');

    expect(getFrequencyText()).toBe('14.074000');
  });
});

test('connects to a saved radio while discovery is silent', async () => {
  await renderWithSavedRadio();

  await tapControls(/^Connect to Shack.*not seen on this network/);

  expect(getFrequencyText()).toBe('14.074000');
});

test('updates the address of a saved radio with the same serial', async () => {
  const {network, restartApp} = await renderWithSavedRadio();
  const movedRadio = network.addRadio({
    identity: {...SHACK_RADIO, ip: '192.0.2.77'},
  });

  await triggerEvent(movedRadio.startAnnouncing);
  movedRadio.close();
  await restartApp();

  expect(getControl(/^Connect to Shack/)).toHaveTextContent(/192\.0\.2\.77/);
});

test('removes a saved radio', async () => {
  await renderWithSavedRadio();

  await tapControls('Remove Shack');

  expect(queryControl(/^Connect to Shack/)).toBeNull();
});

test('keeps a favorite after a restart', async () => {
  const {restartApp} = await renderApp();

  await tapControls('Favorite Shack');
  await restartApp();

  expect(getControl('Favorite Shack')).toBeChecked();
});

test('Cancel closes the socket of a connection attempt', async () => {
  const {radio} = await renderApp();
  radio.setSilent(true);

  await tapControls(/^Connect to Shack/, 'Cancel');

  expect(radio.openSockets.size).toBe(0);
});

test('Disconnect closes the socket and returns to Connect', async () => {
  const {radio} = await renderConnectedApp();

  await tapControls(/^Radio, Shack/, 'Disconnect');

  expect(getControl('Try demo')).toBeOnTheScreen();
  expect(radio.openSockets.size).toBe(0);
});

test('returns to Connect with the reason after the last reconnect fails', async () => {
  const {radio, network} = await renderConnectedApp();
  network.unregisterServer(SHACK_RADIO.ip, SHACK_RADIO.port);

  await triggerEvent(radio.dropConnection, 31_100);
  await advanceTime();

  expect(screen.getByText(/^Gave up reconnecting/)).toBeOnTheScreen();
  expect(getControl('Try demo')).toBeOnTheScreen();
});

test('pages through Help and returns to Connect', async () => {
  await renderApp();

  await tapControls('Help', 'Next', 'Next', 'Next');
  expect(screen.getByText('Spots and badges')).toBeOnTheScreen();
  await tapControls('Done');

  expect(getControl('Try demo')).toBeOnTheScreen();
});
