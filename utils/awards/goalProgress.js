import {buildBandMask, createBandMaskReader} from './awardIndex';
import {normalizeGoal} from './goals';
import {AWARD_PROGRAMS} from './programs';
import {BAND_NAMES} from './qsos';

// Returns the goal's targets and, for each key that counts, the bands on which
// it is worked and confirmed. The masks are in the order of `targets`.
function readGoalMasks(awardIndex, goal) {
  const {program, modes} = goal;
  const table = awardIndex.tables[program];
  const targets = AWARD_PROGRAMS[program].listTargets(goal);
  const entries = targets?.map(({key}) => table.get(key)) ?? [
    ...table.values(),
  ];
  const readMasks = isConfirmedOnly =>
    entries.map(createBandMaskReader({modes, isConfirmedOnly}));
  return {
    targets,
    workedMasks: readMasks(false),
    confirmedMasks: readMasks(true),
  };
}

function countKeys({workedMasks, confirmedMasks}, bands) {
  const bandMask = buildBandMask(bands);
  const isOnBands = mask => (mask & bandMask) !== 0;
  return {
    workedCount: workedMasks.filter(isOnBands).length,
    confirmedCount: confirmedMasks.filter(isOnBands).length,
  };
}

/**
 * Returns `{workedCount, confirmedCount, totalCount}`: distinct keys within the
 * goal's bands and modes. `totalCount` is null for a program without a list.
 */
export function computeGoalProgress(awardIndex, goal) {
  const normalizedGoal = normalizeGoal(goal);
  const goalMasks = readGoalMasks(awardIndex, normalizedGoal);
  return {
    ...countKeys(goalMasks, normalizedGoal.bands),
    totalCount: goalMasks.targets?.length ?? null,
  };
}

function listBandCounts(goalMasks, bands) {
  const countBand = band => ({band, ...countKeys(goalMasks, [band])});
  return bands.length > 0
    ? BAND_NAMES.filter(band => bands.includes(band)).map(countBand)
    : BAND_NAMES.map(countBand).filter(({workedCount}) => workedCount > 0);
}

function listNeededItems(goalMasks, {bands, isConfirmedOnly}) {
  const {targets, workedMasks, confirmedMasks} = goalMasks;
  if (!targets) {
    return null;
  }
  const masks = isConfirmedOnly ? confirmedMasks : workedMasks;
  const bandMask = buildBandMask(bands);
  return targets
    .filter((target, index) => (masks[index] & bandMask) === 0)
    .sort((left, right) => (left.label < right.label ? -1 : 1));
}

/**
 * Returns `bandCounts`, with `{band, workedCount, confirmedCount}` for each of
 * the goal's bands (each worked band when the goal has all), and `neededItems`,
 * with `{key, label}` sorted by label (null for a program without a list).
 */
export function computeGoalDetails(awardIndex, goal) {
  const normalizedGoal = normalizeGoal(goal);
  const goalMasks = readGoalMasks(awardIndex, normalizedGoal);
  return {
    bandCounts: listBandCounts(goalMasks, normalizedGoal.bands),
    neededItems: listNeededItems(goalMasks, normalizedGoal),
  };
}
