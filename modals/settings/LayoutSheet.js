import ActionButton from '../../components/controls/ActionButton';
import TextField from '../../components/controls/TextField';
import Sheet from '../../components/layout/Sheet';
import {useForm} from '../../hooks/useForm';
import {
  copyLayout,
  deleteLayout,
  saveLayout,
  setActiveLayout,
} from '../../store/records/layoutActions';
import {buildCopyName, nameSchema, validateInput} from '../../utils/validation';

export default function LayoutSheet({layout, onClose}) {
  const form = useForm({name: layout.name});

  /** Saves the typed name, then passes the renamed layout to `onSaved`. */
  function submitName(onSaved) {
    const {value: name, error} = validateInput(nameSchema, form.values.name);
    if (form.checkErrors({name: error})) {
      saveLayout({...layout, name});
      onSaved?.({...layout, name});
      onClose();
    }
  }

  async function handleDelete() {
    if (await deleteLayout(layout)) {
      onClose();
    }
  }

  return (
    <Sheet title="Layout" isDirty={form.isDirty} onClose={onClose}>
      <TextField
        {...form.bindField('name')}
        label="Name"
        hint={`To arrange its tiles, make it active and tap the pencil on a ${layout.deviceClass}’s Deck.`}
        autoCapitalize="sentences"
      />
      <ActionButton title="Save" tone="primary" onPress={() => submitName()} />
      {!layout.active && (
        <ActionButton
          title="Set active"
          onPress={() => submitName(setActiveLayout)}
        />
      )}
      <ActionButton
        title="Duplicate"
        onPress={() =>
          submitName(saved => copyLayout(saved, buildCopyName(saved.name)))
        }
      />
      <ActionButton
        title="Delete layout"
        tone="secondaryDanger"
        onPress={handleDelete}
      />
    </Sheet>
  );
}
