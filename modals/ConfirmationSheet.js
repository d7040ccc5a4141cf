import {View} from 'react-native';
import {sharedStyles} from '../assets/styles/shared';
import StyledText from '../components/base/StyledText';
import ActionButton from '../components/controls/ActionButton';
import Sheet from '../components/layout/Sheet';

export default function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  sendAnswer,
}) {
  return (
    <Sheet title={title} onClose={() => sendAnswer(false)}>
      <StyledText>{message}</StyledText>
      <View style={sharedStyles.row}>
        <ActionButton
          title={cancelLabel}
          onPress={() => sendAnswer(false)}
          style={sharedStyles.fill}
        />
        <ActionButton
          title={confirmLabel}
          tone={isDestructive ? 'danger' : 'primary'}
          onPress={() => sendAnswer(true)}
          style={sharedStyles.fill}
        />
      </View>
    </Sheet>
  );
}
