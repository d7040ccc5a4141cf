import * as z from 'zod';
import {createLogbookError} from './errors';
import {MISSING_SCOPE_MESSAGE, sendWavelogRequest} from './wavelogRequest';

const REQUIRED_SCOPES = ['qso:read', 'station:read'];

const tokenSchema = z.object({data: z.object({scopes: z.array(z.string())})});
const stationsSchema = z.object({
  data: z.array(
    z.object({
      id: z.int(),
      name: z.string(),
      callsign: z.string().catch(''),
      active: z.boolean().catch(false),
    }),
  ),
});
const pageSchema = z.object({
  data: z.object({
    exported: z.int(),
    lastfetchedid: z.int(),
    adif: z.string().nullable(),
  }),
  meta: z.object({total: z.int()}),
});

export function createWavelogV2Client({apiKey, pageSize, ...server}) {
  function fetchResource(resource, options) {
    return sendWavelogRequest(server, {
      path: `v2/${resource}`,
      headers: {Authorization: `Bearer ${apiKey}`},
      ...options,
    });
  }

  async function fetchStations(signal) {
    const token = await fetchResource('token', {schema: tokenSchema, signal});
    if (!REQUIRED_SCOPES.every(scope => token.data.scopes.includes(scope))) {
      throw createLogbookError('forbidden', MISSING_SCOPE_MESSAGE);
    }
    const {data} = await fetchResource('station', {
      schema: stationsSchema,
      signal,
    });
    return data.map(({active, ...station}) => ({...station, isActive: active}));
  }

  // The JSON format of this API lacks DXCC, LoTW and VUCC fields.
  async function fetchPage({stationFilter, cursor, signal}) {
    const {data, meta} = await fetchResource('qso', {
      params: {
        format: 'adif',
        station_id: stationFilter,
        since_id: cursor,
        per_page: pageSize,
      },
      schema: pageSchema,
      signal,
    });
    return {
      adif: data.adif,
      cursor: data.lastfetchedid,
      // `total` counts the QSOs after `since_id`.
      remainingCount: Math.max(0, meta.total - data.exported),
    };
  }

  const listStationFilters = stationIds => [stationIds.join(',')];

  return {fetchStations, listStationFilters, fetchPage};
}
