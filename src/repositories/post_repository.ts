import { api, type Post } from '@/generated/api';
import { CURSOR_PAGING, type Cursor, type Page } from './paging';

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
      storyPages: build.infiniteQuery<Page<Post>, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/stories', params: { cursor: pageParam } }),
        providesTags: ['posts'],
      }),
      galleryPages: build.infiniteQuery<Page<Post>, string, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: userId, pageParam }) => ({ url: `/users/${userId}/posts`, params: { cursor: pageParam } }),
        providesTags: ['posts'],
      }),
    }),
  });
