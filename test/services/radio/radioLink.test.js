import net from 'node:net';
import {createRadioLink} from '../../../services/radio/radioLink';
import {closeAfterTest} from '../../support/radioCleanup';
import {LOOPBACK_HOST, startTcpServer} from '../../support/tcpServer';
import {waitUntil} from '../../support/waitUntil';

const GREETING = 'V1.4.0.0\nH0A11CE00\n';

/** Connects a link to a loopback server that sends `greeting` and no reply. */
async function connectLink(greeting = GREETING) {
  const peer = {socket: null, receivedText: ''};
  const server = closeAfterTest(
    await startTcpServer(socket => {
      peer.socket = socket;
      socket.on('data', bytes => {
        peer.receivedText += bytes;
      });
      socket.write(greeting);
    }),
  );
  const createConnection = jest.fn(net.createConnection);
  const link = closeAfterTest(createRadioLink({createConnection}));
  const statuses = [];
  link.onStatus(status => statuses.push(status));
  const result = await link.connect(LOOPBACK_HOST, server.port);
  const clientSocket = createConnection.mock.results[0].value;
  return {link, peer, statuses, result, clientSocket};
}

describe('connect', () => {
  test('resolves after the V and H lines', async () => {
    const {result} = await connectLink();

    expect(result).toEqual({version: '1.4.0.0', handle: 0xa11ce00});
  });

  test.each([
    ['V1.4.0.0\n', 'greetingTimeout'],
    ['V1.4.0.0\nMF3000001|Client limit\n', 'tooManyClients'],
  ])('rejects the greeting %j with %s', async (greeting, code) => {
    await expect(connectLink(greeting)).rejects.toMatchObject({code});
  });

  test('rejects when the port refuses the connection', async () => {
    const server = await startTcpServer(() => {});
    await server.close();

    await expect(
      createRadioLink(net).connect(LOOPBACK_HOST, server.port),
    ).rejects.toMatchObject({code: 'connectFailed'});
  });
});

describe('send', () => {
  test('writes each command on a line with its sequence number', async () => {
    const {link, peer} = await connectLink();

    Promise.allSettled([link.send('info'), link.send('ping')]);
    await waitUntil(() => peer.receivedText.endsWith('ping\n'));

    expect(peer.receivedText).toBe('C1|info\nC2|ping\n');
  });

  test('matches replies that arrive out of order, twice or unrequested', async () => {
    const {link, peer} = await connectLink();
    const requests = [link.send('info'), link.send('slice tune 0 7.1')];

    peer.socket.write('R9|0|\nR2|50000068|Locked\nR2|0|\nR1|0|model=X\n');

    expect(await Promise.all(requests)).toEqual([
      {result: 0, reply: 'model=X'},
      {result: 0x50000068, reply: 'Locked'},
    ]);
  });

  test('rejects the request when no reply arrives within 2000 ms', async () => {
    const {link} = await connectLink();

    await expect(link.send('ping')).rejects.toMatchObject({
      code: 'replyTimeout',
    });
  });

  test.each(['end', 'resetAndDestroy'])(
    'rejects a pending request after the peer calls %s',
    async method => {
      const {link, peer} = await connectLink();
      const request = link.send('ping');

      peer.socket[method]();

      await expect(request).rejects.toMatchObject({code: 'connectionClosed'});
    },
  );

  test('rejects after close', async () => {
    const {link} = await connectLink();

    link.close();

    await expect(link.send('ping')).rejects.toMatchObject({
      code: 'notConnected',
    });
  });

  test.each([
    'ping\nxmit 1',
    'ping\rxmit 1',
    'ping\n',
    'a|b',
    'a\0',
    'a\tb',
    '',
    null,
    7,
  ])('writes nothing for the command %j', async command => {
    const {link, clientSocket} = await connectLink();

    await expect(link.send(command)).rejects.toMatchObject({
      code: 'invalidCommand',
    });
    expect(clientSocket.bytesWritten).toBe(0);
  });
});

describe('received data', () => {
  test('can be split at every byte, also inside a character', async () => {
    const {peer, statuses, clientSocket} = await connectLink();

    for (const byte of Buffer.from(
      'S0|radio nickname=Süd€\r\nS0|slice 0 nr=1\n',
    )) {
      const {bytesRead} = clientSocket;
      peer.socket.write(Uint8Array.of(byte));
      await waitUntil(() => clientSocket.bytesRead > bytesRead);
    }

    expect(statuses.map(({fields}) => fields)).toEqual([
      {nickname: 'Süd€'},
      {nr: '1'},
    ]);
  });

  test('continues after malformed lines and invalid UTF-8', async () => {
    const {link, peer} = await connectLink();
    const request = link.send('ping');

    peer.socket.write(
      Buffer.from('\n\xff\xfe\0\xe2\nR1\nS|\nR1|0|\n', 'latin1'),
    );

    expect(await request).toEqual({result: 0, reply: ''});
  });

  test('can hold a line of 64 kB', async () => {
    const {peer, statuses} = await connectLink();

    peer.socket.write(`${'S0|radio a='.padEnd(65_536, 'x')}\n`);
    await waitUntil(() => statuses.length > 0);

    expect(statuses[0].fields.a).toHaveLength(65_525);
  });

  test.each(['\n', ''])(
    'closes the link at a longer line that ends in %j',
    async lineEnding => {
      const {link, peer} = await connectLink();

      peer.socket.write('x'.repeat(65_537) + lineEnding);
      const error = await new Promise(link.onClose);

      expect(error.userMessage).toBe(
        'The radio sent a line over 64 kB, so the connection was closed.',
      );
    },
  );
});
