import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { DISCARD_CONFIRMATION, useFeedback } from './use_feedback';

/** Asks before the user leaves a screen with unsaved changes. Call the result once they are saved. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave = isSavedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
