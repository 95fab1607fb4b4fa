import { useState, type ReactElement } from 'react';
import { ScreenFrame } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { SearchHeader } from '@/components/layout/search_header';
import { ItemList } from '@/components/lists/item_list';
import { ProfileLinkRow } from '@/components/people/profile_link_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { useSearchPeopleQuery } from '@/generated/api';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import { joinFacts } from '@/utils/text';
import { FriendSuggestions } from './friend_suggestions';

function PeopleResults({ query }: { query: string }): ReactElement {
  const searchQuery = useSearchPeopleQuery({ query });
  return (
    <ItemList
      query={searchQuery}
      items={searchQuery.currentData?.items}
      renderItem={(person) => (
        <ProfileLinkRow
          person={person}
          subtitle={joinFacts(`@${person.username}`, person.relationship === 'friend' && 'Friend')}
        />
      )}
      skeleton={<RowsSkeleton leading="avatar" />}
      emptyState={
        <EmptyState
          illustration="magnifier"
          title="Nobody by that name"
          hint="Check the spelling, or ask for their username."
        />
      }
    />
  );
}

export function PeopleSearchScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.replace(/^[\s@]+/, '').trim());
  const header = <SearchHeader label="Username or name" value={searchText} onChangeText={setSearchText} />;
  return (
    <ScreenFrame header={header}>
      {query ? (
        <PeopleResults query={query} />
      ) : (
        <ScrollContent>
          <FriendSuggestions />
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}
