import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS} from '../../assets/constants/colors';
import {SCREEN_PADDING} from '../../assets/constants/spacing';
import WaveTexture from '../../assets/icons/WaveTexture';
import {sharedStyles} from '../../assets/styles/shared';

/** The root layout covers the top inset, and the tab bar the bottom one. */
export default function Screen({
  hasTabBar = true,
  isFullWidth = false,
  padding = SCREEN_PADDING,
  children,
}) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingLeft: Math.max(insets.left, padding),
    paddingRight: Math.max(insets.right, padding),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={styles.screen}>
      <WaveTexture />
      <View style={[sharedStyles.fill, insetStyle]}>
        <View style={[sharedStyles.fill, !isFullWidth && sharedStyles.column]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.background},
});
