import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '@/generated/api';
import type { AppThunk, StartListening } from '@/store/app_store';
import { signedOut } from '@/store/auth_slice';
import { socketOpened } from '@/store/connection_slice';
import { pushPermissionRead } from '@/store/push_slice';

export function readPushPermission(): AppThunk {
  return async (dispatch, _getState, { pushProvider }) => {
    if (pushProvider) dispatch(pushPermissionRead(await pushProvider.getPermission()));
  };
}

export function requestPushPermission(): AppThunk {
  return async (dispatch, _getState, { pushProvider }) => {
    if (pushProvider) dispatch(pushPermissionRead(await pushProvider.requestPermission()));
  };
}

export function addPushListeners(startListening: StartListening): void {
  let registeredSessionToken: string | null = null;

  // A registration that failed is tried again whenever the socket shows that the server is reachable.
  startListening({
    matcher: isAnyOf(pushPermissionRead, socketOpened),
    async effect(_action, { dispatch, getState, extra: { pushProvider, realtimeClient } }) {
      const { auth, push } = getState();
      const isDue = push.permission === 'granted' && auth.token !== registeredSessionToken;
      if (!pushProvider || !isDue || !realtimeClient.isOpen()) return;
      const body = { pushToken: await pushProvider.getPushToken() };
      const { error } = await dispatch(api.endpoints.registerDevice.initiate({ body }, { track: false }));
      if (!error) registeredSessionToken = auth.token;
    },
  });
  // The server forgets the token with the session, but it does not hear of a sign-out without a connection.
  startListening({
    actionCreator: signedOut,
    async effect(_action, { getOriginalState, extra }) {
      if (getOriginalState().push.permission === 'granted') await extra.pushProvider?.unregisterDevice();
    },
  });
}
