import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import Sheet from '../../components/layout/Sheet';
import StationChoice from '../../components/StationChoice';
import {useServices} from '../../hooks/useServices';
import {useRadioStore} from '../../store/radioStores';
import {useAppStore} from '../../store/useAppStore';
import {joinDetails} from '../../utils/formatting';
import {getRadioName} from '../../utils/radios';

export default function RadioSheet({radio, onClose}) {
  const {disconnectRadio} = useServices().radio;
  const isDemo = useAppStore(app => app.isDemo);
  const hasSeveralStations = useRadioStore(view => view.stations.length > 1);

  function handleDisconnect() {
    onClose();
    disconnectRadio();
  }

  return (
    <Sheet title={getRadioName(radio)} onClose={onClose}>
      <StyledText color="secondaryText">
        {isDemo
          ? 'A simulated radio. Nothing leaves this device.'
          : joinDetails(radio.model, radio.ip, radio.serial)}
      </StyledText>
      {hasSeveralStations && <StationChoice label="Station to follow" />}
      <ActionButton
        title={isDemo ? 'Leave demo' : 'Disconnect'}
        icon="link-off"
        onPress={handleDisconnect}
      />
    </Sheet>
  );
}
