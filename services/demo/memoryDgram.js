import {EventEmitter} from 'eventemitter3';

/**
 * Returns a replacement for the `dgram` module that opens no real socket.
 * `deliverPacket(port, bytes)` passes a datagram to the sockets bound to `port`.
 */
export function createMemoryDgram() {
  const portsBySocket = new Map();

  function createSocket() {
    const socket = Object.assign(new EventEmitter(), {
      bind(port) {
        portsBySocket.set(socket, port);
        Promise.resolve().then(() => socket.emit('listening'));
      },
      address: () => ({port: portsBySocket.get(socket)}),
      addMembership() {},
      close: () => portsBySocket.delete(socket),
    });
    return socket;
  }

  function deliverPacket(port, bytes) {
    portsBySocket.forEach((boundPort, socket) => {
      if (boundPort === port) {
        socket.emit('message', bytes);
      }
    });
  }

  return {
    createSocket,
    deliverPacket,
    countOpenSockets: () => portsBySocket.size,
  };
}
