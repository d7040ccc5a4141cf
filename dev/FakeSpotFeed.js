import {serveClusterClient} from '../services/demo/cluster/clusterSimulator';

/**
 * A cluster node that replays `lines` after each login and answers `sh/dx` with
 * `historyRows`. Pass `acceptSocket` to createMemoryNet or to a TCP server.
 */
export function createFakeSpotFeed({lines = [], historyRows = []} = {}) {
  const receivedLines = [];
  const openSockets = new Set();
  const loggedInClients = new Set();
  let refusal = null;

  function acceptSocket(socket) {
    const client = serveClusterClient(socket, {
      onLine: line => receivedLines.push(line),
      getRefusal: () => refusal,
      listHistoryRows: () => historyRows,
      onLogin() {
        loggedInClients.add(client);
        lines.forEach(client.sendLine);
      },
    });
    openSockets.add(socket);
    socket.on('close', () => {
      openSockets.delete(socket);
      loggedInClients.delete(client);
    });
  }

  return {
    acceptSocket,
    /** Every line from every client, the login calls included. */
    receivedLines,
    getOpenSocketCount: () => openSockets.size,
    sendLine(line) {
      loggedInClients.forEach(client => client.sendLine(line));
    },
    dropConnection() {
      openSockets.forEach(socket => socket.destroy());
    },
    /** Answers each login with `message` and closes, until `acceptLogin()`. */
    refuseLogin(message = 'Sorry, that is an invalid callsign') {
      refusal = message;
    },
    acceptLogin() {
      refusal = null;
    },
  };
}
