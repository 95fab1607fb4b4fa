import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { ApiError, createFieldError } from '../../http/api_error.ts';
import { priceCartLines } from '../checkout/cart_pricing.ts';
import { MAX_LINE_COUNT, MAX_LINE_QUANTITY } from '../checkout/checkout_schemas.ts';
import { pushToUsers } from '../notifications/notification_service.ts';
import type { OrderLine } from '../orders/order_snapshot_schemas.ts';
import { MAX_PARTICIPANT_COUNT } from '../splits/share_calculation.ts';
import {
  assertIsActive,
  assertIsHost,
  getGroupOrderRecord,
  lockGroupOrder,
  type GroupOrderRecord,
} from './group_order_access.ts';
import type { LineChange } from './group_order_schemas.ts';
import { groupOrderMembers, type MemberRow } from './group_order_tables.ts';
import { recordGroupActivity } from './group_order_updates.ts';

/** Runs `change` on an open cart, under its lock. It gets the host's view, which is the one that is checked out. */
function changeOpenCart(
  context: AppContext,
  userId: string,
  groupOrderId: string,
  change: (transaction: TransactionContext, record: GroupOrderRecord) => Promise<void>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockGroupOrder(transaction, groupOrderId);
    const { hostId } = await getGroupOrderRecord(transaction, userId, groupOrderId);
    const record = await getGroupOrderRecord(transaction, hostId, groupOrderId);
    assertIsActive(record);
    if (record.status === 'locked') throw new ApiError('group_order_locked', `Group order ${groupOrderId} is locked`);
    await change(transaction, record);
    await recordGroupActivity(transaction, groupOrderId);
  });
}

/** A room member joins with their first change. */
async function saveMember(
  { database, clock }: TransactionContext,
  { id: groupOrderId, members }: GroupOrderRecord,
  userId: string,
  changes: Partial<MemberRow>,
): Promise<void> {
  if (members.filter((member) => member.userId !== userId).length >= MAX_PARTICIPANT_COUNT) {
    throw new ApiError('group_order_full', `A group order has at most ${MAX_PARTICIPANT_COUNT} members`, {
      parameters: { maxMemberCount: MAX_PARTICIPANT_COUNT },
    });
  }
  await database
    .insert(groupOrderMembers)
    .values({ groupOrderId, userId, joinedAt: clock.getNow(), ...changes })
    .onConflictDoUpdate({ target: [groupOrderMembers.groupOrderId, groupOrderMembers.userId], set: changes });
}

async function applyLineChange(
  context: AppContext,
  venueId: string,
  lines: OrderLine[],
  { itemId, optionIds = [], qtyChange }: LineChange,
): Promise<OrderLine[]> {
  const existingLine = lines.find(
    (line) => line.itemId === itemId && isDeepStrictEqual(new Set(line.optionIds), new Set(optionIds)),
  );
  const qty = (existingLine?.qty ?? 0) + qtyChange;
  if (qty <= 0) return lines.filter((line) => line !== existingLine);
  // A decrease is not priced, so that a dish that has sold out can be removed.
  if (qtyChange <= 0) return lines.map((line) => (line === existingLine ? { ...line, qty } : line));
  if (qty > MAX_LINE_QUANTITY) {
    throw createFieldError('cart_limit_reached', 'qtyChange', `A line holds at most ${MAX_LINE_QUANTITY}`);
  }
  const pricedLines = await priceCartLines(context, venueId, [{ itemId, optionIds, qty }]);
  return existingLine
    ? lines.flatMap((line) => (line === existingLine ? pricedLines : line))
    : [...lines, ...pricedLines];
}

export function changeOwnLine(
  context: AppContext,
  userId: string,
  groupOrderId: string,
  change: LineChange,
): Promise<void> {
  return changeOpenCart(context, userId, groupOrderId, async (transaction, record) => {
    const ownLines = record.members.find((member) => member.userId === userId)?.lines ?? [];
    const otherLineCount = record.members.flatMap((member) => member.lines).length - ownLines.length;
    const lines = await applyLineChange(transaction, record.venueId, ownLines, change);
    if (lines.length > ownLines.length && otherLineCount + lines.length > MAX_LINE_COUNT) {
      throw createFieldError('cart_limit_reached', 'itemId', `A cart holds at most ${MAX_LINE_COUNT} lines`);
    }
    await saveMember(transaction, record, userId, { lines, isReady: false });
  });
}

export function setOwnReadiness(
  context: AppContext,
  userId: string,
  groupOrderId: string,
  isReady: boolean,
): Promise<void> {
  return changeOpenCart(context, userId, groupOrderId, async (transaction, record) => {
    await saveMember(transaction, record, userId, { isReady });

    const [choosingGuest, ...otherChoosingGuests] = record.members.filter(
      (member) => !member.isReady && member.userId !== record.hostId,
    );
    if (isReady && choosingGuest?.userId === userId && otherChoosingGuests.length === 0) {
      await pushToUsers(transaction, [record.hostId], {
        kind: 'split',
        title: `${choosingGuest.user.name} is ready`,
        body: 'Everyone who has joined your group order has chosen.',
        path: `/group-orders/${groupOrderId}`,
      });
    }
  });
}

/** A member leaves, or the host removes one, together with their dishes. */
export function removeMember(
  context: AppContext,
  actorId: string,
  groupOrderId: string,
  userId: string,
): Promise<void> {
  return changeOpenCart(context, actorId, groupOrderId, async ({ database }, record) => {
    if (userId !== actorId) assertIsHost(record, actorId);
    if (userId === record.hostId) throw new ApiError('forbidden', 'The host closes a group order and cannot leave it');
    await database
      .delete(groupOrderMembers)
      .where(and(eq(groupOrderMembers.groupOrderId, groupOrderId), eq(groupOrderMembers.userId, userId)));
  });
}
