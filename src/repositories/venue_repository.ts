import { api, type Dish, type ListVenuesApiArg, type SearchDishesApiArg, type VenueSummary } from '@/generated/api';
import { CURSOR_PAGING, type Cursor, type Page } from './paging';

export const {
  useVenuePagesInfiniteQuery,
  useDishPagesInfiniteQuery,
  useAddFavoriteMutation,
  useRemoveFavoriteMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      addFavorite: { invalidatesTags: ['venues', 'discovery'] },
      removeFavorite: { invalidatesTags: ['venues', 'discovery'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      venuePages: build.infiniteQuery<Page<VenueSummary>, ListVenuesApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({ url: '/venues', params: { ...queryArg, cursor: pageParam } }),
        providesTags: ['discovery'],
      }),
      dishPages: build.infiniteQuery<Page<Dish>, SearchDishesApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({ url: '/dishes', params: { ...queryArg, cursor: pageParam } }),
        providesTags: ['discovery'],
      }),
    }),
  });
