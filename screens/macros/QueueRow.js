import {lightFormat} from 'date-fns/lightFormat';
import {memo} from 'react';
import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import Badge from '../../components/base/Badge';
import ProgressBar from '../../components/base/ProgressBar';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import {isUnfinishedItem} from '../../services/macros/queueRunner';
import {STEP_KINDS} from '../../services/macros/stepKinds';
import {formatCount, joinDetails} from '../../utils/formatting';

const STATE_FILLS = {Running: 'information', Done: 'success', Failed: 'danger'};
const STEP_PREFIXES = {
  Running: 'Step',
  Failed: 'Failed at step',
  Cancelled: 'Stopped at step',
};

function describeProgress({state, steps, stepIndex, startedAt}) {
  if (startedAt === null) {
    return state === 'Pending' ? 'Waiting for its turn' : 'Not started';
  }
  if (state === 'Done') {
    return joinDetails(
      formatCount(steps.length, 'step'),
      lightFormat(startedAt, 'HH:mm'),
    );
  }
  const {kind, value} = steps[stepIndex];
  const {label, formatValue} = STEP_KINDS[kind];
  return `${STEP_PREFIXES[state]} ${stepIndex + 1} of ${steps.length}: ${label} ${formatValue(value)}`;
}

function QueueRow({item, onCancel}) {
  const {id, name, state, steps, stepIndex, error} = item;
  return (
    <View style={[sharedStyles.card, sharedStyles.stack]}>
      <View style={sharedStyles.row}>
        <View accessible style={sharedStyles.textStack}>
          <View style={sharedStyles.wrappingRow}>
            <StyledText variant="heading" style={sharedStyles.shrink}>
              {name}
            </StyledText>
            <Badge label={state} fill={STATE_FILLS[state]} />
          </View>
          <StyledText variant="caption">{describeProgress(item)}</StyledText>
          {error && <StyledText color="errorText">{error}</StyledText>}
        </View>
        {isUnfinishedItem(item) && (
          <ActionButton
            title="Cancel"
            label={`Cancel ${name}`}
            isCompact
            onPress={() => onCancel(id)}
          />
        )}
      </View>
      {state === 'Running' && (
        <ProgressBar
          fraction={stepIndex / steps.length}
          secondaryFraction={(stepIndex + 1) / steps.length}
        />
      )}
    </View>
  );
}

export default memo(QueueRow);
