import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {TOUCH_SIZE} from '../../assets/constants/spacing';

export default function ValueSlider({
  label,
  value,
  min = 0,
  max = 100,
  step = 1,
  onChange,
  style,
}) {
  // A `value` that changes during a drag makes the native thumb jump back.
  const [dragStartValue, setDragStartValue] = useState(null);
  return (
    <Slider
      role="slider"
      accessibilityLabel={label}
      value={dragStartValue ?? value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      onSlidingStart={() => setDragStartValue(value)}
      onSlidingComplete={() => setDragStartValue(null)}
      minimumTrackTintColor={COLORS.accent}
      maximumTrackTintColor={COLORS.track}
      thumbTintColor={COLORS.accent}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: {height: TOUCH_SIZE},
});
