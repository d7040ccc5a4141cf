import net from 'node:net';
import {runDiagnostics} from '../../../services/diagnostics/diagnostics';
import {closeAfterTest} from '../../support/radioCleanup';
import {startRadioServer} from '../../support/radioServer';
import {LOOPBACK_HOST, startTcpServer} from '../../support/tcpServer';

// The sockets are real and the clock is not, so durations do not depend on load.
jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});

/** Starts a run against an announced radio, so only the probe can use timers. */
function startRun(port) {
  const target = {ip: LOOPBACK_HOST, port};
  let reportConnect;
  const connected = new Promise(resolve => {
    reportConnect = resolve;
  });
  const report = runDiagnostics({
    net: {
      createConnection: (...args) =>
        net.createConnection(...args).once('connect', reportConnect),
    },
    target,
    getDiscovery: () => ({radios: [{...target, clientIps: []}]}),
    signal: new AbortController().signal,
  });
  const statuses = report.then(
    ({resultsById: {tcpConnect, handshake, roundTrip}}) =>
      [tcpConnect, handshake, roundTrip].map(({status}) => status),
  );
  return {connected, statuses};
}

test('passes TCP, handshake and round trip for a healthy radio', async () => {
  const {address} = closeAfterTest(await startRadioServer());

  expect(await startRun(address.port).statuses).toEqual([
    'Pass',
    'Pass',
    'Pass',
  ]);
});

test('fails TCP for a refused port', async () => {
  const server = await startTcpServer(() => {});
  await server.close();

  expect(await startRun(server.port).statuses).toEqual([
    'Fail',
    'Warn',
    'Warn',
  ]);
});

test.each([
  ['a silent port', () => {}],
  [
    'a server with another greeting',
    socket => socket.write('SSH-2.0-Test\r\n'),
  ],
  [
    'a server that closes',
    socket => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'),
  ],
])('fails the handshake within 6 s for %s', async (_, handleSocket) => {
  const server = closeAfterTest(await startTcpServer(handleSocket));
  const {connected, statuses} = startRun(server.port);
  await connected;

  await jest.advanceTimersByTimeAsync(6000);

  expect(await statuses).toEqual(['Pass', 'Fail', 'Warn']);
});
