import {listCurrentEntities} from '../entities';
import {normalizeReference} from '../references';
import {normalizeState, US_STATE_NAMES} from '../states';

const GRID_PATTERN = /\b[A-R]{2}\d{2}/g;
const REFERENCE_SEPARATOR_PATTERN = /(?:@[^,;]*|[,;])+/;
const REFERENCE_SIG_PATTERN = /^\s*(POTA|SOTA|IOTA|WWFF)\s*$/i;
const NO_KEYS = Object.freeze([]);

function toKeyList(key) {
  return key ? [String(key)] : NO_KEYS;
}

function listQsoGrids({GRIDSQUARE, VUCC_GRIDS}) {
  const text = VUCC_GRIDS ? `${GRIDSQUARE ?? ''},${VUCC_GRIDS}` : GRIDSQUARE;
  return text?.toUpperCase().match(GRID_PATTERN) ?? NO_KEYS;
}

// POTA_REF is a list whose items can end in a location: `US-0001,US-0002@US-ME`.
function listQsoReferences(qso) {
  const {POTA_REF, SOTA_REF, IOTA, WWFF_REF, SIG} = qso;
  const sigInfo = SIG && REFERENCE_SIG_PATTERN.test(SIG) && qso.SIG_INFO;
  if (!(POTA_REF || SOTA_REF || IOTA || WWFF_REF || sigInfo)) {
    return NO_KEYS;
  }
  return [POTA_REF, SOTA_REF, IOTA, WWFF_REF, sigInfo]
    .filter(Boolean)
    .join(',')
    .split(REFERENCE_SEPARATOR_PATTERN)
    .map(normalizeReference)
    .filter(Boolean);
}

/**
 * One entry per award program, in the order that breaks ties between badges.
 * A key is what the program counts: an entity number, state, grid or reference.
 *
 * - `listQsoKeys(qso, dxccCode)`, `listSpotKeys(spot)`: the keys that they give.
 * - `listTargets(goal)`: `{key, label}` for each key that counts, or null when
 *   every key counts.
 * - `formatReason(key)`: the text beside the badge of a needed spot.
 */
export const AWARD_PROGRAMS = {
  DXCC: {
    label: 'DXCC',
    itemsLabel: 'entities',
    excludesSatelliteFromBands: true,
    listQsoKeys: (qso, dxccCode) => toKeyList(dxccCode),
    listSpotKeys: spot => toKeyList(spot.entity?.dxccCode),
    listTargets: () =>
      listCurrentEntities().map(({dxccCode, name}) => ({
        key: String(dxccCode),
        label: name,
      })),
    formatReason: () => null,
  },
  WAS: {
    label: 'WAS',
    itemsLabel: 'states',
    listQsoKeys: (qso, dxccCode) =>
      toKeyList(normalizeState(qso.STATE, dxccCode)),
    listSpotKeys: spot => toKeyList(spot.state),
    listTargets: () =>
      Object.entries(US_STATE_NAMES).map(([key, label]) => ({key, label})),
    formatReason: key => `WAS: ${key}`,
  },
  Grid: {
    label: 'Grids',
    itemsLabel: 'grids',
    listQsoKeys: listQsoGrids,
    listSpotKeys: spot => toKeyList(spot.grid),
    listTargets: () => null,
    formatReason: key => `Grid: ${key}`,
  },
  Custom: {
    label: 'Reference list',
    itemsLabel: 'references',
    hasReferenceList: true,
    listQsoKeys: listQsoReferences,
    listSpotKeys: spot => spot.references,
    listTargets: goal => goal.references.map(key => ({key, label: key})),
    formatReason: key => `List: ${key}`,
  },
};

export const PROGRAM_NAMES = Object.keys(AWARD_PROGRAMS);
