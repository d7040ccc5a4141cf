// Spots and filters are deferred, so that a touch interrupts rendering rows.
import {useDeferredValue, useMemo} from 'react';
import {useSpotFiltersStore} from '../store/records/recordStores';
import {useAwardIndexStore, useSpotsStore} from '../store/spotStores';
import {isNeededStatus} from '../utils/awards/spotClassifier';
import {filterSpots} from '../utils/spots/spotFilter';
import {useClock} from './useClock';

const AGE_INTERVAL_MS = 10_000;

/** Returns the spots within the maximum age, and the one clock of all rows. */
export function useRecentSpots({bands, modeGroups, searchText} = {}) {
  const allSpots = useDeferredValue(useSpotsStore(state => state.spots));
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

/**
 * Applies the saved filters; `goalId` replaces them with that goal's needs.
 * `selectionKey` changes when the user asks for other spots.
 */
export function useFilteredSpots({searchText, goalId} = {}) {
  const filters = useDeferredValue(useSpotFiltersStore());
  const hasAwardIndex = useAwardIndexStore(state => state.awardIndex !== null);
  const {spots, nowMs} = useRecentSpots(
    goalId ? {searchText} : {...filters, searchText},
  );
  const isNeededOnly = filters.isNeededOnly && hasAwardIndex;

  function isSelected({neededGoalIds, awardStatus}) {
    return goalId
      ? neededGoalIds.includes(goalId)
      : !isNeededOnly || isNeededStatus(awardStatus);
  }

  return {
    spots: spots.filter(isSelected),
    nowMs,
    selectionKey: JSON.stringify([filters, searchText, goalId]),
  };
}
