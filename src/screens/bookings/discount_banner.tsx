import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/stacks';
import { VenuePicture } from '@/components/venues/venue_picture';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { RADII, SPACING } from '@/constants/layout';
import type { Venue } from '@/generated/api';

export function DiscountBanner({ venue }: { venue: Venue }): ReactElement {
  const hasDiscount = venue.tableDiscountPct > 0;
  return (
    <GradientView gradient="peach" style={styles.banner}>
      <Column gap="xxs" isFlexible>
        <AppText variant="name">{hasDiscount ? `${venue.tableDiscountPct}% off your bill` : venue.name}</AppText>
        <AppText variant="secondary">
          {hasDiscount ? `Locked in when you book at ${venue.name}` : venue.addressLine}
        </AppText>
      </Column>
      <VenuePicture venue={venue} />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.banner,
  },
});
