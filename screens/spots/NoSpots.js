import {router} from 'expo-router';
import EmptyState from '../../components/base/EmptyState';
import ActionButton from '../../components/controls/ActionButton';
import SpotFeedSheet from '../../modals/settings/SpotFeedSheet';
import {useSpotFiltersStore} from '../../store/records/recordStores';
import {useFeedStateStore, useSpotsStore} from '../../store/spotStores';
import {openSheet} from '../../store/useSheetStore';

function openFeedSettings() {
  router.navigate('/settings');
  openSheet(SpotFeedSheet);
}

export default function NoSpots({onClearSearch}) {
  const feedStatus = useFeedStateStore(state => state.status);
  const hasHiddenSpots = useSpotsStore(state => state.spots.length > 0);

  function resetFilters() {
    useSpotFiltersStore.setState(useSpotFiltersStore.getInitialState());
    router.setParams({goalId: undefined});
    onClearSearch();
  }

  if (hasHiddenSpots) {
    return (
      <EmptyState
        icon="filter-alt-off"
        title="Your filters hide every spot"
        message="Widen the bands, modes or maximum age, or wait for a match.">
        <ActionButton title="Reset filters" onPress={resetFilters} />
      </EmptyState>
    );
  }
  if (feedStatus === 'idle') {
    return (
      <EmptyState
        icon="radar"
        title="No spot feed set up"
        message="Enter a DX cluster node to see who is on the air.">
        <ActionButton
          title="Set up spot feed"
          tone="primary"
          onPress={openFeedSettings}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="radar"
      title="No spots yet"
      message={
        feedStatus === 'connecting'
          ? 'Connecting to your cluster node…'
          : 'They appear here as your cluster node sends them.'
      }
    />
  );
}
