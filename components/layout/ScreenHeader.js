import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../base/StyledText';
import IconButton from '../controls/IconButton';

export default function ScreenHeader({
  title,
  backLabel = 'Back',
  onBack,
  children,
}) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={backLabel}
          color="text"
          onPress={onBack}
        />
      )}
      {title && (
        <StyledText
          variant="title"
          role="heading"
          isFixed
          style={sharedStyles.fill}>
          {title}
        </StyledText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 52},
});
