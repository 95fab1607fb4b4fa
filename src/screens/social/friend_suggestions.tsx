import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { READING_WIDTH_STYLE } from '@/components/layout/reading_width';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { ProfileLinkRow } from '@/components/people/profile_link_row';
import { EmptyState } from '@/components/states/empty_state';
import { InvitationCard } from '@/components/wallet/invitation_card';
import { useListFriendSuggestionsQuery, type FriendSuggestion } from '@/generated/api';

const SUBTITLE_BY_REASON: Record<FriendSuggestion['reason'], string> = {
  referrer: 'Invited you to Tuckin',
  invitee: 'Joined with your code',
  mutual_friends: 'Friend of a friend',
  nearby: 'Near you',
};

export function FriendSuggestions(): ReactElement {
  const suggestions = useListFriendSuggestionsQuery().data?.items ?? [];
  return (
    <Column gap="xl">
      {suggestions.length > 0 && (
        <Section title="People you may know">
          {suggestions.map((person) => (
            <ProfileLinkRow key={person.id} person={person} subtitle={SUBTITLE_BY_REASON[person.reason]} />
          ))}
        </Section>
      )}
      <Section title="Invite a friend">
        <InvitationCard />
      </Section>
    </Column>
  );
}

export function NoFriendsState(): ReactElement {
  return (
    <Column style={READING_WIDTH_STYLE}>
      <EmptyState
        illustration="partyPopper"
        title="No friends yet"
        hint="Add friends to see what they eat, chat, and split the bill."
        action={{ label: 'Search by username', icon: 'search', onPress: () => router.push('/people') }}
      />
      <FriendSuggestions />
    </Column>
  );
}
