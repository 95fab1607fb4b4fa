import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Row } from '@/components/layout/stacks';
import { PAYMENT_METHOD_NAMES } from '@/components/orders/order_labels';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { RADII, SPACING } from '@/constants/layout';
import type { PaymentMethod } from '@/generated/api';
import type { PaymentMethodChoice } from '@/hooks/use_payment_method';
import { createThemedStyles } from '@/hooks/use_theme';

const ICON_BY_METHOD: Record<PaymentMethod, IconName> = {
  card: 'card-outline',
  paypal: 'logo-paypal',
  cash: 'cash-outline',
  wallet: 'wallet-outline',
};

interface PaymentMethodTilesProps {
  choice: PaymentMethodChoice;
  /** The wallet's balance, formatted. */
  balanceText: string;
}

/** Every offered method in one row, so that the selected one is in view. */
export function PaymentMethodTiles({ choice, balanceText }: PaymentMethodTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Payment method" align="stretch" isWrapping style={styles.row}>
      {choice.offeredMethods.map((method) => {
        const name = PAYMENT_METHOD_NAMES[method];
        const isSelected = method === choice.paymentMethod;
        const color = isSelected ? 'onPrimaryContainer' : 'text';
        return (
          <Touchable
            key={method}
            role="radio"
            label={method === 'wallet' ? `${name}, ${balanceText} available` : name}
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selected]}
            onPress={() => choice.chooseMethod(method)}
          >
            <Icon name={ICON_BY_METHOD[method]} size={22} color={color} />
            <AppText variant="label" color={color}>
              {name}
            </AppText>
            {method === 'wallet' && (
              <AppText variant="caption" color={color} isTabular>
                {balanceText}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { padding: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.xs,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: colors.thumb,
    backgroundColor: colors.thumb,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
