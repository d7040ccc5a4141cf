import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {TAB_BAR_HEIGHT} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import Icon from '../../components/base/Icon';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';

export const TABS = {
  deck: {title: 'Deck', icon: 'tune'},
  spots: {title: 'Spots', icon: 'radar'},
  macros: {title: 'Macros', icon: 'playlist-play'},
  diagnostics: {title: 'Diagnostics', icon: 'monitor-heart'},
  settings: {title: 'Settings', icon: 'settings'},
};

export default function TabBar({state, navigation, insets}) {
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {state.routes.map(({name, params}, index) => {
        const {title, icon} = TABS[name];
        const color = index === state.index ? 'accent' : 'secondaryText';
        return (
          <TouchTarget
            key={name}
            label={`${title} tab`}
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name, params)}
            style={[sharedStyles.centered, styles.tab]}>
            <Icon name={icon} color={color} />
            <StyledText
              variant="caption"
              color={color}
              isFixed
              adjustsFontSizeToFit
              style={styles.title}>
              {title}
            </StyledText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: COLORS.key,
  },
  tab: {flex: 1, maxWidth: 130, height: TAB_BAR_HEIGHT},
  // With a fixed line height, iOS can shrink fitted text to its minimum.
  title: {fontSize: 11, lineHeight: undefined, marginTop: 2},
});
