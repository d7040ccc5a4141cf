import ActionButton from '../../components/controls/ActionButton';
import TextField from '../../components/controls/TextField';
import Sheet from '../../components/layout/Sheet';
import {useForm} from '../../hooks/useForm';
import {usePrefsStore} from '../../store/records/recordStores';
import {parseCallsign} from '../../utils/callsigns';
import {CALLSIGN_ERROR} from '../../utils/prefs';

export default function CallsignSheet({onClose}) {
  const form = useForm({text: usePrefsStore(prefs => prefs.myCall)});

  function saveCallsign() {
    const {text} = form.values;
    const myCall = text.trim() === '' ? '' : parseCallsign(text);
    if (form.checkErrors({text: myCall === null && CALLSIGN_ERROR})) {
      usePrefsStore.setState({myCall});
      onClose();
    }
  }

  return (
    <Sheet title="My callsign" isDirty={form.isDirty} onClose={onClose}>
      <TextField
        {...form.bindField('text')}
        label="Callsign"
        hint="Used to suggest your spot feed login."
        autoCapitalize="characters"
        autoFocus
        onSubmitEditing={saveCallsign}
      />
      <ActionButton title="Save" tone="primary" onPress={saveCallsign} />
    </Sheet>
  );
}
