import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/visuals/app_text';
import { Column, Row } from './stacks';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row>
        <AppText variant="section" role="heading" aria-level={2} isFlexible>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
