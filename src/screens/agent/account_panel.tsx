import { useState, type ReactElement } from 'react';
import { Column } from '@/components/layout/stacks';
import { PersonRow } from '@/components/people/person_row';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow, SettingsRow } from '@/components/rows/settings_row';
import { Notice } from '@/components/states/notice';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { LevelBadge } from '@/components/visuals/level_badge';
import { useGetAccountDetailQuery, type AccountDetail } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { openDialer } from '@/lib/device/external_apps';
import { ReinstatementSheet, SuspensionSheet, WalletAdjustmentSheet } from './account_sheets';

const SHEET_BY_ACTION = { adjust: WalletAdjustmentSheet, suspend: SuspensionSheet, reinstate: ReinstatementSheet };

function AccountDetails({ account }: { account: AccountDetail }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { showError } = useFeedback();
  const isOwnAccount = useAccount().id === account.id;
  const [action, setAction] = useState<keyof typeof SHEET_BY_ACTION | null>(null);
  const ActionSheet = action && SHEET_BY_ACTION[action];
  const { phone, isSuspended } = account;
  const canSuspend = !isSuspended && !isOwnAccount && !account.roles.includes('admin');
  return (
    <Column gap="md">
      <PersonRow person={account} trailing={<LevelBadge level={account.level} />} />
      {isSuspended && <Notice tone="error" message="This account is suspended." />}
      <SettingsGroup>
        {phone !== null && (
          <SettingsRow
            icon="call-outline"
            title="Phone"
            value={phone}
            onPress={() => openDialer(phone).catch(showError)}
          />
        )}
        <InfoRow icon="receipt-outline" title="Completed orders" value={String(account.completedOrders)} />
        <InfoRow icon="wallet-outline" title="Wallet" value={formatMoney(account.walletBalance)} />
        {!isOwnAccount && (
          <SettingsRow icon="swap-vertical-outline" title="Adjust wallet" onPress={() => setAction('adjust')} />
        )}
        {canSuspend && (
          <SettingsRow icon="ban-outline" title="Suspend" isDestructive onPress={() => setAction('suspend')} />
        )}
        {isSuspended && (
          <SettingsRow icon="lock-open-outline" title="Lift suspension" onPress={() => setAction('reinstate')} />
        )}
      </SettingsGroup>
      {ActionSheet && <ActionSheet account={account} onClose={() => setAction(null)} />}
    </Column>
  );
}

export function AccountPanel({ userId }: { userId: string }): ReactElement {
  return (
    <QueryView query={useGetAccountDetailQuery({ id: userId })} skeleton={<RowsSkeleton leading="avatar" />}>
      {(account) => <AccountDetails account={account} />}
    </QueryView>
  );
}
