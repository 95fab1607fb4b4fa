import { api, type NearbyUser } from '@/generated/api';
import type { Position } from '@/lib/device/location';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

/** The map draws every loaded page, so pages are as large as the server allows. */
const PAGE_SIZE = 100;

export const { useNearbyUserPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    nearbyUserPages: build.infiniteQuery<Page<NearbyUser>, Position, Cursor>(
      describePagedEndpoint('nearby', (position) => ({
        url: '/users/nearby',
        params: { ...position, limit: PAGE_SIZE },
      })),
    ),
  }),
});
