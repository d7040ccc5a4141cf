import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {sharedStyles} from '../../assets/styles/shared';
import Icon from '../base/Icon';
import StyledText from '../base/StyledText';
import TouchTarget from '../base/TouchTarget';

/**
 * A key of the Deck or of a sheet. The gap between keys is inside the touch
 * target. `isOn` is for the roles "radio", "checkbox" and "switch".
 */
export default function KeyButton({
  title,
  caption,
  icon,
  label = caption ? `${caption} ${title}` : title,
  isOn,
  isRaised = false,
  isDimmed = false,
  variant = 'label',
  style = sharedStyles.fill,
  ...targetProps
}) {
  const offColor = isDimmed ? 'secondaryText' : 'text';
  const color = isOn ? 'inverseText' : offColor;
  return (
    <TouchTarget
      label={label}
      aria-checked={isOn}
      style={[styles.target, style]}
      {...targetProps}>
      <View style={[styles.face, isRaised && styles.raised, isOn && styles.on]}>
        {icon && <Icon name={icon} size={22} color={color} />}
        {caption && (
          <StyledText variant="caption" isFixed style={styles.caption}>
            {caption}
          </StyledText>
        )}
        {title && (
          <StyledText
            variant={variant}
            color={color}
            isFixed
            adjustsFontSizeToFit>
            {title}
          </StyledText>
        )}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: {padding: 2},
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: COLORS.key,
  },
  raised: {backgroundColor: COLORS.raisedSurface},
  on: {backgroundColor: COLORS.accent},
  caption: {fontSize: 11, lineHeight: 13},
});
