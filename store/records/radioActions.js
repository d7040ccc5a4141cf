import {randomUUID} from 'expo-crypto';
import {findSameRadio, radioSchema} from '../../utils/radios';
import {deleteItem, saveItem, useSavedRadiosStore} from './recordStores';

export function findSavedRadio(radio) {
  return findSameRadio(useSavedRadiosStore.getState().items, radio);
}

/** Saves a radio that was just seen, or updates the one with the same serial. */
export function rememberRadio(radio, patch) {
  const saved = findSavedRadio(radio);
  saveItem(
    useSavedRadiosStore,
    radioSchema.parse({
      ...saved,
      ...radio,
      id: saved?.id ?? randomUUID(),
      favorite: saved?.favorite ?? false,
      lastSeen: new Date().toISOString(),
      ...patch,
    }),
  );
}

export function toggleFavoriteRadio(radio) {
  const {favorite, isDiscovered, lastSeen} = radio;
  rememberRadio(radio, {favorite: !favorite, ...(!isDiscovered && {lastSeen})});
}

export function forgetRadio({id}) {
  deleteItem(useSavedRadiosStore, id);
}

export function updateSavedAddress(discoveredRadio) {
  const saved = findSavedRadio(discoveredRadio);
  if (
    saved &&
    (saved.ip !== discoveredRadio.ip || saved.port !== discoveredRadio.port)
  ) {
    rememberRadio(discoveredRadio);
  }
}
