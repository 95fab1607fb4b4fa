import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'tuckin.session_token';

// The default accessibility is unreadable while an iPhone is locked, which is when the courier task runs.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS);
}

export function writeToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS);
}

export function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS);
}
