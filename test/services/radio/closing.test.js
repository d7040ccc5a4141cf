import {
  advanceTime,
  connectRadioFixture,
  createRadioFixture,
  listErrorCodes,
  turnKnob,
} from '../../support/radioFixtures';

jest.useFakeTimers();

describe('a socket that closes with a throttled tune and a ping pending', () => {
  async function closeWithPendingWork() {
    const fixture = await connectRadioFixture();
    const {radio, controls} = fixture;
    const [serverSocket] = radio.openSockets;
    radio.setSilent(true);
    await advanceTime(1000);
    turnKnob(controls, 1);
    turnKnob(controls, 1);
    const writeSpy = jest.spyOn(serverSocket.peer, 'write');
    radio.dropConnection();
    await advanceTime(5000);
    return {...fixture, writeSpy};
  }

  test('receives no further write', async () => {
    const {writeSpy} = await closeWithPendingWork();

    expect(writeSpy).not.toHaveBeenCalled();
  });

  test('reports the unanswered tune once', async () => {
    const {errors} = await closeWithPendingWork();

    expect(listErrorCodes(errors)).toEqual(['connectionClosed']);
  });

  test('leaves the last confirmed frequency in the view', async () => {
    const {getSlice} = await closeWithPendingWork();

    expect(getSlice().frequencyHz).toBe(14_074_000);
  });
});

describe('20 connections cancelled at different stages of the handshake', () => {
  async function connectAndCancel() {
    const {radio, session, transport} = createRadioFixture();
    const createConnection = jest.spyOn(transport.net, 'createConnection');
    for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
      session.connect(radio.identity, transport);
      for (let tickIndex = 0; tickIndex < attemptIndex * 2; tickIndex++) {
        await Promise.resolve();
      }
      session.close();
    }
    await advanceTime();
    return {
      session,
      sockets: createConnection.mock.results.map(({value}) => value),
    };
  }

  test('ignore late events from their sockets', async () => {
    const {session, sockets} = await connectAndCancel();
    const onEvent = jest.fn();
    session.onSession(onEvent);
    session.onView(onEvent);

    for (const socket of sockets) {
      socket.emit('data', Buffer.from('V1.4.0.0\nH1\nR1|0|\n'));
      socket.emit('error', new Error('no client found with id'));
      socket.emit('close');
    }
    await advanceTime(60_000);

    expect(onEvent).not.toHaveBeenCalled();
  });

  test('leave only the listener that absorbs a late error', async () => {
    const {sockets} = await connectAndCancel();

    expect(sockets.map(socket => socket.eventNames())).toEqual(
      Array(20).fill(['error']),
    );
  });

  test('leave no timer', async () => {
    await connectAndCancel();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test('leaves no timer when closed during a band change', async () => {
  const {radio, session, controls} = await connectRadioFixture();
  radio.setSilent(true);
  controls.selectBand('40m');
  await advanceTime();

  session.close();
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});
