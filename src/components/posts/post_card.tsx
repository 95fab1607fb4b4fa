import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { MediaImage } from '@/components/media/media_image';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { Tag } from '@/components/visuals/tag';
import { RADII, SPACING } from '@/constants/layout';
import type { Post } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { useTheme } from '@/hooks/use_theme';
import { formatElapsedTime } from '@/lib/format/date_format';
import { getFirstName, joinFacts } from '@/utils/text';

const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 1.3;

export function openPost({ id, kind, userId }: Post): void {
  router.push(kind === 'story' ? `/stories/${userId}?postId=${id}` : `/posts/${id}`);
}

export function PostCover({ post, aspectRatio }: { post: Post; aspectRatio: number }): ReactElement {
  const { colors } = useTheme();
  const { media, venue } = post;
  return (
    <View style={[styles.cover, { aspectRatio, backgroundColor: colors.skeleton }]}>
      <MediaImage media={media} variant="thumbnail" />
      <Row justify="flex-end">
        {media.durationSeconds !== null && (
          <Tag label={`${Math.max(1, Math.round(media.durationSeconds))} s`} icon="play" tone="overlay" />
        )}
      </Row>
      <Row>{venue && <Tag label={venue.name} icon="location" tone="overlay" />}</Row>
    </View>
  );
}

export function PostByline({ post }: { post: Post }): ReactElement {
  const now = useNow();
  return (
    <Row gap="xs">
      <Avatar person={post.author} size={20} />
      <AppText variant="caption" numberOfLines={1}>
        {joinFacts(getFirstName(post.author.name), formatElapsedTime(post.createdAt, now))}
      </AppText>
    </Row>
  );
}

/** A masonry card. A gallery has one author, so only a story names its own. */
export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactElement {
  const { kind, author, caption, media } = post;
  const aspectRatio = Math.min(Math.max(media.width / media.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <Touchable
      label={joinFacts(`${kind === 'story' ? 'Story' : 'Post'} by ${author.name}`, caption)}
      style={styles.card}
      onPress={() => openPost(post)}
    >
      <PostCover post={post} aspectRatio={aspectRatio} />
      <Column gap="xs" style={styles.details}>
        {caption ? (
          <AppText variant="rowTitle" numberOfLines={2}>
            {caption}
          </AppText>
        ) : null}
        {kind === 'story' && <PostByline post={post} />}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, borderRadius: RADII.card },
  cover: { justifyContent: 'space-between', overflow: 'hidden', padding: SPACING.sm, borderRadius: RADII.card },
  details: { paddingHorizontal: SPACING.xxs },
});
