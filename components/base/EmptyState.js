import {StyleSheet, View} from 'react-native';
import {GAP, SCREEN_PADDING} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import Icon from './Icon';
import StyledText from './StyledText';

/** Says why there is nothing to show. `children` are the next actions. */
export default function EmptyState({icon, title, message, children}) {
  return (
    <View style={styles.container}>
      {icon && <Icon name={icon} size={44} color="secondaryText" />}
      <StyledText
        variant="title"
        role="heading"
        style={sharedStyles.centeredText}>
        {title}
      </StyledText>
      <StyledText color="secondaryText" style={sharedStyles.centeredText}>
        {message}
      </StyledText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: GAP,
    padding: SCREEN_PADDING,
  },
  actions: {alignSelf: 'stretch', gap: GAP, marginTop: GAP},
});
