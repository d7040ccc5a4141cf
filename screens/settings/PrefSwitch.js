import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';
import {usePrefsStore} from '../../store/records/recordStores';

/** A row that switches the boolean preference `name`. The whole row is the target. */
export default function PrefSwitch({name, title, detail}) {
  const isOn = usePrefsStore(prefs => prefs[name]);
  return (
    <TouchTarget
      role="switch"
      label={title}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => usePrefsStore.setState({[name]: !isOn})}
      style={[sharedStyles.card, sharedStyles.row]}>
      <View style={sharedStyles.textStack}>
        <StyledText variant="label">{title}</StyledText>
        <StyledText variant="caption">{detail}</StyledText>
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: COLORS.track,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: COLORS.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: COLORS.secondaryText,
  },
  thumbOn: {backgroundColor: COLORS.background},
});
