import {createStore} from './createStore';

export const useConfirmationStore = createStore({request: null});

/**
 * Asks the user and resolves the answer. `question` is `{title, message,
 * confirmLabel, cancelLabel, isDestructive}`. Aborting `signal` answers no.
 */
export function requestConfirmation(question, signal) {
  useConfirmationStore.getState().request?.sendAnswer(false);
  return new Promise(resolve => {
    const declineRequest = () => sendAnswer(false);

    function sendAnswer(isConfirmed) {
      signal?.removeEventListener('abort', declineRequest);
      useConfirmationStore.setState({request: null});
      resolve(isConfirmed);
    }

    signal?.addEventListener('abort', declineRequest);
    useConfirmationStore.setState({request: {...question, sendAnswer}});
  });
}

export function confirmDeletion(name) {
  return requestConfirmation({
    title: `Delete “${name}”?`,
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

export function confirmDiscard() {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
