import { api, type Dish, type ListVenuesApiArg, type SearchDishesApiArg, type VenueSummary } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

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
      venuePages: build.infiniteQuery<Page<VenueSummary>, ListVenuesApiArg, Cursor>(
        describePagedEndpoint('discovery', (params) => ({ url: '/venues', params })),
      ),
      dishPages: build.infiniteQuery<Page<Dish>, SearchDishesApiArg, Cursor>(
        describePagedEndpoint('discovery', (params) => ({ url: '/dishes', params })),
      ),
    }),
  });
