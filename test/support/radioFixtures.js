import {createFakeRadioLink} from '../../dev/FakeRadioLink';
import {createMemoryDgram} from '../../services/demo/memoryDgram';
import {createMemoryNet} from '../../services/demo/memoryNet';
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
