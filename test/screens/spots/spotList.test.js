import {fireEvent, screen} from '@testing-library/react-native';
import {FEED_RECORDS, renderConnectedApp} from '../../support/app/renderApp';
import {
  advanceTime,
  fillField,
  getControl,
  tapControls,
  triggerEvent,
} from '../../support/app/userActions';

const SPOTS = [
  {dxCall: 'K1ABC', frequencyKHz: 14_025},
  {dxCall: 'JA1ABC', frequencyKHz: 7012},
  {dxCall: '3B9ABC', frequencyKHz: 14_195, comment: 'loud'},
];
const STATUS_BY_CALL = {K1ABC: 'Worked', JA1ABC: 'NeededBand'};

async function renderSpots(options = {records: FEED_RECORDS}) {
  const app = await renderConnectedApp(options);
  await tapControls('Spots tab');
  await app.sendSpots(...SPOTS);
  return app;
}

function listCalls() {
  return screen
    .queryAllByText(/^\w+ABC$/)
    .map(element => element.props.children);
}

test('a row shows the call, badge, frequency, mode, entity, comment, spotter and age', async () => {
  await renderSpots({statusByCall: STATUS_BY_CALL});

  await advanceTime(70_000);

  expect(getControl(/^3B9ABC/)).toHaveTextContent(
    '3B9ABCNew14195.0USBRodrigues Island · loudW3ABC · 1 min',
  );
});

test('a connected feed without spots shows "No spots yet"', async () => {
  await renderConnectedApp({records: FEED_RECORDS});

  await tapControls('Spots tab');

  expect(screen.getByText('No spots yet')).toBeOnTheScreen();
});

test.each([
  [['All bands', '40 m', 'Done'], ['JA1ABC']],
  [['All modes', 'Phone', 'Done'], ['3B9ABC']],
  [['Needed only'], ['3B9ABC', 'JA1ABC']],
])('the filter %j leaves %j', async (controlNames, expectedCalls) => {
  await renderSpots({statusByCall: STATUS_BY_CALL});

  await tapControls(...controlNames);

  expect(listCalls()).toEqual(expectedCalls);
});

test('searches callsigns in any letter case', async () => {
  await renderSpots();

  await tapControls('Search');
  fillField('Search callsigns', ' ja1');

  expect(listCalls()).toEqual(['JA1ABC']);
});

test('hides spots that are older than the maximum age', async () => {
  await renderSpots();

  jest.setSystemTime(Date.now() + 30 * 60_000);
  await advanceTime(10_000);

  expect(listCalls()).toEqual([]);
});

test('offers a reset when the filters hide every spot', async () => {
  await renderSpots();

  await tapControls('All bands', '6 m', 'Done', 'Reset filters');

  expect(listCalls()).toHaveLength(3);
});

test('remembers the filters after a restart', async () => {
  const {restartApp} = await renderSpots();
  await tapControls('All bands', '15 min', 'Done');

  await restartApp();
  await tapControls('Settings', 'Spots tab');

  expect(getControl('Maximum age 15 min')).toBeOnTheScreen();
});

test('rows do not move under a finger', async () => {
  const {sendSpots} = await renderSpots();

  fireEvent(screen.getByLabelText('Spot list'), 'touchStart');
  await sendSpots({dxCall: 'DL1ABC'});
  expect(listCalls()[0]).toBe('3B9ABC');
  await triggerEvent(() =>
    fireEvent(screen.getByLabelText('Spot list'), 'touchEnd'),
  );

  expect(listCalls()[0]).toBe('DL1ABC');
});

test('rows do not move while the list is scrolled down', async () => {
  const {sendSpots} = await renderSpots();
  const size = {width: 358, height: 600};

  fireEvent.scroll(screen.getByLabelText('Spot list'), {
    nativeEvent: {
      contentOffset: {y: 40},
      contentSize: size,
      layoutMeasurement: size,
    },
  });
  await sendSpots({dxCall: 'DL1ABC'});

  expect(listCalls()[0]).toBe('3B9ABC');
  expect(getControl('Newer spots')).toBeOnTheScreen();
});

test('keeps the spots, with the reason and Retry, after the feed closes', async () => {
  const {cluster} = await renderSpots();

  await tapControls('Deck tab');
  await triggerEvent(cluster.dropConnection);
  await tapControls('Spots tab');

  expect(listCalls()).toHaveLength(3);
  expect(screen.getByText('Spot feed disconnected')).toBeOnTheScreen();
  expect(screen.getByText(/The node closed the connection/)).toBeOnTheScreen();
  expect(getControl(/^Retry in \d+ s$/)).toBeOnTheScreen();
});
