import { getDistance } from 'geolib';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MapPin } from '@/components/map/map_pin';
import { MapView } from '@/components/map/map_view';
import { MotionView, type Motion } from '@/components/motion/motion_view';
import { APPEARANCE_BY_STATUS } from '@/components/orders/order_labels';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import { RADII, SPACING } from '@/constants/layout';
import type { Order, OrderAddress } from '@/generated/api';
import { useTheme } from '@/hooks/use_theme';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';
import { RouteProgress } from './route_progress';
import { useTrackedOrder } from './use_tracked_order';

const MIN_MAP_RADIUS_METERS = 300;
const FLOAT_MOTION: Motion = {
  animationName: { from: { transform: 'translateY(4px)' }, to: { transform: 'translateY(-4px)' } },
  animationDuration: '1400ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

function DeliveryMap({ order, address }: { order: Order; address: OrderAddress }): ReactElement {
  const { venue, courierLat, courierLng } = useTrackedOrder(order);
  // Until the first position arrives, the courier has just left the venue.
  const courier = { lat: courierLat ?? venue.lat, lng: courierLng ?? venue.lng };
  const totalMeters = getDistance(venue, address);
  return (
    <MapView
      center={{ lat: (venue.lat + address.lat) / 2, lng: (venue.lng + address.lng) / 2 }}
      radiusMeters={Math.max(totalMeters * 0.7, MIN_MAP_RADIUS_METERS)}
      markers={[
        { ...venue, label: venue.name, content: <MapPin illustration={getVenueIllustration(venue)} /> },
        { ...address, content: <MapPin illustration="house" /> },
        { ...courier, id: 'courier', label: 'Your courier', content: <MapPin illustration="motorScooter" /> },
      ]}
      style={styles.map}
      noTilesView={
        <RouteProgress order={order} totalMeters={totalMeters} remainingMeters={getDistance(courier, address)} />
      }
    />
  );
}

/** The map while the order travels, and an illustration of its status otherwise. */
export function TrackingCover({ order }: { order: Order }): ReactElement {
  const { colors } = useTheme();

  if (order.status === 'on_the_way' && order.address) return <DeliveryMap order={order} address={order.address} />;

  const { gradient, illustration } = APPEARANCE_BY_STATUS[order.status];
  return (
    <GradientView gradient={gradient} style={styles.illustrationCover}>
      <MotionView motion={order.etaAt === null ? undefined : FLOAT_MOTION}>
        <Illustration name={illustration} size={76} style={[styles.disc, { backgroundColor: colors.raised }]} />
      </MotionView>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  map: { height: 280, borderRadius: RADII.banner },
  illustrationCover: { height: 180, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.banner },
  disc: { padding: SPACING.xl, borderRadius: RADII.full },
});
