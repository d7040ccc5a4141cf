import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Calls `onBack` instead of navigating when Android's Back is pressed. */
export function useBackButton(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
