import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/rows/list_row';
import { Avatar } from '@/components/visuals/avatar';
import { IconBadge } from '@/components/visuals/icon_badge';
import type { Order } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { openDirections } from '@/lib/device/external_apps';

/** Who makes the order, and where it goes. */
export function OrderParties({ order: { venue, mode, address } }: { order: Order }): ReactElement {
  const { showError } = useFeedback();
  return (
    <Card gap="sm">
      <ListRow
        leading={<Avatar person={{ name: venue.name, avatarUrl: venue.coverThumbnailUrl }} size={44} />}
        title={venue.name}
        subtitle={venue.addressLine}
        trailing={
          mode === 'pickup' && (
            <RoundButton
              icon="navigate"
              label="Get directions"
              variant="raised"
              onPress={() => openDirections(venue).catch(showError)}
            />
          )
        }
        onPress={() => router.push(`/venues/${venue.id}`)}
      />

      {address && <ListRow leading={<IconBadge icon="location" />} title={address.label} subtitle={address.line} />}
    </Card>
  );
}
