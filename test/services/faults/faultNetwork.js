import {createFakeSpotFeed} from '../../../dev/FakeSpotFeed';
import {PAGE_SIZE} from '../../../services/logbook/wavelogClient';
import {createFakeLogbook} from '../../FakeLogbook';
import {createParkQsos} from '../../support/awardFixtures';
import {LINK} from '../../support/logbookFixture';
import {startLogbookServer} from '../../support/logbookServer';
import {startRadioServer} from '../../support/radioServer';
import {startTcpServer} from '../../support/tcpServer';
import {createCommandAudit} from './commandAudit';
import {startFaultProxy} from './faultProxy';
import {createRandomSource} from './randomSource';
import {startSocketMonitor} from './socketMonitor';

const TICK_MS = 25;

/**
 * Starts a radio, a cluster node and a logbook on loopback, each behind a fault
 * proxy. Requires fake timers. The clock advances only while the sockets are
 * idle, so the speed of the machine cannot cause a timeout.
 */
export async function startFaultNetwork(seed) {
  const socketMonitor = startSocketMonitor();
  const commandAudit = createCommandAudit();
  const cluster = createFakeSpotFeed();
  const wavelog = createFakeLogbook({
    apiKey: LINK.apiKey,
    qsos: createParkQsos(PAGE_SIZE + 1),
  });
  const radioServer = await startRadioServer();
  const clusterServer = await startTcpServer(cluster.acceptSocket);
  const logbookServer = await startLogbookServer(wavelog);
  const startProxy = ({port}, onSocket) =>
    startFaultProxy(port, createRandomSource(seed), onSocket);
  const radioProxy = await startProxy(
    radioServer.address,
    commandAudit.observeSocket,
  );
  const clusterProxy = await startProxy(clusterServer);
  const logbookProxy = await startProxy(logbookServer);
  const proxies = [radioProxy, clusterProxy, logbookProxy];

  async function deliverDueBytes() {
    do {
      await socketMonitor.waitUntilIdle();
    } while (proxies.some(proxy => proxy.forwardDueBytes()));
  }

  async function advanceTime(durationMs) {
    await deliverDueBytes();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      jest.advanceTimersByTime(TICK_MS);
      await deliverDueBytes();
    }
  }

  async function close() {
    socketMonitor.close();
    const servers = [...proxies, radioServer, clusterServer, logbookServer];
    await Promise.all(servers.map(server => server.close()));
  }

  return {
    radio: radioServer.radio,
    cluster,
    wavelog,
    commandAudit,
    ports: {
      radio: radioProxy.port,
      cluster: clusterProxy.port,
      logbook: logbookProxy.port,
    },
    setFault: fault => proxies.forEach(proxy => proxy.setFault(fault)),
    countSockets: socketMonitor.countSockets,
    advanceTime,
    close,
  };
}
