import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { SPACING } from '@/constants/layout';
import type { Venue, VenueType } from '@/generated/api';
import type { MenuRow } from '@/utils/menu_rows';
import { DishRow } from './dish_row';
import { ProductTile } from './product_tile';

const MIN_COLUMN_WIDTH: Record<VenueType, number> = { restaurant: 330, grocery: 126 };

export function getMenuColumnCount(venue: Venue, width: number, hasLargeText: boolean): number {
  const columnWidth = MIN_COLUMN_WIDTH[venue.type] * (hasLargeText ? 1.5 : 1);
  return Math.max(1, Math.floor(width / columnWidth));
}

interface MenuRowViewProps {
  row: MenuRow;
  venue: Venue;
  columnCount: number;
  onOpenItem: (itemId: string) => void;
}

export const MenuRowView = memo(function MenuRowView({
  row,
  venue,
  columnCount,
  onOpenItem,
}: MenuRowViewProps): ReactElement {
  if (row.kind === 'category') {
    return (
      <AppText variant="title" role="heading" aria-level={2} style={styles.heading}>
        {row.category}
      </AppText>
    );
  }
  const ItemView = venue.type === 'grocery' ? ProductTile : DishRow;
  const cells = Array.from({ length: columnCount }, (_, index) => row.items[index]);
  return (
    <Row gap={venue.type === 'grocery' ? 'sm' : 'xl'} align="flex-start" style={styles.items}>
      {cells.map((item, index) => (
        <Column key={index} isFlexible>
          {item && <ItemView venue={venue} item={item} onOpen={() => onOpenItem(item.id)} />}
        </Column>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  items: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
