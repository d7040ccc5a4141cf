import {router, useLocalSearchParams} from 'expo-router';
import {useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {GAP} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import SectionTitle from '../../components/base/SectionTitle';
import StyledText from '../../components/base/StyledText';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import GoalSheet from '../../modals/spots/GoalSheet';
import {useGoalsStore} from '../../store/records/recordStores';
import {useAwardIndexStore} from '../../store/spotStores';
import {openSheet} from '../../store/useSheetStore';
import {computeGoalDetails} from '../../utils/awards/goalProgress';
import {formatNumber} from '../../utils/formatting';
import BandCountTable from './BandCountTable';
import GoalProgress from './GoalProgress';

function describeNeeds(details) {
  if (!details) {
    return 'Link a logbook in Settings to see this.';
  }
  if (!details.neededItems) {
    return 'This program has no fixed list: everything that is not in your log is needed.';
  }
  const neededCount = details.neededItems.length;
  return neededCount > 0
    ? `${formatNumber(neededCount)} to go`
    : 'Nothing. This goal is complete.';
}

export default function GoalScreen() {
  const {goalId} = useLocalSearchParams();
  const goal = useGoalsStore(({items}) => items.find(({id}) => id === goalId));
  const awardIndex = useAwardIndexStore(state => state.awardIndex);
  const details = useMemo(
    () => goal && awardIndex && computeGoalDetails(awardIndex, goal),
    [awardIndex, goal],
  );

  // The goal was just deleted and the screen is closing.
  if (!goal) {
    return <Screen hasTabBar={false} />;
  }
  return (
    <Screen hasTabBar={false}>
      <ScreenHeader title="Goal" onBack={router.back}>
        <IconButton
          icon="edit"
          label="Edit goal"
          onPress={() => openSheet(GoalSheet, {goal, onDeleted: router.back})}
        />
      </ScreenHeader>
      <FlatList
        data={details?.neededItems}
        renderItem={({item}) => (
          <StyledText style={styles.neededItem}>{item.label}</StyledText>
        )}
        initialNumToRender={20}
        contentContainerStyle={sharedStyles.list}
        ListHeaderComponent={
          <View style={sharedStyles.stack}>
            <View style={sharedStyles.card}>
              <GoalProgress goal={goal} />
            </View>
            {details?.bandCounts.length > 0 && (
              <BandCountTable bandCounts={details.bandCounts} />
            )}
            <SectionTitle>Still needed</SectionTitle>
            <StyledText color="secondaryText">
              {describeNeeds(details)}
            </StyledText>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  neededItem: {
    paddingTop: GAP,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.raisedSurface,
  },
});
