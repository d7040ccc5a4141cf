import Sortable from 'react-native-sortables';
import {GAP} from '../../assets/constants/spacing';
import ErrorText from '../../components/base/ErrorText';
import ActionButton from '../../components/controls/ActionButton';
import ChoiceSheet from '../../modals/ChoiceSheet';
import StepSheet from '../../modals/macros/StepSheet';
import {MAX_STEP_COUNT} from '../../services/macros/macroSchema';
import {STEP_KINDS} from '../../services/macros/stepKinds';
import {openSheet} from '../../store/useSheetStore';
import {moveItem, removeItem, upsertItem} from '../../utils/lists';
import StepRow from './StepRow';
import {createDraftStep} from './useMacroDraft';

export default function StepListField({
  value: steps,
  error,
  onChange,
  scrollRef,
}) {
  const isFull = steps.length >= MAX_STEP_COUNT;
  const saveStep = step => onChange(upsertItem(steps, step));

  function addStep() {
    openSheet(ChoiceSheet, {
      title: 'Add a step',
      options: Object.keys(STEP_KINDS),
      formatOption: kind => STEP_KINDS[kind].label,
      columnCount: 2,
      onSelect: kind =>
        openSheet(StepSheet, {step: createDraftStep({kind}), onSave: saveStep}),
    });
  }

  function renderStep({item: step, index}) {
    const deleteStep = () => onChange(removeItem(steps, step.id));
    return (
      <StepRow
        step={step}
        stepNumber={index + 1}
        onEdit={() =>
          openSheet(StepSheet, {step, onSave: saveStep, onDelete: deleteStep})
        }
        onMove={indexDelta =>
          onChange(moveItem(steps, index, index + indexDelta))
        }
        onDelete={deleteStep}
      />
    );
  }

  return (
    <>
      <Sortable.Grid
        data={steps}
        renderItem={renderStep}
        onDragEnd={({data}) => onChange(data)}
        scrollableRef={scrollRef}
        rowGap={GAP}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
      />
      <ErrorText message={error} />
      <ActionButton
        title={isFull ? `${MAX_STEP_COUNT} steps is the limit` : 'Add step'}
        icon="add"
        isDisabled={isFull}
        onPress={addStep}
      />
    </>
  );
}
