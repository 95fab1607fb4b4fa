import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Person } from '@/generated/api';
import { FriendAction } from './friend_action';
import { PersonRow } from './person_row';

/** A person's row that opens their profile, with the friend action that applies. */
export function ProfileLinkRow({ person, subtitle }: { person: Person; subtitle?: string }): ReactElement {
  return (
    <PersonRow
      person={person}
      subtitle={subtitle}
      trailing={<FriendAction key={person.id} person={person} />}
      onPress={() => router.push(`/users/${person.id}`)}
    />
  );
}
