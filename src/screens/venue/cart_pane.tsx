import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CartButton } from '@/components/cart/cart_button';
import { CartLines } from '@/components/cart/cart_lines';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { EmptyState } from '@/components/states/empty_state';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/use_app_store';
import { createThemedStyles } from '@/hooks/use_theme';

export const CART_PANE_WIDTH = 330;

export function CartPane(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cartVenue = useAppSelector((state) => state.cart.venue);
  return (
    <View style={[styles.pane, { paddingTop: insets.top + SPACING.sm }]}>
      <ScrollContent footer={cartVenue && <CartButton />}>
        <Section title="Your cart">{cartVenue && <CartLines title={cartVenue.name} />}</Section>
        {!cartVenue && (
          <EmptyState
            illustration="shoppingBags"
            title="Nothing here yet"
            hint="Add something from the menu to get started."
          />
        )}
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { width: CART_PANE_WIDTH, borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.divider },
}));
