import {ScrollView, StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/spacing';
import DialIcon from '../../assets/icons/DialIcon';
import {sharedStyles} from '../../assets/styles/shared';
import Badge from '../../components/base/Badge';
import Icon from '../../components/base/Icon';
import StyledText from '../../components/base/StyledText';

export default function HelpPage({
  page: {title, icon, text, legend},
  size,
  isCurrent,
}) {
  return (
    <View style={size} aria-hidden={!isCurrent}>
      <ScrollView contentContainerStyle={styles.page}>
        {icon ? (
          <Icon name={icon} size={80} color="accent" />
        ) : (
          <DialIcon size={120} />
        )}
        <StyledText
          variant="title"
          role="heading"
          style={sharedStyles.centeredText}>
          {title}
        </StyledText>
        <StyledText style={sharedStyles.centeredText}>{text}</StyledText>
        {legend?.map(({text: meaning, ...badge}) => (
          <View
            key={badge.label}
            accessible
            style={[sharedStyles.card, sharedStyles.row, styles.legendRow]}>
            <View style={styles.badge}>
              <Badge {...badge} />
            </View>
            <StyledText style={sharedStyles.fill}>{meaning}</StyledText>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 460,
    gap: 10,
    paddingBottom: SCREEN_PADDING,
  },
  legendRow: {alignSelf: 'stretch'},
  badge: {minWidth: 96, alignItems: 'flex-start'},
});
