import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/stacks';
import { THUMBNAIL_STYLE } from '@/components/rows/list_row';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Picture } from '@/components/visuals/picture';
import { RADII, SPACING } from '@/constants/layout';
import type { Venue } from '@/generated/api';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';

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
      <Picture url={venue.coverThumbnailUrl} illustration={getVenueIllustration(venue)} style={THUMBNAIL_STYLE} />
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
