import { GoogleSignInButton } from '@/components/auth/google_sign_in_button';
import { readBuildSettings } from '@/lib/build_settings';
import { createCrashReporter } from '@/lib/errors/crash_reporter';
import { registerApp } from '@/register_app';

const settings = readBuildSettings();

registerApp({
  apiUrl: settings.apiUrl,
  SignInButton: GoogleSignInButton,
  reportError: createCrashReporter(settings.sentryDsn),
});
