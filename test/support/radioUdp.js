import dgram from 'node:dgram';
import {once} from 'node:events';
import {closeAfterTest} from './radioCleanup';
import {LOOPBACK_HOST} from './tcpServer';

/**
 * Returns node:dgram confined to loopback. It only records multicast groups,
 * and omits the reuse options, which not every operating system accepts.
 */
export function createLoopbackDgram() {
  const boundPorts = [];
  const joinedGroups = [];

  function createSocket({type}) {
    const socket = dgram.createSocket(type);
    const bindSocket = socket.bind.bind(socket);
    socket.bind = port => bindSocket(port, LOOPBACK_HOST);
    socket.addMembership = group => joinedGroups.push(group);
    socket.on('listening', () => boundPorts.push(socket.address().port));
    return socket;
  }

  return {createSocket, boundPorts, joinedGroups};
}

/** Binds a loopback UDP socket until the end of the test. */
export async function openUdpPeer() {
  const socket = closeAfterTest(dgram.createSocket('udp4'));
  await once(socket.bind(0, LOOPBACK_HOST), 'listening');
  return {
    port: socket.address().port,
    sendPacket: (port, bytes) => socket.send(bytes, port, LOOPBACK_HOST),
    receivePacket: async () => (await once(socket, 'message'))[0],
  };
}
