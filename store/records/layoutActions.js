import {randomUUID} from 'expo-crypto';
import {activateLayout, normalizeLayouts} from '../../utils/layouts/layouts';
import {removeItem} from '../../utils/lists';
import {confirmDeletion} from '../useConfirmationStore';
import {showError} from '../useNoticeStore';
import {saveItem, useLayoutsStore} from './recordStores';

export function saveLayout(layout) {
  saveItem(useLayoutsStore, layout);
}

/** Saves edited tiles without undoing a rename or activation made meanwhile. */
export function saveLayoutTiles(draft) {
  const current = useLayoutsStore
    .getState()
    .items.find(({id}) => id === draft.id);
  saveLayout({...(current ?? {...draft, active: false}), tiles: draft.tiles});
}

export function copyLayout(layout, name) {
  saveLayout({...layout, id: randomUUID(), name, active: false});
}

export function setActiveLayout(layout) {
  useLayoutsStore.setState(({items}) => ({
    items: activateLayout(items, layout),
  }));
}

/** Resolves whether `layout` was deleted. Its device class keeps an active one. */
export async function deleteLayout({id, name, deviceClass}) {
  const listOtherLayouts = () =>
    removeItem(useLayoutsStore.getState().items, id);
  if (!listOtherLayouts().some(other => other.deviceClass === deviceClass)) {
    showError(
      `This is your only ${deviceClass} layout, so it cannot be deleted.`,
    );
    return false;
  }
  const isConfirmed = await confirmDeletion(name);
  if (isConfirmed) {
    useLayoutsStore.setState({items: normalizeLayouts(listOtherLayouts())});
  }
  return isConfirmed;
}
