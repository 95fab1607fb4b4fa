import type { ReactElement } from 'react';
import { ListRow } from '@/components/rows/list_row';
import { AppText } from '@/components/visuals/app_text';
import type { IconName } from '@/components/visuals/icon';
import { IconBadge } from '@/components/visuals/icon_badge';
import type { ToneName } from '@/constants/theme';
import type { AuditRecord } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { formatDayAndTime } from '@/lib/format/date_format';
import { useAuditPagesInfiniteQuery } from '@/repositories/agent_repository';
import { joinFacts } from '@/utils/text';
import { PagedSection, SECTION_PAGE_SIZE } from './paged_section';

const APPEARANCE_BY_ACTION: Record<AuditRecord['action'], { label: string; icon: IconName; tone: ToneName }> = {
  order_refunded: { label: 'Refund', icon: 'arrow-undo', tone: 'success' },
  order_cancelled: { label: 'Order cancelled', icon: 'close', tone: 'error' },
  refund_settled: { label: 'Refund paid to wallet', icon: 'wallet', tone: 'success' },
  wallet_adjusted: { label: 'Wallet adjustment', icon: 'wallet', tone: 'primary' },
  user_suspended: { label: 'Suspended', icon: 'ban', tone: 'error' },
  user_reinstated: { label: 'Reinstated', icon: 'lock-open', tone: 'success' },
  content_removed: { label: 'Content removed', icon: 'trash', tone: 'error' },
  report_dismissed: { label: 'Report dismissed', icon: 'flag', tone: 'neutral' },
};

export function AuditRow({ record, onPress }: { record: AuditRecord; onPress?: () => void }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const now = useNow();
  const { label, ...badge } = APPEARANCE_BY_ACTION[record.action];
  return (
    <ListRow
      variant="tile"
      leading={<IconBadge {...badge} />}
      title={joinFacts(label, record.amount !== null && formatMoney(record.amount))}
      subtitle={record.userName}
      onPress={onPress}
    >
      {record.reason !== null && (
        <AppText variant="secondary" color="text">
          {record.reason}
        </AppText>
      )}
      <AppText variant="caption">
        {joinFacts(`By ${record.agentName}`, formatDayAndTime(record.createdAt, now))}
      </AppText>
    </ListRow>
  );
}

export function AuditSection(subject: { userId?: string; orderId?: string }): ReactElement {
  const query = useAuditPagesInfiniteQuery({ ...subject, limit: SECTION_PAGE_SIZE });
  return (
    <PagedSection
      title="Agent actions"
      emptyMessage="None so far."
      query={query}
      renderItem={(record) => <AuditRow key={record.id} record={record} />}
    />
  );
}
