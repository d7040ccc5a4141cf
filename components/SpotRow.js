import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../assets/constants/colors';
import {sharedStyles} from '../assets/styles/shared';
import {formatKilohertz, joinDetails} from '../utils/formatting';
import Badge from './base/Badge';
import StyledText from './base/StyledText';
import TouchTarget from './base/TouchTarget';

const AWARD_BADGES = {
  New: {label: 'New', fill: 'accent'},
  NeededBand: {label: 'Needed band', fill: 'warning'},
  Worked: {label: 'Worked'},
  Unknown: {label: 'Unknown'},
};

function formatAge(receivedAt, nowMs) {
  const ageMinutes = differenceInMinutes(nowMs, receivedAt);
  return ageMinutes < 1 ? 'now' : `${ageMinutes} min`;
}

/** `isCompact` is the Deck's version, without the entity and the spotter. */
function SpotRow({spot, nowMs, isCompact = false, onSelect}) {
  const {dxCall, mode, spotter, comment, entity, reason} = spot;
  const badge = AWARD_BADGES[spot.awardStatus];
  const frequencyText = formatKilohertz(spot.frequencyHz);
  const ageText = formatAge(spot.receivedAt, nowMs);
  const label = [
    dxCall,
    badge.label,
    reason,
    `${frequencyText} kHz`,
    mode,
    entity?.name,
    comment,
    `by ${spotter}`,
    ageText,
  ];

  return (
    <TouchTarget
      label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(spot)}
      style={[sharedStyles.card, styles.row, isCompact && styles.compact]}>
      <View style={sharedStyles.row}>
        <View
          style={[
            sharedStyles.wrappingRow,
            sharedStyles.fill,
            isCompact && styles.spread,
          ]}>
          <StyledText variant={isCompact ? 'heading' : 'title'} isFixed>
            {dxCall}
          </StyledText>
          <Badge {...badge} />
        </View>
        {!isCompact && (
          <>
            <StyledText variant="title" isFixed>
              {frequencyText}
            </StyledText>
            <StyledText
              variant="caption"
              color="text"
              isFixed
              style={styles.mode}>
              {mode}
            </StyledText>
          </>
        )}
      </View>
      <View style={sharedStyles.row}>
        <StyledText
          variant="caption"
          color="text"
          numberOfLines={isCompact ? 1 : 2}
          style={sharedStyles.fill}>
          {isCompact
            ? joinDetails(frequencyText, mode, reason, comment)
            : joinDetails(reason, entity?.name, comment)}
        </StyledText>
        <StyledText variant="caption" isFixed>
          {joinDetails(!isCompact && spotter, ageText)}
        </StyledText>
      </View>
    </TouchTarget>
  );
}

export default memo(SpotRow);

const styles = StyleSheet.create({
  row: {gap: 2, paddingVertical: 9},
  compact: {
    margin: 2,
    paddingHorizontal: 10,
    borderRadius: 6,
    backgroundColor: COLORS.key,
  },
  spread: {justifyContent: 'space-between'},
  mode: {minWidth: 28, textAlign: 'right'},
});
