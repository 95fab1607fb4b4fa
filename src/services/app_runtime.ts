import { createListenerMiddleware } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistStore, type Persistor } from 'redux-persist';
import { api } from '@/generated/api';
import type { AppDependencies } from '@/lib/app_dependencies';
import { watchConnectivity } from '@/lib/device/connectivity';
import { setCourierPositionHandler } from '@/lib/device/courier_tracking';
import { createHttpClient } from '@/lib/http/http_client';
import { RealtimeClient } from '@/lib/realtime/realtime_client';
import { createAppStore, type AppDispatch, type AppServices, type AppStore, type RootState } from '@/store/app_store';
import { signedOut } from '@/store/auth_slice';
import { connectivityChanged, serverEventReceived, socketOpened } from '@/store/connection_slice';
import { reportCourierPosition } from './courier_service';
import { addListeners } from './listeners';
import { restoreSession } from './session_service';

interface AppRuntime {
  store: AppStore;
  stopRuntime: () => Promise<void>;
}

/** Connects the store to the server and the device, and restores what the last run stored. */
export function startAppRuntime(dependencies: AppDependencies): AppRuntime {
  const services: AppServices = {
    ...dependencies,
    httpClient: createHttpClient({
      apiUrl: dependencies.apiUrl,
      getToken: () => store.getState().auth.token,
      isOnline: () => store.getState().connection.isOnline,
      onUnauthenticated: () => store.dispatch(signedOut()),
    }),
    realtimeClient: new RealtimeClient(dependencies.apiUrl, {
      onEvent: (event) => store.dispatch(serverEventReceived(event)),
      onOpen: () => store.dispatch(socketOpened()),
      onSignedOut: () => store.dispatch(signedOut()),
    }),
    flushStorage: () => persistor.flush(),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, AppServices>({
    extra: services,
    onError: (error) => dependencies.reportError(error),
  });
  addListeners(listeners.startListening);
  const store: AppStore = createAppStore(services, listeners.middleware);
  const persistor: Persistor = persistStore(store, null, () => void store.dispatch(restoreSession()));

  setCourierPositionHandler((position) => store.dispatch(reportCourierPosition(position)));
  const stopWatchingConnectivity = watchConnectivity((isOnline) => store.dispatch(connectivityChanged(isOnline)));
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    store.dispatch(api.internalActions.onFocus());
    services.realtimeClient.reconnectIfClosed();
  });

  return {
    store,
    async stopRuntime() {
      stopWatchingConnectivity();
      appStateSubscription.remove();
      listeners.clearListeners();
      services.realtimeClient.closeSocket();
      await persistor.flush();
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    },
  };
}
