import {StyleSheet, View} from 'react-native';
import {Bar} from 'react-native-progress';
import {COLORS} from '../../assets/constants/colors';

const BAR_PROPS = {width: null, height: 6, borderWidth: 0, animated: false};

/** Decorative: the caller shows the numbers. `secondaryFraction` is drawn dimmed. */
export default function ProgressBar({fraction, secondaryFraction = 0}) {
  return (
    <View style={styles.track} aria-hidden>
      {secondaryFraction > 0 && (
        <Bar
          {...BAR_PROPS}
          progress={secondaryFraction}
          color={COLORS.dimAccent}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Bar {...BAR_PROPS} progress={fraction} color={COLORS.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: 3, backgroundColor: COLORS.track},
});
