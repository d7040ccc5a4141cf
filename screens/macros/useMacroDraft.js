import {randomUUID} from 'expo-crypto';
import {router, useLocalSearchParams, useNavigation} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useRef} from 'react';
import {useForm} from '../../hooks/useForm';
import {
  buildStepsFromSlice,
  stepsSchema,
} from '../../services/macros/macroSchema';
import {computeStoredSafety} from '../../services/macros/safety';
import {deleteMacro, saveMacro} from '../../store/records/listActions';
import {useMacrosStore} from '../../store/records/recordStores';
import {useRadioStore} from '../../store/radioStores';
import {confirmDiscard} from '../../store/useConfirmationStore';
import {formatKilohertz} from '../../utils/formatting';
import {buildCopyName, nameSchema, validateInput} from '../../utils/validation';

function findInitialMacro({macroId, source}) {
  const slice = source === 'slice' && useRadioStore.getState().selectedSlice;
  return (
    useMacrosStore.getState().items.find(({id}) => id === macroId) ?? {
      name: slice ? `${formatKilohertz(slice.frequencyHz)} ${slice.mode}` : '',
      safety: 'Safe',
      steps: slice ? buildStepsFromSlice(slice) : [],
    }
  );
}

/** A draft step has an `id` for its row. Saving removes it. */
export function createDraftStep(step) {
  return {...step, id: randomUUID()};
}

/** The macro editor's state and actions. Leaving with changes asks first. */
export function useMacroDraft() {
  const params = useLocalSearchParams();
  const navigation = useNavigation();
  const isFinishedRef = useRef(false);
  const form = useForm(() => {
    const macro = findInitialMacro(params);
    return {...macro, steps: macro.steps.map(createDraftStep)};
  });
  const draft = form.values;

  usePreventRemove(form.isDirty, async ({data}) => {
    if (isFinishedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function closeEditor() {
    isFinishedRef.current = true;
    router.back();
  }

  function chooseSafety(safety) {
    if (computeStoredSafety({...draft, safety}) === safety) {
      form.setValue('safety', safety);
    } else {
      form.checkErrors({
        safety: `It cannot be ${safety}: a macro with a raw command is always Guarded.`,
      });
    }
  }

  /** Returns whether the draft was valid and has been saved. */
  function saveDraft() {
    const isValid = form.checkErrors({
      name: validateInput(nameSchema, draft.name).error,
      steps: validateInput(stepsSchema, draft.steps).error,
    });
    // A second tap can arrive while the screen is closing.
    if (!isValid || isFinishedRef.current) {
      return false;
    }
    saveMacro(draft);
    closeEditor();
    return true;
  }

  function duplicateDraft() {
    if (saveDraft()) {
      saveMacro({
        name: buildCopyName(draft.name),
        safety: draft.safety,
        steps: draft.steps,
      });
    }
  }

  async function deleteDraft() {
    if (await deleteMacro(draft)) {
      closeEditor();
    }
  }

  return {form, chooseSafety, saveDraft, duplicateDraft, deleteDraft};
}
