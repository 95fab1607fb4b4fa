import { createContext } from 'react';
import { useRequiredContext } from './use_required_context';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: "What you've entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export interface Feedback {
  /** Reports a result in the snackbar. */
  showMessage: (message: string) => void;
  /** Reports a failure in the snackbar, in the user's words. */
  showError: (error: unknown) => void;
  /** Asks in a dialog, and resolves with whether the user agreed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}
