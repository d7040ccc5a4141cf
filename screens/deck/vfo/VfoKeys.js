import KeyButton from '../../../components/controls/KeyButton';
import {useServices} from '../../../hooks/useServices';
import {useSliceProperty, useTuningStepHz} from '../../../hooks/useSlice';
import ChoiceSheet from '../../../modals/ChoiceSheet';
import KeypadSheet from '../../../modals/deck/KeypadSheet';
import {useVfoStore} from '../../../store/radioStores';
import {useStepSetStore} from '../../../store/records/recordStores';
import {openSheet} from '../../../store/useSheetStore';
import {formatHertz} from '../../../utils/formatting';
import SliceToggle from '../tiles/SliceToggle';

export function StepKey() {
  const stepHz = useTuningStepHz();
  const valuesHz = useStepSetStore(stepSet => stepSet.valuesHz);

  function openStepSheet() {
    openSheet(ChoiceSheet, {
      title: 'Tuning step',
      hint: 'You can change this list in Settings.',
      options: valuesHz,
      formatOption: formatHertz,
      columnCount: 3,
      value: stepHz,
      onSelect: selectedHz => useVfoStore.setState({stepHz: selectedHz}),
    });
  }

  return (
    <KeyButton
      caption="Step"
      title={formatHertz(stepHz)}
      onPress={openStepSheet}
    />
  );
}

export function KeypadKey() {
  return (
    <KeyButton
      icon="dialpad"
      label="Enter a frequency"
      onPress={() => openSheet(KeypadSheet)}
    />
  );
}

export function LockKey() {
  return (
    <SliceToggle
      control="isLocked"
      label="Lock tuning"
      onIcon="lock"
      offIcon="lock-open"
    />
  );
}

export function PreviousKey() {
  const {deck} = useServices();
  const letter = useSliceProperty('letter');
  const previous = useVfoStore(vfo => vfo.previousByLetter[letter]);
  return (
    <KeyButton
      icon="undo"
      label="Previous frequency"
      isDisabled={!previous}
      onPress={() => deck.tuneTo(previous)}
    />
  );
}
