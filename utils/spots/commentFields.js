import {normalizeReference} from '../references';
import {normalizeState} from '../states';

// RR73 is the FT8 sign-off.
const GRID_PATTERN = /\b(?!RR73)[A-R]{2}\d\d(?:[A-X]{2}(?:\d\d)?)?\b/gi;
// "599 into N. MI" and "from FN42" can describe the spotter.
const SPOTTER_LOCATION_PREFIX_PATTERN =
  /\b(?:IN|INTO|TO|FROM|DE|HERE|HR) (?:(?:[NSEW]{1,2}\.?|NORTH|SOUTH|EAST|WEST) )?$/i;
const PATH_SEPARATOR_PATTERN = /^ ?(?:<|-*>)/;

const PARK_STATE_PATTERN = /\bUS-([A-Z]{2})\b/i;
const TRAILING_STATE_PATTERN = /(?:^|[ ,])([A-Z]{2})$/i;
// A code that is also a word counts only alone, in the column that a node adds,
// or after a reference.
const AMBIGUOUS_STATES = ['AL', 'DE', 'HI', 'ID', 'IN', 'ME', 'OH', 'OK', 'OR'];
const STATE_PREFIX_PATTERN = /(?:^| {2}|-\d{3,5} )$/;

// Stricter than normalizeReference, so that "EU 599", "JEFF 73" and transceiver
// models such as "IC-7300" are not taken for references.
const REFERENCE_PATTERNS = {
  WWFF: /[A-Z\d]{1,3}FF(?:-\d{1,4}|\d{3,4}| \d{4})/,
  SOTA: /[A-Z\d]{1,3}\/[A-Z]{2}(?:-\d{1,3}|\d{3})/,
  IOTA: /(?:AF|AN|AS|EU|NA|OC|SA)(?:-\d{1,2}|[- ]?[0-3]\d\d)/,
  POTA: /(?!FT|IC|TS)[A-Z]{2}-\d{4,5}/,
};
const REFERENCE_SOURCES = Object.values(REFERENCE_PATTERNS).map(
  pattern => pattern.source,
);
const REFERENCE_PATTERN = new RegExp(
  `\\b(?:${REFERENCE_SOURCES.join('|')})\\b`,
  'gi',
);

/** Returns the DX station's 4-character grid in `comment`, or null. */
export function findGrid(comment) {
  const grids = comment.match(GRID_PATTERN);
  if (!grids) {
    return null;
  }
  // In a path such as "FN42<ES>IO91" the spotter's grid comes first.
  const grid = grids[grids.length - 1];
  const [prefix, suffix] = comment.split(grid);
  const isSpotterGrid =
    grids.length === 1 &&
    (SPOTTER_LOCATION_PREFIX_PATTERN.test(prefix) ||
      PATH_SEPARATOR_PATTERN.test(suffix));
  return isSpotterGrid ? null : grid.slice(0, 4).toUpperCase();
}

function findTrailingCode(comment) {
  const code = TRAILING_STATE_PATTERN.exec(comment)?.[1].toUpperCase();
  if (!code) {
    return null;
  }
  const prefix = comment.slice(0, -code.length);
  const isDxState = AMBIGUOUS_STATES.includes(code)
    ? STATE_PREFIX_PATTERN.test(prefix)
    : !SPOTTER_LOCATION_PREFIX_PATTERN.test(prefix);
  return isDxState ? code : null;
}

/** Returns the US state in `comment` of a station in `dxccCode`, or null. */
export function findState(comment, dxccCode) {
  const code =
    PARK_STATE_PATTERN.exec(comment)?.[1] ?? findTrailingCode(comment);
  return normalizeState(code, dxccCode);
}

/** Returns the distinct POTA, SOTA, IOTA and WWFF references in `comment`. */
export function findReferences(comment) {
  const matches = comment.match(REFERENCE_PATTERN);
  return matches ? [...new Set(matches.map(normalizeReference))] : [];
}
