import {isTunableFrequency, MAX_FREQUENCY_HZ} from './tuning';

export const FREQUENCY_INPUT_ERROR =
  'Enter a frequency from 0.03 to 54 MHz, such as 14.074 or 14074.';

const HERTZ_PER_UNIT = {mhz: 1e6, khz: 1e3, k: 1e3, hz: 1};
const DECIMAL_PATTERN = /^(\d{1,9}[.,]?|\d{0,9}[.,]\d{1,9})(mhz|khz|k|hz)?$/;
// MHz, kHz and Hz groups: 14.074.000, 14 074 000, 14,074.5 or 14.074,5.
const GROUPED_PATTERN =
  /^(\d{1,2})([.,\s])(\d{3})([.,\s])(\d{1,3})\s*(mhz|khz|hz)?$/;
const THOUSANDS_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})(?:hz)?$/;

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

function parseQuantity(text) {
  const match = DECIMAL_PATTERN.exec(text);
  return match && {value: Number(match[1].replace(',', '.')), unit: match[2]};
}

function parseGroupedHz(text) {
  const match = GROUPED_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, megahertz, firstMark, kilohertz, secondMark, hertz, unit] = match;
  const isFractionOfHertz = unit === 'hz' && firstMark !== secondMark;
  return isFractionOfHertz
    ? null
    : Number(megahertz + kilohertz + hertz.padEnd(3, '0'));
}

function parseDecimalHz(text) {
  const quantity = parseQuantity(removeSpaces(text));
  if (!quantity) {
    return null;
  }
  const impliedUnit = quantity.value <= MAX_FREQUENCY_HZ / 1e6 ? 'mhz' : 'khz';
  return Math.round(
    quantity.value * HERTZ_PER_UNIT[quantity.unit ?? impliedUnit],
  );
}

/**
 * Parses a typed frequency. Without a unit, a value up to 54 is MHz and a larger
 * one is kHz. Returns null when `text` is invalid or out of range.
 */
export function parseFrequencyHz(text) {
  const lowerCaseText = text.trim().toLowerCase();
  const frequencyHz =
    parseGroupedHz(lowerCaseText) ?? parseDecimalHz(lowerCaseText);
  return isTunableFrequency(frequencyHz) ? frequencyHz : null;
}

/**
 * Parses a typed step, width or signed offset, which is Hz unless it has a
 * unit. Returns null unless `text` is a whole number of hertz.
 */
export function parseHertz(text) {
  const signedText = removeSpaces(text).toLowerCase();
  const quantity = parseQuantity(
    signedText.replace(/^[-+−]/, '').replace(THOUSANDS_PATTERN, '$1$2'),
  );
  if (!quantity) {
    return null;
  }
  const exactHz = quantity.value * HERTZ_PER_UNIT[quantity.unit ?? 'hz'];
  const hertz = Number(exactHz.toFixed(3));
  if (!Number.isInteger(hertz)) {
    return null;
  }
  return /^[-−]/.test(signedText) && hertz > 0 ? -hertz : hertz;
}
