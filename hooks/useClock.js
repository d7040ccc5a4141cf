import {useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';

/** Returns the time in ms, updated every `intervalMs` while the screen shows. */
export function useClock(intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNowMs(Date.now());
      const timer = setInterval(updateTime, intervalMs);
      updateTime();
      return () => clearInterval(timer);
    }, [intervalMs]),
  );

  return nowMs;
}
