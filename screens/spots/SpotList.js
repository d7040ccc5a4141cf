import {useEffect, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {GAP} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import SpotRow from '../../components/SpotRow';
import {useFilteredSpots} from '../../hooks/useFilteredSpots';
import {useFrozenRows} from '../../hooks/useFrozenRows';
import {useServices} from '../../hooks/useServices';
import {useSliceProperty} from '../../hooks/useSlice';
import {formatCount} from '../../utils/formatting';
import NoSpots from './NoSpots';
import SpotListNotices from './SpotListNotices';

export default function SpotList({searchText, goalId, onClearSearch}) {
  const {spotTuning} = useServices();
  const sliceLetter = useSliceProperty('letter');
  const listRef = useRef(null);
  const {spots, nowMs, selectionKey} = useFilteredSpots({searchText, goalId});
  const {rows, isScrolled, scrollProps} = useFrozenRows(spots, selectionKey);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [selectionKey]);

  return (
    <View style={sharedStyles.fill}>
      <View style={[sharedStyles.row, styles.summary]}>
        <StyledText variant="caption" style={sharedStyles.fill}>
          {sliceLetter
            ? `Tap to tune slice ${sliceLetter}`
            : 'Connect a radio to tune to a spot'}
        </StyledText>
        <StyledText variant="caption">
          {formatCount(spots.length, 'spot')}
        </StyledText>
      </View>
      <FlatList
        ref={listRef}
        aria-label="Spot list"
        data={rows}
        renderItem={({item}) => (
          <SpotRow spot={item} nowMs={nowMs} onSelect={spotTuning.selectSpot} />
        )}
        ListHeaderComponent={SpotListNotices}
        ListEmptyComponent={<NoSpots onClearSearch={onClearSearch} />}
        contentContainerStyle={sharedStyles.list}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        {...scrollProps}
      />
      {isScrolled && spots[0] !== rows[0] && (
        <ActionButton
          title="Newer spots"
          icon="arrow-upward"
          tone="primary"
          isCompact
          onPress={() => listRef.current.scrollToOffset({offset: 0})}
          style={styles.newerSpots}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {paddingTop: 2},
  newerSpots: {position: 'absolute', top: 3 * GAP, alignSelf: 'center'},
});
