import {router} from 'expo-router';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import Icon from '../../components/base/Icon';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';
import SwipeToDelete from '../../components/controls/SwipeToDelete';
import {deleteGoal} from '../../store/records/listActions';
import GoalProgress from './GoalProgress';

function GoalCard({goal, neededSpotCount}) {
  const neededText = `${neededSpotCount} needed on the air now`;
  return (
    <SwipeToDelete onDelete={() => deleteGoal(goal)}>
      <View style={[sharedStyles.card, neededSpotCount > 0 && styles.withLink]}>
        <TouchTarget
          accessibilityHint="Shows what is still needed"
          onPress={() =>
            router.navigate({pathname: '/goal', params: {goalId: goal.id}})
          }>
          <GoalProgress goal={goal} />
        </TouchTarget>
        {neededSpotCount > 0 && (
          <TouchTarget
            label={neededText}
            onPress={() => router.setParams({view: 'spots', goalId: goal.id})}
            style={sharedStyles.row}>
            <StyledText
              variant="badge"
              color="accent"
              style={sharedStyles.fill}>
              {neededText}
            </StyledText>
            <Icon name="chevron-right" size={20} color="accent" />
          </TouchTarget>
        )}
      </View>
    </SwipeToDelete>
  );
}

export default memo(GoalCard);

const styles = StyleSheet.create({
  withLink: {paddingBottom: 0},
});
