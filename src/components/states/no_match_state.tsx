import type { ReactElement } from 'react';
import { EmptyState } from './empty_state';

export function NoMatchState({ query }: { query: string }): ReactElement {
  return (
    <EmptyState
      illustration="magnifier"
      title={`Nothing matches “${query}”`}
      hint="Check the spelling, or try a shorter search."
    />
  );
}
