import {useMemo} from 'react';
import {useSpotFiltersStore} from '../store/records/recordStores';
import {useAwardIndexStore, useSpotsStore} from '../store/spotStores';
import {isNeededStatus} from '../utils/awards/spotClassifier';
import {filterSpots} from '../utils/spots/spotFilter';
import {useClock} from './useClock';

const AGE_INTERVAL_MS = 10_000;

/** Returns the spots within the maximum age, and the one clock of all rows. */
export function useRecentSpots({bands, modeGroups, searchText} = {}) {
  const allSpots = useSpotsStore(state => state.spots);
  const maxAgeMinutes = useSpotFiltersStore(filters => filters.maxAgeMinutes);
  const nowMs = useClock(AGE_INTERVAL_MS);
  const spots = useMemo(
    () =>
      filterSpots(allSpots, {
        bands,
        modeGroups,
        searchText,
        maxAgeMinutes,
        nowMs,
      }),
    [allSpots, bands, modeGroups, searchText, maxAgeMinutes, nowMs],
  );
  return {spots, nowMs};
}

/** Applies the saved filters; `goalId` replaces them with that goal's needs. */
export function useFilteredSpots({searchText, goalId} = {}) {
  const {bands, modeGroups, isNeededOnly} = useSpotFiltersStore();
  const hasAwardIndex = useAwardIndexStore(state => state.awardIndex !== null);
  const {spots, nowMs} = useRecentSpots(
    goalId ? {searchText} : {bands, modeGroups, searchText},
  );

  if (goalId) {
    return {
      spots: spots.filter(spot => spot.neededGoalIds.includes(goalId)),
      nowMs,
    };
  }
  if (isNeededOnly && hasAwardIndex) {
    return {
      spots: spots.filter(spot => isNeededStatus(spot.awardStatus)),
      nowMs,
    };
  }
  return {spots, nowMs};
}
