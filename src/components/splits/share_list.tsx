import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import type { ColorName } from '@/constants/theme';
import type { SplitShare } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { describePaidCount } from '@/utils/shares';

const APPEARANCE_BY_STATUS: Record<SplitShare['status'], { label: string; color: ColorName }> = {
  requested: { label: 'Waiting', color: 'student' },
  paid: { label: 'Paid', color: 'success' },
  declined: { label: 'Declined', color: 'error' },
  expired: { label: 'Not paid', color: 'secondaryText' },
};

export function ShareList({ shares }: { shares: SplitShare[] }): ReactElement {
  const account = useAccount();
  const formatMoney = useMoneyFormatter();
  return (
    <Section title="Split bill" action={<AppText variant="secondary">{describePaidCount(shares)}</AppText>}>
      <Card gap="sm">
        {shares.map(({ user, amount, status }) => (
          <ListRow
            key={user.id}
            leading={<Avatar person={user} size={44} />}
            title={user.id === account.id ? 'You' : user.name}
            trailing={
              <AppText variant="rowTitle" isTabular>
                {formatMoney(amount)}
              </AppText>
            }
          >
            {amount > 0 ? (
              <StatusLine {...APPEARANCE_BY_STATUS[status]} />
            ) : (
              <AppText variant="secondary">Nothing to pay</AppText>
            )}
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}
