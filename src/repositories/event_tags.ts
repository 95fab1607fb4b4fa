import type { addTagTypes, ServerEvent } from '@/generated/api';

/** A tag is the name of a server module. Its queries provide it, and its mutations invalidate it. */
export type CacheTag = (typeof addTagTypes)[number];

/** The cached data that each realtime event makes stale. */
export const STALE_TAGS_BY_EVENT: Partial<Record<ServerEvent['type'], CacheTag[]>> = {
  'account.changed': ['users', 'promotions', 'wallet'],
  'booking.changed': ['bookings'],
  'courier.jobs': ['couriers'],
  'moderation.changed': ['moderation', 'orders', 'refunds'],
  notification: ['notifications'],
  'notification.read': ['notifications'],
  'room.changed': ['rooms'],
  'room.history': ['rooms'],
  'ticket.changed': ['support'],
  'friends.changed': ['friends', 'rooms', 'nearby', 'posts'],
  'group_order.changed': ['group_orders'],
  'payment.status': ['checkout'],
  'refund.changed': ['orders', 'refunds'],
  'order.status': ['orders', 'promotions', 'couriers', 'staff', 'wallet'],
  'posts.changed': ['posts'],
  'student_claims.changed': ['students', 'moderation', 'users', 'promotions'],
};
