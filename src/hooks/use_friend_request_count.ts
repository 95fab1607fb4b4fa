import { useListFriendRequestsQuery } from '@/generated/api';

/** A badge shows "99+" from this count on. */
const MAX_COUNTED_REQUESTS = 100;

export function useFriendRequestCount(): number {
  return useListFriendRequestsQuery({ limit: MAX_COUNTED_REQUESTS }).data?.items.length ?? 0;
}
