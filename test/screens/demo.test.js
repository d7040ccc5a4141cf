import {screen} from '@testing-library/react-native';
import {turnKnob} from '../support/app/gestures';
import {renderApp, renderDemo, TABLET_SIZE} from '../support/app/renderApp';
import {
  advanceTime,
  getControl,
  queryControl,
  tapControls,
} from '../support/app/userActions';

const LINKED_OPTIONS = {statusByCall: {'3B9ABC': 'Worked'}};

test('opens no socket and makes no request', async () => {
  const {net, dgram, cluster, logbook} = await renderApp({
    ...LINKED_OPTIONS,
    size: TABLET_SIZE,
  });
  const createConnection = jest.spyOn(net, 'createConnection');
  const createSocket = jest.spyOn(dgram, 'createSocket');
  const requestCount = logbook.requests.length;

  await tapControls('Try demo');
  await turnKnob(1);
  await tapControls('Diagnostics tab');
  await advanceTime(125_000);

  expect(createConnection).not.toHaveBeenCalled();
  expect(createSocket).not.toHaveBeenCalled();
  expect(logbook.requests).toHaveLength(requestCount);
  expect(cluster.getOpenSocketCount() + dgram.countOpenSockets()).toBe(0);
});

test.each([
  [['Spots tab']],
  [['Spots tab', 'Awards']],
  [['Macros tab', 'Queue']],
  [['Macros tab', 'New macro']],
  [['Diagnostics tab']],
  [['Settings tab', 'Help']],
  [['Enter a frequency']],
])('shows the DEMO banner after tapping %j', async controlNames => {
  await renderDemo();

  await tapControls(...controlNames);

  expect(screen.getByText('DEMO')).toBeOnTheScreen();
});

test('ignores the stored award index until the sample log is loaded', async () => {
  await renderDemo(LINKED_OPTIONS);
  await advanceTime(300);
  await tapControls('Spots tab');
  expect(getControl(/^3B9ABC, Unknown/)).toBeOnTheScreen();

  await tapControls('Load sample log');

  expect(getControl(/^3B9ABC, New/)).toBeOnTheScreen();
});

test('never saves the demo radio', async () => {
  await renderDemo();
  await advanceTime(2000);

  await tapControls(/^Radio, Demo/, 'Leave demo');

  expect(getControl('Try demo')).toBeOnTheScreen();
  expect(queryControl(/^Connect to Demo/)).toBeNull();
});

test('keeps no demo spot that could tune a real radio', async () => {
  await renderDemo();
  await advanceTime(300);

  await tapControls(/^Radio, Demo/, 'Leave demo', 'Settings', 'Spots tab');

  expect(screen.getByText('No spot feed set up')).toBeOnTheScreen();
});
