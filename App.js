import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';
import {ExpoRoot} from 'expo-router';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {DependenciesContext} from './hooks/useServices';

/** Starts the app on the platform `dependencies` that the entry point passes. */
export function registerApp(dependencies) {
  const routes = require.context('./app');

  function App() {
    return (
      <DependenciesContext value={dependencies}>
        <ExpoRoot context={routes} />
      </DependenciesContext>
    );
  }

  preventAutoHideAsync();
  registerRootComponent(App);
}
