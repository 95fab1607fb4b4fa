import { api, type AdminVenue, type ManagedPromotion, type RoleHolder } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const {
  useAdminVenuePagesInfiniteQuery,
  useManagedPromotionPagesInfiniteQuery,
  useRoleHolderPagesInfiniteQuery,
  useSetUserRolesMutation,
  useCreateVenueMutation,
  useUpdateVenueMutation,
  useUpdateMenuItemMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      setUserRoles: { invalidatesTags: ['admin'] },
      createVenue: { invalidatesTags: ['admin', 'discovery'] },
      updateVenue: { invalidatesTags: ['admin', 'discovery', 'staff', 'venues'] },
      updateMenuItem: {
        // Shows the change as soon as it is saved, while a large menu is still being refetched.
        async onQueryStarted(_request, { dispatch, queryFulfilled }) {
          const item = (await queryFulfilled.catch(() => undefined))?.data;
          if (!item) return;
          dispatch(
            api.util.updateQueryData('getMenu', { id: item.venueId }, ({ items }) => ({
              items: items.map((other) => (other.id === item.id ? item : other)),
            })),
          );
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      adminVenuePages: build.infiniteQuery<Page<AdminVenue>, string, Cursor>(
        describePagedEndpoint('admin', (query) => ({ url: '/admin/venues', params: { query } })),
      ),
      roleHolderPages: build.infiniteQuery<Page<RoleHolder>, string, Cursor>(
        describePagedEndpoint('admin', (query) => ({ url: '/admin/users', params: { query } })),
      ),
      managedPromotionPages: build.infiniteQuery<Page<ManagedPromotion>, void, Cursor>(
        describePagedEndpoint('promotions', () => ({ url: '/promotions/all' })),
      ),
    }),
  });
