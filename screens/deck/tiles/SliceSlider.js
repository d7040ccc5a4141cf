import {StyleSheet, View} from 'react-native';
import StyledText from '../../../components/base/StyledText';
import ValueSlider from '../../../components/controls/ValueSlider';
import {useServices} from '../../../hooks/useServices';
import {useSliceProperty} from '../../../hooks/useSlice';

/** A slider for a 0 to 100 `control` of the selected slice. */
export default function SliceSlider({control, label, caption}) {
  const {deck} = useServices();
  const value = useSliceProperty(control) ?? 0;
  return (
    <View style={styles.container}>
      <ValueSlider
        label={label}
        value={value}
        onChange={level => deck.setControl(control, level)}
      />
      <StyledText variant="caption" isFixed aria-hidden style={styles.caption}>
        {caption} {value}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', paddingHorizontal: 6},
  caption: {
    marginTop: -12,
    fontSize: 10,
    lineHeight: 12,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
