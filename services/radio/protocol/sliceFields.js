import {formatMegahertz} from '../../../utils/formatting';

// A field type converts between status text and a value. `parseValue` returns
// undefined for malformed text, so no unchecked text can reach a command.
function defineType(pattern, convertText = String, formatValue = String) {
  return {
    parseValue: text => (pattern.test(text) ? convertText(text) : undefined),
    formatValue,
  };
}

const HEX_ID_PATTERN = /^0x[\da-f]{1,8}$/i;

export function formatHexId(id) {
  return `0x${id.toString(16).toUpperCase().padStart(8, '0')}`;
}

const FLAG = defineType(
  /^[01]$/,
  text => text === '1',
  isOn => (isOn ? '1' : '0'),
);
const INTEGER = defineType(/^-?\d{1,9}$/, Number);
const WORD = defineType(/^[\w-]{1,16}$/);
const MODE = defineType(/^[A-Z\d]{1,8}$/i, text => text.toUpperCase());
const HEX_ID = defineType(HEX_ID_PATTERN, Number, formatHexId);
const MEGAHERTZ = defineType(
  /^\d{1,6}(\.\d+)?$/,
  text => Math.round(Number(text) * 1e6),
  formatMegahertz,
);

export const parseHexId = HEX_ID.parseValue;
export const parseInteger = INTEGER.parseValue;
export const parseFlag = FLAG.parseValue;

/** Maps each slice property to its key in status lines and in `slice set`. */
export const SLICE_FIELDS = {
  frequencyHz: {key: 'RF_frequency', ...MEGAHERTZ},
  stationHandle: {key: 'client_handle', ...HEX_ID},
  letter: {key: 'index_letter', ...WORD},
  ritOn: {key: 'rit_on', ...FLAG},
  ritHz: {key: 'rit_freq', ...INTEGER},
  xitOn: {key: 'xit_on', ...FLAG},
  xitHz: {key: 'xit_freq', ...INTEGER},
  rxAntenna: {key: 'rxant', ...WORD},
  mode: {key: 'mode', ...MODE},
  filterLo: {key: 'filter_lo', ...INTEGER},
  filterHi: {key: 'filter_hi', ...INTEGER},
  agc: {key: 'agc_mode', ...WORD},
  agcThreshold: {key: 'agc_threshold', ...INTEGER},
  panadapterId: {key: 'pan', ...HEX_ID},
  txAntenna: {key: 'txant', ...WORD},
  isLocked: {key: 'lock', ...FLAG},
  isTxSlice: {key: 'tx', ...FLAG},
  isActive: {key: 'active', ...FLAG},
  afGain: {key: 'audio_level', ...INTEGER},
  isMuted: {key: 'audio_mute', ...FLAG},
  anfOn: {key: 'anf', ...FLAG},
  nrOn: {key: 'nr', ...FLAG},
  nbOn: {key: 'nb', ...FLAG},
  rttyShiftHz: {key: 'rtty_shift', ...INTEGER},
  diglOffsetHz: {key: 'digl_offset', ...INTEGER},
  diguOffsetHz: {key: 'digu_offset', ...INTEGER},
};

const SLICE_PROPERTIES = Object.keys(SLICE_FIELDS);

/** Converts the known, well-formed status `fields` into slice properties. */
export function parseSliceFields(fields) {
  const patch = {};
  for (const property of SLICE_PROPERTIES) {
    const {key, parseValue} = SLICE_FIELDS[property];
    const value = key in fields ? parseValue(fields[key]) : undefined;
    if (value !== undefined) {
      patch[property] = value;
    }
  }
  return patch;
}

/** Returns `value` as protocol text; throws unless it is valid for `property`. */
export function formatSliceValue(property, value) {
  const {parseValue, formatValue} = SLICE_FIELDS[property];
  const text = formatValue(value);
  if (value === undefined || parseValue(text) !== value) {
    throw new RangeError(`${property} cannot be ${JSON.stringify(value)}`);
  }
  return text;
}

/** Returns the `key=value` token for a slice `property`. */
export function formatSliceField(property, value) {
  return `${SLICE_FIELDS[property].key}=${formatSliceValue(property, value)}`;
}
