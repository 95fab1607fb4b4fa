import { useState, type ReactElement } from 'react';
import { AddressSheet } from '@/components/addresses/address_sheet';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/visuals/app_text';
import { Icon } from '@/components/visuals/icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { useSelectedAddress } from '@/hooks/use_addresses';
import { createThemedStyles } from '@/hooks/use_theme';

export function AddressPill(): ReactElement {
  const styles = useStyles();
  const address = useSelectedAddress();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!address)
    return (
      <AppText variant="name" role="heading">
        Tuckin
      </AppText>
    );

  return (
    <>
      <Touchable
        label={`Deliver to ${address.label}, ${address.line}`}
        style={styles.pill}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="location" size={18} color="onPrimaryContainer" />
        <AppText variant="rowTitle" color="onPrimaryContainer" numberOfLines={1}>
          {address.label}
          <AppText variant="secondary" color="onPrimaryContainer">{`  ${address.line}`}</AppText>
        </AppText>
        <Icon name="chevron-down" size={14} color="onPrimaryContainer" />
      </Touchable>
      {isSheetOpen && <AddressSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.primaryContainer,
  },
}));
