// Separate stores, so that a detent, a ping or a meter packet notifies only the
// components that show it.
import {INITIAL_DISCOVERY} from '../services/radio/discovery';
import {INITIAL_SESSION} from '../services/radio/radioSession';
import {EMPTY_RADIO_VIEW} from '../services/radio/state/radioModel';
import {createStore} from './createStore';

export const ROUND_TRIP_HISTORY_MS = 60_000;

/** `permission` is "granted", "denied" or "unknown". */
export const useDiscoveryStore = createStore({
  ...INITIAL_DISCOVERY,
  permission: 'unknown',
});

export const useSessionStore = createStore(INITIAL_SESSION);

export const useRadioStore = createStore(EMPTY_RADIO_VIEW);

/** The last minute's `{atMs, roundTripMs}` samples, oldest first. */
export const useHealthStore = createStore({roundTrips: []});

export const useSignalStore = createStore({levelDbm: null});

/** `stepHz` is null until the user picks a step other than the default. */
export const useVfoStore = createStore({
  stepHz: null,
  previousByLetter: {},
  splitOffer: null,
});

export const useQueueStore = createStore({items: [], isKeyed: false});

export function recordRoundTrip(roundTripMs) {
  const atMs = Date.now();
  useHealthStore.setState(({roundTrips}) => ({
    roundTrips: [
      ...roundTrips.filter(
        sample => atMs - sample.atMs < ROUND_TRIP_HISTORY_MS,
      ),
      {atMs, roundTripMs},
    ],
  }));
}

export function rememberPreviousFrequency({letter, frequencyHz, mode}) {
  useVfoStore.setState(({previousByLetter}) => ({
    previousByLetter: {...previousByLetter, [letter]: {frequencyHz, mode}},
  }));
}
