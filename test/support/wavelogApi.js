import coerceVersion from 'semver/functions/coerce';
import isLowerVersion from 'semver/functions/lt';
import {formatAdif} from './adif';

const JSON_EXPORT_VERSION = '2.4.1';
const NOT_FOUND_RESPONSE = {status: 404, body: '<html>Not found</html>'};

function createV1Failure(reason) {
  return {status: 401, body: {status: 'failed', reason}};
}

function createV2Failure(status, code, message) {
  return {status, body: {error: {code, message}}};
}

// Returns null when one of `stationIds` does not exist. A QSO's ID is its
// position in `log.qsos`, counted from 1.
function selectPage(log, stationIds, cursor, limit) {
  if (
    !stationIds.every(id => log.stations.some(station => station.id === id))
  ) {
    return null;
  }
  const page = {qsos: [], lastId: cursor, totalCount: 0};
  for (let index = cursor; index < log.qsos.length; index++) {
    const isSelected = stationIds.includes(log.qsos[index].stationId ?? 1);
    if (isSelected && ++page.totalCount <= limit) {
      page.qsos.push({...log.qsos[index], stationId: undefined});
      page.lastId = index + 1;
    }
  }
  return page;
}

function buildDistinctRows(qsos, fields) {
  const rowTexts = qsos.map(qso =>
    JSON.stringify(
      Object.fromEntries(fields.map(name => [name, qso[name] ?? null])),
    ),
  );
  return [...new Set(rowTexts)].map(text => JSON.parse(text));
}

function exportV1Page(log, request) {
  const {station_id, fetchfromid, limit, output_format, fields} = request;
  const page = selectPage(log, [Number(station_id)], fetchfromid, limit);
  if (!page) {
    return createV1Failure('Station ID not accessible for this API key');
  }
  const status = 'successful';
  if (page.qsos.length === 0) {
    return {
      body: {status, lastfetchedid: fetchfromid, exported_qsos: 0, adif: null},
    };
  }
  const body = {status, lastfetchedid: String(page.lastId)};
  const hasJsonExport = !isLowerVersion(
    coerceVersion(log.version),
    JSON_EXPORT_VERSION,
  );
  if (hasJsonExport && output_format === 'json') {
    const qsos = buildDistinctRows(page.qsos, fields);
    return {body: {...body, exported_records: qsos.length, qsos}};
  }
  const adif = formatAdif(page.qsos);
  return {body: {...body, exported_qsos: page.qsos.length, adif}};
}

function exportV2Page(log, {station_id, since_id, per_page}) {
  const stationIds = station_id.split(',').map(Number);
  const page = selectPage(log, stationIds, Number(since_id), Number(per_page));
  if (!page) {
    return createV2Failure(403, 'forbidden', 'station_id not accessible');
  }
  const count = page.qsos.length;
  const adif = count > 0 ? formatAdif(page.qsos) : null;
  return {
    body: {
      data: {exported: count, lastfetchedid: page.lastId, adif},
      meta: {count, total: page.totalCount, has_more: page.totalCount > count},
    },
  };
}

function formatV1Station({id, name, callsign, isActive}) {
  return {
    station_id: String(id),
    station_profile_name: name,
    station_callsign: callsign,
    station_active: isActive ? '1' : null,
  };
}

function answerV1Request(log, {path, body}) {
  const [method, pathKey] = path.split('/');
  if (log.version === null && method !== 'station_info') {
    return NOT_FOUND_RESPONSE;
  }
  const key = pathKey ?? body?.key;
  if (key !== log.apiKey || key.startsWith('wl2_')) {
    return createV1Failure('missing or invalid api key');
  }
  switch (method) {
    case 'station_info':
      return {body: log.stations.map(formatV1Station)};
    case 'version':
      return {body: {status: 'ok', version: log.version}};
    case 'get_contacts_adif':
      return exportV1Page(log, body);
    default:
      return NOT_FOUND_RESPONSE;
  }
}

function answerV2Request(log, {path, params, authorization}) {
  if (
    authorization !== `Bearer ${log.apiKey}` ||
    !log.apiKey.startsWith('wl2_')
  ) {
    return createV2Failure(401, 'invalid_token', 'Invalid API token');
  }
  const formatStation = ({isActive, ...station}) => ({
    ...station,
    active: isActive,
  });
  switch (path) {
    case 'v2/token':
      return {body: {data: {scopes: log.scopes, expires_at: null}}};
    case 'v2/station':
      return {body: {data: log.stations.map(formatStation)}};
    case 'v2/qso':
      return exportV2Page(log, params);
    default:
      return NOT_FOUND_RESPONSE;
  }
}

/**
 * Returns Wavelog's `{status, body}` for `request`. `request.path` is relative
 * to the API root, and undefined for a URL outside it.
 */
export function answerWavelogRequest(log, request) {
  if (request.path === undefined) {
    return NOT_FOUND_RESPONSE;
  }
  return request.path.startsWith('v2/')
    ? answerV2Request(log, request)
    : answerV1Request(log, request);
}
