import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import type { OrderLine } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';

export function OrderLines({ lines }: { lines: OrderLine[] }): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <Column gap="sm">
      {lines.map((line, index) => (
        <Row key={index} align="flex-start">
          <AppText variant="rowTitle" color="primary" isTabular>{`${line.qty}×`}</AppText>
          <Column isFlexible>
            <AppText variant="rowTitle">{line.name}</AppText>
            {line.options.length > 0 && <AppText variant="secondary">{line.options.join(', ')}</AppText>}
          </Column>
          <AppText isTabular>{formatMoney(line.qty * line.unitPrice)}</AppText>
        </Row>
      ))}
    </Column>
  );
}
