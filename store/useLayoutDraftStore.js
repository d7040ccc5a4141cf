import {createStore} from './createStore';

/** The layout in the Deck's edit mode. It survives a lost connection. */
export const useLayoutDraftStore = createStore({draft: null});

export function setLayoutDraft(draft) {
  useLayoutDraftStore.setState({draft});
}

/** Applies a function of utils/layouts/tileEdits.js to the draft. */
export function editLayoutDraft(applyEdit, ...editArguments) {
  setLayoutDraft(
    applyEdit(useLayoutDraftStore.getState().draft, ...editArguments),
  );
}
