import {formatMegahertz} from '../../utils/formatting';
import {getSpotTuning} from '../../utils/spots/spotTuning';
import {ENCODED_SPACE} from '../radio/protocol/radioLine';

export const SPOT_LIFETIME_MS = 600_000;

const MAX_VALUE_LENGTH = 60;
// #AARRGGBB versions of the badge colors.
const SPOT_COLORS = {New: '#FFFFEB3B', NeededBand: '#FFFF9800'};

// An allowlist: a line ending would start a command, and a space a parameter.
function encodeUntrustedText(text) {
  return (text ?? '')
    .replace(/[^\w/.,:+<>()?!-]+/g, ' ')
    .slice(0, MAX_VALUE_LENGTH)
    .trim()
    .replaceAll(' ', ENCODED_SPACE);
}

/** Returns the command that shows `spot`. No text in it can add a parameter. */
export function buildSpotAddCommand(spot) {
  const tuning = getSpotTuning(spot);
  const parameters = Object.entries({
    rx_freq: formatMegahertz((tuning ?? spot).frequencyHz),
    callsign: encodeUntrustedText(spot.dxCall) || '?',
    mode: tuning?.mode,
    color: SPOT_COLORS[spot.awardStatus],
    source: 'ShackDial',
    spotter_callsign: encodeUntrustedText(spot.spotter),
    lifetime_seconds: SPOT_LIFETIME_MS / 1000,
    comment: encodeUntrustedText(spot.comment),
  })
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}=${value}`);
  return `spot add ${parameters.join(' ')}`;
}

export function buildSpotRemoveCommand(spotIndex) {
  return `spot remove ${spotIndex}`;
}
