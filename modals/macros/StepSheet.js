import ActionButton from '../../components/controls/ActionButton';
import ChoiceField from '../../components/controls/ChoiceField';
import FieldFrame from '../../components/controls/FieldFrame';
import TextField from '../../components/controls/TextField';
import ValueSlider from '../../components/controls/ValueSlider';
import Sheet from '../../components/layout/Sheet';
import {useForm} from '../../hooks/useForm';
import {STEP_KINDS} from '../../services/macros/stepKinds';
import {validateInput} from '../../utils/validation';

function getInitialEntry({type, formatText = String, defaultValue}, value) {
  if (type === 'text') {
    return value === undefined ? '' : formatText(value);
  }
  return value ?? defaultValue;
}

function StepInput({input, onSubmit, ...field}) {
  const {type, label, hint, inputMode, choices, min, max} = input;
  if (type === 'choice') {
    return <ChoiceField {...field} label={label} options={choices} />;
  }
  if (type === 'slider') {
    return (
      <FieldFrame label={`${label}: ${field.value}`}>
        <ValueSlider {...field} label={label} min={min} max={max} />
      </FieldFrame>
    );
  }
  return (
    <TextField
      {...field}
      label={label}
      hint={hint}
      inputMode={inputMode}
      autoFocus
      onSubmitEditing={onSubmit}
    />
  );
}

/** Edits the value of one step. A new step has no `value` and no `onDelete`. */
export default function StepSheet({step, onSave, onDelete, onClose}) {
  const {label, input, valueSchema} = STEP_KINDS[step.kind];
  const form = useForm({entry: getInitialEntry(input, step.value)});

  function saveStep() {
    const {entry} = form.values;
    const {value, error} = validateInput(
      valueSchema,
      input.parseText ? input.parseText(entry) : entry,
    );
    if (form.checkErrors({entry: error})) {
      onClose();
      onSave({...step, value});
    }
  }

  function deleteStep() {
    onClose();
    onDelete();
  }

  return (
    <Sheet title={label} isDirty={form.isDirty} onClose={onClose}>
      <StepInput
        {...form.bindField('entry')}
        input={input}
        onSubmit={saveStep}
      />
      <ActionButton title="Done" tone="primary" onPress={saveStep} />
      {onDelete && (
        <ActionButton
          title="Delete step"
          tone="secondaryDanger"
          onPress={deleteStep}
        />
      )}
    </Sheet>
  );
}
