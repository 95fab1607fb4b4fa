import type { ReactElement } from 'react';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon } from '@/components/visuals/icon';
import type { ColorName } from '@/constants/theme';

/** A status dot and its label. */
export function StatusLine({ label, color }: { label: string; color: ColorName }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="ellipse" size={8} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Row>
  );
}
