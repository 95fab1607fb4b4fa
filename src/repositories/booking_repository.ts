import { api, type Booking } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const { useBookingPagesInfiniteQuery, useCreateBookingMutation } = api
  // A refusal can mean that the venue's discount has changed.
  .enhanceEndpoints({ endpoints: { createBooking: { invalidatesTags: ['bookings', 'venues'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      bookingPages: build.infiniteQuery<Page<Booking>, void, Cursor>(
        describePagedEndpoint('bookings', () => ({ url: '/bookings' })),
      ),
    }),
  });
