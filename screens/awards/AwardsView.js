import {ScrollView, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import EmptyState from '../../components/base/EmptyState';
import ActionButton from '../../components/controls/ActionButton';
import AddButton from '../../components/controls/AddButton';
import LogbookStatus from '../../components/LogbookStatus';
import MissingLogHint from '../../components/MissingLogHint';
import {useRecentSpots} from '../../hooks/useFilteredSpots';
import GoalSheet from '../../modals/spots/GoalSheet';
import {useGoalsStore} from '../../store/records/recordStores';
import {useAppStore} from '../../store/useAppStore';
import {openSheet} from '../../store/useSheetStore';
import GoalCard from './GoalCard';

function openNewGoal() {
  openSheet(GoalSheet);
}

export default function AwardsView() {
  const goals = useGoalsStore(state => state.items);
  const isDemo = useAppStore(app => app.isDemo);
  const {spots} = useRecentSpots();
  const hasGoals = goals.length > 0;

  return (
    <View style={sharedStyles.fill}>
      <ScrollView
        contentContainerStyle={[
          sharedStyles.list,
          hasGoals && sharedStyles.addButtonClearance,
        ]}>
        {!isDemo && <LogbookStatus />}
        <MissingLogHint subject="Progress counts" />
        {goals.map(goal => (
          <GoalCard
            key={goal.id}
            goal={goal}
            neededSpotCount={
              spots.filter(spot => spot.neededGoalIds.includes(goal.id)).length
            }
          />
        ))}
        {!hasGoals && (
          <EmptyState
            icon="emoji-events"
            title="No award goals yet"
            message="Track DXCC, WAS, grids or your own list of references. Until then, badges follow mixed DXCC.">
            <ActionButton
              title="New goal"
              tone="primary"
              onPress={openNewGoal}
            />
          </EmptyState>
        )}
      </ScrollView>
      {hasGoals && <AddButton label="New goal" onPress={openNewGoal} />}
    </View>
  );
}
