import net from 'node:net';
import {LOOPBACK_HOST, startTcpServer} from '../../support/tcpServer';

export const FAULT_KINDS = ['split', 'delay', 'stall', 'reset'];

const MAX_DELAY_MS = 3000;

/**
 * Forwards loopback connections to `targetPort`, under the current fault:
 *
 * - split: cuts the data at random bytes.
 * - delay: holds each chunk for up to MAX_DELAY_MS, in order.
 * - stall: holds everything in `fault.directions`, even after its sender closed.
 * - reset: passes a part of the next chunk, then resets the connection.
 *
 * Data moves only in `forwardDueBytes`, so that two pieces of a split cannot
 * merge. `onClientSocket` receives the proxy's end of each client connection.
 */
export async function startFaultProxy(
  targetPort,
  {drawInteger},
  onClientSocket,
) {
  const pipes = new Set();
  let fault = null;

  function openPipe(direction, source, target) {
    const pipe = {direction, source, target, chunks: [], isResetDue: false};
    pipes.add(pipe);
    source.on('data', bytes => {
      const delayMs = fault?.kind === 'delay' ? drawInteger(MAX_DELAY_MS) : 0;
      pipe.chunks.push({bytes, dueAtMs: Date.now() + delayMs});
    });
  }

  function acceptClient(clientSocket) {
    const serverSocket = net.createConnection({
      host: LOOPBACK_HOST,
      port: targetPort,
      noDelay: true,
    });
    serverSocket.on('error', () => serverSocket.destroy());
    openPipe('toServer', clientSocket, serverSocket);
    openPipe('toClient', serverSocket, clientSocket);
    onClientSocket?.(clientSocket);
  }

  function takeDueBytes({chunks}) {
    const dueChunks = [];
    while (chunks[0]?.dueAtMs <= Date.now()) {
      dueChunks.push(chunks.shift().bytes);
    }
    return Buffer.concat(dueChunks);
  }

  function writeBytes(pipe, bytes) {
    const isCut = fault?.kind === 'split' || fault?.kind === 'reset';
    const length = isCut ? 1 + drawInteger(bytes.length) : bytes.length;
    pipe.target.write(bytes.subarray(0, length));
    pipe.isResetDue = fault?.kind === 'reset';
    if (length < bytes.length) {
      pipe.chunks.unshift({bytes: bytes.subarray(length), dueAtMs: 0});
    }
  }

  function advancePipe(pipe) {
    const {direction, source, target, chunks} = pipe;
    if (target.destroyed) {
      return pipes.delete(pipe);
    }
    if (pipe.isResetDue) {
      [source, target]
        .filter(socket => !socket.destroyed)
        .forEach(socket => socket.resetAndDestroy());
      return true;
    }
    if (fault?.kind === 'stall' && fault.directions.includes(direction)) {
      return false;
    }
    if (source.destroyed && chunks.length === 0) {
      target.destroy();
      return true;
    }
    const bytes = takeDueBytes(pipe);
    if (bytes.length > 0) {
      writeBytes(pipe, bytes);
    }
    return bytes.length > 0;
  }

  const {port, close} = await startTcpServer(acceptClient);
  return {
    port,
    close,
    /** Performs one write or close, and returns false when none is due. */
    forwardDueBytes: () => [...pipes].some(advancePipe),
    setFault(nextFault) {
      fault = nextFault;
    },
  };
}
