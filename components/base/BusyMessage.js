import {ActivityIndicator, View} from 'react-native';
import {COLORS} from '../../assets/constants/colors';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from './StyledText';

export default function BusyMessage({message}) {
  return (
    <View style={[sharedStyles.row, sharedStyles.shrink]}>
      <ActivityIndicator color={COLORS.accent} aria-hidden />
      <StyledText color="secondaryText" style={sharedStyles.shrink}>
        {message}
      </StyledText>
    </View>
  );
}
