import {Text} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {
  MAX_FIXED_FONT_SCALE,
  TEXT_STYLES,
} from '../../assets/constants/typography';

const MAX_FONT_SCALE = 2;

/**
 * `variant` is a key of TEXT_STYLES and `color` a key of COLORS. `isFixed` keeps
 * the text on one line inside a control that cannot grow.
 */
export default function StyledText({
  variant = 'body',
  color,
  isFixed = false,
  style,
  ...textProps
}) {
  const defaultColor = variant === 'caption' ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={isFixed ? MAX_FIXED_FONT_SCALE : MAX_FONT_SCALE}
      numberOfLines={isFixed ? 1 : undefined}
      style={[
        TEXT_STYLES[variant],
        {color: COLORS[color ?? defaultColor]},
        style,
      ]}
      {...textProps}
    />
  );
}
