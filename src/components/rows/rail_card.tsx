import type { ReactElement, ReactNode } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Column } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Picture } from '@/components/visuals/picture';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SPACING } from '@/constants/layout';
import { useLargeText } from '@/hooks/use_large_text';
import { createThemedStyles } from '@/hooks/use_theme';

interface RailCardProps {
  /** What a screen reader says. */
  label: string;
  title: string;
  subtitle: string;
  pictureUrl: string | null;
  illustration?: IllustrationName;
  trailing: ReactNode;
  onPress: () => void;
}

/** A low card for a `Rail`, which leaves room for the list below it. */
export function RailCard({
  label,
  title,
  subtitle,
  pictureUrl,
  illustration,
  trailing,
  onPress,
}: RailCardProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useLargeText();
  const maxLineCount = hasLargeText ? 2 : 1;
  return (
    <Touchable label={label} style={[styles.card, hasLargeText && styles.wideCard]} onPress={onPress}>
      <Picture url={pictureUrl} illustration={illustration} style={styles.picture} />
      <Column gap="xxs" isFlexible>
        <AppText variant="rowTitle" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={maxLineCount}>
          {subtitle}
        </AppText>
      </Column>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    width: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  wideCard: { width: 330 },
  picture: { width: 48, height: 48, borderRadius: RADII.tile },
}));
