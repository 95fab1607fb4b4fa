import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/layout/stacks';
import { MapPin } from '@/components/map/map_pin';
import { MotionView, type Motion } from '@/components/motion/motion_view';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import { RADII, SPACING } from '@/constants/layout';
import type { Order } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';
import { formatDistance } from '@/lib/format/distance_format';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';
import { getFirstName } from '@/utils/text';

const SCOOTER_SIZE = 48;
const TRAVEL_MOTION: Motion = { transitionProperty: 'width', transitionDuration: '1200ms' };

interface RouteProgressProps {
  order: Order;
  totalMeters: number;
  remainingMeters: number;
}

/** The courier's way from the venue to the door as a line, for when there are no map tiles. */
export function RouteProgress({ order, totalMeters, remainingMeters }: RouteProgressProps): ReactElement {
  const styles = useStyles();
  const percent = Math.max(0, Math.round(100 * (1 - remainingMeters / Math.max(totalMeters, 1))));

  return (
    <GradientView gradient="peach" style={styles.panel}>
      <Row role="progressbar" aria-label="Delivery progress" aria-valuenow={percent}>
        <MapPin illustration={getVenueIllustration(order.venue)} />
        <View style={styles.track}>
          <MotionView motion={TRAVEL_MOTION} style={[styles.travelled, { width: `${percent}%` }]}>
            <Illustration name="motorScooter" size={SCOOTER_SIZE} style={styles.scooter} />
          </MotionView>
        </View>
        <MapPin illustration="house" />
      </Row>
      <AppText variant="rowTitle" align="center">
        {`${getFirstName(order.courierName ?? 'Courier')} is ${formatDistance(remainingMeters)} away`}
      </AppText>
    </GradientView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    minHeight: 180,
    justifyContent: 'flex-end',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.banner,
  },
  track: { flex: 1, height: 6, borderRadius: RADII.full, backgroundColor: colors.thumb },
  travelled: { minWidth: SCOOTER_SIZE, height: '100%', borderRadius: RADII.full, backgroundColor: colors.brand },
  scooter: { position: 'absolute', right: 0, bottom: SPACING.xs, transform: [{ scaleX: -1 }] },
}));
