import {reloadAppAsync} from 'expo';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect} from 'react';
import {sharedStyles} from '../../assets/styles/shared';
import EmptyState from '../../components/base/EmptyState';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import Screen from '../../components/layout/Screen';

/** The root error boundary. Unmounting the app has closed its connections. */
export default function CrashScreen({error}) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen hasTabBar={false}>
      <EmptyState
        icon="error-outline"
        title="ShackDial ran into a problem"
        message="It has disconnected from the radio. Your saved records are safe.">
        <ActionButton
          title="Restart"
          tone="primary"
          onPress={() => reloadAppAsync()}
        />
        <StyledText
          variant="caption"
          selectable
          numberOfLines={4}
          style={sharedStyles.centeredText}>
          {error.message}
        </StyledText>
      </EmptyState>
    </Screen>
  );
}
