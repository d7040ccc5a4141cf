import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {TOUCH_SIZE} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import Icon from '../../components/base/Icon';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';
import {buildActionProps} from '../../components/controls/accessibilityActions';
import SwipeToDelete from '../../components/controls/SwipeToDelete';
import {STEP_KINDS} from '../../services/macros/stepKinds';

export default function StepRow({step, stepNumber, onEdit, onMove, onDelete}) {
  const {label, formatValue, isGuarded} = STEP_KINDS[step.kind];
  const valueText = formatValue(step.value);
  return (
    <SwipeToDelete onDelete={onDelete}>
      <View style={[sharedStyles.card, styles.row]}>
        <TouchTarget
          label={`Step ${stepNumber}: ${label} ${valueText}`}
          onPress={onEdit}
          {...buildActionProps({
            moveUp: {label: 'Move up', onAction: () => onMove(-1)},
            moveDown: {label: 'Move down', onAction: () => onMove(1)},
          })}
          style={styles.summary}>
          <StyledText variant="label" color="secondaryText">
            {stepNumber}
          </StyledText>
          <View style={sharedStyles.textStack}>
            <StyledText variant="label">{label}</StyledText>
            <StyledText variant={isGuarded ? 'code' : 'body'} color="accent">
              {valueText}
            </StyledText>
          </View>
        </TouchTarget>
        <Sortable.Handle>
          <View
            testID="step-handle"
            style={[sharedStyles.centered, styles.handle]}>
            <Icon name="drag-indicator" color="secondaryText" />
          </View>
        </Sortable.Handle>
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: 0},
  summary: {flex: 1, flexDirection: 'row', gap: 12, padding: 12},
  handle: {width: TOUCH_SIZE, height: 56},
});
