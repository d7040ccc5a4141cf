import {AxiosError, CanceledError, create as createAxios} from 'axios';
import {RADIO_BANDS} from '../utils/bands';
import {findEntity} from '../utils/entities';
import {answerWavelogRequest} from './support/wavelogApi';

const DEFAULT_STATIONS = [
  {id: 1, name: 'Home', callsign: 'N0CALL', isActive: true},
  {id: 2, name: 'Portable', callsign: 'N0CALL/P', isActive: false},
];
const MODES = ['CW', 'SSB', 'FT8'];
// These give the status to a spot on any band of the radio, in any mode.
const BANDS_BY_STATUS = {
  New: [],
  NeededBand: ['2m'],
  Worked: RADIO_BANDS.map(band => band.name),
};

function listQsosForStatuses(statusByCall) {
  const statusByEntity = new Map();
  return Object.entries(statusByCall).flatMap(([CALL, status]) => {
    const entity = findEntity(CALL);
    if (!entity || (statusByEntity.get(entity) ?? status) !== status) {
      throw new Error(
        `statusByCall needs one status per DXCC entity, received ${status} for ${CALL} (${entity?.name})`,
      );
    }
    statusByEntity.set(entity, status);
    const DXCC = String(entity.dxccCode);
    return BANDS_BY_STATUS[status].flatMap(BAND =>
      MODES.map(MODE => ({CALL, DXCC, BAND, MODE, LOTW_QSL_RCVD: 'Y'})),
    );
  });
}

function waitForTimeout({timeout, signal}) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AxiosError('timeout exceeded', 'ECONNABORTED')),
      timeout,
    );
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/**
 * A Wavelog that accepts `apiKey` (a `wl2_` token selects API v2) at any base
 * URL. `httpClient` reaches it without a network.
 *
 * - `statusByCall`: 'New', 'NeededBand' or 'Worked' for mixed DXCC.
 * - `qsos`: further QSOs as ADIF fields, with an optional `stationId` (default
 *   1). The returned `qsos` is the live log: push to it or edit its items.
 * - `version`: null imitates Cloudlog.
 */
export function createFakeLogbook({
  apiKey,
  statusByCall = {},
  qsos = [],
  stations = DEFAULT_STATIONS,
  version = '3.2.8',
  scopes = ['qso:read', 'station:read'],
} = {}) {
  const log = {
    apiKey,
    stations,
    version,
    scopes,
    qsos: [...listQsosForStatuses(statusByCall), ...qsos],
  };
  const requests = [];
  let injection = null;

  /**
   * Answers `count` requests with `failure`, after `skipCount` normal ones.
   * `failure` is `{status, headers, body}`, 'timeout' or 'unreachable'.
   */
  function injectFailure(failure, {skipCount = 0, count = Infinity} = {}) {
    const startIndex = requests.length + skipCount;
    injection = {failure, startIndex, endIndex: startIndex + count};
  }

  function clearFailure() {
    injection = null;
  }

  /** Returns `{status, headers, bodyText}`, 'timeout' or 'unreachable'. */
  function handleRequest({url, bodyText, ...fields}) {
    const request = {
      url,
      path: url.split('/index.php/api/')[1],
      body: bodyText ? JSON.parse(bodyText) : undefined,
      ...fields,
    };
    const requestIndex = requests.push(request) - 1;
    const isFailing =
      requestIndex >= injection?.startIndex &&
      requestIndex < injection.endIndex;
    const response = isFailing
      ? injection.failure
      : answerWavelogRequest(log, request);
    if (typeof response === 'string') {
      return response;
    }
    const {status = 200, headers = {}, body = ''} = response;
    const isJson = typeof body !== 'string';
    return {
      status,
      headers: {
        'content-type': isJson ? 'application/json' : 'text/html',
        ...headers,
      },
      bodyText: isJson ? JSON.stringify(body) : body,
    };
  }

  async function answerAxiosRequest(config) {
    const response = handleRequest({
      method: config.method.toUpperCase(),
      url: config.url,
      params: config.params,
      authorization: config.headers.get('Authorization'),
      bodyText: config.data,
    });
    if (response === 'timeout') {
      return waitForTimeout(config);
    }
    if (response === 'unreachable') {
      throw new AxiosError('Network Error', 'ERR_NETWORK');
    }
    const {status, headers, bodyText} = response;
    return {status, headers, data: bodyText, config};
  }

  return {
    httpClient: createAxios({adapter: answerAxiosRequest}),
    qsos: log.qsos,
    stations,
    requests,
    injectFailure,
    clearFailure,
    handleRequest,
  };
}
