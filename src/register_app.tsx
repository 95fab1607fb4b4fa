import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from '@/components/shell/app_providers';
import type { AppDependencies } from '@/lib/app_dependencies';
import { startAppRuntime } from '@/services/app_runtime';

const routeContext = require.context('./app');

/** Starts the app. The production and dev entry points differ only in `dependencies`. */
export function registerApp(dependencies: AppDependencies): void {
  void preventAutoHideAsync();
  const { store } = startAppRuntime(dependencies);
  registerRootComponent(() => (
    <AppProviders dependencies={dependencies} store={store}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  ));
}
