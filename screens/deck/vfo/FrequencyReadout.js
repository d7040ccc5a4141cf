import {useCallback, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {COLORS} from '../../../assets/constants/colors';
import {CARD_RADIUS} from '../../../assets/constants/spacing';
import {sharedStyles} from '../../../assets/styles/shared';
import {usePrefsStore} from '../../../store/records/recordStores';
import FrequencyDigits, {READOUT_WIDTH_EM} from './FrequencyDigits';
import {useDetentGesture} from './useDetentGesture';

// A drag of this length equals one turn of the knob.
const DRAG_LENGTH_PER_TURN = 360;
const ACTIVATION_OFFSETS = [-8, 8];
const FLASH_ANIMATION = {duration: 500, reduceMotion: ReduceMotion.Never};

// A horizontal drag tunes, and a vertical one is left to the scroll view.
function configurePan(pan) {
  return pan
    .activeOffsetX(ACTIVATION_OFFSETS)
    .failOffsetY(ACTIVATION_OFFSETS)
    .withTestId('tuning-drag');
}

export default function FrequencyReadout({width, height, tuning, flashCount}) {
  const detentsPerTurn = usePrefsStore(prefs => prefs.detentsPerTurn);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({opacity: flashOpacity.get()}));

  const measureDetents = useCallback(
    ({changeX}) => {
      'worklet';
      return (changeX / DRAG_LENGTH_PER_TURN) * detentsPerTurn;
    },
    [detentsPerTurn],
  );
  const gesture = useDetentGesture(tuning, measureDetents, configurePan);

  useEffect(() => {
    if (flashCount > 0) {
      flashOpacity.set(1);
      flashOpacity.set(withTiming(0, FLASH_ANIMATION));
      AccessibilityInfo.announceForAccessibility('End of the tuning range');
    }
  }, [flashCount, flashOpacity]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={[sharedStyles.centered, {height}]}>
        <Animated.View
          testID="readout-flash"
          style={[StyleSheet.absoluteFill, styles.flash, flashStyle]}
        />
        <FrequencyDigits
          fontSize={Math.floor(
            Math.min(height * 0.8, (width * 0.94) / READOUT_WIDTH_EM),
          )}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  flash: {borderRadius: CARD_RADIUS, backgroundColor: COLORS.deepDanger},
});
