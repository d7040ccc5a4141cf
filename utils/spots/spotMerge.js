import {getDialFrequencyHz} from './bandPlan';
import {isSimplexComment, parseListeningFrequencyHz} from './split';
import {findCommentMode} from './spotMode';

const MAX_DUPLICATE_DISTANCE_HZ = 1000;
const MAX_REFERENCE_COUNT = 8;
const SKIMMER_SUFFIX = '-#';
const COMMENT_PRIORITIES = {empty: 0, skimmer: 1, operator: 2, split: 3};

/** Returns whether two spots are within 1 kHz or on one FT8 or FT4 channel. */
export function isSameFrequency(spot, otherSpot) {
  const distanceHz = Math.abs(spot.frequencyHz - otherSpot.frequencyHz);
  return (
    distanceHz <= MAX_DUPLICATE_DISTANCE_HZ ||
    getDialFrequencyHz(spot) === getDialFrequencyHz(otherSpot)
  );
}

function getCommentPriority(spot) {
  if (spot.comment === '') {
    return COMMENT_PRIORITIES.empty;
  }
  if (spot.spotter.endsWith(SKIMMER_SUFFIX)) {
    return COMMENT_PRIORITIES.skimmer;
  }
  const describesSplit =
    isSimplexComment(spot.comment) || parseListeningFrequencyHz(spot) !== null;
  return describesSplit
    ? COMMENT_PRIORITIES.split
    : COMMENT_PRIORITIES.operator;
}

/**
 * Returns `newerSpot` completed with what only `olderSpot` states. The comment
 * with the higher priority is kept, together with its spotter.
 */
export function mergeSpots(olderSpot, newerSpot) {
  const {comment, spotter} =
    getCommentPriority(newerSpot) >= getCommentPriority(olderSpot)
      ? newerSpot
      : olderSpot;
  const isModeChanged =
    newerSpot.mode !== olderSpot.mode &&
    findCommentMode(newerSpot.comment, newerSpot.frequencyHz) !== undefined;
  const olderReferences = olderSpot.references.filter(
    reference => !newerSpot.references.includes(reference),
  );
  return {
    ...newerSpot,
    comment,
    spotter,
    mode: isModeChanged ? newerSpot.mode : olderSpot.mode,
    grid: newerSpot.grid ?? olderSpot.grid,
    state: newerSpot.state ?? olderSpot.state,
    references: newerSpot.references
      .concat(olderReferences)
      .slice(0, MAX_REFERENCE_COUNT),
  };
}
