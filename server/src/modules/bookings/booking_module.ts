import type { FeatureModule } from '../feature_module.ts';
import { bookingChangedEvent } from './booking_announcements.ts';
import { bookingRoutes } from './booking_routes.ts';
import { declineUnansweredBookings, sendBookingReminders } from './booking_status_service.ts';

export const bookingModule: FeatureModule = {
  name: 'bookings',
  routes: bookingRoutes,
  jobs: [declineUnansweredBookings, sendBookingReminders],
  serverEvents: [bookingChangedEvent],
};
