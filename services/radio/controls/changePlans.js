// A plan is the ordered list of changes that takes a slice to a target.
import {findBand, RADIO_BANDS} from '../../../utils/bands';
import {computeFilterEdges} from '../../../utils/filters';
import {RadioError} from '../radioErrors';

export function planBand(slice, bandName) {
  const currentBand = findBand(slice.frequencyHz, RADIO_BANDS);
  return bandName === currentBand?.name
    ? []
    : [{control: 'band', value: bandName}];
}

/**
 * Across bands the plan starts with the band command, because "slice tune"
 * alone would keep the previous band's antennas. `mode` is optional.
 */
export function planTuning(slice, {frequencyHz, mode}) {
  const band = findBand(frequencyHz, RADIO_BANDS);
  const changes = band ? planBand(slice, band.name) : [];
  // The band command recalls that band's mode, whatever the slice had before.
  if (mode && (changes.length > 0 || mode !== slice.mode)) {
    changes.push({control: 'mode', value: mode});
  }
  return [...changes, {control: 'frequencyHz', value: frequencyHz}];
}

export function planFilter(slice, widthHz) {
  const edges = computeFilterEdges(slice, widthHz);
  if (!edges) {
    throw new RadioError(
      'fixedFilter',
      `mode ${slice.mode} has a fixed filter`,
    );
  }
  return [{control: 'filter', value: edges}];
}

/** Sets the offset of `kind` ("rit" or "xit"); zero also switches it off. */
export function planOffset(kind, offsetHz) {
  return [
    {control: `${kind}Hz`, value: offsetHz},
    {control: `${kind}On`, value: offsetHz !== 0},
  ];
}

/** Sets each control in `settings` whose value differs from that of `slice`. */
export function planSettings(slice, settings) {
  return Object.entries(settings)
    .filter(([control, value]) => slice[control] !== value)
    .map(([control, value]) => ({control, value}));
}
