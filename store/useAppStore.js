import {createStore} from './createStore';

/** `networkKey` changes when the device joins another network. */
export const useAppStore = createStore({
  isDemo: false,
  isForeground: true,
  hasNetwork: true,
  networkKey: null,
});
