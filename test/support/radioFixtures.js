import {createFakeRadioLink} from '../../dev/FakeRadioLink';
import {createMemoryDgram} from '../../services/demo/memoryDgram';
import {createMemoryNet} from '../../services/demo/memoryNet';
import {
  createSimulatedSlice,
  createSimulatedState,
} from '../../services/demo/radio/simulatedState';
import {createDeckControls} from '../../services/radio/controls/deckControls';
import {createRadioSession} from '../../services/radio/radioSession';
import {closeAfterTest} from './radioCleanup';

/** Advances the fake timers; 0 ms delivers the bytes that are in transit. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * Returns a disconnected session and an in-memory FakeRadioLink, both closed
 * after the test. `radioOptions` are those of createFakeRadioLink. `errors`
 * and `leftSlices` collect the callbacks of `controls`.
 */
export function createRadioFixture({
  confirmBandChange = async () => true,
  ...radioOptions
} = {}) {
  const dgram = createMemoryDgram();
  const radio = closeAfterTest(
    createFakeRadioLink({sendPacket: dgram.deliverPacket, ...radioOptions}),
  );
  const transport = {
    net: createMemoryNet(socket => radio.acceptSocket(socket)),
    dgram,
  };
  const session = closeAfterTest(createRadioSession({confirmBandChange}));
  const errors = [];
  const leftSlices = [];
  const controls = createDeckControls({
    session,
    onError: error => errors.push(error),
    onLeaveFrequency: slice => leftSlices.push(slice),
  });
  let lastView = null;
  session.onView(view => {
    lastView = view;
  });

  return {
    radio,
    transport,
    session,
    controls,
    errors,
    leftSlices,
    getView: () => lastView,
    getSlice: () => lastView.selectedSlice,
  };
}

/**
 * Like createRadioFixture, after the handshake, whose commands are moved to
 * `handshakeCommands`. Requires fake timers.
 */
export async function connectRadioFixture(options) {
  const fixture = createRadioFixture(options);
  const {radio, session, transport} = fixture;
  session.connect(radio.identity, transport);
  await advanceTime();
  return {
    ...fixture,
    connection: session.getConnection(),
    handshakeCommands: radio.takeCommands(),
  };
}

export const SECOND_STATION = {
  handle: 0x2222,
  clientId: 'CLIENT-2',
  name: 'Console',
};

/** Returns a simulator state in which SECOND_STATION's slice A has index 2. */
export function createTwoStationState() {
  const state = createSimulatedState('Desk PC');
  state.stations.push(SECOND_STATION);
  state.slices.push(
    createSimulatedSlice({
      index: 2,
      stationHandle: SECOND_STATION.handle,
      panadapterId: 0x40000002,
      frequencyHz: 21_074_000,
    }),
  );
  return state;
}

/** Performs one complete tuning gesture and returns its outcome. */
export function turnKnob(controls, detentCount, stepHz = 100) {
  const gesture = controls.beginTuning();
  const outcome = gesture?.applyDetents(detentCount, stepHz);
  gesture?.endGesture();
  return outcome;
}

export function listErrorCodes(errors) {
  return errors.map(({code}) => code);
}

/** Returns an array that collects each change of the selected slice's `property`. */
export function recordSliceValues(session, property) {
  const values = [];
  session.onView(({selectedSlice}) => {
    const value = selectedSlice?.[property] ?? null;
    if (value !== values.at(-1)) {
      values.push(value);
    }
  });
  return values;
}

/** Sends a status that carries the handle of the radio's first client. */
export function sendEcho(radio, body) {
  radio.openSockets.forEach(socket => socket.write(`S5D000001|${body}\n`));
}
