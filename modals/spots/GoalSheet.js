import ActionButton from '../../components/controls/ActionButton';
import ChoiceField from '../../components/controls/ChoiceField';
import TextField from '../../components/controls/TextField';
import Sheet from '../../components/layout/Sheet';
import {useForm} from '../../hooks/useForm';
import {deleteGoal, saveGoal} from '../../store/records/listActions';
import {AWARD_PROGRAMS, PROGRAM_NAMES} from '../../utils/awards/programs';
import {parseReferenceList} from '../../utils/awards/referenceList';
import {nameSchema, validateInput} from '../../utils/validation';
import BandModeFields from './BandModeFields';

const NEW_GOAL = {
  name: '',
  program: 'DXCC',
  bands: [],
  modes: [],
  isConfirmedOnly: false,
  references: [],
};

export default function GoalSheet({goal = NEW_GOAL, onDeleted, onClose}) {
  const form = useForm({...goal, references: goal.references.join(', ')});
  const {hasReferenceList} = AWARD_PROGRAMS[form.values.program];

  function handleSave() {
    const name = validateInput(nameSchema, form.values.name);
    const list = hasReferenceList
      ? parseReferenceList(form.values.references)
      : {references: []};
    if (form.checkErrors({name: name.error, references: list.error})) {
      saveGoal({...form.values, references: list.references});
      onClose();
    }
  }

  async function handleDelete() {
    if (await deleteGoal(goal)) {
      onClose();
      onDeleted();
    }
  }

  return (
    <Sheet
      title={goal.id ? 'Edit goal' : 'New goal'}
      isDirty={form.isDirty}
      onClose={onClose}>
      <TextField
        {...form.bindField('name')}
        label="Name"
        placeholder="DXCC Mixed"
        autoCapitalize="sentences"
      />
      <ChoiceField
        {...form.bindField('program')}
        label="Program"
        options={PROGRAM_NAMES}
        formatOption={program => AWARD_PROGRAMS[program].label}
        columnCount={2}
      />
      {hasReferenceList && (
        <TextField
          {...form.bindField('references')}
          label="References"
          hint="Paste POTA, SOTA, IOTA or WWFF references, with any separator."
          placeholder="US-0001, EU-005"
          multiline
        />
      )}
      <BandModeFields
        bandsField={form.bindField('bands')}
        modesField={form.bindField('modes')}
      />
      <ChoiceField
        {...form.bindField('isConfirmedOnly')}
        label="A QSO counts when it is"
        options={[false, true]}
        formatOption={isConfirmedOnly =>
          isConfirmedOnly ? 'Confirmed' : 'Worked'
        }
        columnCount={2}
      />
      <ActionButton title="Save" tone="primary" onPress={handleSave} />
      {goal.id && (
        <ActionButton
          title="Delete goal"
          tone="secondaryDanger"
          onPress={handleDelete}
        />
      )}
    </Sheet>
  );
}
