import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CartButton } from '@/components/cart/cart_button';
import { FloatingDock } from '@/components/layout/floating_dock';
import { Screen } from '@/components/layout/screen';
import { Column, Row } from '@/components/layout/stacks';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { useGetMenuQuery, useGetVenueQuery } from '@/generated/api';
import { useLayout } from '@/hooks/use_layout';
import { CART_PANE_WIDTH, CartPane } from './cart_pane';
import { VenueMenu } from './venue_menu';

export function VenueScreen(): ReactElement {
  const { venueId, itemId } = useLocalSearchParams<{ venueId: string; itemId?: string }>();
  const { isDesktop, contentWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const venueQuery = useGetVenueQuery({ id: venueId });
  const menuQuery = useGetMenuQuery({ id: venueId });
  const venue = venueQuery.currentData;

  if (!venue) {
    return (
      <Screen title="Menu">
        <QueryView query={venueQuery} skeleton={<ScreenSkeleton bannerHeight={220} />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Row gap="none" align="stretch" isFlexible>
      <Column isFlexible>
        <VenueMenu
          venue={venue}
          menuQuery={menuQuery}
          initialItemId={itemId}
          width={contentWidth - (isDesktop ? CART_PANE_WIDTH : 0)}
        />
        {!isDesktop && (
          <FloatingDock bottomInset={insets.bottom}>
            <CartButton />
          </FloatingDock>
        )}
      </Column>
      {isDesktop && <CartPane />}
    </Row>
  );
}
