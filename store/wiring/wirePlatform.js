import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {useAppStore} from '../useAppStore';

/** Feeds the app's foreground and network state into useAppStore. */
export function wirePlatform() {
  // The reachability probe would contact a third party's server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const removeNetworkListener = NetInfo.addEventListener(
    ({isConnected, type, details}) =>
      useAppStore.setState({
        hasNetwork: isConnected !== false,
        networkKey: `${type}:${details?.ipAddress}`,
      }),
  );
  // iOS reports "inactive" for the app switcher and for permission prompts.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state !== 'inactive') {
      useAppStore.setState({isForeground: state === 'active'});
    }
  });

  function close() {
    removeNetworkListener();
    appStateSubscription.remove();
  }

  return {close};
}
