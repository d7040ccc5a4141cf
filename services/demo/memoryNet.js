import {Buffer} from 'buffer';
import {EventEmitter} from 'eventemitter3';

function deferCall(callback) {
  Promise.resolve().then(callback);
}

/** One end of an in-memory TCP connection, with node:net's method names. */
class MemorySocket extends EventEmitter {
  destroyed = false;
  peer = null;

  setNoDelay() {}

  write(data) {
    if (!this.destroyed) {
      deferCall(() => this.peer.receiveBytes(Buffer.from(data)));
    }
  }

  receiveBytes(bytes) {
    if (!this.destroyed) {
      this.emit('data', bytes);
    }
  }

  destroy() {
    if (!this.destroyed) {
      this.destroyed = true;
      deferCall(() => {
        this.emit('close');
        this.peer.destroy();
      });
    }
  }
}

/**
 * Returns a replacement for the `net` module that opens no real socket.
 * `acceptSocket(serverSocket, {host, port})` receives the server's end of each
 * connection, and refuses the connection by throwing.
 */
export function createMemoryNet(acceptSocket) {
  function createConnection({host, port}, onConnect) {
    const clientSocket = new MemorySocket();
    const serverSocket = new MemorySocket();
    clientSocket.peer = serverSocket;
    serverSocket.peer = clientSocket;

    deferCall(() => {
      if (clientSocket.destroyed) {
        return;
      }
      try {
        acceptSocket(serverSocket, {host, port});
      } catch (error) {
        clientSocket.emit('error', error);
        return;
      }
      onConnect();
    });
    return clientSocket;
  }

  return {createConnection};
}
