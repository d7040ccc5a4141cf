import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/**
 * Returns a pan gesture that runs on the UI thread and calls `tuning` only for
 * whole detents. `measureDetents(event)` is a worklet that converts one movement
 * into detents, and `configurePan(pan)` sets when the gesture activates.
 */
export function useDetentGesture(tuning, measureDetents, configurePan) {
  const partialDetents = useSharedValue(0);

  return useMemo(() => {
    const {beginGesture, applyDetents, endGesture} = tuning;
    const pan = Gesture.Pan()
      .maxPointers(1)
      .onStart(() => {
        partialDetents.set(0);
        scheduleOnRN(beginGesture);
      })
      .onChange(event => {
        const detents = partialDetents.get() + measureDetents(event);
        const detentCount = Math.trunc(detents);
        partialDetents.set(detents - detentCount);
        if (detentCount !== 0) {
          scheduleOnRN(applyDetents, detentCount);
        }
      })
      .onEnd(() => scheduleOnRN(endGesture));
    return configurePan(pan);
  }, [tuning, measureDetents, configurePan, partialDetents]);
}
