import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow, SwitchRow } from '@/components/rows/settings_row';
import { RouteVenueView } from '@/components/venues/route_venue_view';
import { PauseRow } from '@/components/work/pause_row';
import type { UpdateVenueApiArg, Venue } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useUpdateVenueMutation } from '@/repositories/management_repository';
import { formatCount } from '@/utils/text';
import { PhotoField } from './photo_field';

function VenueSettings({ venue }: { venue: Venue }): ReactElement {
  const { roles } = useAccount();
  const { showError } = useFeedback();
  const [updateVenue] = useUpdateVenueMutation();
  const { id } = venue;

  async function saveChanges(body: UpdateVenueApiArg['body']): Promise<void> {
    await updateVenue({ id, body }).unwrap().catch(showError);
  }

  return (
    <ScrollContent>
      <PhotoField
        purpose="venue"
        url={venue.coverUrl}
        onChange={(photo) => saveChanges({ coverMediaId: photo?.id ?? null })}
      />
      <SettingsGroup title={venue.name}>
        <SettingsRow icon="restaurant-outline" title="Menu" onPress={() => router.push(`/manage/${id}/menu`)} />
        <SettingsRow
          icon="time-outline"
          title="Opening hours"
          value={venue.openingHours.length === 0 ? 'Not set' : undefined}
          onPress={() => router.push(`/manage/${id}/hours`)}
        />
        <SettingsRow
          icon="storefront-outline"
          title="Details"
          description="Address, delivery and table bookings"
          onPress={() => router.push(`/manage/${id}/details`)}
        />
        <PauseRow venue={venue} />
      </SettingsGroup>
      {roles.includes('admin') && (
        <SettingsGroup title="Admin">
          <SettingsRow
            icon="people-outline"
            title="Staff"
            value={formatCount(venue.staffIds?.length ?? 0, 'person', 'people')}
            onPress={() => router.push(`/admin/venues/${id}/staff`)}
          />
          <SwitchRow
            icon="eye-outline"
            title="Published"
            description={venue.isPublished ? 'Customers can find it' : 'Hidden from customers'}
            isOn={venue.isPublished}
            onChange={(isPublished) => saveChanges({ isPublished })}
          />
        </SettingsGroup>
      )}
      <SettingsGroup>
        <SettingsRow icon="open-outline" title="See it as a customer" onPress={() => router.push(`/venues/${id}`)} />
      </SettingsGroup>
    </ScrollContent>
  );
}

export function VenueSettingsScreen(): ReactElement {
  return (
    <Screen title="Venue">
      <RouteVenueView>{(venue) => <VenueSettings venue={venue} />}</RouteVenueView>
    </Screen>
  );
}
