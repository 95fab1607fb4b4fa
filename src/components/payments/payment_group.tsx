import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/text_field';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SwitchRow } from '@/components/rows/settings_row';
import { SPACING } from '@/constants/layout';
import { useAccount, useConfig } from '@/hooks/use_account';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import type { PaymentMethodChoice } from '@/hooks/use_payment_method';
import { formatAmountInput, parseAmountInput } from '@/utils/money';
import { PaymentMethodTiles } from './payment_method_tiles';

interface PaymentGroupProps {
  choice: PaymentMethodChoice;
  walletAmount: number;
  onWalletAmountChange: (walletAmount: number) => void;
}

export function PaymentGroup({ choice, walletAmount, onWalletAmountChange }: PaymentGroupProps): ReactElement {
  const currency = useConfig();
  const { walletBalance } = useAccount();
  const balanceText = useMoneyFormatter()(walletBalance);
  // Null while the wallet is not used.
  const [amountText, setAmountText] = useState(walletAmount > 0 ? formatAmountInput(walletAmount, currency) : null);
  const canAddWallet = choice.paymentMethod !== 'wallet' && walletBalance > 0;

  function parseWalletAmount(text: string | null): number | null {
    const amount = text?.trim() ? parseAmountInput(text, currency) : 0;
    return amount !== null && amount <= walletBalance ? amount : null;
  }

  function changeAmountText(text: string | null): void {
    setAmountText(text);
    onWalletAmountChange(parseWalletAmount(text) ?? 0);
  }

  return (
    <SettingsGroup title="Payment">
      <PaymentMethodTiles choice={choice} balanceText={balanceText} />
      {canAddWallet && (
        <SwitchRow
          icon="pie-chart-outline"
          title="Use wallet first"
          description={`${balanceText} available`}
          isOn={amountText !== null}
          onChange={(isOn) => changeAmountText(isOn ? formatAmountInput(walletBalance, currency) : null)}
        />
      )}
      {canAddWallet && amountText !== null && (
        <View style={styles.field}>
          <TextField
            label="Use up to"
            inputMode="decimal"
            selectTextOnFocus
            value={amountText}
            errorMessage={parseWalletAmount(amountText) === null ? `Enter an amount up to ${balanceText}.` : undefined}
            onChangeText={changeAmountText}
          />
        </View>
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ field: { padding: SPACING.lg } });
