import {router} from 'expo-router';
import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../assets/styles/shared';
import {useServices} from '../hooks/useServices';
import {useAwardIndexStore, useLogbookStore} from '../store/spotStores';
import {useAppStore} from '../store/useAppStore';
import StyledText from './base/StyledText';
import ActionButton from './controls/ActionButton';

/** While there is no award index, says that `subject` needs one and offers it. */
export default function MissingLogHint({subject}) {
  const {logbook} = useServices();
  const isDemo = useAppStore(app => app.isDemo);
  const isLinked = useLogbookStore(state => state.source !== null);
  const hasAwardIndex = useAwardIndexStore(state => state.awardIndex !== null);

  if (hasAwardIndex) {
    return null;
  }
  return (
    <View style={[sharedStyles.row, styles.hint]}>
      <StyledText variant="caption" style={sharedStyles.fill}>
        {subject} need{' '}
        {isLinked && !isDemo
          ? 'a current download of your logbook'
          : 'a logbook'}
        .
      </StyledText>
      {isDemo ? (
        <ActionButton
          title="Load sample log"
          isCompact
          onPress={logbook.loadSampleLog}
        />
      ) : (
        <ActionButton
          title={isLinked ? 'Check logbook' : 'Link logbook'}
          isCompact
          onPress={() => router.navigate('/settings')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {paddingTop: 6},
});
