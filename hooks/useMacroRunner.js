import {computeEffectiveSafety} from '../services/macros/safety';
import {useRadioStore, useSessionStore} from '../store/radioStores';
import {requestConfirmation} from '../store/useConfirmationStore';
import {showRadioError} from '../store/useNoticeStore';
import {useServices} from './useServices';

/** Returns the class that `macro` shows and runs as at this moment. */
export function useMacroSafety(macro) {
  const isConnected = useSessionStore(({state}) => state === 'Connected');
  const mayBeTransmitting = useRadioStore(view => view.mayBeTransmitting);
  return computeEffectiveSafety(macro, isConnected && mayBeTransmitting);
}

function confirmCaution({name, safety}) {
  return requestConfirmation({
    title: `Run “${name}”?`,
    message:
      safety === 'Safe'
        ? 'The radio may be transmitting, and this macro changes its frequency or mode.'
        : 'This is a Caution macro. It runs even if the radio is transmitting.',
    confirmLabel: 'Run',
  });
}

/** Returns a function that runs a Safe macro, or a Caution one after asking. */
export function useMacroRunner() {
  const {macroQueue} = useServices();

  return async function runMacro(macro) {
    try {
      if (macroQueue.getRunSafety(macro) !== 'Caution') {
        macroQueue.runMacro(macro);
      } else if (await confirmCaution(macro)) {
        macroQueue.runMacro(macro, {isConfirmed: true});
      }
    } catch (error) {
      showRadioError(error);
    }
  };
}
