import {formatHistoryRow, formatLiveSpot} from './cluster/clusterFormat';
import {serveClusterClient} from './cluster/clusterSimulator';
import {DEMO_SPOTS} from './cluster/demoSpots';
import {createMemoryNet} from './memoryNet';

// One loop plus the minute that a history timestamp can lose fits in the merge
// window, so a repeated spot refreshes its row instead of adding one.
const SPOT_INTERVAL_MS = 7000;

/** The argument of `connect` for a spot feed on createDemoClusterNet(). */
export const DEMO_CLUSTER_SETTINGS = {
  host: 'demo.invalid',
  port: 7300,
  loginCall: 'N0CALL-7',
};

// Oldest first, so that rows of the same minute are listed in script order.
function listHistoryRows() {
  return DEMO_SPOTS.map((spot, index) =>
    formatHistoryRow(spot, Date.now() - index * SPOT_INTERVAL_MS),
  ).reverse();
}

function acceptSocket(socket) {
  let spotTimer = null;
  let spotIndex = 0;

  const client = serveClusterClient(socket, {
    listHistoryRows,
    onLogin() {
      spotTimer = setInterval(repeatOldestSpot, SPOT_INTERVAL_MS);
    },
  });
  socket.on('close', () => clearInterval(spotTimer));

  function repeatOldestSpot() {
    spotIndex = (spotIndex + DEMO_SPOTS.length - 1) % DEMO_SPOTS.length;
    client.sendLine(formatLiveSpot(DEMO_SPOTS[spotIndex], Date.now()));
  }
}

/** Returns a `net` whose connections all reach a simulated cluster node. */
export function createDemoClusterNet() {
  return createMemoryNet(acceptSocket);
}
