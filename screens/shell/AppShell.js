import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {useFonts} from 'expo-font';
import {useKeepAwake} from 'expo-keep-awake';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS} from '../../assets/constants/colors';
import {FONT_FILES} from '../../assets/constants/typography';
import {sharedStyles} from '../../assets/styles/shared';
import {useRuntime} from '../../hooks/useRuntime';
import {ServicesContext} from '../../hooks/useServices';
import {useSessionNavigation} from '../../hooks/useSessionNavigation';
import SheetHost from '../../modals/SheetHost';
import {useSessionStore} from '../../store/radioStores';
import {usePrefsStore} from '../../store/records/recordStores';
import {useConfirmationStore} from '../../store/useConfirmationStore';
import {useSheetStore} from '../../store/useSheetStore';
import DemoBanner from './DemoBanner';
import NoticeList from './NoticeList';

function ScreenWakeLock() {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}

function AppFrame({children}) {
  const insets = useSafeAreaInsets();
  const hasSheet = useSheetStore(({sheets}) => sheets.length > 0);
  const hasConfirmation = useConfirmationStore(({request}) => request !== null);
  const hasSession = useSessionStore(({state}) => state !== 'Disconnected');
  const keepScreenOn = usePrefsStore(prefs => prefs.keepScreenOn);
  const isCovered = hasSheet || hasConfirmation;

  useSessionNavigation();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  // The keyboard shrinks the screens and the sheets alike, on both platforms.
  return (
    <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
      <View style={[sharedStyles.fill, {paddingTop: insets.top}]}>
        <DemoBanner />
        <View
          style={sharedStyles.fill}
          aria-hidden={isCovered}
          collapsable={false}>
          {children}
        </View>
        <SheetHost />
        <NoticeList isAtTop={isCovered} />
      </View>
      {hasSession && keepScreenOn && <ScreenWakeLock />}
    </KeyboardAvoidingView>
  );
}

/** Keeps the splash screen up until the fonts and the records have loaded. */
export default function AppShell({children}) {
  const [hasFonts, fontError] = useFonts({
    ...FONT_FILES,
    ...MaterialIcons.font,
  });
  const services = useRuntime();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {services && (hasFonts || fontError) && (
        <ServicesContext value={services}>
          <AppFrame>{children}</AppFrame>
        </ServicesContext>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: COLORS.background},
});
