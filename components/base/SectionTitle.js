import {StyleSheet} from 'react-native';
import {GAP} from '../../assets/constants/spacing';
import StyledText from './StyledText';

export default function SectionTitle({children}) {
  return (
    <StyledText variant="heading" role="heading" style={styles.title}>
      {children}
    </StyledText>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: GAP},
});
