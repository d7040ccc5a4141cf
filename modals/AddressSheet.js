import BusyMessage from '../components/base/BusyMessage';
import ActionButton from '../components/controls/ActionButton';
import TextField from '../components/controls/TextField';
import Sheet from '../components/layout/Sheet';
import {useForm} from '../hooks/useForm';
import {RADIO_PORT} from '../services/radio/protocol/vitaPackets';
import {useSessionStore} from '../store/radioStores';
import {parseAddress} from '../utils/addresses';

/** `onSubmit({ip, port})` can resolve a message, which keeps the sheet open. */
export default function AddressSheet({title, submitTitle, onSubmit, onClose}) {
  const form = useForm({address: ''});
  const isConnecting = useSessionStore(({state}) => state === 'Connecting');

  async function submitAddress() {
    const {host, port = RADIO_PORT, error} = parseAddress(form.values.address);
    const errorMessage = error ?? (await onSubmit({ip: host, port}));
    if (form.checkErrors({address: errorMessage})) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        {...form.bindField('address')}
        label="IP address or host name"
        hint={`Your desktop client shows it in its radio setup. Add :port if it is not ${RADIO_PORT}.`}
        placeholder="192.168.1.20"
        inputMode="url"
        autoFocus
        editable={!isConnecting}
        onSubmitEditing={submitAddress}
      />
      {isConnecting && <BusyMessage message="Connecting…" />}
      <ActionButton
        title={submitTitle}
        tone="primary"
        isDisabled={isConnecting}
        onPress={submitAddress}
      />
    </Sheet>
  );
}
