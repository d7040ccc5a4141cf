import {router} from 'expo-router';
import {ScrollView, StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import Icon from '../../components/base/Icon';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';
import SpotFilterSheet from '../../modals/spots/SpotFilterSheet';
import {useSpotFiltersStore} from '../../store/records/recordStores';
import {useAwardIndexStore} from '../../store/spotStores';
import {openSheet} from '../../store/useSheetStore';
import {formatBandList, formatModeList} from '../../utils/formatting';

function Chip({title, icon, isActive, ...targetProps}) {
  const color = isActive ? 'inverseText' : 'text';
  return (
    <TouchTarget
      label={title}
      onPress={() => openSheet(SpotFilterSheet)}
      style={styles.target}
      {...targetProps}>
      <View style={[styles.chip, isActive && styles.active]}>
        <StyledText variant="caption" color={color} isFixed>
          {title}
        </StyledText>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </TouchTarget>
  );
}

export default function FilterChips({goal}) {
  const {bands, modeGroups, maxAgeMinutes, isNeededOnly} =
    useSpotFiltersStore();
  const hasAwardIndex = useAwardIndexStore(state => state.awardIndex !== null);
  const isNeededActive = isNeededOnly && hasAwardIndex;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      {goal ? (
        <Chip
          title={`Needed for ${goal.name}`}
          icon="close"
          isActive
          onPress={() => router.setParams({goalId: undefined})}
        />
      ) : (
        <>
          <Chip
            title="Needed only"
            role="switch"
            aria-checked={isNeededActive}
            isActive={isNeededActive}
            isDisabled={!hasAwardIndex}
            onPress={() =>
              useSpotFiltersStore.setState({isNeededOnly: !isNeededOnly})
            }
          />
          <Chip title={formatBandList(bands)} isActive={bands.length > 0} />
          <Chip
            title={formatModeList(modeGroups)}
            isActive={modeGroups.length > 0}
          />
          <Chip
            title={`${maxAgeMinutes} min`}
            label={`Maximum age ${maxAgeMinutes} min`}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {flexGrow: 1, gap: 4},
  target: {flexGrow: 1, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: 32,
    paddingHorizontal: 6,
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: COLORS.raisedSurface,
  },
  active: {backgroundColor: COLORS.accent},
});
