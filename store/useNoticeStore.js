import {getUserMessage} from '../services/radio/radioErrors';
import {removeItem} from '../utils/lists';
import {createStore} from './createStore';

/** A notice is `{id, message, tone, actions, isPersistent}`. */
export const useNoticeStore = createStore({notices: []});

let lastNoticeId = 0;

/** Replaces the transient notice. An action is `{label, onPress}`. */
export function showNotice(
  message,
  {tone = 'info', actions = [], isPersistent = false} = {},
) {
  const {notices} = useNoticeStore.getState();
  // A refused gesture reports the same message for every detent.
  if (
    actions.length === 0 &&
    notices.some(notice => notice.message === message)
  ) {
    return;
  }
  const notice = {id: ++lastNoticeId, message, tone, actions, isPersistent};
  useNoticeStore.setState({
    notices: [...notices.filter(other => other.isPersistent), notice],
  });
}

export function showError(message) {
  showNotice(message, {tone: 'error'});
}

export function showRadioError(error) {
  showError(getUserMessage(error));
}

/** Shows an error until the user dismisses it. */
export function showAlert(message) {
  showNotice(message, {tone: 'error', isPersistent: true});
}

export function dismissNotice(noticeId) {
  useNoticeStore.setState(({notices}) => ({
    notices: removeItem(notices, noticeId),
  }));
}
