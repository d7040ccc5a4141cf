import {DarkTheme, Stack, ThemeProvider} from 'expo-router';
import {COLORS} from '../assets/constants/colors';
import AppShell from '../screens/shell/AppShell';

export {default as ErrorBoundary} from '../screens/shell/CrashScreen';

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: COLORS.background},
};

export default function RootLayout() {
  return (
    <ThemeProvider value={THEME}>
      <AppShell>
        <Stack screenOptions={{headerShown: false}}>
          <Stack.Screen name="index" />
          {/* A horizontal drag there tunes or moves a slider. */}
          <Stack.Screen name="(tabs)" options={{gestureEnabled: false}} />
        </Stack>
      </AppShell>
    </ThemeProvider>
  );
}
