import {createSimulatedState} from '../../../services/demo/radio/simulatedState';
import {
  advanceTime,
  connectRadioFixture,
  createRadioFixture,
  createTwoStationState,
  listErrorCodes,
  SECOND_STATION,
  turnKnob,
} from '../../support/radioFixtures';

jest.useFakeTimers();

const FIRST_CLIENT_ID = '5D1A7C0E-0000-4000-8000-00000000D1A1';
const FIRST_STATION_DISCONNECTED = 'client 0x1A2B3C4D disconnected forced=0';

async function addStation(radio, clientId) {
  radio.sendStatus(
    `client 0x00003333 connected local_ptt=1 client_id=${clientId} program=Desktop station=Attic\x7fPC`,
  );
  radio.sendStatus(
    'slice 3 in_use=1 RF_frequency=3.573000 client_handle=0x00003333 index_letter=A mode=DIGU active=1',
  );
  await advanceTime();
}

async function followSecondStation() {
  const fixture = await connectRadioFixture({state: createTwoStationState()});
  fixture.session.chooseStation(SECOND_STATION.clientId);
  await advanceTime();
  fixture.radio.takeCommands();
  return fixture;
}

describe('with two stations', () => {
  test('follows neither until the user chooses', async () => {
    const {getView} = await connectRadioFixture({
      state: createTwoStationState(),
    });

    expect(getView()).toMatchObject({
      stations: {length: 2},
      station: null,
      slices: [],
    });
  });

  test('binds only to the remembered station', async () => {
    const {radio, session, transport} = createRadioFixture({
      state: createTwoStationState(),
    });

    await session.connect(
      {...radio.identity, stationClientId: 'CLIENT-2'},
      transport,
    );

    expect(
      radio.takeCommands().filter(command => command.includes('bind')),
    ).toEqual(['client bind client_id=CLIENT-2']);
  });

  test('shows only the slices of the chosen station, by their letter', async () => {
    const {getView} = await followSecondStation();

    expect(getView().slices).toMatchObject([{letter: 'A', index: 2}]);
  });

  test('addresses the slice by its index', async () => {
    const {radio, controls} = await followSecondStation();

    turnKnob(controls, 1);
    await advanceTime();

    expect(radio.takeCommands()).toEqual(['slice tune 2 21.074100']);
  });

  test('does not follow the other station when the chosen one leaves', async () => {
    const {radio, getView} = await followSecondStation();

    radio.sendStatus('client 0x00002222 disconnected forced=0');
    await advanceTime();

    expect(getView()).toMatchObject({stations: {length: 1}, station: null});
  });

  test('does not follow the other station after a reconnect', async () => {
    const {radio, getView} = await followSecondStation();

    radio.state.stations.pop();
    radio.dropConnection();
    await advanceTime(1000);

    expect(getView()).toMatchObject({stations: {length: 1}, station: null});
  });
});

describe('with one station', () => {
  test('stays on it when another one joins', async () => {
    const {radio, getView} = await connectRadioFixture();

    await addStation(radio, 'CLIENT-3');

    expect(getView().station.name).toBe('Desk PC');
  });

  test('refuses the controls after it disconnects', async () => {
    const {radio, controls, errors} = await connectRadioFixture();
    radio.sendStatus(FIRST_STATION_DISCONNECTED);
    await advanceTime();

    turnKnob(controls, 1);
    await controls.setControl('isMuted', true);

    expect(listErrorCodes(errors)).toEqual(['noSlice', 'noSlice']);
    expect(radio.takeCommands()).toEqual([]);
  });

  test.each([
    ['after', [FIRST_STATION_DISCONNECTED]],
    ['before', []],
  ])(
    'follows its new handle %s the old one is removed',
    async (_, statuses) => {
      const {radio, controls} = await connectRadioFixture();
      statuses.forEach(body => radio.sendStatus(body));

      await addStation(radio, FIRST_CLIENT_ID);
      await controls.setControl('isMuted', true);

      expect(radio.takeCommands()).toEqual([
        `client bind client_id=${FIRST_CLIENT_ID}`,
        'slice set 3 audio_mute=1',
      ]);
    },
  );
});

test('follows the first station that joins a radio without one', async () => {
  const state = {...createSimulatedState(''), stations: [], slices: []};
  const {radio, getView} = await connectRadioFixture({state});

  await addStation(radio, 'CLIENT-3');

  expect(getView()).toMatchObject({
    station: {name: 'Attic PC'},
    selectedSlice: {frequencyHz: 3_573_000},
  });
});
