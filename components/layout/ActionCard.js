import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../base/StyledText';
import ActionButton from '../controls/ActionButton';

/** Explains a situation and offers the one action that resolves it. */
export default function ActionCard({
  title,
  message,
  actionTitle,
  isDisabled,
  onAction,
}) {
  return (
    <View style={[sharedStyles.card, sharedStyles.stack]}>
      <StyledText variant="heading" role="heading">
        {title}
      </StyledText>
      <StyledText color="secondaryText">{message}</StyledText>
      <ActionButton
        title={actionTitle}
        isCompact
        isDisabled={isDisabled}
        onPress={onAction}
      />
    </View>
  );
}
