import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context/app_context.ts';
import { changeOwnLine, setOwnReadiness } from '../../src/modules/group_orders/group_member_service.ts';
import { startGroupOrder } from '../../src/modules/group_orders/group_order_service.ts';
import { rooms } from '../../src/modules/rooms/room_tables.ts';
import type { SeededAccounts } from './seed_accounts.ts';
import { toCartLine } from './seed_order_history.ts';
import type { SeededVenue } from './seed_venues.ts';

/** The customer hosts a cart in the seeded group chat, and two friends have already chosen. */
export async function seedGroupOrders(
  context: AppContext,
  accounts: SeededAccounts,
  [venue]: SeededVenue[],
): Promise<void> {
  const [room] = await context.database.select().from(rooms).where(eq(rooms.name, 'Friday dinner club'));
  if (!room || !venue) throw new Error('seedGroupOrders needs the seeded venues and chats');

  const groupOrderId = await startGroupOrder(context, accounts.customer, { roomId: room.id, venueId: venue.id });
  for (const [memberIndex, member] of [accounts.friend, accounts.priya].entries()) {
    for (const item of venue.items.filter((_item, index) => index % 5 === memberIndex + 1)) {
      await changeOwnLine(context, member.id, groupOrderId, { ...toCartLine(item), qtyChange: 1 });
    }
    await setOwnReadiness(context, member.id, groupOrderId, true);
  }
}
