import type { ReactElement } from 'react';
import { GoogleOneTapSignIn, isCancelledResponse, isSuccessResponse } from 'react-native-nitro-google-signin';
import { Button } from '@/components/controls/button';
import type { SignInButtonProps } from '@/lib/app_dependencies';
import { readBuildSettings } from '@/lib/build_settings';

export function GoogleSignInButton({ isBusy, onIdToken, onFailure }: SignInButtonProps): ReactElement {
  async function requestIdToken(): Promise<void> {
    const { googleWebClientId, googleIosClientId } = readBuildSettings();
    GoogleOneTapSignIn.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
    await GoogleOneTapSignIn.checkPlayServices();
    // The explicit flow always shows the account chooser, so a shared phone never signs in as its last user.
    const response = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (isSuccessResponse(response)) onIdToken(response.data.idToken);
    else if (!isCancelledResponse(response)) onFailure();
  }

  return (
    <Button
      label="Continue with Google"
      icon="logo-google"
      isBusy={isBusy}
      onPress={() => requestIdToken().catch(onFailure)}
    />
  );
}
