import {findChannelMode, findSegmentMode, getSideband} from './bandPlan';

// The lookahead excludes the region of a SOTA reference, as in W7W/CW-001.
const MODE_PATTERN =
  /\b(?:CW|FT-?[48]|RTTY|[SLU]SB|[BQ]?PSK\d*|JS8|JT65|JT9|Q65|FST4|MSK144|OLIVIA|SSTV)\b(?!-\d{3}\b)/i;

// "AM" and "FM" (from) are also words, so inside a longer comment they count
// only in these [low, high] kHz ranges.
const AMBIGUOUS_MODE_PATTERN = /\b[AF]M\b/i;
// prettier-ignore
const AMBIGUOUS_MODE_RANGES_KHZ = {
  AM: [[1880, 1890], [3870, 3890], [7285, 7295], [14_286, 14_286], [29_000, 29_200], [50_400, 50_400]],
  FM: [[29_000, 29_700], [51_000, 54_000], [145_000, 148_000], [433_000, 450_000]],
};

function findAmbiguousMode(comment, frequencyHz) {
  const mode = AMBIGUOUS_MODE_PATTERN.exec(comment)?.[0].toUpperCase();
  if (!mode || mode === comment.toUpperCase()) {
    return mode;
  }
  const frequencyKHz = frequencyHz / 1000;
  const isPlausible = AMBIGUOUS_MODE_RANGES_KHZ[mode].some(
    ([lowKHz, highKHz]) => frequencyKHz >= lowKHz && frequencyKHz <= highKHz,
  );
  return isPlausible ? mode : undefined;
}

/** Returns the upper-case mode that `comment` names, or undefined. */
export function findCommentMode(comment, frequencyHz) {
  const match = MODE_PATTERN.exec(comment);
  return match
    ? match[0].toUpperCase().replace('-', '')
    : findAmbiguousMode(comment, frequencyHz);
}

/**
 * Returns a spot's mode as displayed ('CW', 'USB', 'FT8', or 'DATA' for an
 * unnamed digital mode), or null when nothing indicates one.
 */
export function inferSpotMode(comment, frequencyHz) {
  const mode =
    findCommentMode(comment, frequencyHz) ??
    findChannelMode(frequencyHz) ??
    findSegmentMode(frequencyHz) ??
    null;
  return mode === 'SSB' ? getSideband(frequencyHz) : mode;
}
