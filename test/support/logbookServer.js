import {once} from 'node:events';
import http from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {create as createAxios} from 'axios';
import {LOOPBACK_HOST} from './tcpServer';

/** Serves `fakeLogbook` over loopback HTTP. */
export async function startLogbookServer(fakeLogbook) {
  function sendResponse(request, bodyText, response) {
    const url = new URL(request.url, `http://${LOOPBACK_HOST}`);
    const result = fakeLogbook.handleRequest({
      method: request.method,
      url: url.pathname,
      params: Object.fromEntries(url.searchParams),
      authorization: request.headers.authorization,
      bodyText,
    });
    if (result === 'unreachable') {
      response.destroy();
    } else if (result !== 'timeout') {
      response.writeHead(result.status, result.headers).end(result.bodyText);
    }
  }

  const server = http.createServer((request, response) => {
    readText(request).then(
      bodyText => sendResponse(request, bodyText, response),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const {port} = server.address();

  async function close() {
    server.closeAllConnections();
    await new Promise(resolve => server.close(resolve));
  }

  return {
    port,
    baseUrl: `http://${LOOPBACK_HOST}:${port}/wavelog`,
    // A proxy from the environment must not receive loopback requests.
    httpClient: createAxios({proxy: false}),
    close,
  };
}
