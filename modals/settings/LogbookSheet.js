import BusyMessage from '../../components/base/BusyMessage';
import ErrorText from '../../components/base/ErrorText';
import ActionButton from '../../components/controls/ActionButton';
import ChoiceField from '../../components/controls/ChoiceField';
import TextField from '../../components/controls/TextField';
import Sheet from '../../components/layout/Sheet';
import {useServices} from '../../hooks/useServices';
import {useLogbookLinkStore} from '../../store/records/recordStores';
import {requestConfirmation} from '../../store/useConfirmationStore';
import {joinDetails} from '../../utils/formatting';
import {useLogbookForm} from './useLogbookForm';

const UNLINK_QUESTION = {
  title: 'Unlink the logbook?',
  message:
    'This removes the API key and the downloaded award data from this device. Your log is not changed.',
  confirmLabel: 'Unlink',
  isDestructive: true,
};

export default function LogbookSheet({onClose}) {
  const {logbook} = useServices();
  const savedLink = useLogbookLinkStore(state => state.link);
  const {form, test, bindCredential, runTest, saveLink} =
    useLogbookForm(savedLink);
  const stationsById = new Map(
    test.stations.map(station => [station.id, station]),
  );

  async function handleSave() {
    if (await saveLink()) {
      onClose();
    }
  }

  async function handleUnlink() {
    if (await requestConfirmation(UNLINK_QUESTION)) {
      onClose();
      logbook.removeLink();
    }
  }

  return (
    <Sheet title="Wavelog link" isDirty={form.isDirty} onClose={onClose}>
      <TextField
        {...bindCredential('baseUrl')}
        label="Base URL"
        placeholder="https://log.example.org"
        inputMode="url"
      />
      <TextField
        {...bindCredential('apiKey')}
        label="API key"
        hint="A read-only key or token is enough."
        secureTextEntry
      />
      <ActionButton
        title="Test"
        tone={stationsById.size > 0 ? 'secondary' : 'primary'}
        isDisabled={test.isRunning}
        onPress={runTest}
      />
      {test.isRunning && <BusyMessage message="Contacting your logbook…" />}
      <ErrorText message={test.errorMessage} />
      {stationsById.size > 0 && (
        <>
          <ChoiceField
            {...form.bindField('stationIds')}
            label={
              test.hasPassed
                ? 'The test passed. Station profiles to count:'
                : 'Station profiles to count'
            }
            options={[...stationsById.keys()]}
            formatOption={id =>
              joinDetails(
                stationsById.get(id).name,
                stationsById.get(id).callsign,
              )
            }
            columnCount={1}
          />
          <ActionButton title="Save" tone="primary" onPress={handleSave} />
        </>
      )}
      {savedLink && (
        <ActionButton
          title="Unlink logbook"
          tone="secondaryDanger"
          onPress={handleUnlink}
        />
      )}
    </Sheet>
  );
}
