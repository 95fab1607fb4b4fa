import type { ReactElement, ReactNode } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { CountBadge } from '@/components/visuals/count_badge';
import { Icon } from '@/components/visuals/icon';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

interface ActivityRowProps {
  leading: ReactNode;
  title: string;
  preview: string;
  time: string;
  /** A count shows as a badge, and `true` as a dot. */
  unread: number | boolean;
  isSelected?: boolean;
  /** A third line, such as tags. */
  children?: ReactNode;
  onPress: () => void;
}

/** The row of a chat, a ticket or a notification. */
export function ActivityRow({
  leading,
  title,
  preview,
  time,
  unread,
  isSelected,
  children,
  onPress,
}: ActivityRowProps): ReactElement {
  const styles = useStyles();
  const unreadLabel = unread === true ? 'new' : unread && `${unread} unread`;
  return (
    <Touchable
      label={[title, unreadLabel, preview, time].filter(Boolean).join(', ')}
      aria-current={isSelected ? 'page' : undefined}
      feedback="dim"
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      {leading}
      <Column gap="xxs" isFlexible>
        <Row align="baseline">
          <AppText variant="rowTitle" numberOfLines={2} isFlexible>
            {title}
          </AppText>
          <AppText variant="caption" color={unread ? 'primary' : undefined}>
            {time}
          </AppText>
        </Row>
        <Row>
          <AppText variant="secondary" color={unread ? 'text' : undefined} numberOfLines={2} isFlexible>
            {preview}
          </AppText>
          {unread === true ? <Icon name="ellipse" size={10} color="brand" /> : <CountBadge count={unread || 0} />}
        </Row>
        {children}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.fill },
}));
