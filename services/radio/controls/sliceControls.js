import {
  formatHexId,
  formatSliceField,
  formatSliceValue,
} from '../protocol/sliceFields';
import {RadioError} from '../radioErrors';

/** Subscribes to slices; a repetition returns a new snapshot. Never poll it. */
export const SLICE_SNAPSHOT_COMMAND = 'sub slice all';

const UNKNOWN_FILTER = {filterLo: undefined, filterHi: undefined};

function defineSetting(property, traits) {
  return {
    buildCommand: (slice, value) =>
      `slice set ${slice.index} ${formatSliceField(property, value)}`,
    buildPatch: value => ({[property]: value}),
    ...traits,
  };
}

function formatPanadapterId({index, panadapterId}) {
  if (!panadapterId) {
    throw new RadioError('noPanadapter', `slice ${index} has no pan`);
  }
  return formatHexId(panadapterId);
}

function buildPanadapterCommand(slice, key, value) {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`${key} must be an integer, received ${value}`);
  }
  return `display pan set ${formatPanadapterId(slice)} ${key}=${value}`;
}

/**
 * Everything that the app can change in a slice. A change is `{control, value}`,
 * where `control` is a key of this table. None keys the transmitter.
 *
 * - `affectsTransmit`: moves or alters the transmitted signal.
 * - `requiresUnlocked`: changes the frequency.
 * - `isContinuous`: driven by a knob or slider, and therefore throttled.
 * - `predictSideEffects`: other properties that the radio replaces.
 */
export const SLICE_CONTROLS = {
  frequencyHz: {
    buildCommand: (slice, frequencyHz) =>
      `slice tune ${slice.index} ${formatSliceValue('frequencyHz', frequencyHz)}`,
    buildPatch: frequencyHz => ({frequencyHz}),
    affectsTransmit: true,
    requiresUnlocked: true,
    isContinuous: true,
  },
  // The value is a name from RADIO_BANDS; the radio expects "20" for "20m".
  band: {
    buildCommand: (slice, bandName) =>
      buildPanadapterCommand(slice, 'band', parseInt(bandName, 10)),
    buildPatch: () => ({}),
    predictSideEffects: () => UNKNOWN_FILTER,
    affectsTransmit: true,
    requiresUnlocked: true,
  },
  mode: defineSetting('mode', {
    predictSideEffects: (slice, mode) =>
      mode === slice.mode ? {} : UNKNOWN_FILTER,
    affectsTransmit: true,
  }),
  filter: {
    buildCommand: (slice, {filterLo, filterHi}) =>
      `filt ${slice.index} ${formatSliceValue('filterLo', filterLo)} ${formatSliceValue('filterHi', filterHi)}`,
    buildPatch: edges => edges,
  },
  isLocked: {
    buildCommand: (slice, isLocked) =>
      `slice ${isLocked ? 'lock' : 'unlock'} ${slice.index}`,
    buildPatch: isLocked => ({isLocked}),
  },
  rfGainDb: {
    buildCommand: (slice, rfGainDb) =>
      buildPanadapterCommand(slice, 'rfgain', rfGainDb),
    buildPatch: rfGainDb => ({rfGainDb}),
  },
  isActive: defineSetting('isActive'),
  ritOn: defineSetting('ritOn'),
  ritHz: defineSetting('ritHz', {isContinuous: true}),
  xitOn: defineSetting('xitOn', {affectsTransmit: true}),
  xitHz: defineSetting('xitHz', {affectsTransmit: true, isContinuous: true}),
  afGain: defineSetting('afGain', {isContinuous: true}),
  isMuted: defineSetting('isMuted'),
  agc: defineSetting('agc'),
  agcThreshold: defineSetting('agcThreshold', {isContinuous: true}),
  nrOn: defineSetting('nrOn'),
  nbOn: defineSetting('nbOn'),
  anfOn: defineSetting('anfOn'),
};

export function buildChangeCommand(slice, {control, value}) {
  return SLICE_CONTROLS[control].buildCommand(slice, value);
}

/** Returns `slice` after a change; properties that the radio picks are undefined. */
export function predictSlice(slice, {control, value}) {
  const {buildPatch, predictSideEffects} = SLICE_CONTROLS[control];
  return {
    ...slice,
    ...predictSideEffects?.(slice, value),
    ...buildPatch(value),
  };
}

export function buildRfGainInfoCommand(slice) {
  return `display pan rfgain_info ${formatPanadapterId(slice)}`;
}
