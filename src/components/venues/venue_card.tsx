import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon } from '@/components/visuals/icon';
import { Tag } from '@/components/visuals/tag';
import { RADII, SPACING } from '@/constants/layout';
import type { VenueSummary } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { formatDistance } from '@/lib/format/distance_format';
import { joinFacts, pickByKey } from '@/utils/text';
import { FavoriteButton } from './favorite_button';
import { VenuePicture } from './venue_picture';

const COVER_ASPECT_RATIOS = [1, 0.82, 1.2] as const;

function describeDelivery(venue: VenueSummary, formatMoney: (amount: number) => string): string {
  if (venue.isPickupOnly) return 'Pickup only';
  return venue.deliveryFee === 0 ? 'Free delivery' : `${formatMoney(venue.deliveryFee)} delivery`;
}

export const VenueCard = memo(function VenueCard({ venue }: { venue: VenueSummary }): ReactElement {
  const delivery = describeDelivery(venue, useMoneyFormatter());
  const timing = joinFacts(venue.isOpen ? `${venue.etaMinutes} min` : 'Closed', formatDistance(venue.distanceMeters));
  const rating = venue.rating?.toFixed(1) ?? 'New';
  return (
    <View>
      <Touchable
        label={`${venue.name}, ${rating}, ${timing}, ${delivery}`}
        style={styles.card}
        onPress={() => router.push(`/venues/${venue.id}`)}
      >
        <VenuePicture venue={venue} style={[styles.cover, { aspectRatio: pickByKey(COVER_ASPECT_RATIOS, venue.name) }]}>
          <Row>{venue.isNewlyOpened && <Tag label="New" icon="sparkles" tone="success" />}</Row>
          <Row>
            <Tag label={timing} icon="time" tone="overlay" />
          </Row>
        </VenuePicture>
        <Column gap="xxs" style={styles.details}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {venue.name}
          </AppText>
          <Row gap="xs">
            <Icon name="star" size={13} color="star" />
            <AppText variant="label" isTabular>
              {rating}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>{`· ${delivery}`}</AppText>
          </Row>
        </Column>
      </Touchable>
      <FavoriteButton venue={venue} variant="raised" size={30} style={styles.favorite} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, borderRadius: RADII.card },
  cover: { justifyContent: 'space-between', padding: SPACING.sm, borderRadius: RADII.card },
  details: { paddingHorizontal: SPACING.xxs },
  favorite: { position: 'absolute', top: 0, right: 0 },
});
