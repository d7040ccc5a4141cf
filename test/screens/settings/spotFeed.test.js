import {screen} from '@testing-library/react-native';
import {DEFAULT_PREFS} from '../../../utils/prefs';
import {renderSettings} from '../../support/app/renderApp';
import {
  advanceTime,
  fillField,
  getControl,
  tapControls,
} from '../../support/app/userActions';

const OPTIONS = {records: {prefs: {...DEFAULT_PREFS, myCall: 'K1ABC'}}};

async function saveFeed(password = '') {
  await tapControls(/^Spot feed/);
  fillField('Cluster host', 'telnet://Cluster.Example:7300');
  fillField('Port', '23');
  fillField('Password (optional)', password);
  await tapControls('Save');
}

test('Spots leads to the feed settings, with the callsign plus -7 as the login', async () => {
  await renderSettings(OPTIONS);

  await tapControls('Spots tab', 'Set up spot feed');

  expect(screen.getByLabelText('Login callsign')).toHaveDisplayValue('K1ABC-7');
});

test('logs in at a pasted telnet address', async () => {
  const {cluster} = await renderSettings(OPTIONS);

  await saveFeed();

  expect(
    getControl('Spot feed, cluster.example:7300 as K1ABC-7, Connected'),
  ).toBeOnTheScreen();
  expect(cluster.receivedLines[0]).toBe('K1ABC-7');
});

test('stores the password only in secure storage', async () => {
  const {storage, secureStore} = await renderSettings(OPTIONS);

  await saveFeed('node-password');

  expect([...storage.values.values()].join()).not.toContain('node-password');
  expect(
    await secureStore.getItemAsync('shackdial.spotFeedPassword'),
  ).toContain('node-password');
});

test("shows the node's reason for a refused login, and Retry logs in again", async () => {
  const {cluster} = await renderSettings(OPTIONS);
  cluster.refuseLogin('Sorry K1ABC-7 is an invalid callsign');
  await saveFeed();
  await tapControls('Spots tab');
  expect(screen.getByText(/K1ABC-7 is an invalid callsign/)).toBeOnTheScreen();

  cluster.acceptLogin();
  await advanceTime(31_000);
  await tapControls('Retry');

  expect(cluster.getOpenSocketCount()).toBe(1);
});

test('three saves keep one socket, and removing the feed leaves none', async () => {
  const {cluster} = await renderSettings(OPTIONS);
  for (let saveCount = 0; saveCount < 3; saveCount++) {
    await saveFeed();
    expect(cluster.getOpenSocketCount()).toBe(1);
  }

  await tapControls(/^Spot feed/, 'Remove feed');
  await advanceTime(600_000);

  expect(cluster.getOpenSocketCount()).toBe(0);
});
