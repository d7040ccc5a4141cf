import {router, usePathname} from 'expo-router';
import {useEffect} from 'react';
import {useSessionStore} from '../store/radioStores';

/** Replaces the whole navigation history with `path`. */
export function resetNavigation(path) {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace(path);
}

/** Opens the Deck when a radio connects, and Connect when the session ends. */
export function useSessionNavigation() {
  const isEditingMacro = usePathname() === '/macro-editor';

  useEffect(
    () =>
      useSessionStore.subscribe(({state}, {state: previousState}) => {
        const wasOperating =
          previousState === 'Connected' || previousState === 'Lost';
        if (isEditingMacro) {
          return;
        }
        if (state === 'Connected' && previousState === 'Connecting') {
          resetNavigation('/deck');
        } else if (state === 'Disconnected' && wasOperating) {
          resetNavigation('/');
        }
      }),
    [isEditingMacro],
  );
}
