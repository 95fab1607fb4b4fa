import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { GoogleSignInButton } from '@/components/auth/google_sign_in_button';
import { readToken } from '@/lib/storage/token_storage';
import { createApiClient, createScenario, createUniqueName, createUser } from '../support/api_fixtures';
import { openApp, pressControl, server, setConnected, typeText } from '../support/app_harness';

jest.mock('react-native-nitro-google-signin', () => ({
  ...jest.requireActual('../../node_modules/react-native-nitro-google-signin/src/types'),
  GoogleOneTapSignIn: { configure: jest.fn(), checkPlayServices: jest.fn(), presentExplicitSignIn: jest.fn() },
}));

jest.mock('@/lib/build_settings', () => ({
  ...jest.requireActual('@/lib/build_settings'),
  readBuildSettings: () => ({ googleWebClientId: 'web-client' }),
}));

async function openSignIn(googleResponse) {
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue(googleResponse);
  await openApp(undefined, '/', { SignInButton: GoogleSignInButton });
}

async function signInWithGoogle(idToken) {
  await openSignIn({ type: 'success', data: { idToken } });
  await pressControl('Continue with Google');
}

async function submitOnboarding(username) {
  await signInWithGoogle(`dev:${createUniqueName()}`);
  await typeText('Username', username);
  await typeText('Phone number', '(503) 555-0199');
  await pressControl('Continue');
}

it('takes a new account through onboarding to the address prompt', async () => {
  await submitOnboarding(createUniqueName());
  expect(await screen.findByText('Where should we deliver?')).toBeOnTheScreen();
});

it('shows a taken username beside its field', async () => {
  await submitOnboarding((await createUser(server.url)).username);
  expect(await screen.findByText('That username is taken. Try another.')).toBeOnTheScreen();
});

it('keeps the token in secure storage, readable while the phone is locked', async () => {
  await openApp(await createUser(server.url));
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tuckin.session_token', expect.any(String), {
    keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  });
});

it('keeps the token out of AsyncStorage', async () => {
  await openApp(await createUser(server.url));
  await openApp();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(await readToken());
});

it('stays on Sign-in with an error when the server refuses', async () => {
  await signInWithGoogle('forged');
  expect(await screen.findByText("Google couldn't confirm that account. Please try again.")).toBeOnTheScreen();
});

it('stays on Sign-in with an error when offline', async () => {
  await openSignIn({ type: 'success', data: { idToken: 'dev:anyone' } });
  setConnected(false);
  await pressControl('Continue with Google');
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

it("shows no error when the user closes Google's chooser", async () => {
  await openSignIn({ type: 'cancelled', data: null });
  await pressControl('Continue with Google');
  expect(screen.queryByText(/try again/)).toBeNull();
});

it('leaves the next account no cart after a sign-out', async () => {
  const { customer, venue } = await createScenario(server.url);
  await openApp(customer, `/venues/${venue.id}`);
  await pressControl('Add Margherita');
  await openApp(undefined, '/settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('Continue with Google');

  await openApp(await createUser(server.url), '/checkout');
  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

it('returns to Sign-in when the session has been revoked', async () => {
  await openApp(await createUser(server.url));
  await createApiClient(server.url, await readToken()).delete('/auth/session');
  await openApp();
  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});

it.each(['/staff', '/courier', '/admin'])('keeps %s closed to a customer', async (path) => {
  await openApp(await createUser(server.url), path);
  expect(await screen.findByText("This area isn't open to your account")).toBeOnTheScreen();
});
