/**
 * Decides which station (GUI client) the app follows. It outlives a connection,
 * so that a reconnect cannot switch to another operator's station.
 */
export function createStationChoice(rememberedClientId) {
  // Stations that were present beside the followed one need an explicit choice.
  const otherClientIds = new Set();
  let chosenClientId = rememberedClientId;
  let followedClientId = null;

  function findOnlyStation(stations) {
    const [station] = stations;
    return stations.length === 1 && !otherClientIds.has(station.clientId)
      ? station
      : null;
  }

  /** Returns the entry of `stations` to follow, or null. */
  function resolveStation(stations) {
    const station =
      stations.find(({clientId}) => clientId === chosenClientId) ??
      stations.find(({clientId}) => clientId === followedClientId) ??
      findOnlyStation(stations);
    if (station) {
      followedClientId = station.clientId;
      stations
        .filter(other => other !== station)
        .forEach(other => otherClientIds.add(other.clientId));
    }
    return station;
  }

  function chooseStation(clientId) {
    chosenClientId = clientId;
  }

  return {resolveStation, chooseStation};
}
