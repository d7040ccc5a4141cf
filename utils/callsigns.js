const MAX_CALLSIGN_LENGTH = 20;
const CALLSIGN_PATTERN =
  /^(?:[A-Z\d]{1,4}\/)?(\d?[A-Z]{1,2}\d[A-Z\d]*[A-Z])(?:\/[A-Z\d]{1,4}){0,2}$/;
const SSID_PATTERN = /-\d{1,2}$/;
// A node disconnects an earlier session that has the same call and SSID, such
// as the operator's desktop logger.
const DEFAULT_SSID = '-7';

/** Returns the callsign in `text`, such as `VP2E/K1ABC/P`, or null. */
export function parseCallsign(text) {
  const callsign = text.trim().toUpperCase();
  const isValid =
    callsign.length <= MAX_CALLSIGN_LENGTH && CALLSIGN_PATTERN.test(callsign);
  return isValid ? callsign : null;
}

/** Returns the callsign and optional SSID in `text` (`K1ABC-7`), or null. */
export function parseLoginCall(text) {
  const loginCall = text.trim().toUpperCase().replace(/ ?- ?/, '-');
  const callsign = loginCall.replace(SSID_PATTERN, '');
  return parseCallsign(callsign) === callsign ? loginCall : null;
}

/**
 * Returns `myCall` with DEFAULT_SSID and without its portable prefix and
 * suffixes, which nodes refuse. Returns '' when `myCall` is not a callsign.
 */
export function buildDefaultLoginCall(myCall) {
  const callsign = parseCallsign(myCall);
  return callsign ? CALLSIGN_PATTERN.exec(callsign)[1] + DEFAULT_SSID : '';
}
