import type { ReactElement } from 'react';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { RADII, SPACING } from '@/constants/layout';
import type { Post } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';
import { DishTagCard } from './dish_tag_card';

/** What lies over the bottom of a post's picture: a loading failure, the caption and the tagged dishes. */
export function PostDetails({ post, hasMediaFailed }: { post: Post; hasMediaFailed: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {hasMediaFailed && <Notice tone="error" message={`This ${post.mediaType} couldn't be loaded.`} />}
      {post.caption ? (
        <AppText color="onMedia" maxFontSizeMultiplier={1.4} style={styles.caption}>
          {post.caption}
        </AppText>
      ) : null}
      {post.venue && <DishTagCard post={post} venue={post.venue} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.mediaOverlay,
  },
}));
