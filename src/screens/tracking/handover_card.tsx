import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stacks';
import { ListRow } from '@/components/rows/list_row';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { Illustration } from '@/components/visuals/illustration';
import type { Order } from '@/generated/api';

/** What the customer needs at the handover: the code for the counter, or the courier's name. */
export function HandoverCard({ order: { mode, shortCode, courierName } }: { order: Order }): ReactElement | null {
  if (mode === 'pickup') {
    return (
      <Card>
        <Row>
          <Column gap="xxs" isFlexible>
            <AppText variant="rowTitle">Pickup code</AppText>
            <AppText variant="secondary">Show it at the counter</AppText>
          </Column>
          <AppText variant="amount" color="primary" isTabular>
            {shortCode}
          </AppText>
        </Row>
      </Card>
    );
  }
  if (courierName === null) return null;
  return (
    <ListRow
      variant="tile"
      leading={<Avatar person={{ name: courierName }} size={48} />}
      title={courierName}
      subtitle="Your courier"
      trailing={<Illustration name="motorScooter" size={36} />}
    />
  );
}
