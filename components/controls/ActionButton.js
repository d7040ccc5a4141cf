import {StyleSheet} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {BUTTON_RADIUS, GAP, TOUCH_SIZE} from '../../assets/constants/spacing';
import Icon from '../base/Icon';
import StyledText from '../base/StyledText';
import TouchTarget from '../base/TouchTarget';

const TONES = {
  primary: {fill: COLORS.accent, color: 'inverseText'},
  secondary: {fill: COLORS.raisedSurface, color: 'text'},
  danger: {fill: COLORS.danger, color: 'inverseText'},
  secondaryDanger: {fill: COLORS.surface, color: 'errorText'},
};

export default function ActionButton({
  title,
  label = title,
  icon,
  tone = 'secondary',
  isCompact = false,
  style,
  ...targetProps
}) {
  const {fill, color} = TONES[tone];
  return (
    <TouchTarget
      label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: fill},
        style,
      ]}
      {...targetProps}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <StyledText
        variant={isCompact ? 'label' : 'heading'}
        color={color}
        isFixed={isCompact}
        style={styles.title}>
        {title}
      </StyledText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: BUTTON_RADIUS,
  },
  compact: {minHeight: TOUCH_SIZE},
  title: {flexShrink: 1, textAlign: 'center'},
});
