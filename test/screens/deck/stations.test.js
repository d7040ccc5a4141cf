import {screen} from '@testing-library/react-native';
import {createSimulatedState} from '../../../services/demo/radio/simulatedState';
import {formatStationStatus} from '../../../services/demo/radio/statusText';
import {formatHexId} from '../../../services/radio/protocol/sliceFields';
import {renderConnectedApp} from '../../support/app/renderApp';
import {
  advanceTime,
  getFrequencyText,
  tapControls,
  triggerEvent,
} from '../../support/app/userActions';
import {
  createTwoStationState,
  SECOND_STATION,
} from '../../support/radioFixtures';

test('asks for the desktop client and recovers when it returns', async () => {
  const {radio} = await renderConnectedApp();
  const [station] = radio.state.stations;

  await triggerEvent(() =>
    radio.sendStatus(
      `client ${formatHexId(station.handle)} disconnected forced=0`,
    ),
  );
  expect(
    screen.getByText('Open your desktop client or console'),
  ).toBeOnTheScreen();
  await triggerEvent(() => radio.sendStatus(formatStationStatus(station)));

  expect(getFrequencyText()).toBe('14.074000');
});

test('remembers the choice between two stations after a restart', async () => {
  const {restartApp} = await renderConnectedApp({
    radioOptions: {state: createTwoStationState()},
  });
  expect(screen.getByText('Which station is yours?')).toBeOnTheScreen();

  await tapControls(SECOND_STATION.name);
  await restartApp();
  await advanceTime(1000);
  await tapControls(/^Connect to Shack/);

  expect(getFrequencyText()).toBe('21.074000');
});

test.each([
  ['Change band', ['display pan set 0x40000000 band=15']],
  ['Cancel', []],
])(
  'answering "%s" for a shared transmit slice sends %j',
  async (answer, expectedCommands) => {
    const state = createSimulatedState('Desk PC');
    state.slices[1].panadapterId = state.slices[0].panadapterId;
    const {radio} = await renderConnectedApp({radioOptions: {state}});
    await tapControls('Slice B');
    radio.takeCommands();

    await tapControls('15 m', answer);

    expect(radio.receivedCommands).toEqual(expectedCommands);
  },
);
