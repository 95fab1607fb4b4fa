import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from '@/components/layout/stacks';

/** Short fields side by side. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <Column isFlexible>{field}</Column>
      ))}
    </Row>
  );
}
