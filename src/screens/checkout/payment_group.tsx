import type { ReactElement } from 'react';
import { PAYMENT_METHOD_NAMES } from '@/components/orders/order_labels';
import { SettingsGroup } from '@/components/rows/settings_group';
import { ChoiceRow, SwitchRow } from '@/components/rows/settings_row';
import type { IconName } from '@/components/visuals/icon';
import type { PaymentMethod } from '@/generated/api';
import { useAccount, useConfig } from '@/hooks/use_account';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { paymentMethodChosen } from '@/store/checkout_slice';
import type { Checkout } from './use_checkout';

const ICON_BY_METHOD: Record<PaymentMethod, IconName> = {
  card: 'card-outline',
  paypal: 'logo-paypal',
  cash: 'cash-outline',
  wallet: 'wallet-outline',
};

export function PaymentGroup({ checkout }: { checkout: Checkout }): ReactElement {
  const dispatch = useAppDispatch();
  const { paymentMethods } = useConfig();
  const { walletBalance } = useAccount();
  const availableBalance = `${useMoneyFormatter()(walletBalance)} available`;
  return (
    <SettingsGroup title="Payment">
      {paymentMethods.map((method) => (
        <ChoiceRow
          key={method}
          icon={ICON_BY_METHOD[method]}
          title={PAYMENT_METHOD_NAMES[method]}
          value={method === 'wallet' ? availableBalance : undefined}
          isSelected={method === checkout.paymentMethod}
          onPress={() => dispatch(paymentMethodChosen(method))}
        />
      ))}
      {checkout.paymentMethod !== 'wallet' && walletBalance > 0 && (
        <SwitchRow
          icon="pie-chart-outline"
          title="Use wallet first"
          description={availableBalance}
          isOn={checkout.walletAmount > 0}
          onChange={(isOn) => checkout.setWalletAmount(isOn ? walletBalance : 0)}
        />
      )}
    </SettingsGroup>
  );
}
