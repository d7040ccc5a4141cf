import {RADIO_MODES} from '../modes';
import {getDialFrequencyHz} from './bandPlan';

const MIN_FREQUENCY_HZ = 30_000;
const MAX_FREQUENCY_HZ = 54_000_000;

function getRadioMode(spotMode) {
  if (!spotMode) {
    return undefined;
  }
  return RADIO_MODES.includes(spotMode) ? spotMode : 'DIGU';
}

/**
 * Returns the `{frequencyHz, mode}` that a tap on `spot` sets, or null when the
 * radio cannot tune there. `mode` is one of RADIO_MODES, or undefined.
 */
export function getSpotTuning(spot) {
  const frequencyHz = getDialFrequencyHz(spot);
  if (frequencyHz < MIN_FREQUENCY_HZ || frequencyHz > MAX_FREQUENCY_HZ) {
    return null;
  }
  return {frequencyHz, mode: getRadioMode(spot.mode)};
}
