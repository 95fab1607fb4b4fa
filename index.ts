import { GoogleSignInButton } from '@/components/auth/google_sign_in_button';
import { readBuildSettings } from '@/lib/build_settings';
import { createCrashReporter } from '@/lib/errors/crash_reporter';
import { createPushProvider } from '@/lib/push/expo_push_provider';
import { registerApp } from '@/register_app';

const settings = readBuildSettings();

registerApp({
  apiUrl: settings.apiUrl,
  SignInButton: GoogleSignInButton,
  pushProvider: createPushProvider(settings.expoProjectId),
  reportError: createCrashReporter(settings.sentryDsn),
});
