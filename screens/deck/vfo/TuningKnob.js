import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {COLORS} from '../../../assets/constants/colors';
import DialIcon from '../../../assets/icons/DialIcon';
import {buildActionProps} from '../../../components/controls/accessibilityActions';
import {useSliceProperty} from '../../../hooks/useSlice';
import {usePrefsStore} from '../../../store/records/recordStores';
import {formatMegahertz} from '../../../utils/formatting';
import {useDetentGesture} from './useDetentGesture';

// Near the center, a tiny movement would be a large angle.
const DEAD_ZONE_FRACTION = 0.08;

/** Returns the clockwise angle, in radians, of one movement around the center. */
function measureAngle({x, y, changeX, changeY}, size) {
  'worklet';
  const endX = x - size / 2;
  const endY = y - size / 2;
  const startX = endX - changeX;
  const startY = endY - changeY;
  const minRadius = Math.min(
    Math.hypot(startX, startY),
    Math.hypot(endX, endY),
  );
  return minRadius < size * DEAD_ZONE_FRACTION
    ? 0
    : Math.atan2(startX * endY - startY * endX, startX * endX + startY * endY);
}

// Activating at once keeps the Deck from scrolling under the knob.
function configurePan(pan) {
  return pan.minDistance(0).withTestId('tuning-knob');
}

/** What a screen reader adjusts. Only this part of the knob renders per detent. */
function KnobAccessibilityControl({tuning}) {
  const frequencyHz = useSliceProperty('frequencyHz');

  function tuneOneDetent(direction) {
    tuning.beginGesture();
    tuning.applyDetents(direction);
    tuning.endGesture();
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Tuning knob"
      aria-valuetext={`${formatMegahertz(frequencyHz)} megahertz`}
      {...buildActionProps({
        increment: {onAction: () => tuneOneDetent(1)},
        decrement: {onAction: () => tuneOneDetent(-1)},
      })}
      style={StyleSheet.absoluteFill}
    />
  );
}

function TuningKnob({size, tuning}) {
  const detentsPerTurn = usePrefsStore(prefs => prefs.detentsPerTurn);
  const rotation = useSharedValue(Math.PI / 4);
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${rotation.get()}rad`}],
  }));

  const measureDetents = useCallback(
    event => {
      'worklet';
      const angle = measureAngle(event, size);
      rotation.set(rotation.get() + angle);
      return (angle / (2 * Math.PI)) * detentsPerTurn;
    },
    [size, rotation, detentsPerTurn],
  );
  const gesture = useDetentGesture(tuning, measureDetents, configurePan);

  return (
    <GestureDetector gesture={gesture}>
      <View style={{width: size, height: size}}>
        <DialIcon size={size} hasMarker={false} />
        <Animated.View style={[StyleSheet.absoluteFill, markerStyle]}>
          <View style={[styles.marker, {borderRadius: size}]} />
        </Animated.View>
        <KnobAccessibilityControl tuning={tuning} />
      </View>
    </GestureDetector>
  );
}

export default memo(TuningKnob);

const styles = StyleSheet.create({
  marker: {
    top: '19.5%',
    left: '45.5%',
    width: '9%',
    height: '9%',
    backgroundColor: COLORS.accent,
  },
});
