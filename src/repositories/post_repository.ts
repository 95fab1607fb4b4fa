import { api, type Post } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const {
  useStoryPagesInfiniteQuery,
  useGalleryPagesInfiniteQuery,

  useDeletePostMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      // A profile counts its posts.
      createPost: { invalidatesTags: ['posts', 'friends'] },
      deletePost: { invalidatesTags: ['posts', 'friends'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      storyPages: build.infiniteQuery<Page<Post>, void, Cursor>(
        describePagedEndpoint('posts', () => ({ url: '/stories' })),
      ),
      galleryPages: build.infiniteQuery<Page<Post>, string, Cursor>(
        describePagedEndpoint('posts', (userId) => ({ url: `/users/${userId}/posts` })),
      ),
    }),
  });
