import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stepper } from '@/components/controls/stepper';
import { Column, Row } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { AppText } from '@/components/visuals/app_text';
import { SPACING } from '@/constants/layout';
import type { OrderLine } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { getLineKey, lineQuantityChanged, MAX_LINE_QUANTITY } from '@/store/cart_slice';

export function CartLineRow({
  line,
  onQuantityChange,
}: {
  line: OrderLine;
  onQuantityChange: (qty: number) => void;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <Row style={styles.line}>
      <Column gap="xxs" isFlexible>
        <AppText variant="rowTitle">{line.name}</AppText>
        {line.options.length > 0 && <AppText variant="secondary">{line.options.join(', ')}</AppText>}
        <AppText variant="label" color="primary" isTabular>
          {formatMoney(line.unitPrice * line.qty)}
        </AppText>
      </Column>
      <Stepper label={line.name} value={line.qty} min={0} max={MAX_LINE_QUANTITY} onChange={onQuantityChange} />
    </Row>
  );
}

/** The cart's lines with their steppers. `children` are further rows of the same card. */
export function CartLines({ title, children }: { title?: string; children?: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const lines = useAppSelector((state) => state.cart.lines);
  return (
    <SettingsGroup title={title}>
      {lines.map((line) => (
        <CartLineRow
          key={getLineKey(line)}
          line={line}
          onQuantityChange={(qty) => dispatch(lineQuantityChanged({ lineKey: getLineKey(line), qty }))}
        />
      ))}
      {children}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
});
