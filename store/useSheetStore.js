import {removeItem} from '../utils/lists';
import {createStore} from './createStore';

/** The open bottom sheets, from the bottom of the stack to its top. */
export const useSheetStore = createStore({sheets: []});

let lastSheetId = 0;

/** Shows `Component`, which also receives an `onClose` prop. */
export function openSheet(Component, props) {
  const {sheets} = useSheetStore.getState();
  // A double tap must not stack two copies.
  if (sheets.at(-1)?.Component !== Component) {
    useSheetStore.setState({
      sheets: [...sheets, {id: ++lastSheetId, Component, props}],
    });
  }
}

export function closeSheet(sheetId) {
  useSheetStore.setState(({sheets}) => ({sheets: removeItem(sheets, sheetId)}));
}
