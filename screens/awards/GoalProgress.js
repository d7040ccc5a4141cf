import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import ProgressBar from '../../components/base/ProgressBar';
import StyledText from '../../components/base/StyledText';
import {useAwardIndexStore} from '../../store/spotStores';
import {computeGoalProgress} from '../../utils/awards/goalProgress';
import {AWARD_PROGRAMS} from '../../utils/awards/programs';
import {
  formatBandList,
  formatModeList,
  formatNumber,
  joinDetails,
} from '../../utils/formatting';

/** The large number is what the goal counts; the bar shows confirmed over worked. */
export default function GoalProgress({goal}) {
  const awardIndex = useAwardIndexStore(state => state.awardIndex);
  const progress = useMemo(
    () => awardIndex && computeGoalProgress(awardIndex, goal),
    [awardIndex, goal],
  );
  const {workedCount = 0, confirmedCount = 0, totalCount} = progress ?? {};
  const {label, itemsLabel} = AWARD_PROGRAMS[goal.program];
  const fullScaleCount = Math.max(totalCount ?? workedCount, 1);

  return (
    <View style={styles.progress}>
      <View style={sharedStyles.row}>
        <StyledText variant="heading" style={sharedStyles.fill}>
          {goal.name}
        </StyledText>
        {progress && (
          <StyledText color="secondaryText">
            <StyledText variant="title" style={styles.count}>
              {formatNumber(
                goal.isConfirmedOnly ? confirmedCount : workedCount,
              )}
            </StyledText>
            {totalCount === null
              ? ` ${itemsLabel}`
              : ` of ${formatNumber(totalCount)}`}
          </StyledText>
        )}
      </View>
      <ProgressBar
        fraction={confirmedCount / fullScaleCount}
        secondaryFraction={workedCount / fullScaleCount}
      />
      <View style={[sharedStyles.wrappingRow, styles.details]}>
        <StyledText variant="caption" style={sharedStyles.shrink}>
          {joinDetails(
            label,
            formatBandList(goal.bands),
            formatModeList(goal.modes),
          )}
        </StyledText>
        {progress && (
          <StyledText variant="caption">
            {goal.isConfirmedOnly
              ? `${formatNumber(workedCount)} worked`
              : `${formatNumber(confirmedCount)} confirmed`}
          </StyledText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 7},
  count: {fontSize: 22, lineHeight: 26},
  details: {justifyContent: 'space-between'},
});
