// Each of these stores holds one stored record; persistence.js saves its changes.
import {RECORDS} from '../../services/storage/recordDefinitions';
import {removeItem, upsertItem} from '../../utils/lists';
import {createStore} from '../createStore';

export const RECORD_STORES = Object.fromEntries(
  Object.values(RECORDS).map(({name, defaultData}) => [
    name,
    createStore(defaultData),
  ]),
);

export const useSavedRadiosStore = RECORD_STORES.radios;
export const useLayoutsStore = RECORD_STORES.layouts;
export const useMacrosStore = RECORD_STORES.macros;
export const useGoalsStore = RECORD_STORES.goals;
export const useStepSetStore = RECORD_STORES.stepSet;
export const usePrefsStore = RECORD_STORES.prefs;
export const useSpotFiltersStore = RECORD_STORES.spotFilters;
export const useSpotFeedStore = RECORD_STORES.spotFeed;
export const useLogbookLinkStore = RECORD_STORES.logbookLink;

export function saveItem(listStore, item) {
  listStore.setState(({items}) => ({items: upsertItem(items, item)}));
}

export function deleteItem(listStore, itemId) {
  listStore.setState(({items}) => ({items: removeItem(items, itemId)}));
}
