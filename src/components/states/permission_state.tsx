import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { EmptyState } from './empty_state';

interface PermissionStateProps {
  title: string;
  /** Why the permission is needed. */
  reason: string;
  onRetry: () => void;
}

/** A page cannot open the browser's settings, so on the web this says where they are and offers a retry. */
export function PermissionState({ title, reason, onRetry }: PermissionStateProps): ReactElement {
  if (Platform.OS === 'web') {
    const hint = `${reason} Allow it in your browser's settings for this site.`;
    return (
      <EmptyState illustration="locked" title={title} hint={hint} action={{ label: 'Try again', onPress: onRetry }} />
    );
  }
  return (
    <EmptyState
      illustration="locked"
      title={title}
      hint={reason}
      action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
    />
  );
}
