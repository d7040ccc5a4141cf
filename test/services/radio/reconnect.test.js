import {
  advanceTime,
  connectRadioFixture,
  createRadioFixture,
  listErrorCodes,
  turnKnob,
} from '../../support/radioFixtures';

jest.useFakeTimers();

function refuseConnections(radio, onAttempt) {
  const spy = jest.spyOn(radio, 'acceptSocket').mockImplementation(() => {
    onAttempt?.();
    throw new Error('connection refused');
  });
  radio.dropConnection();
  return spy;
}

describe('liveness', () => {
  test('stays Connected through 60 s of ping replies without status', async () => {
    const {session, connection} = await connectRadioFixture();
    const onEvent = jest.fn();
    session.onSession(onEvent);
    connection.onStatus(onEvent);

    await advanceTime(60_000);

    expect(onEvent).not.toHaveBeenCalled();
    expect(session.getLastLineAtMs()).toBe(Date.now());
  });

  test('reports one round trip per second', async () => {
    const {session} = await connectRadioFixture();
    const onRoundTrip = jest.fn();
    session.onRoundTrip(onRoundTrip);

    await advanceTime(10_000);

    expect(onRoundTrip).toHaveBeenCalledTimes(10);
  });

  test.each([
    [4999, 'Connected'],
    [5000, 'Lost'],
  ])(
    'after %i ms of silence the session is %s',
    async (silenceMs, expectedState) => {
      const {radio, session} = await connectRadioFixture();

      radio.setSilent(true);
      await advanceTime(silenceMs);

      expect(session.getSession().state).toBe(expectedState);
    },
  );

  test('restarts the timeout on a line that is not a reply', async () => {
    const {radio, session} = await connectRadioFixture();
    radio.setSilent(true);
    await advanceTime(4000);

    radio.sendStatus('radio slices=2');
    await advanceTime(4999);

    expect(session.getSession().state).toBe('Connected');
  });

  test('is Lost at once when the device loses its network', async () => {
    const {session} = await connectRadioFixture();

    session.reportNetworkLoss();

    expect(session.getSession()).toMatchObject({
      state: 'Lost',
      errorMessage: 'This device lost its network connection.',
    });
  });
});

describe('reconnecting', () => {
  test('waits 1, 2, 4, 8 and 16 s, then stops', async () => {
    const {radio, session} = await connectRadioFixture();
    const lostAtMs = Date.now();
    const attemptTimesMs = [];

    refuseConnections(radio, () => attemptTimesMs.push(Date.now() - lostAtMs));
    await advanceTime(120_000);

    expect(attemptTimesMs).toEqual([1000, 3000, 7000, 15_000, 31_000]);
    expect(session.getSession().state).toBe('Disconnected');
  });

  test('restarts the schedule after a success', async () => {
    const {radio, session} = await connectRadioFixture();
    radio.dropConnection();
    await advanceTime(1000);

    radio.dropConnection();
    await advanceTime(1000);

    expect(session.getSession().state).toBe('Connected');
  });

  test('sends the handshake and replays no command', async () => {
    const {radio, controls, handshakeCommands} = await connectRadioFixture();
    radio.setSilent(true);
    turnKnob(controls, 1);
    turnKnob(controls, 1);
    controls.tuneTo({frequencyHz: 14_025_000, mode: 'CW'});
    controls.selectBand('40m');
    await advanceTime();
    radio.takeCommands();

    radio.dropConnection();
    radio.setSilent(false);
    await advanceTime(10_000);

    expect(radio.takeCommands()).toEqual(handshakeCommands);
  });

  test('refuses a control at once while Lost', async () => {
    const {session, controls, errors} = await connectRadioFixture();
    session.reportNetworkLoss();

    turnKnob(controls, 1);
    controls.selectBand('40m');

    expect(listErrorCodes(errors)).toEqual(['notConnected', 'notConnected']);
  });

  test('uses the address that discovery reports for the same serial', async () => {
    const {radio, session, transport} = await connectRadioFixture();
    const createConnection = jest.spyOn(transport.net, 'createConnection');

    session.updateAddress({...radio.identity, ip: '192.0.2.77'});
    session.updateAddress({serial: 'other', ip: '192.0.2.88', port: 4992});
    radio.dropConnection();
    await advanceTime(1000);

    expect(createConnection.mock.calls[0][0].host).toBe('192.0.2.77');
  });

  test('does not accept another radio at the same address', async () => {
    const identity = {serial: '1', ip: '192.0.2.10', port: 4992};
    const {radio, session} = await connectRadioFixture({identity});

    identity.serial = '2';
    radio.dropConnection();
    await advanceTime(31_000);

    expect(session.getSession().errorMessage).toMatch('A different radio');
  });

  test('accepts a radio that had not reported its serial before', async () => {
    const {radio, session, transport} = createRadioFixture();
    radio.rejectStep(2);
    await session.connect({ip: '192.0.2.10', port: 4992}, transport);

    radio.dropConnection();
    await advanceTime(1000);

    expect(session.getSession().state).toBe('Connected');
  });

  test('keeps no slice of a radio that was off for 60 s', async () => {
    const {radio, session, transport, controls, getView} =
      await connectRadioFixture();
    const refusal = refuseConnections(radio);
    turnKnob(controls, 1);
    await advanceTime(60_000);
    radio.state.slices.pop();
    refusal.mockRestore();

    await session.connect(radio.identity, transport);

    expect(getView().slices).toMatchObject([{frequencyHz: 14_074_000}]);
  });
});

describe('in the background', () => {
  test('closes the socket and does not reconnect', async () => {
    const {radio, session} = await connectRadioFixture();

    session.suspendConnection();
    await advanceTime(600_000);

    expect(radio.openSockets.size).toBe(0);
    expect(radio.takeCommands()).toEqual([]);
  });

  test('reconnects once on return', async () => {
    const {radio, session, handshakeCommands} = await connectRadioFixture();
    session.suspendConnection();

    session.resumeConnection();
    session.resumeConnection();
    await advanceTime();

    expect(radio.takeCommands()).toEqual(handshakeCommands);
  });

  test('does not reconnect a session that was closed meanwhile', async () => {
    const {radio, session} = await connectRadioFixture();
    session.suspendConnection();

    session.close();
    session.resumeConnection();
    await advanceTime();

    expect(radio.openSockets.size).toBe(0);
  });
});
