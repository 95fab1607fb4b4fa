import { use, useState, type ReactElement } from 'react';
import { router } from 'expo-router';
import { Button } from '@/components/controls/button';
import { VenueGroupOrderButton } from '@/components/group_orders/venue_group_order_button';
import { FactsGrid, type Fact } from '@/components/layout/facts_card';
import { Column, Row } from '@/components/layout/stacks';
import { FriendPicksRail } from '@/components/posts/friend_picks_rail';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { Picture } from '@/components/visuals/picture';
import { RADII, SPACING } from '@/constants/layout';
import type { Venue } from '@/generated/api';
import { GroupCartContext } from '@/hooks/use_menu_cart';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { createThemedStyles } from '@/hooks/use_theme';
import { formatDayAndTime } from '@/lib/format/date_format';
import { formatDayHours, getWeekday } from '@/lib/format/opening_hours_format';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';
import { formatCount, joinFacts } from '@/utils/text';
import { VenueInfoSheet } from './venue_info_sheet';

function listFacts(venue: Venue, now: Date, formatMoney: (amount: number) => string): Fact[] {
  const { rating, ratingCount, openingHours, timeZone, deliveryFee, minOrder } = venue;
  return [
    {
      icon: 'star-outline',
      label: 'Rating',
      value: rating === null ? 'New' : joinFacts(rating.toFixed(1), formatCount(ratingCount, 'rating')),
    },
    { icon: 'time-outline', label: 'Today', value: formatDayHours(openingHours, getWeekday(now, timeZone)) },
    { icon: 'bicycle-outline', label: 'Delivery', value: deliveryFee === 0 ? 'Free' : formatMoney(deliveryFee) },
    { icon: 'bag-outline', label: 'Minimum', value: minOrder === 0 ? 'None' : formatMoney(minOrder) },
  ];
}

function describeClosure({ opensAt, timeZone }: Venue, now: Date): string {
  return opensAt
    ? `Closed now. Order ahead for ${formatDayAndTime(opensAt, now, timeZone)} or later.`
    : 'Not taking orders at the moment.';
}

export function VenueOverview({ venue, coverHeight }: { venue: Venue; coverHeight: number }): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const formatMoney = useMoneyFormatter();
  const isGroupMenu = use(GroupCartContext) !== null;
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  return (
    <>
      <Picture url={venue.coverUrl} illustration={getVenueIllustration(venue)} style={{ height: coverHeight }} />
      <Column gap="md" style={styles.panel}>
        <Row>
          <Column gap="xxs" isFlexible>
            <AppText variant="name" role="heading">
              {venue.name}
            </AppText>
            <AppText variant="secondary">{joinFacts(...venue.cuisines, venue.areaName)}</AppText>
          </Column>
          <Button
            label="Info"
            accessibilityLabel="Address and opening hours"
            icon="information-circle-outline"
            variant="neutral"
            isCompact
            onPress={() => setIsInfoOpen(true)}
          />
        </Row>
        {venue.description ? <AppText>{venue.description}</AppText> : null}
        {isGroupMenu && <Notice icon="people" message="Dishes you add here go into the group's cart." />}
        {!venue.isOpen && <Notice icon="moon" message={describeClosure(venue, now)} />}
        {!isGroupMenu && (
          <>
            <FactsGrid facts={listFacts(venue, now, formatMoney)} />
            <Row isWrapping>
              {venue.acceptsBookings && (
                <Button
                  label={joinFacts('Book a table', venue.tableDiscountPct > 0 && `${venue.tableDiscountPct}% off`)}
                  icon="calendar"
                  variant="tonal"
                  isCompact
                  style={styles.action}
                  onPress={() => router.push(`/venues/${venue.id}/book`)}
                />
              )}
              <Column style={styles.action}>
                <VenueGroupOrderButton venueId={venue.id} />
              </Column>
            </Row>
            <FriendPicksRail filter={{ venueId: venue.id }} />
          </>
        )}
      </Column>
      {isInfoOpen && <VenueInfoSheet venue={venue} onClose={() => setIsInfoOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: { flexGrow: 1 },
  panel: {
    marginTop: -RADII.banner,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADII.banner,
    borderTopRightRadius: RADII.banner,
    backgroundColor: colors.background,
  },
}));
