import {View} from 'react-native';
import {sharedStyles} from '../../../assets/styles/shared';
import StyledText from '../../../components/base/StyledText';

export default function TileMessage({children}) {
  return (
    <View style={[sharedStyles.fill, sharedStyles.centered]}>
      <StyledText
        variant="caption"
        isFixed
        numberOfLines={2}
        style={sharedStyles.centeredText}>
        {children}
      </StyledText>
    </View>
  );
}
