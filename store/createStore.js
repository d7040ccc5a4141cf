import {create} from 'zustand';

const stores = [];

/** Creates a zustand store that `resetStores` returns to `initialState`. */
export function createStore(initialState) {
  const store = create(() => initialState);
  stores.push(store);
  return store;
}

export function resetStores() {
  stores.forEach(store => store.setState(store.getInitialState(), true));
}

/** Calls `listener` now and after each change of any store; returns unsubscribe. */
export function observeStores(observedStores, listener) {
  const subscriptions = observedStores.map(store => store.subscribe(listener));
  listener();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
