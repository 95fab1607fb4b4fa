import type { ReactElement } from 'react';
import { EmptyState } from './empty_state';

/** `subject` is what was searched, in the plural: "dishes". */
export function NoMatchState({ query, subject }: { query: string; subject: string }): ReactElement {
  return (
    <EmptyState
      illustration="magnifier"
      title={`No ${subject} match “${query}”`}
      hint="Check the spelling, or try a shorter search."
    />
  );
}
