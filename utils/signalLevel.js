import {clampNumber} from './numbers';

const S9_DBM = -73;
const DB_PER_S_UNIT = 6;
const MIN_DBM = S9_DBM - 9 * DB_PER_S_UNIT;
const MAX_DBM = S9_DBM + 60;
// As on an analog meter, S0 to S9 takes more of the scale than the 60 dB above.
const S9_FRACTION = 0.6;

/** Returns the S-meter's `label` and `fraction` (0 to 1) for `levelDbm`. */
export function describeSignalLevel(levelDbm) {
  const overS9Db = clampNumber(levelDbm, MIN_DBM, MAX_DBM) - S9_DBM;
  if (overS9Db <= 0) {
    const sUnits = 9 + overS9Db / DB_PER_S_UNIT;
    return {
      label: `S${Math.round(sUnits)}`,
      fraction: (sUnits / 9) * S9_FRACTION,
    };
  }
  const roundedDb = Math.round(overS9Db / 5) * 5;
  return {
    label: roundedDb > 0 ? `S9+${roundedDb}` : 'S9',
    fraction: S9_FRACTION + (overS9Db / (MAX_DBM - S9_DBM)) * (1 - S9_FRACTION),
  };
}
