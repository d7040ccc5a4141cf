import {getModeGroup} from '../modes';

/**
 * Returns the `spots` that pass every filter. Empty `bands` or `modeGroups`
 * means all, and `searchText` matches any part of the DX call.
 */
export function filterSpots(
  spots,
  {bands = [], modeGroups = [], maxAgeMinutes, searchText = '', nowMs},
) {
  const minReceivedAt = nowMs - maxAgeMinutes * 60_000;
  const callText = searchText.replace(/\s/g, '').toUpperCase();
  return spots.filter(
    ({receivedAt, band, mode, dxCall}) =>
      receivedAt >= minReceivedAt &&
      (bands.length === 0 || bands.includes(band)) &&
      (modeGroups.length === 0 ||
        (mode !== null && modeGroups.includes(getModeGroup(mode)))) &&
      dxCall.includes(callText),
  );
}
