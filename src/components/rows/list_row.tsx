import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { RADII, SPACING } from '@/constants/layout';
import { useLargeText } from '@/hooks/use_large_text';
import { createThemedStyles } from '@/hooks/use_theme';

/** The style of a tile's `leading` picture. */
export const THUMBNAIL_STYLE = { width: 64, height: 64, borderRadius: RADII.tile };

interface ListRowProps {
  /** An avatar, an icon badge or a thumbnail. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** A third line, such as a status. */
  children?: ReactNode;
  /** A button or an amount. It lies outside the row's own touch target. */
  trailing?: ReactNode;
  /** A tile is a row on a filled card. */
  variant?: 'plain' | 'tile';
  onPress?: () => void;
}

/** The row of every list of people, activity and things. */
export function ListRow({
  leading,
  title,
  subtitle,
  children,
  trailing,
  variant = 'plain',
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const maxLineCount = useLargeText() ? 4 : 2;
  const content = (
    <Row gap="md">
      {leading}
      <Column gap="xxs" isFlexible>
        <AppText variant="rowTitle" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
    </Row>
  );
  return (
    <Row style={styles[variant]}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          feedback="dim"
          style={styles.content}
          onPress={onPress}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plain: { paddingVertical: SPACING.xs },
  tile: { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.fill },
  content: { flex: 1 },
}));
