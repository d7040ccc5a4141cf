import net from 'node:net';
import {findDiscoveryAddress, serveRadio} from '../../../dev/serveRadio';
import {
  parseDiscoveryPacket,
  parseMeterPacket,
} from '../../../services/radio/protocol/vitaPackets';
import {createRadioLink} from '../../../services/radio/radioLink';
import {closeAfterTest} from '../../support/radioCleanup';
import {openUdpPeer} from '../../support/radioUdp';

async function discoverServedRadio() {
  const peer = await openUdpPeer();
  const packet = peer.receivePacket();
  const server = closeAfterTest(
    await serveRadio({port: 0, discoveryPort: peer.port, onError: jest.fn()}),
  );
  return {server, announcement: parseDiscoveryPacket(await packet)};
}

test('announces its TCP address on loopback by default', async () => {
  const {server, announcement} = await discoverServedRadio();

  expect(announcement).toMatchObject({ip: '127.0.0.1', port: server.port});
});

test('sends meter packets to the port that a client registers over TCP', async () => {
  const {announcement} = await discoverServedRadio();
  const peer = await openUdpPeer();
  const packet = peer.receivePacket();
  const link = closeAfterTest(createRadioLink(net));
  await link.connect(announcement.ip, announcement.port);

  await link.send(`client udpport ${peer.port}`);
  await link.send('sub meter all');

  expect(parseMeterPacket(await packet)).toMatchObject([
    {meterId: 24},
    {meterId: 25},
  ]);
});

test('names a port that is in use', async () => {
  const {server} = await discoverServedRadio();

  await expect(serveRadio({port: server.port})).rejects.toThrow(
    `TCP port ${server.port} on 127.0.0.1 is in use`,
  );
});

describe('findDiscoveryAddress', () => {
  const interfaces = {
    wlan0: [
      {
        address: '192.0.2.70',
        netmask: '255.255.255.192',
        family: 'IPv4',
        internal: false,
      },
    ],
  };

  test('returns the broadcast address of the subnet', () => {
    expect(findDiscoveryAddress('192.0.2.70', interfaces)).toBe('192.0.2.127');
  });

  test.each(['192.0.2.71', '0.0.0.0', 'radio', ''])(
    'lists the valid addresses for "%s"',
    ip => {
      expect(() => findDiscoveryAddress(ip, interfaces)).toThrow(
        `(192.0.2.70), received "${ip}"`,
      );
    },
  );
});
