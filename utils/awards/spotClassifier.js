import {createBandMaskReader, getBandBit} from './awardIndex';
import {normalizeGoal} from './goals';
import {AWARD_PROGRAMS, PROGRAM_NAMES} from './programs';
import {parseModeGroup} from './qsos';

const STATUS_RANKS = {Unknown: 0, Worked: 1, NeededBand: 2, New: 3};
const MIXED_DXCC_GOAL = {program: 'DXCC'};
const UNKNOWN_CLASSIFICATION = Object.freeze({
  awardStatus: 'Unknown',
  reason: null,
  neededGoalIds: Object.freeze([]),
});

export function isNeededStatus(awardStatus) {
  return STATUS_RANKS[awardStatus] > STATUS_RANKS.Worked;
}

function createGoalMatcher(awardIndex, goal) {
  const normalizedGoal = normalizeGoal(goal);
  const {program, bands, modes} = normalizedGoal;
  const {listTargets, listSpotKeys, formatReason} = AWARD_PROGRAMS[program];
  const table = awardIndex.tables[program];
  const readBandMask = createBandMaskReader(normalizedGoal);
  const targets = listTargets(normalizedGoal);
  const targetKeys = targets && new Set(targets.map(({key}) => key));

  function includesSpot(band, modeGroup) {
    return (
      (bands.length === 0 || bands.includes(band)) &&
      (modes.length === 0 || modes.includes(modeGroup))
    );
  }

  function getKeyStatus(key, band) {
    if (targetKeys && !targetKeys.has(key)) {
      return 'Unknown';
    }
    const bandMask = readBandMask(table.get(key));
    if (bandMask === 0) {
      return 'New';
    }
    if (!band) {
      return 'Unknown';
    }
    return bandMask & getBandBit(band) ? 'Worked' : 'NeededBand';
  }

  return {
    goalId: goal.id,
    programIndex: PROGRAM_NAMES.indexOf(program),
    includesSpot,
    listSpotKeys,
    getKeyStatus,
    formatReason,
  };
}

function findStrongestNeed(spot, matchers) {
  const need = {awardStatus: 'Unknown', reason: null, neededGoalIds: []};
  matchers.forEach(({goalId, listSpotKeys, getKeyStatus, formatReason}) => {
    let isNeeded = false;
    listSpotKeys(spot).forEach(key => {
      const awardStatus = getKeyStatus(key, spot.band);
      isNeeded ||= isNeededStatus(awardStatus);
      if (STATUS_RANKS[awardStatus] > STATUS_RANKS[need.awardStatus]) {
        need.awardStatus = awardStatus;
        need.reason = isNeeded ? formatReason(key) : null;
      }
    });
    if (isNeeded && goalId) {
      need.neededGoalIds.push(goalId);
    }
  });
  return need;
}

/**
 * Returns `classifySpot(spot)`, which gives `{awardStatus, reason,
 * neededGoalIds}`: the strongest need across the `goals` whose bands and modes
 * include the spot, or its mixed DXCC status when no goal includes it.
 */
export function createSpotClassifier(awardIndex, goals) {
  if (!awardIndex) {
    return () => UNKNOWN_CLASSIFICATION;
  }
  const defaultMatchers = [createGoalMatcher(awardIndex, MIXED_DXCC_GOAL)];
  const goalMatchers = goals
    .map(goal => createGoalMatcher(awardIndex, goal))
    .sort((left, right) => left.programIndex - right.programIndex);

  return function classifySpot(spot) {
    const modeGroup = parseModeGroup(spot.mode);
    const matchers = goalMatchers.filter(matcher =>
      matcher.includesSpot(spot.band, modeGroup),
    );
    return findStrongestNeed(
      spot,
      matchers.length > 0 ? matchers : defaultMatchers,
    );
  };
}
