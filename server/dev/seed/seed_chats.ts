import { subMinutes } from 'date-fns';
import { runTransaction } from '../../src/context/transaction.ts';
import { createId } from '../../src/db/columns.ts';
import { acceptCall, endCall, startCall } from '../../src/modules/calls/call_service.ts';
import { listOwnOrders } from '../../src/modules/orders/order_service.ts';
import { createReport } from '../../src/modules/reports/report_service.ts';
import type { Message, MessageInput } from '../../src/modules/rooms/message_schemas.ts';
import { sendMessage } from '../../src/modules/rooms/message_sending.ts';
import { markRoomRead } from '../../src/modules/rooms/message_service.ts';
import { findOrCreateRoom } from '../../src/modules/rooms/room_service.ts';
import { requestSupport } from '../../src/modules/support/ticket_service.ts';
import type { DevContext } from '../dev_context.ts';
import { FakeClock } from '../fakes/fake_clock.ts';
import { RecordingPushSender } from '../fakes/recording_push_sender.ts';
import { composeTablePicture } from './picture_composer.ts';
import type { AccountKey, SeededAccounts } from './seed_accounts.ts';
import { seedUpload } from './seed_photos.ts';
import type { SeededVenue } from './seed_venues.ts';

const SECONDS_BETWEEN_MESSAGES = 70;

type ChatLine = [sender: AccountKey, content: string | Omit<MessageInput, 'clientMessageId'>];

interface ChatSeedContext extends DevContext {
  accounts: SeededAccounts;
}

function openRoom(context: ChatSeedContext, friendKeys: AccountKey[], name?: string): Promise<string> {
  const memberIds = friendKeys.map((key) => context.accounts[key].id);
  return runTransaction(context, (transaction) =>
    findOrCreateRoom(transaction, context.accounts.customer.id, { memberIds, name }),
  );
}

/** Each sender has read everything before their own line. Returns the last message. */
async function sendLines(context: ChatSeedContext, roomId: string, lines: ChatLine[]): Promise<Message | undefined> {
  let message: Message | undefined;
  for (const [senderKey, content] of lines) {
    const sender = context.accounts[senderKey];
    const fields = typeof content === 'string' ? { text: content } : content;
    context.clock.advanceSeconds(SECONDS_BETWEEN_MESSAGES);
    message = await sendMessage(context, sender, roomId, { ...fields, clientMessageId: createId() });
    await markRoomRead(context, sender, roomId, message.sequence);
  }
  return message;
}

async function seedCall(
  context: ChatSeedContext,
  roomId: string,
  callerKey: AccountKey,
  isAnswered: boolean,
): Promise<void> {
  const caller = { ...context.accounts[callerKey], sessionId: createId() };
  const call = await startCall(context, caller, roomId);
  if (isAnswered) await acceptCall(context, { ...context.accounts.customer, sessionId: createId() }, call.id);
  context.clock.advanceSeconds(isAnswered ? 84 : 20);
  await endCall(context, caller, call.id);
}

async function seedBakingChat(context: ChatSeedContext): Promise<void> {
  const roomId = await openRoom(context, ['friend']);
  const picture = await composeTablePicture(['bread', 'butter', 'hot-beverage'], 2);
  const mediaId = await seedUpload(context, picture, context.accounts.friend.id);
  await seedCall(context, roomId, 'friend', true);
  await sendLines(context, roomId, [
    ['friend', { mediaId }],
    ['friend', 'Attempt number four. It finally rose!'],
    ['customer', 'That crust 😍'],
    ['customer', "Save me a slice and I'll bring soup"],
    ['friend', 'Deal. Come by after six'],
  ]);
}

async function seedMissedCallChat(context: ChatSeedContext): Promise<void> {
  const roomId = await openRoom(context, ['priya']);
  await sendLines(context, roomId, [
    ['customer', 'How was the new dosa place?'],
    ['priya', "Too much to type, I'll call you"],
  ]);
  await seedCall(context, roomId, 'priya', false);
}

async function seedDinnerGroup(context: ChatSeedContext, venue: SeededVenue): Promise<void> {
  await sendLines(context, await openRoom(context, ['friend', 'priya', 'amara'], 'Friday dinner club'), [
    ['customer', "It's Friday. Who's hungry?"],
    ['amara', 'Always'],
    ['priya', { card: { type: 'venue', id: venue.id } }],
    ['priya', "I've been thinking about this all week"],
    ['customer', 'Yes! Mine at 7?'],
    ['friend', "I'm in. Let's order together and split it"],
  ]);
}

async function seedReportedMessage(context: ChatSeedContext): Promise<void> {
  const roomId = await openRoom(context, ['jonas']);
  const message = await sendLines(context, roomId, [
    ['jonas', 'WIN a year of free pizza!!! Just send me your card number'],
  ]);
  if (!message) return;
  await createReport(context, context.accounts.customer, {
    targetType: 'message',
    targetId: message.id,
    reason: 'Spam. I think his account was taken over.',
  });
}

async function seedTicket(context: ChatSeedContext): Promise<void> {
  const { priya } = context.accounts;
  const { items } = await listOwnOrders(context, priya, { limit: 1, isUnfinishedOnly: false });
  const { roomId } = await requestSupport(context, priya, items[0]?.id ?? null);
  await sendLines(context, roomId, [
    ['priya', "Hi! One of the dishes was missing from yesterday's bag."],
    ['priya', 'Could I get that part refunded?'],
  ]);
}

/** Needs the customer's friendships and Priya's orders. */
export async function seedChats(context: DevContext, accounts: SeededAccounts, [venue]: SeededVenue[]): Promise<void> {
  const pastContext = {
    ...context,
    accounts,
    clock: new FakeClock(context.clock),
    pushSender: new RecordingPushSender(),
  };
  function rewindClock(minutesAgo: number): ChatSeedContext {
    pastContext.clock.setNow(subMinutes(context.clock.getNow(), minutesAgo));
    return pastContext;
  }

  await seedReportedMessage(rewindClock(1_700));
  await seedBakingChat(rewindClock(200));
  if (venue) await seedDinnerGroup(rewindClock(12), venue);
  await seedMissedCallChat(rewindClock(3));
  await seedTicket(rewindClock(6));
}
