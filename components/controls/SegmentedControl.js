import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {CARD_RADIUS} from '../../assets/constants/spacing';
import KeyButton from './KeyButton';

/** `segments` maps each value to its title. */
export default function SegmentedControl({segments, value, onChange, style}) {
  return (
    <View role="tablist" style={[styles.control, style]}>
      {Object.entries(segments).map(([segment, title]) => (
        <KeyButton
          key={segment}
          title={title}
          role="tab"
          isOn={segment === value}
          aria-checked={undefined}
          aria-selected={segment === value}
          onPress={() => onChange(segment)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    height: 48,
    borderRadius: CARD_RADIUS,
    backgroundColor: COLORS.surface,
  },
});
