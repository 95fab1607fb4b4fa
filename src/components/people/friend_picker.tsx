import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { SearchField } from '@/components/forms/search_field';
import { Column } from '@/components/layout/stacks';
import { SelectionMark } from '@/components/rows/settings_row';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import type { UserSummary } from '@/generated/api';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import { useUserPagesInfiniteQuery } from '@/repositories/friend_repository';
import { flattenPages } from '@/repositories/paging';
import { PersonRow } from './person_row';

interface FriendPickerProps {
  selectedFriends: UserSummary[];
  onChange: (selectedFriends: UserSummary[]) => void;
  maxCount?: number;
  /** Friends who are not offered, such as a group's current members. */
  excludedIds?: string[];
}

function NoChoicesState({ isSearching }: { isSearching: boolean }): ReactElement {
  if (isSearching)
    return (
      <EmptyState illustration="magnifier" title="No friend by that name" hint="Check the spelling and try again." />
    );
  return (
    <EmptyState
      illustration="partyPopper"
      title="No friends to choose"
      hint="Add friends on the Social tab, and they will appear here."
    />
  );
}

/** Selects several friends. It does not scroll, so it goes inside a `Sheet` or `ScrollContent`. */
export function FriendPicker({
  selectedFriends,
  onChange,
  maxCount = Infinity,
  excludedIds = [],
}: FriendPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const friendQuery = useUserPagesInfiniteQuery({ url: '/friends', query });

  function renderChoice(friend: UserSummary): ReactElement {
    const otherFriends = selectedFriends.filter(({ id }) => id !== friend.id);
    const isSelected = otherFriends.length < selectedFriends.length;
    const isDisabled = !isSelected && selectedFriends.length >= maxCount;
    return (
      <Touchable
        key={friend.id}
        role="checkbox"
        label={friend.name}
        aria-checked={isSelected}
        disabled={isDisabled}
        feedback="dim"
        style={isDisabled && styles.disabled}
        onPress={() => onChange(isSelected ? otherFriends : [...otherFriends, friend])}
      >
        <PersonRow person={friend} trailing={<SelectionMark role="checkbox" isSelected={isSelected} />} />
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      <SearchField label="Search friends" value={searchText} onChangeText={setSearchText} />
      <QueryView query={friendQuery} skeleton={<RowsSkeleton leading="avatar" />}>
        {({ pages }) => {
          const friends = flattenPages(pages).filter(({ id }) => !excludedIds.includes(id));
          return friends.length > 0 ? friends.map(renderChoice) : <NoChoicesState isSearching={query !== ''} />;
        }}
      </QueryView>
      {friendQuery.hasNextPage && (
        <Button label="Show more" variant="text" isBusy={friendQuery.isFetching} onPress={friendQuery.fetchNextPage} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });
