import {MODE_GROUPS} from '../modes';
import {AWARD_PROGRAMS, PROGRAM_NAMES} from './programs';
import {
  BAND_NAMES,
  getQsoBand,
  getQsoDxccCode,
  isConfirmedQso,
  isSatelliteQso,
  parseModeGroup,
} from './qsos';

// `awardIndex.tables[program]` maps a key to an entry. An entry has one 32-bit
// band mask per item of COLUMNS. A null band or mode group is one that the QSO
// does not state; it counts only for goals with all bands or all modes.
const INDEXED_BANDS = [null, ...BAND_NAMES];
const BAND_BITS = new Map(
  INDEXED_BANDS.map((band, bitIndex) => [band, 1 << bitIndex]),
);
const INDEXED_MODE_GROUPS = [...MODE_GROUPS, null];
const COLUMNS = INDEXED_MODE_GROUPS.flatMap(modeGroup => [
  {modeGroup, isConfirmed: false},
  {modeGroup, isConfirmed: true},
]);
const SLOTS_BY_COLUMN = COLUMNS.map(column =>
  INDEXED_BANDS.map(band => ({band, ...column})),
);
const EMPTY_ENTRY = COLUMNS.map(() => 0);
const ALL_BANDS_MASK = ~0;

export function createAwardIndex({qsoCount = 0, skippedCount = 0} = {}) {
  const tables = Object.fromEntries(
    PROGRAM_NAMES.map(program => [program, new Map()]),
  );
  return {qsoCount, skippedCount, tables};
}

/** Returns an index that can be added to without changing `awardIndex`. */
export function copyAwardIndex(awardIndex) {
  const tables = Object.fromEntries(
    PROGRAM_NAMES.map(program => [
      program,
      new Map(awardIndex.tables[program]),
    ]),
  );
  return {...awardIndex, tables};
}

/** Records `keys` in `slot`, which is `{band, modeGroup, isConfirmed}`. */
export function addKeys(table, keys, {band, modeGroup, isConfirmed}) {
  const bandBit = BAND_BITS.get(band);
  const columnIndex =
    INDEXED_MODE_GROUPS.indexOf(modeGroup) * 2 + (isConfirmed ? 1 : 0);
  keys.forEach(key => {
    const entry = table.get(key) ?? EMPTY_ENTRY;
    if ((entry[columnIndex] & bandBit) === 0) {
      // Copies of an index share their entries, so an entry is never mutated.
      const updatedEntry = entry.slice();
      updatedEntry[columnIndex] |= bandBit;
      table.set(key, updatedEntry);
    }
  });
}

/** Adds `qso`, or counts it as skipped when it has no callsign and no key. */
export function addQso(awardIndex, qso) {
  const dxccCode = getQsoDxccCode(qso);
  const slot = {
    band: getQsoBand(qso),
    modeGroup: parseModeGroup(qso.MODE),
    isConfirmed: isConfirmedQso(qso),
  };
  let hasKey = false;
  PROGRAM_NAMES.forEach(program => {
    const {listQsoKeys, excludesSatelliteFromBands} = AWARD_PROGRAMS[program];
    const keys = listQsoKeys(qso, dxccCode);
    if (keys.length > 0) {
      const hasNoBand = excludesSatelliteFromBands && isSatelliteQso(qso);
      const programSlot = hasNoBand ? {...slot, band: null} : slot;
      addKeys(awardIndex.tables[program], keys, programSlot);
      hasKey = true;
    }
  });
  if (hasKey || qso.CALL?.trim()) {
    awardIndex.qsoCount++;
  } else {
    awardIndex.skippedCount++;
  }
}

function forEachBitIndex(mask, callback) {
  let remainingMask = mask;
  while (remainingMask !== 0) {
    const bitIndex = 31 - Math.clz32(remainingMask);
    callback(bitIndex);
    remainingMask ^= 1 << bitIndex;
  }
}

/** Returns the slots recorded in `entry`. Equal slots are the same object. */
export function listSlots(entry) {
  const slots = [];
  entry.forEach((bandMask, columnIndex) => {
    if (bandMask !== 0) {
      const columnSlots = SLOTS_BY_COLUMN[columnIndex];
      forEachBitIndex(bandMask, bitIndex => slots.push(columnSlots[bitIndex]));
    }
  });
  return slots;
}

/** Returns a Map from each band to the number of `bandMasks` that include it. */
export function countMasksByBand(bandMasks) {
  const counts = INDEXED_BANDS.map(() => 0);
  const countBit = bitIndex => counts[bitIndex]++;
  bandMasks.forEach(bandMask => forEachBitIndex(bandMask, countBit));
  return new Map(INDEXED_BANDS.map((band, index) => [band, counts[index]]));
}

/** Returns the bit that stands for `band` in a band mask. */
export function getBandBit(band) {
  return BAND_BITS.get(band) ?? 0;
}

/** Returns the mask of `bands`. An empty list means all bands. */
export function buildBandMask(bands) {
  return bands.length === 0
    ? ALL_BANDS_MASK
    : bands.reduce((bandMask, band) => bandMask | getBandBit(band), 0);
}

/**
 * Returns `readBandMask(entry)`, which gives the bands on which an entry has a
 * QSO in one of `modes` (empty means all). An undefined entry gives 0.
 */
export function createBandMaskReader({modes, isConfirmedOnly}) {
  const columnIndexes = [...COLUMNS.keys()].filter(columnIndex => {
    const {modeGroup, isConfirmed} = COLUMNS[columnIndex];
    const isModeIncluded = modes.length === 0 || modes.includes(modeGroup);
    return isModeIncluded && (isConfirmed || !isConfirmedOnly);
  });
  return function readBandMask(entry = EMPTY_ENTRY) {
    let bandMask = 0;
    for (let index = 0; index < columnIndexes.length; index++) {
      bandMask |= entry[columnIndexes[index]];
    }
    return bandMask;
  };
}
