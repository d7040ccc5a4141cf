import {
  buildBandMask,
  countMasksByBand,
  createBandMaskReader,
} from './awardIndex';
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

/**
 * Returns `{workedCount, confirmedCount, totalCount}`: distinct keys within the
 * goal's bands and modes. `totalCount` is null for a program without a list.
 */
export function computeGoalProgress(awardIndex, goal) {
  const normalizedGoal = normalizeGoal(goal);
  const goalMasks = readGoalMasks(awardIndex, normalizedGoal);
  const bandMask = buildBandMask(normalizedGoal.bands);
  const isOnGoalBands = mask => (mask & bandMask) !== 0;
  return {
    workedCount: goalMasks.workedMasks.filter(isOnGoalBands).length,
    confirmedCount: goalMasks.confirmedMasks.filter(isOnGoalBands).length,
    totalCount: goalMasks.targets?.length ?? null,
  };
}

function listBandCounts({workedMasks, confirmedMasks}, bands) {
  const workedCounts = countMasksByBand(workedMasks);
  const confirmedCounts = countMasksByBand(confirmedMasks);
  return BAND_NAMES.filter(band =>
    bands.length > 0 ? bands.includes(band) : workedCounts.get(band) > 0,
  ).map(band => ({
    band,
    workedCount: workedCounts.get(band),
    confirmedCount: confirmedCounts.get(band),
  }));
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
