import {createContext, use} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../../assets/constants/spacing';

/** True inside a row that is being swiped or is open. */
export const IsSwipedContext = createContext(false);

/** The base of every tappable control: a role, a 44 pt target and feedback. */
export default function TouchTarget({
  label,
  role = 'button',
  isDisabled = false,
  style,
  onPress,
  ...pressableProps
}) {
  const isSwiped = use(IsSwipedContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={isSwiped ? undefined : onPress}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
