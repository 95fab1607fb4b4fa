import { isAnyOf } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { api } from '@/generated/api';
import { deleteToken, readToken, writeToken } from '@/lib/storage/token_storage';
import type { AppThunk, StartListening } from '@/store/app_store';
import { sessionRestored, signedIn, signedOut } from '@/store/auth_slice';

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { reportError }) => {
    const token = await readToken().catch(reportError);
    // The iOS keychain outlives a reinstall, so a token can be there without its account.
    dispatch(token && getState().account.user ? sessionRestored({ token }) : signedOut());
  };
}

export function signIn(idToken: string): AppThunk {
  return async (dispatch) => {
    // Screens need the currency before they can show a price.
    await dispatch(api.endpoints.getConfig.initiate(undefined, { subscribe: false, forceRefetch: true })).unwrap();
    const session = await dispatch(
      api.endpoints.createSession.initiate({ body: { idToken } }, { track: false }),
    ).unwrap();
    await writeToken(session.token);
    dispatch(signedIn(session));
  };
}

/** Signs out on this device even when the server cannot be told. */
export function signOut(): AppThunk {
  return async (dispatch) => {
    await dispatch(api.endpoints.deleteSession.initiate());
    dispatch(signedOut());
  };
}

/** Not a mutation: the server closes the socket before it answers, and that sign-out aborts running mutations. */
export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, { httpClient }) => {
    const result = await httpClient.sendRequest({ method: 'DELETE', url: '/me' });
    if ('error' in result) throw result.error;
    dispatch(signedOut());
  };
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionRestored, signedIn),
    effect(_action, { getState, extra }) {
      const { token } = getState().auth;
      if (token) extra.realtimeClient.openSocket(token);
    },
  });
  startListening({
    actionCreator: signedOut,
    async effect(_action, { dispatch, extra }) {
      extra.realtimeClient.closeSocket();
      dispatch(api.util.resetApiState());
      await deleteToken();
      await Image.clearDiskCache();
    },
  });
}
