import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import Icon from '../../components/base/Icon';
import StatusDot from '../../components/base/StatusDot';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';
import {buildActionProps} from '../../components/controls/accessibilityActions';
import IconButton from '../../components/controls/IconButton';
import SwipeToDelete from '../../components/controls/SwipeToDelete';
import {useServices} from '../../hooks/useServices';
import {
  forgetRadio,
  toggleFavoriteRadio,
} from '../../store/records/radioActions';
import {joinDetails} from '../../utils/formatting';
import {getRadioName} from '../../utils/radios';

function describeStatus({isDiscovered, isInUse, stationNames}) {
  if (!isDiscovered) {
    return {text: 'Saved · not seen on this network', color: 'secondaryText'};
  }
  return isInUse
    ? {
        text: joinDetails('In use by another client', stationNames.join(', ')),
        color: 'information',
      }
    : {text: 'Available', color: 'success'};
}

export default function RadioRow({radio}) {
  const {connectRadio} = useServices().radio;
  const name = getRadioName(radio);
  const status = describeStatus(radio);
  const isSaved = Boolean(radio.id);
  const removeRadio = () => forgetRadio(radio);

  const row = (
    <View style={[sharedStyles.card, styles.row]}>
      <TouchTarget
        label={`Connect to ${name}, ${radio.model}, ${status.text}`}
        onPress={() => connectRadio(radio)}
        {...(isSaved &&
          buildActionProps({remove: {label: 'Remove', onAction: removeRadio}}))}
        style={styles.summary}>
        <Icon name="radio" size={28} />
        <View style={sharedStyles.textStack}>
          <StyledText variant="heading">{name}</StyledText>
          <StyledText variant="caption">
            {joinDetails(radio.model, radio.ip)}
          </StyledText>
          <StyledText variant="caption">{radio.serial}</StyledText>
          <View style={sharedStyles.row}>
            <StatusDot color={status.color} />
            <StyledText
              variant="caption"
              color="text"
              style={sharedStyles.fill}>
              {status.text}
            </StyledText>
          </View>
        </View>
      </TouchTarget>
      <View>
        <IconButton
          icon={radio.favorite ? 'star' : 'star-border'}
          color={radio.favorite ? 'accent' : 'secondaryText'}
          role="switch"
          label={`Favorite ${name}`}
          aria-checked={radio.favorite}
          onPress={() => toggleFavoriteRadio(radio)}
        />
        {!radio.isDiscovered && (
          <IconButton
            icon="delete-outline"
            label={`Remove ${name}`}
            onPress={removeRadio}
          />
        )}
      </View>
    </View>
  );

  return isSaved ? (
    <SwipeToDelete title="Remove" onDelete={removeRadio}>
      {row}
    </SwipeToDelete>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: 0},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 0,
  },
});
