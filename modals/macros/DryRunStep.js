import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import ErrorText from '../../components/base/ErrorText';
import StyledText from '../../components/base/StyledText';
import {STEP_KINDS} from '../../services/macros/stepKinds';
import {getFilterWidthHz} from '../../utils/filters';
import {
  formatFilterWidth,
  formatMegahertz,
  formatOffset,
  joinDetails,
} from '../../utils/formatting';

function describePrediction({slice, isRaw, isAfterRaw}) {
  if (isRaw) {
    return 'The effect of a raw command cannot be predicted. It can key the transmitter.';
  }
  if (isAfterRaw) {
    return 'The state after a raw command cannot be predicted.';
  }
  const widthHz = getFilterWidthHz(slice);
  return joinDetails(
    `${formatMegahertz(slice.frequencyHz)} ${slice.mode}`,
    widthHz && `filter ${formatFilterWidth(widthHz)}`,
    slice.ritOn && `RIT ${formatOffset(slice.ritHz)}`,
    slice.afGain !== undefined && `AF ${slice.afGain}`,
  );
}

export default function DryRunStep({stepNumber, prediction}) {
  const {step, commands, errorMessage} = prediction;
  const {label, formatValue} = STEP_KINDS[step.kind];
  return (
    <View style={[sharedStyles.card, styles.step]}>
      <StyledText variant="label" color="secondaryText">
        {stepNumber}
      </StyledText>
      <View style={sharedStyles.textStack}>
        <StyledText variant="label">
          {commands.length > 0 ? label : `${label} ${formatValue(step.value)}`}
        </StyledText>
        {commands.map(command => (
          <StyledText key={command} variant="code" color="accent">
            {command}
          </StyledText>
        ))}
        {errorMessage ? (
          <ErrorText message={`The run would stop here. ${errorMessage}`} />
        ) : (
          <StyledText variant="caption">
            {describePrediction(prediction)}
          </StyledText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: 12},
});
