import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { Picture } from '@/components/visuals/picture';
import { Tag } from '@/components/visuals/tag';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SPACING } from '@/constants/layout';
import { useGetMenuItemQuery, useGetVenueQuery, type MenuItem } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { createThemedStyles } from '@/hooks/use_theme';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';
import { joinFacts } from '@/utils/text';
import { CardQueryView } from './card_query_view';

const COVER_HEIGHT = 132;
const CARD_HEIGHT = 196;

interface ItemCardProps {
  title: string;
  facts: string;
  tag?: { label: string; icon: IconName };
  pictureUrl: string | null;
  illustration?: IllustrationName;
  href: Href;
}

function ItemCard({ title, facts, tag, pictureUrl, illustration, href }: ItemCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={`${title}, ${facts}`} style={styles.card} onPress={() => router.push(href)}>
      <Picture url={pictureUrl} illustration={illustration} style={styles.cover}>
        {tag && <Tag {...tag} tone="overlay" />}
      </Picture>
      <Row style={styles.details}>
        <Column gap="xxs" isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {facts}
          </AppText>
        </Column>
        <Icon name="arrow-forward-circle" size={28} color="primary" />
      </Row>
    </Touchable>
  );
}

export function VenueMessageCard({ id }: { id: string }): ReactElement {
  return (
    <CardQueryView
      query={useGetVenueQuery({ id })}
      skeletonHeight={CARD_HEIGHT}
      unavailableMessage="This place is no longer on Tuckin."
    >
      {(venue) => (
        <ItemCard
          title={venue.name}
          facts={joinFacts(
            venue.rating === null ? 'New' : `★ ${venue.rating.toFixed(1)}`,
            venue.cuisines[0],
            venue.isOpen ? 'Open now' : 'Closed',
          )}
          tag={{ label: venue.areaName, icon: 'location' }}
          pictureUrl={venue.coverThumbnailUrl}
          illustration={getVenueIllustration(venue)}
          href={`/venues/${id}`}
        />
      )}
    </CardQueryView>
  );
}

function DishCard({ item }: { item: MenuItem }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const venue = useGetVenueQuery({ id: item.venueId }).currentData;
  return (
    <ItemCard
      title={item.name}
      facts={joinFacts(formatMoney(item.price), item.available ? item.category : 'Sold out')}
      tag={venue && { label: venue.name, icon: 'storefront' }}
      pictureUrl={item.photoThumbnailUrl}
      illustration={venue && getVenueIllustration(venue)}
      href={`/venues/${item.venueId}?itemId=${item.id}`}
    />
  );
}

export function DishMessageCard({ id }: { id: string }): ReactElement {
  return (
    <CardQueryView
      query={useGetMenuItemQuery({ id })}
      skeletonHeight={CARD_HEIGHT}
      unavailableMessage="This dish is no longer on the menu."
    >
      {(item) => <DishCard item={item} />}
    </CardQueryView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: RADII.sheet, backgroundColor: colors.fill },
  details: { padding: SPACING.md },
  cover: { height: COVER_HEIGHT, alignItems: 'flex-start', justifyContent: 'flex-end', padding: SPACING.sm },
}));
