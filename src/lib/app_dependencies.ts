import type { ComponentType } from 'react';
import type { PushProvider } from './push/push_provider';

export interface SignInButtonProps {
  isBusy: boolean;
  onIdToken: (idToken: string) => void;
  onFailure: () => void;
}

/** What an entry point hands to the app: real providers in production, fakes in development and tests. */
export interface AppDependencies {
  apiUrl: string;
  SignInButton: ComponentType<SignInButtonProps>;
  /** Absent where the device cannot receive pushes. */
  pushProvider?: PushProvider;
  reportError: (error: unknown) => void;
}
