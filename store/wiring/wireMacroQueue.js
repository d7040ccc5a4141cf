import {createMacroQueue} from '../../services/macros/macroQueue';
import {useQueueStore} from '../radioStores';
import {showAlert, showError, showNotice} from '../useNoticeStore';

function announceResult(previousItems, items) {
  const runningId = previousItems.find(({state}) => state === 'Running')?.id;
  const item = items.find(({id}) => id === runningId);
  if (item?.state === 'Done') {
    showNotice(`“${item.name}” is done.`);
  } else if (item?.state === 'Failed') {
    showError(
      `“${item.name}” failed at step ${item.stepIndex + 1}. ${item.error}`,
    );
  }
}

export function wireMacroQueue(session) {
  return createMacroQueue({
    session,
    onChange(patch) {
      if (patch.items) {
        announceResult(useQueueStore.getState().items, patch.items);
      }
      useQueueStore.setState(patch);
    },
    onTransmitAlert: () =>
      showAlert(
        'The radio may still be transmitting, and ShackDial cannot reach it. Stop it at the radio or in your desktop client.',
      ),
  });
}
