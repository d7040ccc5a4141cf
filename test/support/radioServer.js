import {createFakeRadioLink} from '../../dev/FakeRadioLink';
import {LOOPBACK_HOST, startTcpServer} from './tcpServer';

/**
 * Serves a FakeRadioLink over loopback TCP until `close` is called. `options`
 * are those of createFakeRadioLink; `address` suits `session.connect`.
 */
export async function startRadioServer(options) {
  const radio = createFakeRadioLink(options);
  const server = await startTcpServer(radio.acceptSocket);

  async function close() {
    radio.close();
    await server.close();
  }

  return {radio, address: {ip: LOOPBACK_HOST, port: server.port}, close};
}
