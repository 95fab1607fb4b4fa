import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/forms/search_field';
import { BackButton, HeaderBar, ScreenFrame } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { ItemList } from '@/components/lists/item_list';
import { ProfileLinkRow } from '@/components/people/profile_link_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { SPACING } from '@/constants/layout';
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
  const header = (
    <HeaderBar>
      <BackButton />
      <Column isFlexible style={styles.field}>
        <SearchField label="Username or name" autoFocus value={searchText} onChangeText={setSearchText} />
      </Column>
    </HeaderBar>
  );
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

const styles = StyleSheet.create({ field: { paddingRight: SPACING.sm } });
