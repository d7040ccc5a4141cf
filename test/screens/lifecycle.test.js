import NetInfo from '@react-native-community/netinfo';
import {screen} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';
import {DEFAULT_PREFS} from '../../utils/prefs';
import {FEED_RECORDS, renderConnectedApp} from '../support/app/renderApp';
import {
  getControl,
  getFrequencyText,
  setAppState,
  setNetworkState,
} from '../support/app/userActions';

test('the background closes the radio and discovery sockets, but not the feed', async () => {
  const {radio, dgram, cluster} = await renderConnectedApp({
    records: FEED_RECORDS,
  });

  await setAppState('background');

  expect(radio.openSockets.size).toBe(0);
  expect(dgram.countOpenSockets()).toBe(0);
  expect(cluster.getOpenSocketCount()).toBe(1);
});

test('the inactive state of iOS keeps the radio connected', async () => {
  const {radio} = await renderConnectedApp();

  await setAppState('inactive');

  expect(radio.openSockets.size).toBe(1);
});

test('the foreground reconnects and shows what changed meanwhile', async () => {
  const {radio} = await renderConnectedApp();
  await setAppState('background');
  radio.runDesktopCommand('slice tune 0 14.250000');

  await setAppState('active');

  expect(getControl('Connection: Connected')).toBeOnTheScreen();
  expect(getFrequencyText()).toBe('14.250000');
});

test('the chip shows a lost network at once', async () => {
  await renderConnectedApp();

  await setNetworkState({type: 'none', isConnected: false});

  expect(screen.getByText('Lost · no network')).toBeOnTheScreen();
});

test('disables the reachability probe of NetInfo', async () => {
  await renderConnectedApp();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([true, false])(
  'holds the wake lock when keepScreenOn is %s',
  async keepScreenOn => {
    await renderConnectedApp({
      records: {prefs: {...DEFAULT_PREFS, keepScreenOn}},
    });

    expect(useKeepAwake.mock.calls.length > 0).toBe(keepScreenOn);
  },
);
