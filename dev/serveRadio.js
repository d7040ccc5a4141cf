import dgram from 'node:dgram';
import {once} from 'node:events';
import net from 'node:net';
import {networkInterfaces} from 'node:os';
import {RADIO_PORT} from '../services/radio/protocol/vitaPackets';
import {createFakeRadioLink, SHACK_RADIO} from './FakeRadioLink';

/** Returns the broadcast address of the subnet of `ip`; on loopback, `ip`. */
export function findDiscoveryAddress(ip, interfaces = networkInterfaces()) {
  const entries = Object.values(interfaces)
    .flat()
    .filter(({family}) => family === 'IPv4');
  const entry = entries.find(({address}) => address === ip);
  if (!entry) {
    const addresses = entries.map(({address}) => address).join(', ');
    throw new Error(
      `address must be an IPv4 address of this computer (${addresses}), received "${ip}"`,
    );
  }
  const maskOctets = entry.netmask.split('.').map(Number);
  const broadcastOctets = ip
    .split('.')
    .map((octet, index) => Number(octet) | (255 - maskOctets[index]));
  return entry.internal ? ip : broadcastOctets.join('.');
}

async function listenOnTcp(ip, port) {
  const server = net.createServer({noDelay: true});
  try {
    await once(server.listen(port, ip), 'listening');
  } catch (error) {
    throw error.code === 'EADDRINUSE'
      ? new Error(
          `TCP port ${port} on ${ip} is in use; stop the program that listens there`,
        )
      : error;
  }
  return server;
}

/**
 * Serves the simulator on real sockets at `ip` and resolves `{ip, port,
 * discoveryAddress, close}`. `onError` receives failures to send a datagram.
 */
export async function serveRadio({
  ip = '127.0.0.1',
  port = RADIO_PORT,
  discoveryPort = RADIO_PORT,
  onError,
}) {
  const discoveryAddress = findDiscoveryAddress(ip);
  const server = await listenOnTcp(ip, port);
  const address = {ip, port: server.address().port};
  const udpSocket = dgram.createSocket('udp4');
  udpSocket.on('error', onError);
  udpSocket.bind(0, ip, () => udpSocket.setBroadcast(true));

  function sendPacket(clientPort, bytes, clientAddress) {
    const destination = clientAddress
      ? [clientPort, clientAddress]
      : [discoveryPort, discoveryAddress];
    udpSocket.send(bytes, ...destination, error => error && onError(error));
  }

  const radio = createFakeRadioLink({
    identity: {...SHACK_RADIO, nickname: 'Simulated radio', ...address},
    sendPacket,
  });
  server.on('connection', socket => {
    socket.on('error', () => socket.destroy());
    radio.acceptSocket(socket);
  });
  radio.startAnnouncing();

  async function close() {
    radio.close();
    udpSocket.close();
    await once(server.close(), 'close');
  }

  return {...address, discoveryAddress, close};
}
