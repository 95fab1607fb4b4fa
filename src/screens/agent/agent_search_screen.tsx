import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { UnderlineTabs } from '@/components/controls/underline_tabs';
import { ScreenFrame } from '@/components/layout/screen';
import { SearchHeader } from '@/components/layout/search_header';
import { PagedList } from '@/components/lists/paged_list';
import { PersonRow } from '@/components/people/person_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { Tag } from '@/components/visuals/tag';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import { useAccountPagesInfiniteQuery, useOrderMatchPagesInfiniteQuery } from '@/repositories/agent_repository';
import { joinFacts } from '@/utils/text';
import { OrderMatchRow } from './order_match_rows';

function AccountResults({ query }: { query: string }): ReactElement {
  return (
    <PagedList
      query={useAccountPagesInfiniteQuery({ query })}
      renderItem={(account) => (
        <PersonRow
          person={account}
          subtitle={joinFacts(`@${account.username}`, ...account.roles)}
          trailing={account.isSuspended && <Tag label="Suspended" tone="error" />}
          onPress={() => router.push(`/agent/users/${account.id}`)}
        />
      )}
      skeleton={<RowsSkeleton leading="avatar" />}
      emptyState={
        <EmptyState illustration="magnifier" title="Nobody found" hint="Try a name, a username or a phone number." />
      }
    />
  );
}

function OrderResults({ query }: { query: string }): ReactElement {
  return (
    <PagedList
      query={useOrderMatchPagesInfiniteQuery({ query })}
      renderItem={(order) => <OrderMatchRow order={order} />}
      emptyState={
        <EmptyState
          illustration="magnifier"
          title="No orders found"
          hint="Try the four-character order code, or the customer's name or phone number."
        />
      }
    />
  );
}

export function AgentSearchScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState<'people' | 'orders'>('people');
  const query = useDebouncedValue(searchText.trim());
  const header = (
    <SearchHeader label="Name, phone or order code" value={searchText} onChangeText={setSearchText}>
      <UnderlineTabs
        label="Results"
        choices={[
          { value: 'people', label: 'People' },
          { value: 'orders', label: 'Orders' },
        ]}
        value={tab}
        onChange={setTab}
      />
    </SearchHeader>
  );
  return (
    <ScreenFrame header={header}>
      {tab === 'people' ? <AccountResults query={query} /> : <OrderResults query={query} />}
    </ScreenFrame>
  );
}
