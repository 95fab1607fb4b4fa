import { api, type Booking } from '@/generated/api';
import { CURSOR_PAGING, type Cursor, type Page } from './paging';

export const { useBookingPagesInfiniteQuery, useCreateBookingMutation } = api
  // A refusal can mean that the venue's discount has changed.
  .enhanceEndpoints({ endpoints: { createBooking: { invalidatesTags: ['bookings', 'venues'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      bookingPages: build.infiniteQuery<Page<Booking>, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/bookings', params: { cursor: pageParam } }),
        providesTags: ['bookings'],
      }),
    }),
  });
