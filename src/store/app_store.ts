import {
  combineReducers,
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '@/generated/api';
import type { AppDependencies } from '@/lib/app_dependencies';
import type { HttpClient } from '@/lib/http/http_client';
import type { RealtimeClient } from '@/lib/realtime/realtime_client';
import { accountSlice } from './account_slice';
import { authSlice } from './auth_slice';
import { callSlice } from './call_slice';
import { cartSlice } from './cart_slice';
import { checkoutSlice } from './checkout_slice';
import { connectionSlice } from './connection_slice';
import { invitationSlice } from './invitation_slice';
import { outboxSlice } from './outbox_slice';
import { persistSlice } from './persistence';
import { postDraftSlice } from './post_draft_slice';
import { postUploadSlice } from './post_upload_slice';
import { pushSlice } from './push_slice';
import { settingsSlice } from './settings_slice';
import { trackingSlice } from './tracking_slice';

const rootReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  account: persistSlice(accountSlice),
  auth: authSlice.reducer,
  call: callSlice.reducer,
  cart: persistSlice(cartSlice),
  checkout: persistSlice(checkoutSlice),
  connection: connectionSlice.reducer,
  invitation: persistSlice(invitationSlice),
  outbox: persistSlice(outboxSlice),
  postDraft: persistSlice(postDraftSlice),
  postUpload: postUploadSlice.reducer,
  push: persistSlice(pushSlice),
  settings: persistSlice(settingsSlice),
  tracking: trackingSlice.reducer,
});

/** The extra argument of thunks and listeners. */
export interface AppServices extends AppDependencies {
  httpClient: HttpClient;
  realtimeClient: RealtimeClient;
  /** Resolves once the persisted slices are written to the device. */
  flushStorage: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, AppServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;

export function createAppStore(services: AppServices, listenerMiddleware: Middleware): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two checks walk the whole cache on every action, which stalls development with a large menu.
      getDefaultMiddleware({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
  });
}
