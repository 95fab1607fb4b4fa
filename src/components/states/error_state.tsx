import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { toAppError } from '@/lib/errors/app_error';
import { EmptyState } from './empty_state';

export function NotFoundState(): ReactElement {
  return (
    <EmptyState
      illustration="magnifier"
      title="We couldn't find that"
      hint="It may have been removed, or the link may be wrong."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const formatError = useErrorFormatter();
  const { code, errors } = toAppError(error);
  // A mistyped link carries an id that the server refuses as malformed.
  if (code === 'not_found' || errors?.[0]?.field === 'id') return <NotFoundState />;

  const isConnectionError = code === 'offline' || code === 'unreachable';
  return (
    <EmptyState
      illustration={isConnectionError ? 'satelliteAntenna' : 'dizzyFace'}
      title={isConnectionError ? 'No connection' : "That didn't load"}
      hint={formatError(error)}
      action={{ label: 'Retry', icon: 'refresh', variant: 'tonal', onPress: onRetry }}
    />
  );
}
