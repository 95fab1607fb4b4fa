import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { RouteVenueView } from '@/components/venues/route_venue_view';
import { useConfig } from '@/hooks/use_account';
import { goBack } from '@/lib/navigation';
import { useCreateVenueMutation, useUpdateVenueMutation } from '@/repositories/management_repository';
import { VenueForm } from './venue_form';
import { createEmptyVenueValues, toVenueFormValues } from './venue_form_values';

/** A new venue stays hidden from customers until an admin publishes it. */
export function NewVenueScreen(): ReactElement {
  const { timeZone } = useConfig();
  const [createVenue] = useCreateVenueMutation();
  return (
    <Screen title="New venue">
      <VenueForm
        defaultValues={createEmptyVenueValues(timeZone)}
        submitLabel="Create venue"
        saveDetails={(details) => createVenue({ body: { ...details, openingHours: [], isPublished: false } }).unwrap()}
        onSaved={({ id }) => router.replace(`/manage/${id}`)}
      />
    </Screen>
  );
}

export function VenueDetailsScreen(): ReactElement {
  const currency = useConfig();
  const [updateVenue] = useUpdateVenueMutation();
  return (
    <Screen title="Details">
      <RouteVenueView>
        {(venue) => (
          <VenueForm
            defaultValues={toVenueFormValues(venue, currency)}
            submitLabel="Save details"
            saveDetails={(body) => updateVenue({ id: venue.id, body }).unwrap()}
            onSaved={goBack}
          />
        )}
      </RouteVenueView>
    </Screen>
  );
}
