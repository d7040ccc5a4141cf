import {RADIO_MODES} from '../modes';
import {isTunableFrequency} from '../tuning';
import {getDialFrequencyHz} from './bandPlan';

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
  if (!isTunableFrequency(frequencyHz)) {
    return null;
  }
  return {frequencyHz, mode: getRadioMode(spot.mode)};
}
