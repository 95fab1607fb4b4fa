import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScreenFrame } from '@/components/layout/screen';
import { EmptyState } from '@/components/states/empty_state';
import { useDependencies } from '@/hooks/use_dependencies';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { reportError } = useDependencies();
  useEffect(() => {
    reportError(error);
  }, [error, reportError]);

  return (
    <ScreenFrame>
      <EmptyState
        illustration="dizzyFace"
        title="Something went wrong"
        hint="Your cart and orders are safe. Let's try that again."
        action={{ label: 'Try again', onPress: retry }}
      />
    </ScreenFrame>
  );
}
