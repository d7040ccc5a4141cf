import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {performance} from 'node:perf_hooks';
import {setImmediate as waitForNextTask} from 'node:timers/promises';

const IDLE_TIMEOUT_MS = 30_000;

function sumProperty(sockets, name) {
  return [...sockets].reduce((sum, socket) => sum + socket[name], 0);
}

/** Observes both ends of every TCP connection that this process opens. */
export function startSocketMonitor() {
  const [client, server] = ['client', 'server'].map(side => {
    const sockets = new Set();
    function addSocket({socket}) {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    }
    subscribe(`net.${side}.socket`, addSocket);
    return {sockets, close: () => unsubscribe(`net.${side}.socket`, addSocket)};
  });
  const listSockets = () => [...client.sockets, ...server.sockets];

  function isNetworkIdle() {
    const sockets = listSockets();
    return (
      client.sockets.size === server.sockets.size &&
      sockets.every(socket => socket.readyState === 'open') &&
      sumProperty(sockets, 'bytesWritten') === sumProperty(sockets, 'bytesRead')
    );
  }

  /** Resolves when no connect, close or byte is in the operating system. */
  async function waitUntilIdle() {
    const deadlineMs = performance.now() + IDLE_TIMEOUT_MS;
    do {
      await waitForNextTask();
      if (performance.now() > deadlineMs) {
        throw new Error(`sockets were not idle within ${IDLE_TIMEOUT_MS} ms`);
      }
    } while (!isNetworkIdle());
  }

  function close() {
    client.close();
    server.close();
  }

  return {waitUntilIdle, countSockets: () => listSockets().length, close};
}
