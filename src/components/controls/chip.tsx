import type { ReactElement } from 'react';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Leave it out for a chip that acts instead of selecting. */
  isSelected?: boolean;
  /** `checkbox` when several chips of a group can be selected together. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, onPress, icon, isSelected, role = 'radio' }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'text';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <Row gap="xs" justify="center" style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.primaryContainer },
}));
