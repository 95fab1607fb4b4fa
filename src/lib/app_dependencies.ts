import type { ComponentType } from 'react';

export interface SignInButtonProps {
  isBusy: boolean;
  onIdToken: (idToken: string) => void;
  onFailure: () => void;
}

/** What an entry point hands to the app: real providers in production, fakes in development and tests. */
export interface AppDependencies {
  apiUrl: string;
  SignInButton: ComponentType<SignInButtonProps>;
  reportError: (error: unknown) => void;
}
