import ActionButton from '../../components/controls/ActionButton';
import ChoiceField from '../../components/controls/ChoiceField';
import TextField from '../../components/controls/TextField';
import Sheet from '../../components/layout/Sheet';
import {useDeviceClass} from '../../hooks/useActiveLayout';
import {useForm} from '../../hooks/useForm';
import {copyLayout} from '../../store/records/layoutActions';
import {DEFAULT_LAYOUTS, DEVICE_CLASSES} from '../../utils/layouts/layouts';
import {nameSchema, validateInput} from '../../utils/validation';

export default function NewLayoutSheet({onClose}) {
  const form = useForm({name: '', deviceClass: useDeviceClass()});

  function createLayout() {
    const {value: name, error} = validateInput(nameSchema, form.values.name);
    if (form.checkErrors({name: error})) {
      copyLayout(DEFAULT_LAYOUTS[form.values.deviceClass], name);
      onClose();
    }
  }

  return (
    <Sheet title="New layout" isDirty={form.isDirty} onClose={onClose}>
      <TextField
        {...form.bindField('name')}
        label="Name"
        placeholder="Contest"
        autoCapitalize="sentences"
      />
      <ChoiceField
        {...form.bindField('deviceClass')}
        label="Device"
        hint="It starts with the standard tiles."
        options={DEVICE_CLASSES}
        formatOption={deviceClass => DEFAULT_LAYOUTS[deviceClass].name}
        columnCount={2}
      />
      <ActionButton title="Create" tone="primary" onPress={createLayout} />
    </Sheet>
  );
}
