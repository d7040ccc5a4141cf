import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {COLORS} from '../../assets/constants/colors';
import {BUTTON_RADIUS} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import {buildActionProps} from '../../components/controls/accessibilityActions';
import {useServices} from '../../hooks/useServices';
import {HOLD_DURATION_MS} from '../../services/macros/macroQueue';
import {showRadioError} from '../../store/useNoticeStore';

const MAX_FINGER_TRAVEL = 40;
const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Shows the progress of the hold, which the queue service times. */
export default function HoldToRunButton({macro, onQueued}) {
  const {macroQueue} = useServices();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));

  useEffect(() => macroQueue.releaseHold, [macroQueue]);

  function handleHoldEnd(isQueued) {
    progress.set(0);
    if (isQueued) {
      onQueued();
    }
  }

  function startHold() {
    try {
      macroQueue.startHold(macro, handleHoldEnd);
      progress.set(withTiming(1, FILL_ANIMATION));
      AccessibilityInfo.announceForAccessibility(
        'Starting. Activate again to cancel.',
      );
    } catch (error) {
      showRadioError(error);
    }
  }

  // A screen reader cannot hold, so one activation starts the same countdown.
  function toggleHold() {
    if (!macroQueue.releaseHold()) {
      startHold();
    }
  }

  const gesture = Gesture.LongPress()
    .minDuration(0)
    .maxDistance(MAX_FINGER_TRAVEL)
    .runOnJS(true)
    .withTestId('hold-to-run')
    .onStart(() => startHold())
    .onFinalize(() => macroQueue.releaseHold());

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Hold to run"
        accessibilityHint="Runs the macro after 1.5 seconds unless you activate it again"
        // VoiceOver sends a tap, and TalkBack the activate action.
        onAccessibilityTap={toggleHold}
        {...buildActionProps({activate: {onAction: toggleHold}})}
        style={[sharedStyles.centered, styles.button]}>
        <Animated.View style={[styles.fill, fillStyle]} />
        <StyledText variant="heading">Hold to run</StyledText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    overflow: 'hidden',
    borderRadius: BUTTON_RADIUS,
    borderWidth: 1,
    borderColor: COLORS.danger,
    backgroundColor: COLORS.surface,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: COLORS.deepDanger,
  },
});
