import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context/app_context.ts';
import { createFieldError } from '../../http/api_error.ts';
import type { Cart, CartLine } from '../checkout/checkout_schemas.ts';
import type { SplitPlan } from '../splits/split_plan.ts';
import { assertIsActive, assertIsHost, getGroupOrderRecord } from './group_order_access.ts';

function toComparableLine({ itemId, qty, optionIds, participantIds }: CartLine): object {
  return { itemId, qty, optionIds: new Set(optionIds), participantIds };
}

/**
 * Checks that `cart` is the locked cart of the host's group order, with each line assigned to the member who added
 * it. With `cart.split` each member pays for their own lines, and without it the host pays for all.
 */
export async function planGroupSplit(
  context: AppContext,
  hostId: string,
  groupOrderId: string,
  cart: Cart,
): Promise<SplitPlan | undefined> {
  const record = await getGroupOrderRecord(context, hostId, groupOrderId);
  assertIsHost(record, hostId);
  assertIsActive(record);

  const groupLines = record.members.flatMap(({ userId, lines }) =>
    lines.map((line) => ({ ...line, participantIds: [userId] })),
  );
  if (
    record.status !== 'locked' ||
    !isDeepStrictEqual(cart.items.map(toComparableLine), groupLines.map(toComparableLine))
  ) {
    throw createFieldError('group_order_changed', 'items', 'Expected the lines of a locked group order, in its order');
  }

  const guestIds = record.members
    .filter(({ userId, lines }) => userId !== hostId && lines.length > 0)
    .map(({ userId }) => userId);
  if (cart.split && !isDeepStrictEqual(cart.split, { type: 'by_item', friendIds: guestIds })) {
    throw createFieldError(
      'group_order_changed',
      'split',
      'Expected type by_item with the other members who have lines',
    );
  }
  if (guestIds.length === 0) return undefined;
  return { type: cart.split ? 'by_item' : 'hosted', participantIds: [hostId, ...guestIds] };
}
