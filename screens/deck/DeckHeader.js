import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import Badge from '../../components/base/Badge';
import Icon from '../../components/base/Icon';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';
import IconButton from '../../components/controls/IconButton';
import HealthChip from '../../components/layout/HealthChip';
import ScreenHeader from '../../components/layout/ScreenHeader';
import TabHeader from '../../components/layout/TabHeader';
import RadioSheet from '../../modals/deck/RadioSheet';
import {RECONNECT_DELAYS_MS} from '../../services/radio/radioSession';
import {useRadioStore, useSessionStore} from '../../store/radioStores';
import {openSheet} from '../../store/useSheetStore';
import {getRadioName} from '../../utils/radios';

function describeReconnect(reconnectAttempt) {
  return reconnectAttempt > 0
    ? `Reconnecting, try ${reconnectAttempt} of ${RECONNECT_DELAYS_MS.length}`
    : 'Reconnecting';
}

export default function DeckHeader({onEdit}) {
  const {state, radio, reconnectAttempt} = useSessionStore();
  const stationName = useRadioStore(view => view.station?.name);
  const isTransmitting = useRadioStore(view => view.isTransmitting);

  if (!radio) {
    return <TabHeader title="Deck" />;
  }
  const name = getRadioName(radio);
  const isLost = state === 'Lost';
  const subtitle = isLost ? describeReconnect(reconnectAttempt) : stationName;
  return (
    <ScreenHeader>
      <TouchTarget
        label={['Radio', name, subtitle].filter(Boolean).join(', ')}
        accessibilityHint="Shows the station choice and Disconnect"
        onPress={() => openSheet(RadioSheet, {radio})}
        style={styles.radio}>
        <View style={sharedStyles.shrink}>
          <StyledText variant="title" isFixed>
            {name}
          </StyledText>
          {Boolean(subtitle) && (
            <StyledText
              variant="caption"
              color={isLost ? 'errorText' : 'secondaryText'}
              isFixed>
              {subtitle}
            </StyledText>
          )}
        </View>
        <Icon name="expand-more" size={20} color="secondaryText" />
      </TouchTarget>
      {isTransmitting && !isLost && <Badge label="ON AIR" fill="danger" />}
      <HealthChip />
      <IconButton icon="edit" label="Edit layout" onPress={onEdit} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  radio: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 6,
  },
});
