import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { EmptyState } from '@/components/states/empty_state';
import { useListActiveGroupOrdersQuery } from '@/generated/api';
import { useSelectedAddress } from '@/hooks/use_addresses';
import { useGroupOrderStarter } from '@/hooks/use_group_order_starter';
import { VenuePicker } from './venue_picker';

/** In a chat: reopens its active group orders, or starts one at a nearby venue. */
export function RoomGroupOrderButton({ roomId }: { roomId: string }): ReactElement {
  const address = useSelectedAddress();
  const activeOrders = useListActiveGroupOrdersQuery({ id: roomId }).currentData?.items ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { startGroupOrder } = useGroupOrderStarter(() => setIsSheetOpen(false));

  function openScreen(href: Href): void {
    setIsSheetOpen(false);
    router.push(href);
  }

  return (
    <>
      <RoundButton
        icon="fast-food"
        label="Order together"
        iconColor="primary"
        badgeCount={activeOrders.length}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Order together" onClose={() => setIsSheetOpen(false)}>
          {activeOrders.length > 0 && (
            <SettingsGroup title="Open in this chat">
              {activeOrders.map(({ id, venueName }) => (
                <SettingsRow
                  key={id}
                  icon="people-outline"
                  title={venueName}
                  onPress={() => openScreen(`/group-orders/${id}`)}
                />
              ))}
            </SettingsGroup>
          )}
          {address ? (
            <VenuePicker
              lat={address.lat}
              lng={address.lng}
              onPick={(venueId) => startGroupOrder({ roomId, venueId })}
            />
          ) : (
            <EmptyState
              illustration="house"
              title="Where are you eating?"
              hint="Add an address to see the places near it."
              action={{ label: 'Add an address', onPress: () => openScreen('/addresses/new') }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
