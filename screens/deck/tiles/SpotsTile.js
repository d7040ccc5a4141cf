import {ScrollView} from 'react-native-gesture-handler';
import {sharedStyles} from '../../../assets/styles/shared';
import StyledText from '../../../components/base/StyledText';
import SpotRow from '../../../components/SpotRow';
import {useFilteredSpots} from '../../../hooks/useFilteredSpots';
import {useFrozenRows} from '../../../hooks/useFrozenRows';
import {useServices} from '../../../hooks/useServices';
import {useFeedStateStore} from '../../../store/spotStores';
import {isNeededStatus} from '../../../utils/awards/spotClassifier';
import TileMessage from './TileMessage';

// A virtualized list cannot be nested in the Deck's scroll view.
const MAX_ROW_COUNT = 20;
const EMPTY_MESSAGES = {
  idle: 'Set up a spot feed in Settings.',
  connecting: 'Connecting to the spot feed…',
  connected: 'No spots match your filters yet.',
  disconnected: 'See the Spots tab for the reason.',
};

function sortNeededFirst(spots) {
  return [
    ...spots.filter(spot => isNeededStatus(spot.awardStatus)),
    ...spots.filter(spot => !isNeededStatus(spot.awardStatus)),
  ];
}

export default function SpotsTile() {
  const {spotTuning} = useServices();
  const feedStatus = useFeedStateStore(state => state.status);
  const {spots, nowMs, selectionKey} = useFilteredSpots();
  const {rows, scrollProps} = useFrozenRows(
    sortNeededFirst(spots).slice(0, MAX_ROW_COUNT),
    selectionKey,
  );

  return (
    <>
      {feedStatus === 'disconnected' && (
        <StyledText
          variant="caption"
          color="errorText"
          style={sharedStyles.centeredText}>
          Spot feed disconnected
        </StyledText>
      )}
      {rows.length === 0 ? (
        <TileMessage>{EMPTY_MESSAGES[feedStatus]}</TileMessage>
      ) : (
        <ScrollView nestedScrollEnabled {...scrollProps}>
          {rows.map(spot => (
            <SpotRow
              key={spot.id}
              spot={spot}
              nowMs={nowMs}
              isCompact
              onSelect={spotTuning.selectSpot}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}
