import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { UnderlineTabs } from '@/components/controls/underline_tabs';
import { Screen } from '@/components/layout/screen';
import { Column } from '@/components/layout/stacks';
import { PagedList } from '@/components/lists/paged_list';
import { PushPrompt } from '@/components/notifications/push_prompt';
import { ActivityRow } from '@/components/rows/activity_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { Avatar } from '@/components/visuals/avatar';
import { GradientTile, TileGrid } from '@/components/work/gradient_tile';
import { WorkBanner } from '@/components/work/work_banner';
import { useCountAgentQueuesQuery, useCountTicketsQuery, type TicketDetail, type TicketQueue } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useNow } from '@/hooks/use_now';
import { previewMessage } from '@/lib/chat/chat_wording';
import { formatElapsedTime } from '@/lib/format/date_format';
import { useTicketPagesInfiniteQuery } from '@/repositories/agent_repository';
import { TicketTags } from './ticket_tags';

/** A refund starts failing in a background job, without an event for agents. */
const QUEUE_REFRESH_INTERVAL_MS = 60_000;

const EMPTY_WORDING_BY_QUEUE: Record<TicketQueue, { title: string; hint: string }> = {
  open: { title: 'Nobody is waiting', hint: 'New tickets appear here as customers write in.' },
  mine: { title: 'You have no tickets', hint: 'Take one from the Open queue.' },
  closed: { title: 'No closed tickets', hint: 'Solved tickets are kept here, and can be reopened.' },
};

function TicketRow({ ticket, now }: { ticket: TicketDetail; now: Date }): ReactElement {
  const accountId = useAccount().id;
  const { customer, lastMessage } = ticket;
  const isFromCustomer = lastMessage?.senderId === customer.id;
  return (
    <ActivityRow
      leading={<Avatar person={customer} size={48} />}
      title={customer.name}
      preview={lastMessage ? previewMessage(lastMessage, accountId, isFromCustomer) : "Hasn't written yet"}
      time={formatElapsedTime(lastMessage?.sentAt ?? ticket.createdAt, now)}
      unread={isFromCustomer}
      onPress={() => router.push(`/agent/tickets/${ticket.id}`)}
    >
      <TicketTags ticket={ticket} />
    </ActivityRow>
  );
}

function QueueTiles(): ReactElement {
  const counts = useCountAgentQueuesQuery(undefined, { pollingInterval: QUEUE_REFRESH_INTERVAL_MS }).data;
  return (
    <TileGrid>
      <GradientTile
        title="Reports"

        gradient="peach"
        illustration="triangularFlag"
        badgeCount={counts?.reportCount}
        onPress={() => router.push('/agent/reports')}
      />
      <GradientTile
        title="Students"
        gradient="lilac"
        illustration="graduationCap"
        badgeCount={counts?.studentClaimCount}
        onPress={() => router.push('/agent/student-claims')}
      />
      <GradientTile
        title="Refunds"

        gradient="mint"
        illustration="purse"
        badgeCount={counts?.failingRefundCount}
        onPress={() => router.push('/agent/refunds')}
      />
    </TileGrid>
  );
}

export function AgentScreen(): ReactElement {
  const now = useNow();
  const [queue, setQueue] = useState<TicketQueue>('open');
  const counts = useCountTicketsQuery().data;
  const header = (
    <Column gap="sm">
      <WorkBanner
        subtitle="Support desk"
        gradient="sky"
        illustration="headphone"
        figures={[
          { label: 'Unassigned', value: counts?.unassignedCount ?? '–' },
          { label: 'Yours', value: counts?.ownCount ?? '–' },
          { label: 'Solved today', value: counts?.closedTodayCount ?? '–' },
        ]}
      />
      <PushPrompt benefit="Hear from customers when Tuckin is closed." isPersistent />
      <QueueTiles />
      <UnderlineTabs
        label="Tickets"
        choices={[
          { value: 'open', label: 'Open', badgeCount: counts?.openCount },
          { value: 'mine', label: 'Mine' },
          { value: 'closed', label: 'Closed' },
        ]}
        value={queue}
        onChange={setQueue}
      />
    </Column>
  );
  return (
    <Screen
      title="Agent"
      actions={
        <>
          <RoundButton icon="document-text-outline" label="Audit log" onPress={() => router.push('/agent/audit')} />
          <RoundButton icon="search" label="Search people and orders" onPress={() => router.push('/agent/search')} />
        </>
      }
    >
      <PagedList
        query={useTicketPagesInfiniteQuery({ queue })}
        header={header}
        renderItem={(ticket) => <TicketRow ticket={ticket} now={now} />}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyState={<EmptyState illustration="hotBeverage" {...EMPTY_WORDING_BY_QUEUE[queue]} />}
      />
    </Screen>
  );
}
