import net from 'node:net';
import {createDiscovery} from '../../../services/radio/discovery';
import {createRadioSession} from '../../../services/radio/radioSession';
import {createSignalMeter} from '../../../services/radio/signalMeter';
import {planTuning} from '../../../services/radio/controls/changePlans';
import {closeAfterTest} from '../../support/radioCleanup';
import {buildAnnouncement} from '../../support/radioPackets';
import {startRadioServer} from '../../support/radioServer';
import {createLoopbackDgram, openUdpPeer} from '../../support/radioUdp';
import {waitUntil} from '../../support/waitUntil';

describe('a session on TCP and UDP', () => {
  async function connectSession() {
    const {sendPacket} = await openUdpPeer();
    const {radio, address} = closeAfterTest(
      await startRadioServer({sendPacket}),
    );
    const session = closeAfterTest(createRadioSession({}));
    const levelsDbm = [];
    const meter = createSignalMeter({
      session,
      onLevel: levelDbm => levelsDbm.push(levelDbm),
    });
    await session.connect(address, {net, dgram: createLoopbackDgram()});
    return {radio, session, meter, levelsDbm};
  }

  test('changes the band, mode and frequency', async () => {
    const {radio, session} = await connectSession();
    const {controller} = session.getConnection();
    const target = {frequencyHz: 7_010_000, mode: 'CW'};

    await controller.applyPlan(controller.getSelectedSlice().id, slice =>
      planTuning(slice, target),
    );

    const radioSlice = radio.state.slices.find(({letter}) => letter === 'A');
    expect(radioSlice).toMatchObject(target);
    expect(controller.getSelectedSlice()).toMatchObject(radioSlice);
  });

  test('shows the current state after a connection reset', async () => {
    const {radio, session} = await connectSession();
    const connections = [];
    session.onConnection(connection => connections.push(connection));

    radio.openSockets.forEach(socket => socket.resetAndDestroy());
    radio.state.slices[0].frequencyHz = 14_250_000;
    await waitUntil(() => connections.at(-1));

    expect(connections.at(-1).controller.getSelectedSlice().frequencyHz).toBe(
      14_250_000,
    );
  });

  test('receives signal levels', async () => {
    const {meter, levelsDbm} = await connectSession();

    meter.setVisible(true);
    await waitUntil(() => levelsDbm.at(-1) !== null);

    expect(levelsDbm.at(-1)).toBeGreaterThan(-125);
    expect(levelsDbm.at(-1)).toBeLessThan(-60);
  });
});

describe('discovery on UDP', () => {
  async function startDiscovery(port) {
    const dgram = createLoopbackDgram();
    const state = {};
    const discovery = createDiscovery({
      port,
      onChange: nextState => Object.assign(state, nextState),
    });
    closeAfterTest({close: discovery.stopListening});
    discovery.startListening(dgram);
    await waitUntil(() => dgram.boundPorts.length > 0 || state.hasFailed);
    return {dgram, state};
  }

  test('lists a radio among malformed datagrams', async () => {
    const {sendPacket} = await openUdpPeer();
    const {dgram, state} = await startDiscovery(0);

    sendPacket(dgram.boundPorts[0], Buffer.alloc(600, 0xff));
    sendPacket(dgram.boundPorts[0], buildAnnouncement());
    await waitUntil(() => state.radios.length > 0);

    expect(state.radios).toMatchObject([{model: 'FLEX-6400', packetCount: 1}]);
  });

  test('joins a group, which acquires the multicast lock on Android', async () => {
    const {dgram} = await startDiscovery(0);

    expect(dgram.joinedGroups).toHaveLength(1);
  });

  test('reports a port that is in use', async () => {
    const {port} = await openUdpPeer();

    const {state} = await startDiscovery(port);

    expect(state.hasFailed).toBe(true);
  });
});
