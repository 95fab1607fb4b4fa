import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Column } from '@/components/layout/stacks';
import type { SignInButtonProps } from '@/lib/app_dependencies';
import { readBuildSettings } from '@/lib/build_settings';

export function GoogleSignInButton({ isBusy, onIdToken, onFailure }: SignInButtonProps): ReactElement {
  return (
    <GoogleOAuthProvider clientId={readBuildSettings().googleWebClientId} onScriptLoadError={onFailure}>
      <Column align="center">
        {isBusy ? (
          <ActivityIndicator aria-label="Signing in" />
        ) : (
          <GoogleLogin
            text="continue_with"
            shape="pill"
            width={272}
            onSuccess={({ credential }) => (credential ? onIdToken(credential) : onFailure())}
            onError={onFailure}
          />
        )}
      </Column>
    </GoogleOAuthProvider>
  );
}
