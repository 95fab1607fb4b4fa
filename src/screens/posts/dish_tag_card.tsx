import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Column } from '@/components/layout/stacks';
import { ListRow } from '@/components/rows/list_row';
import { Notice } from '@/components/states/notice';
import { IconBadge } from '@/components/visuals/icon_badge';
import { RADII, SPACING } from '@/constants/layout';
import { useGetDishOfferQuery, type DishOffer, type Post } from '@/generated/api';
import { useCartActions } from '@/hooks/use_cart_actions';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { createThemedStyles } from '@/hooks/use_theme';
import type { CartVenue } from '@/store/cart_slice';

const PREDICATE_BY_REASON: Record<DishOffer['unavailableDishes'][number]['reason'], string> = {
  sold_out: 'is sold out.',
  removed: 'is no longer on the menu.',
  options_changed: 'has new choices. Pick them on the menu.',
};

const REMARK_BY_VENUE_STATUS: Record<DishOffer['venueStatus'], string> = {
  open: '',
  closed: 'Closed now. You can order for later.',
  unlisted: 'This place is no longer on Tuckin.',
};

function describeObstacles({ venueStatus, unavailableDishes }: DishOffer): string {
  const dishRemarks = unavailableDishes.map(({ name, reason }) => `${name} ${PREDICATE_BY_REASON[reason]}`);
  return [...dishRemarks, REMARK_BY_VENUE_STATUS[venueStatus]].join(' ').trim();
}

/** The venue and dishes that a post tags. One tap puts them in the cart at today's price and opens Checkout. */
export function DishTagCard({ post, venue }: { post: Post; venue: CartVenue }): ReactElement {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const formatError = useErrorFormatter();
  const { addLines } = useCartActions();
  const { currentData: offer, error } = useGetDishOfferQuery({ id: post.id });
  const lines = offer?.lines ?? [];
  const subtotal = lines.reduce((sum, line) => sum + line.unitPrice, 0);
  const obstacles = error ? formatError(error) : offer && describeObstacles(offer);

  async function orderDishes(): Promise<void> {
    if (await addLines(venue, lines)) router.push('/checkout');
  }

  return (
    <Column gap="sm" style={styles.card}>
      <ListRow
        leading={<IconBadge icon="fast-food" />}
        title={venue.name}
        subtitle={post.dishNames.join(', ') || 'See the menu'}
        onPress={offer?.venueStatus === 'unlisted' ? undefined : () => router.push(`/venues/${venue.id}`)}
      />
      {obstacles ? <Notice tone="neutral" message={obstacles} /> : null}
      {lines.length > 0 && <Button label="Order this" detail={formatMoney(subtotal)} onPress={orderDishes} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.md, paddingTop: SPACING.sm, borderRadius: RADII.sheet, backgroundColor: colors.raised },
}));
