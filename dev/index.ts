import { Platform } from 'react-native';
import { registerApp } from '@/register_app';
import { getDevApiUrl } from './dev_api_url';
import { createFakePushProvider } from './fake_push_provider';
import { TestAccountPicker } from './test_account_picker';

registerApp({
  apiUrl: getDevApiUrl(),
  SignInButton: TestAccountPicker,
  pushProvider: Platform.OS === 'web' ? undefined : createFakePushProvider(),
  reportError: console.error,
});
