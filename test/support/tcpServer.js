import {once} from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts a loopback TCP server that passes each connection to `onSocket`. */
export async function startTcpServer(onSocket) {
  const openSockets = new Set();
  const server = net.createServer({noDelay: true}, socket => {
    openSockets.add(socket);
    socket.on('close', () => openSockets.delete(socket));
    // A client that closes with unread data resets the connection.
    socket.on('error', () => socket.destroy());
    socket.resume();
    onSocket(socket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  async function close() {
    openSockets.forEach(socket => socket.destroy());
    await new Promise(resolve => server.close(resolve));
  }

  return {port: server.address().port, openSockets, close};
}
