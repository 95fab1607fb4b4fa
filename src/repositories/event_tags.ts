import type { addTagTypes, ServerEvent } from '@/generated/api';

/** A tag is the name of a server module. Its queries provide it, and its mutations invalidate it. */
export type CacheTag = (typeof addTagTypes)[number];

/** The cached data that each realtime event makes stale. */
export const STALE_TAGS_BY_EVENT: Partial<Record<ServerEvent['type'], CacheTag[]>> = {
  'account.changed': ['users', 'wallet'],
  'courier.jobs': ['couriers'],
  'friends.changed': ['friends'],
  'order.status': ['orders', 'couriers', 'staff', 'wallet'],
};
