import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import StyledText from './StyledText';

/** `fill` is a key of COLORS; without one the badge is neutral. */
export default function Badge({label, fill}) {
  return (
    <View
      style={[
        styles.badge,
        {backgroundColor: COLORS[fill ?? 'raisedSurface']},
      ]}>
      <StyledText
        variant="badge"
        color={fill ? 'inverseText' : 'secondaryText'}
        isFixed>
        {label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {borderRadius: 4, paddingHorizontal: 7, paddingVertical: 4},
});
