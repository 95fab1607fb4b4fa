import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { RADII, SPACING } from '@/constants/layout';
import type { Post } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { createThemedStyles } from '@/hooks/use_theme';
import { formatElapsedTime } from '@/lib/format/date_format';
import { goBack } from '@/lib/navigation';

/** The author and time of a post over its picture. `children` are the round buttons before Close. */
export function PostHeading({ post, children }: { post: Post; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const { author } = post;
  return (
    <Row gap="none">
      <Row isFlexible>
        <Touchable
          label={`Profile of ${author.name}`}
          style={styles.author}
          onPress={() => router.push(`/users/${author.id}`)}
        >
          <Avatar person={author} size={36} />
          <Column style={styles.names}>
            <AppText variant="label" color="onMedia" numberOfLines={1}>
              {author.name}
            </AppText>
            <AppText variant="caption" color="onMedia" numberOfLines={1}>
              {formatElapsedTime(post.createdAt, now)}
            </AppText>
          </Column>
        </Touchable>
      </Row>
      {children}
      <RoundButton icon="close" label="Close viewer" variant="overlay" onPress={goBack} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  author: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.lg,
    borderRadius: RADII.full,
    backgroundColor: colors.mediaOverlay,
  },
  names: { flexShrink: 1 },
}));
