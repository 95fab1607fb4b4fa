import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { PersonRow } from '@/components/people/person_row';
import { Notice } from '@/components/states/notice';
import { QueryView } from '@/components/states/query_view';
import { Tag } from '@/components/visuals/tag';
import {
  useAddVenueStaffMutation,
  useListVenueStaffQuery,
  useRemoveVenueStaffMutation,
  type UserSummary,
} from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { PeopleSearchList } from './people_search_list';

function StaffEditor({ venueId, staff }: { venueId: string; staff: UserSummary[] }): ReactElement {
  const { showError } = useFeedback();
  const [addVenueStaff] = useAddVenueStaffMutation();
  const [removeVenueStaff] = useRemoveVenueStaffMutation();

  function renderMember(person: UserSummary): ReactElement {
    const removeButton = (
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${person.name}`}
        variant="neutral"
        isCompact
        onPress={() => removeVenueStaff({ id: venueId, userId: person.id }).unwrap().catch(showError)}
      />
    );
    return <PersonRow key={person.id} person={person} trailing={removeButton} />;
  }

  function renderCandidate(person: UserSummary): ReactElement {
    if (staff.some(({ id }) => id === person.id))
      return <PersonRow person={person} trailing={<Tag label="On staff" tone="success" />} />;
    const addButton = (
      <Button
        label="Add"
        accessibilityLabel={`Add ${person.name}`}
        variant="tonal"
        isCompact
        onPress={() => addVenueStaff({ id: venueId, userId: person.id }).unwrap().catch(showError)}
      />
    );
    return <PersonRow person={person} trailing={addButton} />;
  }

  const header = (
    <Section title="Works here">
      {staff.length > 0 ? (
        staff.map(renderMember)
      ) : (
        <Notice message="Nobody yet, so nobody can accept this venue's orders." />
      )}
    </Section>
  );
  return <PeopleSearchList header={header} renderPerson={renderCandidate} />;
}

export function VenueStaffScreen(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return (
    <Screen title="Staff">
      <QueryView query={useListVenueStaffQuery({ id: venueId })}>
        {({ items }) => <StaffEditor venueId={venueId} staff={items} />}
      </QueryView>
    </Screen>
  );
}
