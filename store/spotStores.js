import {INITIAL_LOGBOOK_STATE} from '../services/logbook/logbookState';
import {createStore} from './createStore';

/** The listed spots, newest first, each with its award classification. */
export const useSpotsStore = createStore({spots: []});

export const useFeedStateStore = createStore({
  status: 'idle',
  reason: null,
  retryAtMs: null,
  retryAllowedAtMs: null,
});

export const useLogbookStore = createStore(INITIAL_LOGBOOK_STATE);

/** The index behind badges and goals: the user's log, or demo's sample log. */
export const useAwardIndexStore = createStore({awardIndex: null});
