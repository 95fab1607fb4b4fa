import { type ReactElement, type ReactNode } from 'react';
import { useLargeText } from '@/hooks/use_large_text';
import { Column, Row } from './stacks';

interface AdaptiveRowProps {
  /** Keeps its own width, before `children`. */
  leading?: ReactNode;
  /** Keeps its own width, after `children`. */
  trailing?: ReactNode;
  /** Takes the free width. */
  children: ReactNode;
}

/** Controls side by side, or one below the other with large text. */
export function AdaptiveRow({ leading, trailing, children }: AdaptiveRowProps): ReactElement {
  const hasLargeText = useLargeText();
  const Stack = hasLargeText ? Column : Row;
  return (
    <Stack gap="sm">
      {leading}
      <Column isFlexible={!hasLargeText}>{children}</Column>
      {trailing}
    </Stack>
  );
}
