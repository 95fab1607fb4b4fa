import type { ReactElement, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { KeyboardProvider } from '@/components/layout/keyboard_views';
import { GestureRoot } from '@/components/motion/gesture_views';
import { useAppSelector } from '@/hooks/use_app_store';
import { DependenciesContext } from '@/hooks/use_dependencies';
import type { AppDependencies } from '@/lib/app_dependencies';
import type { AppStore } from '@/store/app_store';
import { ThemeProvider } from './theme_provider';

interface AppProvidersProps {
  dependencies: AppDependencies;
  store: AppStore;
  children: ReactNode;
}

/** Holds the routes back until it is known who is signed in, so that a link opens its own screen. */
function RestoreGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => state.auth.isRestored) ? children : null;
}

export function AppProviders({ dependencies, store, children }: AppProvidersProps): ReactElement {
  return (
    <GestureRoot>
      <KeyboardProvider>
        <DependenciesContext value={dependencies}>
          <StoreProvider store={store}>
            <RestoreGate>
              <ThemeProvider>{children}</ThemeProvider>
            </RestoreGate>
          </StoreProvider>
        </DependenciesContext>
      </KeyboardProvider>
    </GestureRoot>
  );
}
