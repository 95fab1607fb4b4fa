import type { Order, SplitShare } from '@/generated/api';

export const MAX_SPLIT_FRIEND_COUNT = 9;

/** The share of `order` that `userId` has yet to pay or decline. */
export function findRequestedShare({ shares }: Pick<Order, 'shares'>, userId: string): SplitShare | undefined {
  return shares?.find((share) => share.userId === userId && share.status === 'requested');
}

export function describePaidCount(shares: Pick<SplitShare, 'status'>[]): string {
  return `${shares.filter(({ status }) => status === 'paid').length} of ${shares.length} paid`;
}
