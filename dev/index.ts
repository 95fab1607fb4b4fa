import { registerApp } from '@/register_app';
import { getDevApiUrl } from './dev_api_url';
import { TestAccountPicker } from './test_account_picker';

registerApp({
  apiUrl: getDevApiUrl(),
  SignInButton: TestAccountPicker,
  reportError: console.error,
});
