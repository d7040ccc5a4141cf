import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../../assets/styles/shared';
import ProgressBar from '../../../components/base/ProgressBar';
import StyledText from '../../../components/base/StyledText';
import {useServices} from '../../../hooks/useServices';
import {useSignalStore} from '../../../store/radioStores';
import {describeSignalLevel} from '../../../utils/signalLevel';

const NO_READING = {label: 'No reading', fraction: 0};

export default function SignalTile() {
  const {signalMeter} = useServices();
  const levelDbm = useSignalStore(signal => signal.levelDbm);
  const {label, fraction} =
    levelDbm === null ? NO_READING : describeSignalLevel(levelDbm);

  useFocusEffect(
    useCallback(() => {
      signalMeter.setVisible(true);
      return () => signalMeter.setVisible(false);
    }, [signalMeter]),
  );

  return (
    <View accessible aria-label={`Signal: ${label}`} style={styles.meter}>
      <View style={sharedStyles.row}>
        <StyledText variant="caption" isFixed style={sharedStyles.fill}>
          Signal
        </StyledText>
        <StyledText variant="label" isFixed>
          {label}
        </StyledText>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flex: 1, justifyContent: 'center', gap: 5, paddingHorizontal: 6},
});
