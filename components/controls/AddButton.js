import {StyleSheet} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {ADD_BUTTON_SIZE, SCREEN_PADDING} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import Icon from '../base/Icon';
import TouchTarget from '../base/TouchTarget';

export default function AddButton({label, onPress}) {
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      style={[sharedStyles.centered, styles.button]}>
      <Icon name="add" size={32} color="inverseText" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 0,
    bottom: SCREEN_PADDING,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: COLORS.accent,
  },
});
