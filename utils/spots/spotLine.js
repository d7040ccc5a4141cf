import {inferSpotMode} from './spotMode';

// DX de <spotter>: <kHz> <call> <comment> <HHMM>Z <location of the spotter>
// The comment is matched greedily because it can contain a time of its own.
const LIVE_SPOT_PATTERN =
  /^\s*DX de\s+([\w/#-]{1,20})[:\s]\s*(\d{1,9}(?:\.\d+)?)\s+([A-Z\d][A-Z\d/-]{2,19})\s(.*)\d{4}Z\b/i;
// <kHz> <call> <d-Mon-yyyy> <HHMM>Z <comment> <<spotter>>
const HISTORY_ROW_PATTERN =
  /^\s*(\d{1,9}(?:\.\d+)?)\s+([A-Z\d][A-Z\d/-]{2,19})\s+(\d\d?-[A-Z]{3}-\d{4})\s+(\d{4})Z(.*)/i;
const HISTORY_SPOTTER_PATTERN = /<([\w/#-]{1,20})>[\s\x07]*$/;
const MONTH_NAMES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(
  ' ',
);

function buildSpot(dxCall, kHzText, commentText, spotter, receivedAt) {
  const frequencyHz = Math.round(Number(kHzText) * 1000);
  const comment = commentText.trim();
  return {
    dxCall: dxCall.toUpperCase(),
    frequencyHz,
    mode: inferSpotMode(comment, frequencyHz),
    spotter: spotter.toUpperCase(),
    comment,
    receivedAt,
  };
}

function parseLiveSpot(line, nowMs) {
  const match = LIVE_SPOT_PATTERN.exec(line);
  if (!match) {
    return null;
  }
  const [, spotter, kHzText, dxCall, comment] = match;
  return buildSpot(dxCall, kHzText, comment, spotter, nowMs);
}

// Returns NaN for a month, day or time that is out of range.
function parseTimestampMs(dateText, timeText) {
  const [day, monthName, year] = dateText.toUpperCase().split('-');
  const month = String(MONTH_NAMES.indexOf(monthName) + 1);
  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Date.parse(`${isoDate}T${timeText.slice(0, 2)}:${timeText.slice(2)}Z`);
}

function parseHistoryRow(line, nowMs) {
  const match = HISTORY_ROW_PATTERN.exec(line);
  if (!match) {
    return null;
  }
  const [, kHzText, dxCall, dateText, timeText, remainingText] = match;
  // A row that is cut off after its time is usable without the spotter.
  const [comment, spotter = ''] = remainingText.split(HISTORY_SPOTTER_PATTERN);
  // The node's clock can be ahead of the device's.
  const receivedAt = Math.min(parseTimestampMs(dateText, timeText), nowMs);
  return Number.isNaN(receivedAt)
    ? null
    : buildSpot(dxCall, kHzText, comment, spotter, receivedAt);
}

/**
 * Parses a live spot or a row of `sh/dx` into `{dxCall, frequencyHz, mode,
 * spotter, comment, receivedAt}`, and returns null for any other `line`.
 * `receivedAt` is `nowMs` for a live spot and the timestamp of a row.
 */
export function parseSpotLine(line, nowMs) {
  return parseLiveSpot(line, nowMs) ?? parseHistoryRow(line, nowMs);
}
