import {createMemoryDgram} from '../services/demo/memoryDgram';
import {createMemoryNet} from '../services/demo/memoryNet';
import {createFakeRadioLink} from './FakeRadioLink';

/** An in-memory network whose `net` and `dgram` reach only the added servers. */
export function createFakeNetwork() {
  const serversByAddress = new Map();
  const dgram = createMemoryDgram();
  const net = createMemoryNet((socket, {host, port}) => {
    const server = serversByAddress.get(`${host}:${port}`);
    if (!server) {
      throw new Error(`connection to ${host}:${port} refused`);
    }
    server.acceptSocket(socket);
  });

  function registerServer(host, port, server) {
    serversByAddress.set(`${host}:${port}`, server);
  }

  function unregisterServer(host, port) {
    serversByAddress.delete(`${host}:${port}`);
  }

  /** `options` are those of createFakeRadioLink. */
  function addRadio(options) {
    const radio = createFakeRadioLink({
      ...options,
      sendPacket: dgram.deliverPacket,
    });
    registerServer(radio.identity.ip, radio.identity.port, radio);
    return radio;
  }

  return {net, dgram, registerServer, unregisterServer, addRadio};
}
