import {StyleSheet, View} from 'react-native';
import ErrorText from '../base/ErrorText';
import StyledText from '../base/StyledText';

/** The label above a field, and its error or hint below. */
export default function FieldFrame({label, hint, error, style, children}) {
  return (
    <View style={[styles.frame, style]}>
      {label && <StyledText variant="caption">{label}</StyledText>}
      {children}
      <ErrorText message={error} />
      {hint && !error && <StyledText variant="caption">{hint}</StyledText>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 4},
});
