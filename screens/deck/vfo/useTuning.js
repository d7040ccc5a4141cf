import {
  AndroidHaptics,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import {useEffect, useMemo, useState} from 'react';
import {Platform} from 'react-native';
import {useServices} from '../../../hooks/useServices';
import {useTuningStepHz} from '../../../hooks/useSlice';
import {usePrefsStore} from '../../../store/records/recordStores';

// Android's selection effect lasts 50 ms, so a fast turn would be one long buzz.
const playDetentHaptic = Platform.select({
  android: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  default: selectionAsync,
});

function createTuning({deck, stepHz, onOutOfRange}) {
  let gesture = null;

  function beginGesture() {
    endGesture();
    gesture = deck.beginTuning();
  }

  function applyDetents(detentCount) {
    const outcome = gesture?.applyDetents(detentCount, stepHz);
    if (outcome === 'outOfRange') {
      onOutOfRange();
    } else if (outcome === 'tuned' && usePrefsStore.getState().haptics) {
      playDetentHaptic();
    }
  }

  function endGesture() {
    gesture?.endGesture();
    gesture = null;
  }

  return {beginGesture, applyDetents, endGesture};
}

/** Returns the gesture callbacks, and a count of attempts to leave the range. */
export function useTuning() {
  const {deck} = useServices();
  const stepHz = useTuningStepHz();
  const [flashCount, setFlashCount] = useState(0);
  const tuning = useMemo(
    () =>
      createTuning({
        deck,
        stepHz,
        onOutOfRange: () => setFlashCount(count => count + 1),
      }),
    [deck, stepHz],
  );

  useEffect(() => tuning.endGesture, [tuning]);

  return {tuning, flashCount};
}
