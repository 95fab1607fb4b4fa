import type { AppContext } from '../../context/app_context.ts';
import { createFieldError } from '../../http/api_error.ts';
import { listFriendIds } from '../friends/friend_access.ts';
import type { OrderLine } from '../orders/order_snapshot_schemas.ts';
import type { SplitType } from '../orders/order_tables.ts';
import type { ShareAmount } from '../orders/share_tables.ts';
import { calculateShares } from './share_calculation.ts';
import type { SplitRequest } from './split_schemas.ts';

export interface SplitPlan {
  type: SplitType;
  /** The organiser comes first. */
  participantIds: string[];
}

export async function planFriendSplit(
  context: AppContext,
  organiserId: string,
  { type, friendIds }: SplitRequest,
): Promise<SplitPlan> {
  const acceptedIds = await listFriendIds(context, organiserId);
  const strangerId = friendIds.find((friendId) => !acceptedIds.includes(friendId));
  if (strangerId) {
    throw createFieldError('split_participant_invalid', 'split.friendIds', `${strangerId} is not an accepted friend`);
  }
  return { type, participantIds: [organiserId, ...friendIds] };
}

export function divideBill({ type, participantIds }: SplitPlan, lines: OrderLine[], total: number): ShareAmount[] {
  if (type === 'equal') return calculateShares(total, participantIds);
  if (type === 'hosted') return participantIds.map((userId, index) => ({ userId, amount: index === 0 ? total : 0 }));

  const invalidIndex = lines.findIndex((line) => line.participantIds?.some((id) => !participantIds.includes(id)));
  if (invalidIndex >= 0) {
    const field = `items.${invalidIndex}.participantIds`;
    throw createFieldError('split_participant_invalid', field, 'Expected only the caller and split.friendIds');
  }
  return calculateShares(total, participantIds, lines);
}
