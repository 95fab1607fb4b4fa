import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/stacks';
import { ListRow } from '@/components/rows/list_row';
import { AppText } from '@/components/visuals/app_text';
import type { IconName } from '@/components/visuals/icon';
import { IconBadge } from '@/components/visuals/icon_badge';
import type { WalletTransaction } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { formatDay, formatTime } from '@/lib/format/date_format';
import { joinFacts } from '@/utils/text';

const APPEARANCE_BY_KIND: Record<WalletTransaction['kind'], { title: string; icon: IconName; refersToOrder: boolean }> =
  {
    cashback: { title: 'Cashback', icon: 'sparkles', refersToOrder: true },
    referral: { title: 'Referral reward', icon: 'gift', refersToOrder: false },
    payment: { title: 'Order payment', icon: 'bag-handle', refersToOrder: true },
    refund: { title: 'Refund', icon: 'arrow-undo', refersToOrder: true },
    adjustment: { title: 'From Tuckin support', icon: 'headset', refersToOrder: false },
  };

interface TransactionRowProps {
  transaction: WalletTransaction;
  /** The row above, which decides whether this one starts a new day. */
  previousTransaction: WalletTransaction | undefined;
  now: Date;
}

export function TransactionRow({ transaction, previousTransaction, now }: TransactionRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { amount, createdAt, reason, refId } = transaction;
  const { title, icon, refersToOrder } = APPEARANCE_BY_KIND[transaction.kind];
  const isCredit = amount > 0;
  const startsDay = !previousTransaction || !isSameDay(previousTransaction.createdAt, createdAt);
  return (
    <Column gap="xs">
      {startsDay && (
        <AppText variant="label" color="secondaryText">
          {formatDay(createdAt, now)}
        </AppText>
      )}
      <ListRow
        leading={<IconBadge icon={icon} tone={isCredit ? 'success' : 'neutral'} />}
        title={title}
        subtitle={joinFacts(formatTime(createdAt), reason)}
        trailing={
          <AppText
            variant="rowTitle"
            color={isCredit ? 'success' : 'text'}
            isTabular
          >{`${isCredit ? '+' : ''}${formatMoney(amount)}`}</AppText>
        }
        onPress={refersToOrder ? () => router.push(`/orders/${refId}`) : undefined}
      />
    </Column>
  );
}
