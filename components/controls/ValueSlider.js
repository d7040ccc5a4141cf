import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {TOUCH_SIZE} from '../../assets/constants/spacing';
import {clampNumber} from '../../utils/numbers';
import {buildActionProps} from './accessibilityActions';

const MIN_SCREEN_READER_STEP = 5;

export default function ValueSlider({
  label,
  value,
  min = 0,
  max = 100,
  step = 1,
  onChange,
}) {
  // Returning from this to `value` moves the thumb back after a refused change.
  const [dragPosition, setDragPosition] = useState(null);

  function handlePosition(position) {
    setDragPosition(previous => (previous === null ? null : position));
    onChange(Math.round(position) + min);
  }

  function adjustValue(direction) {
    const delta = direction * Math.max(step, MIN_SCREEN_READER_STEP);
    onChange(clampNumber(value + delta, min, max));
  }

  // The library's own view does not pass VoiceOver's adjustments on.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={String(value)}
      {...buildActionProps({
        increment: {onAction: () => adjustValue(1)},
        decrement: {onAction: () => adjustValue(-1)},
      })}>
      <Slider
        aria-hidden
        // The library treats a value of 0 as absent, so its range must start at 0.
        value={dragPosition ?? value - min}
        maximumValue={max - min}
        step={step}
        onValueChange={handlePosition}
        onSlidingStart={setDragPosition}
        onSlidingComplete={() => setDragPosition(null)}
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.track}
        thumbTintColor={COLORS.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: TOUCH_SIZE},
});
