import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import Badge from '../../components/base/Badge';
import StyledText from '../../components/base/StyledText';

const STATUS_FILLS = {Pass: 'success', Warn: 'warning', Fail: 'danger'};
const RUNNING_RESULT = {status: 'Checking…'};

export default function CheckCard({label, result = RUNNING_RESULT, children}) {
  const {status, detail, remedy} = result;
  return (
    <View
      accessible
      aria-label={[`${label}: ${status}`, detail, remedy]
        .filter(Boolean)
        .join('. ')}
      style={[sharedStyles.card, styles.card]}>
      <View style={sharedStyles.row}>
        <View style={[sharedStyles.wrappingRow, styles.summary]}>
          <StyledText variant="label">{label}</StyledText>
          <StyledText variant="caption" style={sharedStyles.shrink}>
            {detail}
          </StyledText>
        </View>
        <Badge label={status} fill={STATUS_FILLS[status]} />
      </View>
      {remedy && <StyledText variant="caption">{remedy}</StyledText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingVertical: 9},
  summary: {flex: 1, justifyContent: 'space-between'},
});
