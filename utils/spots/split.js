import {findBand} from '../bands';
import {MAX_OFFSET_HZ} from '../tuning';
import {getDialFrequencyHz} from './bandPlan';
import {getSpotTuning} from './spotTuning';

// A larger number beside "UP" is a signal report (55, 599) or a greeting (73).
const MAX_STATED_OFFSET_HZ = 50_000;
const DEFAULT_OFFSETS_HZ = {CW: 1000, RTTY: 1000, LSB: 5000, USB: 5000};

// The patterns apply to the result of normalizeComment.
const SIMPLEX_PATTERN = /\b(?:NOT? (?:SPLIT|QSX|UP\d*)|(?<!NOT? )SIMPLEX)\b/;
const IDIOM_PATTERN =
  /\b(?:PILE|WARMING|COMING|GOING|MESSED|PICKED|SET|SHUT|SLOW)[ -]?(?:UP|DOWN)\b/g;
// "QSX 7275.10", "QSX UP 18.072", "UP 1829.5", "LISTENING ON 28.027.800". MHz
// needs three decimals after a direction, because "UP 1.9" is an offset.
const FREQUENCY_PATTERNS = [
  /\b(?:QSX|LSN|LISTENING|SPLIT|UP|DOWN|DW?N)(?: ON)?[ :@]*(\d{4,5}(?:\.\d+)?|\d\d?\.\d{3}[\d.]*)/,
  /\b(?:QSX|LSN|LISTENING)(?: ON)?[ :@]*(\d\d?\.\d\d)\b(?! ?(?:UP|DOWN|DW?N))/,
];
const OFFSET_PATTERNS = [
  // "UP 2", "UP1.95K", "DOWN 5-10"; not "UP 10 DB" or the callsign UP0L
  /\b(?:UP|DOWN|DW?N) ?[-+]?\d+(?:\.\d+)?(?:K|KHZ|KC)?\b(?![./]\d| (?:DB|HZ|MINS?)\b)/,
  // "2 UP", "5UP", "5-10 KHZ UP"; not the report in "5/9 UP"
  /(?<![\w./+-])\d+(?:\.\d+)?(?:-\d+)? ?(?:K|KHZ|KC)? ?(?:UP|DOWN|DW?N)\b/,
  // "QSX +2"
  /\b(?:QSX|SPLIT) ?\+\d+(?:\.\d+)?/,
];
const NUMBER_PATTERN = /\d+(?:\.\d+)?/;
const DOWN_PATTERN = /DOWN|DW?N/;
// Without a number, "UP" counts at the start of a phrase or after these words.
const BARE_SPLIT_PATTERN =
  /(?:\bSPLIT|(?:^|[,.!;-] ?|\b(?:CW|[SLU]SB|RTTY|CQ|DX|QSX|LSN|LISTENING|QSO|TNX|TU) )UP)\b(?! ?(?:UP ?)?[-+]?\d| DOWN| DW?N)/;

function normalizeComment(comment) {
  return comment
    .trim()
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/(\d),(?=\d)/g, '$1.');
}

// Parses kHz ("7275.10"), MHz ("14.030") or MHz in groups ("28.027.800").
function parseStatedFrequencyHz(text) {
  const [integerPart, ...decimalGroups] = text.split('.');
  const value = Number(`${integerPart}.${decimalGroups.join('')}`);
  return Math.round(value * (integerPart.length > 2 ? 1e3 : 1e6));
}

function findStatedFrequencyHz(comment) {
  const match = FREQUENCY_PATTERNS.map(pattern => pattern.exec(comment)).find(
    Boolean,
  );
  return match ? parseStatedFrequencyHz(match[1]) : null;
}

function findOffsetHz(comment, mode) {
  for (const pattern of OFFSET_PATTERNS) {
    const phrase = pattern.exec(comment)?.[0];
    const distanceHz =
      phrase && Math.round(Number(NUMBER_PATTERN.exec(phrase)[0]) * 1000);
    if (distanceHz <= MAX_STATED_OFFSET_HZ) {
      return DOWN_PATTERN.test(phrase) ? -distanceHz : distanceHz;
    }
  }
  return BARE_SPLIT_PATTERN.test(comment)
    ? DEFAULT_OFFSETS_HZ[mode]
    : undefined;
}

/** Returns whether `comment` says that the station does not work split. */
export function isSimplexComment(comment) {
  return SIMPLEX_PATTERN.test(normalizeComment(comment));
}

/** Returns where the spot's comment says the station listens, or null. */
export function parseListeningFrequencyHz(spot) {
  const text = normalizeComment(spot.comment).replace(IDIOM_PATTERN, '');
  if (SIMPLEX_PATTERN.test(text)) {
    return null;
  }
  const statedFrequencyHz = findStatedFrequencyHz(text);
  if (statedFrequencyHz !== null) {
    return statedFrequencyHz;
  }
  const offsetHz = findOffsetHz(text, spot.mode);
  return offsetHz ? getDialFrequencyHz(spot) + offsetHz : null;
}

/**
 * Returns the XIT offset in Hz that moves the transmitter from the tuned
 * frequency of `spot` to where the station listens. Returns null without a split
 * comment, and when the result is outside the band or the range of XIT.
 */
export function parseSplitOffsetHz(spot) {
  const tuning = getSpotTuning(spot);
  const listeningHz = parseListeningFrequencyHz(spot);
  if (!tuning || listeningHz === null) {
    return null;
  }
  const band = findBand(listeningHz);
  const offsetHz = listeningHz - tuning.frequencyHz;
  const isUsable =
    band !== undefined &&
    band === findBand(tuning.frequencyHz) &&
    offsetHz !== 0 &&
    Math.abs(offsetHz) <= MAX_OFFSET_HZ;
  return isUsable ? offsetHz : null;
}
