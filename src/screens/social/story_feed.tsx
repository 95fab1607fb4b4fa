import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MasonrySkeleton } from '@/components/lists/masonry_skeleton';
import { PagedList } from '@/components/lists/paged_list';
import { UploadProgress } from '@/components/media/upload_progress';
import { PostCard } from '@/components/posts/post_card';
import { ListRow } from '@/components/rows/list_row';
import { EmptyState } from '@/components/states/empty_state';
import { IconBadge } from '@/components/visuals/icon_badge';
import { api, useListFriendsQuery } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useLayout } from '@/hooks/use_layout';
import { usePostStarter } from '@/hooks/use_post_starter';
import { useStoryPagesInfiniteQuery } from '@/repositories/post_repository';
import { NoFriendsState } from './friend_suggestions';
import { useExpiryRefresh } from './use_expiry_refresh';

function DraftTile(): ReactElement {
  const upload = useAppSelector((state) => state.postUpload);
  const isUploading = upload.status === 'uploading';
  return (
    <ListRow
      variant="tile"
      leading={<IconBadge icon="cloud-upload-outline" />}
      title={isUploading ? 'Sharing your post' : "Your post isn't shared yet"}
      subtitle={isUploading ? undefined : 'Open the draft to share or discard it.'}
      onPress={() => router.push('/new-post')}
    >
      {isUploading && <UploadProgress progress={upload.progress} />}
    </ListRow>
  );
}

function NoStoriesState(): ReactElement {
  const startPost = usePostStarter();
  const friendQuery = useListFriendsQuery({ limit: 1 });
  if (friendQuery.isLoading) return <MasonrySkeleton />;
  if (friendQuery.data?.items.length === 0) return <NoFriendsState />;
  return (
    <EmptyState
      illustration="plate"
      title="No stories right now"
      hint="Stories from you and your friends stay here for 24 hours."
      action={{ label: 'Share what you ate', onPress: () => startPost({ kind: 'story' }) }}
    />
  );
}

export function StoryFeed(): ReactElement {
  const { tabBarInset } = useLayout();
  const hasDraft = useAppSelector((state) => state.postDraft.file !== null);
  const dispatch = useAppDispatch();
  const query = useStoryPagesInfiniteQuery(undefined, useExpiryRefresh());

  function refreshFeedAndBar(): unknown {
    void dispatch(api.util.prefetch('listStoryAuthors', undefined, { force: true }));
    return query.refetch();
  }

  return (
    <PagedList
      query={{ ...query, refetch: refreshFeedAndBar }}
      isMasonry
      header={hasDraft && <DraftTile />}
      renderItem={(story) => <PostCard post={story} />}
      skeleton={<MasonrySkeleton />}
      emptyState={<NoStoriesState />}
      bottomInset={tabBarInset}
    />
  );
}
