import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '@/components/controls/round_button';
import { Column, Row } from '@/components/layout/stacks';
import { MediaBackdrop } from '@/components/media/media_backdrop';
import { MediaImage } from '@/components/media/media_image';
import { VideoPlayer } from '@/components/media/video_player';
import { ViewerFrame } from '@/components/media/viewer_frame';

import { ZoomableView } from '@/components/motion/gesture_views';
import { SPACING } from '@/constants/layout';
import { useGetPostQuery, type Post } from '@/generated/api';
import { goBack } from '@/lib/navigation';
import { flattenPages } from '@/repositories/paging';
import { useGalleryPagesInfiniteQuery } from '@/repositories/post_repository';
import { PostActionButton } from './post_action_button';
import { PostDetails } from './post_details';
import { PostHeading } from './post_heading';
import { ViewerQueryView } from './viewer_query_view';

/** Keeps a video's own controls clear of the heading. */
const VIDEO_TOP_INSET = 68;

interface GalleryPostProps {
  post: Post;
  previousPost?: Post;
  nextPost?: Post;
}

function showPost(post: Post | undefined): void {
  if (post) router.setParams({ postId: post.id });
}

function GalleryPost({ post, previousPost, nextPost }: GalleryPostProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [hasMediaFailed, setHasMediaFailed] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const markFailed = (): void => setHasMediaFailed(true);

  const header = (
    <PostHeading post={post}>
      <PostActionButton post={post} onDeleted={goBack} />
    </PostHeading>
  );
  const footer = (
    <Column gap="sm" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <PostDetails post={post} hasMediaFailed={hasMediaFailed} />
      {(previousPost ?? nextPost) && (
        <Row justify="space-between">
          <RoundButton
            icon="chevron-back"
            label="Previous post"
            variant="overlay"
            isDisabled={!previousPost}
            onPress={() => showPost(previousPost)}
          />
          <RoundButton
            icon="chevron-forward"
            label="Next post"
            variant="overlay"
            isDisabled={!nextPost}
            onPress={() => showPost(nextPost)}
          />
        </Row>
      )}
    </Column>
  );

  return (
    <ViewerFrame header={header} footer={footer} isOnTop={isFocused}>
      <MediaBackdrop media={post.media} />
      {post.mediaType === 'video' ? (
        <Column
          isFlexible
          style={{ marginTop: insets.top + VIDEO_TOP_INSET, marginBottom: insets.bottom + footerHeight + SPACING.xl }}
        >
          <VideoPlayer url={post.mediaUrl} isPaused={!isFocused} hasControls onError={markFailed} />
        </Column>
      ) : (
        <ZoomableView onSwipeDown={goBack} onSwipeSideways={(step) => showPost(step > 0 ? nextPost : previousPost)}>
          <MediaImage media={post.media} variant="full" contentFit="contain" onError={markFailed} />
        </ZoomableView>
      )}
    </ViewerFrame>
  );
}

/** Steps through the author's gallery from `openedPost`, and loads its next page on reaching the last loaded post. */
function GalleryViewer({ openedPost, postId }: { openedPost: Post; postId: string }): ReactElement {
  const { data, hasNextPage, fetchNextPage } = useGalleryPagesInfiniteQuery(openedPost.userId);
  const posts = flattenPages(data?.pages ?? []);
  const index = posts.findIndex(({ id }) => id === postId);
  const needsNextPage = hasNextPage && index === posts.length - 1;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const post = posts[index];
  if (!post) return <GalleryPost key={openedPost.id} post={openedPost} />;
  return <GalleryPost key={post.id} post={post} previousPost={posts[index - 1]} nextPost={posts[index + 1]} />;
}

export function PostScreen(): ReactElement {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const [openedPostId] = useState(postId);
  return (
    <ViewerQueryView title="Post" query={useGetPostQuery({ id: openedPostId })}>
      {(post) =>
        post.kind === 'story' ? (
          <Redirect href={`/stories/${post.userId}?postId=${post.id}`} />
        ) : (
          <GalleryViewer openedPost={post} postId={postId} />
        )
      }
    </ViewerQueryView>
  );
}
