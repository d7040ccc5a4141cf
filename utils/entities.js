import {parseCallsign} from '@ham2k/lib-callsigns';

const NAME_CORRECTIONS = {
  'Asiatic Turkey': 'Turkey',
  'Fed. Rep. of Germany': 'Germany',
  'Rodriguez Island': 'Rodrigues Island',
};

const SSID_PATTERN = /-.*/;
// Maritime and aeronautical mobile stations count for no entity.
const NO_ENTITY_SUFFIX_PATTERN = /\/[AM]M(\/|$)/;
// The library would read /YOTA as Romania and /FF (flora and fauna) as France.
const ACTIVITY_SUFFIX_PATTERN = /\/([A-Z]{3,}|FF)$/;
const CALL_AREA_SUFFIX_PATTERN = /\/(\d)(\/|$)/;
const US_CALLSIGN_PATTERN = /^(A[A-L]|[KNW])/;

let countryFile = null;

// The country file is close to 1 MB, so it is not evaluated at start-up.
function loadCountryFile() {
  const {
    BIGCTY,
    analyzeFromCountryFile,
    setCountryFileData,
  } = require('@ham2k/lib-country-files');
  setCountryFileData(BIGCTY);

  const entitiesByCode = new Map(
    Object.values(BIGCTY.entities)
      .filter(entity => !entity.isWAE)
      .map(({dxccCode, name}) => [
        dxccCode,
        {dxccCode, name: NAME_CORRECTIONS[name] ?? name},
      ]),
  );
  return {analyzeFromCountryFile, entitiesByCode, exactCalls: BIGCTY.exact};
}

function getCountryFile() {
  countryFile ??= loadCountryFile();
  return countryFile;
}

// Returns only the part of `call` that states the location. Given the whole
// result of parseCallsign, the library prefers an exact entry for the home call
// to a portable prefix, ignores call areas and reads KG4AB/P as the mainland.
function buildLocationQuery(call) {
  const {baseCall, ituPrefix, prefixOverride} = parseCallsign(
    call.replace(ACTIVITY_SUFFIX_PATTERN, ''),
  );
  if (prefixOverride) {
    return {prefixOverride};
  }
  const callArea = baseCall && CALL_AREA_SUFFIX_PATTERN.exec(call)?.[1];
  if (callArea) {
    const prefix = US_CALLSIGN_PATTERN.test(baseCall) ? 'K' : ituPrefix;
    return {prefixOverride: prefix + callArea};
  }
  return {call: baseCall};
}

/** Returns the DXCC entity `{dxccCode, name}` of `callsign`, or null. */
export function findEntity(callsign) {
  const call = callsign.trim().toUpperCase().replace(SSID_PATTERN, '');
  if (NO_ENTITY_SUFFIX_PATTERN.test(call)) {
    return null;
  }
  const {analyzeFromCountryFile, entitiesByCode, exactCalls} = getCountryFile();
  const query = exactCalls[call] ? {call} : buildLocationQuery(call);
  return entitiesByCode.get(analyzeFromCountryFile(query).dxccCode) ?? null;
}

/** Returns `{dxccCode, name}` for each DXCC entity that is not deleted. */
export function listCurrentEntities() {
  return [...getCountryFile().entitiesByCode.values()];
}
