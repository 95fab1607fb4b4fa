import { useState, type ReactElement, type ReactNode } from 'react';
import { SearchField } from '@/components/forms/search_field';
import { Column } from '@/components/layout/stacks';
import { PagedList } from '@/components/lists/paged_list';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import type { RoleHolder } from '@/generated/api';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import { useRoleHolderPagesInfiniteQuery } from '@/repositories/management_repository';

interface PeopleSearchListProps {
  header?: ReactNode;
  renderPerson: (person: RoleHolder) => ReactElement;
}

/** Lists the people who have a role, and finds anyone else by name. */
export function PeopleSearchList({ header, renderPerson }: PeopleSearchListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  return (
    <PagedList
      query={useRoleHolderPagesInfiniteQuery(useDebouncedValue(searchText.trim()))}
      header={
        <Column gap="xl">
          {header}
          <SearchField label="Search people" value={searchText} onChangeText={setSearchText} />
        </Column>
      }
      renderItem={renderPerson}
      skeleton={<RowsSkeleton leading="avatar" />}
      emptyState={
        <EmptyState
          illustration="magnifier"
          title="Nobody by that name"
          hint="They need to have signed in to Tuckin once."
        />
      }
    />
  );
}
