import coerceVersion from 'semver/functions/coerce';
import isLowerVersion from 'semver/functions/lt';
import * as z from 'zod';
import {QSO_FIELD_NAMES} from '../../utils/awards/qsos';
import {createLogbookError} from './errors';
import {sendWavelogRequest} from './wavelogRequest';

// Earlier versions sort a page by QSO time but page by ID, which loses QSOs.
const MIN_VERSION = '2.2.1';
// Wavelog merges rows whose fields are equal; the time keeps each QSO distinct.
const EXPORT_FIELD_NAMES = [...QSO_FIELD_NAMES, 'QSO_DATE', 'TIME_ON'];

const stationsSchema = z.array(
  z.object({
    station_id: z.coerce.number().int(),
    station_profile_name: z.string(),
    station_callsign: z.string().catch(''),
    station_active: z.coerce.number().catch(0),
  }),
);
const versionSchema = z.object({version: z.string().refine(coerceVersion)});
// Versions before 2.4.1 ignore `output_format`, and an empty page of any
// version has `adif: null`.
const pageSchema = z
  .object({
    lastfetchedid: z.coerce.number().int(),
    qsos: z.custom(Array.isArray).optional(),
    adif: z.string().nullish(),
  })
  .refine(page => page.qsos !== undefined || page.adif !== undefined);

export function createWavelogV1Client({apiKey, pageSize, ...server}) {
  async function fetchVersion(signal) {
    try {
      const {version} = await sendWavelogRequest(server, {
        method: 'post',
        path: 'version',
        data: {key: apiKey},
        schema: versionSchema,
        signal,
      });
      return coerceVersion(version);
    } catch (error) {
      if (error.code !== 'notFound') {
        throw error;
      }
      throw createLogbookError(
        'unsupportedProduct',
        'This is Cloudlog or a Wavelog older than 2.0, which cannot send your log to ShackDial. Import an ADIF file instead.',
      );
    }
  }

  async function fetchStations(signal) {
    // Cloudlog has this method too, so its 404 means a wrong address, whereas a
    // later 404 for the version identifies the product.
    const stations = await sendWavelogRequest(server, {
      path: `station_info/${encodeURIComponent(apiKey)}`,
      schema: stationsSchema,
      signal,
    });
    const version = await fetchVersion(signal);
    if (isLowerVersion(version, MIN_VERSION)) {
      throw createLogbookError(
        'unsupportedVersion',
        `Wavelog ${version} leaves QSOs out of its export. Update it to ${MIN_VERSION} or later, or import an ADIF file instead.`,
      );
    }
    return stations.map(station => ({
      id: station.station_id,
      name: station.station_profile_name,
      callsign: station.station_callsign,
      isActive: station.station_active === 1,
    }));
  }

  async function fetchPage({stationFilter, cursor, signal}) {
    const {lastfetchedid, qsos, adif} = await sendWavelogRequest(server, {
      method: 'post',
      path: 'get_contacts_adif',
      data: {
        key: apiKey,
        station_id: stationFilter,
        fetchfromid: cursor,
        limit: pageSize,
        output_format: 'json',
        fields: EXPORT_FIELD_NAMES,
      },
      schema: pageSchema,
      signal,
    });
    // A short page is not always the last one.
    return {qsos, adif, cursor: lastfetchedid, remainingCount: null};
  }

  // Versions before 3.0.0 accept one station per request.
  const listStationFilters = stationIds => stationIds;

  return {fetchStations, listStationFilters, fetchPage};
}
