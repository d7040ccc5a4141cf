import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import BusyMessage from '../../components/base/BusyMessage';
import ErrorText from '../../components/base/ErrorText';
import ActionButton from '../../components/controls/ActionButton';
import {useServices} from '../../hooks/useServices';
import {useSessionStore} from '../../store/radioStores';
import {getRadioName} from '../../utils/radios';

/** The running connection attempt, or why the last session ended. */
export default function ConnectionAttempt() {
  const {disconnectRadio} = useServices().radio;
  const {state, radio, errorMessage} = useSessionStore();

  if (state !== 'Connecting') {
    return <ErrorText message={errorMessage} />;
  }
  return (
    <View style={[sharedStyles.card, sharedStyles.row]}>
      <View style={sharedStyles.fill}>
        <BusyMessage message={`Connecting to ${getRadioName(radio)}…`} />
      </View>
      <ActionButton title="Cancel" isCompact onPress={disconnectRadio} />
    </View>
  );
}
