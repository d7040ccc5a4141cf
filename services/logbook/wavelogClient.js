import {createLogbookError} from './errors';
import {createWavelogV1Client} from './wavelogV1Client';
import {createWavelogV2Client} from './wavelogV2Client';

/** About 600 kB of ADIF, which a 1 Mbit/s link delivers within the timeout. */
export const PAGE_SIZE = 1000;

const V2_TOKEN_PREFIX = 'wl2_';

/**
 * Returns a read-only client for the API version that accepts `apiKey`:
 *
 * - `fetchStations(signal)` also checks that the server can export the log.
 * - `listStationFilters(stationIds)` gives one value per export to page through.
 * - `fetchPage({stationFilter, cursor, signal})` resolves the QSOs after
 *   `cursor`, as `qsos` or `adif`, with the next `cursor` and `remainingCount`
 *   (null when the API does not report it).
 */
export function createWavelogClient({httpClient, baseUrl, apiKey}) {
  const createClient = apiKey.startsWith(V2_TOKEN_PREFIX)
    ? createWavelogV2Client
    : createWavelogV1Client;
  return createClient({httpClient, baseUrl, apiKey, pageSize: PAGE_SIZE});
}

/**
 * Resolves `{stations: [{id, name, callsign, isActive}]}`, or rejects with a
 * message for the user.
 */
export async function testLogbookLink({httpClient, baseUrl, apiKey, signal}) {
  const client = createWavelogClient({httpClient, baseUrl, apiKey});
  const stations = await client.fetchStations(signal);
  if (stations.length === 0) {
    throw createLogbookError(
      'noStations',
      'This logbook has no station profiles. Create a station location in Wavelog first.',
    );
  }
  return {stations};
}
