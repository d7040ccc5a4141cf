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
      // The library treats a value of 0 as absent, so its range must start at 0.
      value={(dragStartValue ?? value) - min}
      maximumValue={max - min}
      step={step}
      onValueChange={position => onChange(Math.round(position) + min)}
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
