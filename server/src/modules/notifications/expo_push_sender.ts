import { setTimeout as sleep } from 'node:timers/promises';
import { addMinutes, subHours } from 'date-fns';
import { eq, inArray, lte, or, sql } from 'drizzle-orm';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery, matchAnyOf } from '../../db/query_helpers.ts';
import type { PushData, PushSender } from '../../providers/push_sender.ts';
import { sessions } from '../auth/session_tables.ts';
import { devices, pushTickets } from './notification_tables.ts';

const BATCH_WINDOW_MS = 25;
const RETRY_DELAYS_MS = [500, 2_000];
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_RETENTION_HOURS = 24;
/** Keeps a message under Expo's 4,096 bytes even when every character takes six in JSON. */
const MAX_TEXT_LENGTH = 250;

interface Push {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

type DeviceMessage = ExpoPushMessage & { to: string };

interface PushOutcome {
  pushToken: string;
  result: ExpoPushTicket | ExpoPushReceipt | undefined;
}

const prepareDeviceQuery = definePreparedQuery((database) =>
  database
    .select({ userId: sessions.userId, pushToken: devices.pushToken })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(matchAnyOf(sessions.userId, sql.placeholder('userIds')))
    .prepare('devices_by_users'),
);

function truncateText(text: string): string {
  return Array.from(text).slice(0, MAX_TEXT_LENGTH).join('');
}

function toDeviceMessage({ title, body, data }: Push, pushToken: string): DeviceMessage {
  return {
    to: pushToken,
    title: truncateText(title),
    body: truncateText(body),
    data: { kind: data.kind, path: data.path },
    channelId: data.channelId,
    ttl: data.ttlSeconds,
    priority: data.channelId === 'activity' ? 'default' : 'high',
    sound: 'default',
  };
}

/** The SDK retries a 429 itself. An error without `statusCode` is a network failure. */
function isTransientFailure(error: unknown): boolean {
  return error instanceof Error && (!('statusCode' in error) || Number(error.statusCode) >= 500);
}

/** Delivers through Expo's push API. Pushes that are sent within `BATCH_WINDOW_MS` share their requests. */
export class ExpoPushSender implements PushSender {
  private openBatch: { pushes: Push[]; delivery: Promise<void> } | undefined;
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly expo: Expo,
    private readonly context: Pick<AppContext, 'database' | 'clock' | 'logger'>,
  ) {}

  send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    if (!this.openBatch) {
      const pushes: Push[] = [];
      const delivery: Promise<void> = this.deliverBatch(pushes).finally(() => this.pendingDeliveries.delete(delivery));
      this.pendingDeliveries.add(delivery);
      this.openBatch = { pushes, delivery };
    }
    this.openBatch.pushes.push({ userId, title, body, data });
    return this.openBatch.delivery;
  }

  async checkReceipts(): Promise<void> {
    const { database, clock } = this.context;
    const now = clock.getNow();
    const dueIds = database
      .select({ id: pushTickets.id })
      .from(pushTickets)
      .where(lte(pushTickets.checkDueAt, now))
      .limit(Expo.pushNotificationReceiptChunkSizeLimit)
      .for('update', { skipLocked: true });
    // Moving the deadline claims the tickets, and schedules another check for those that get no receipt.
    const tickets = await database
      .update(pushTickets)
      .set({ checkDueAt: addMinutes(now, RECEIPT_DELAY_MINUTES) })
      .where(inArray(pushTickets.id, dueIds))
      .returning();
    if (tickets.length === 0) return;

    const receiptById = await this.expo.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
    await this.handleOutcomes(tickets.map(({ id, pushToken }) => ({ pushToken, result: receiptById[id] })));
    const isExpired = lte(pushTickets.sentAt, subHours(now, RECEIPT_RETENTION_HOURS));
    await database.delete(pushTickets).where(or(inArray(pushTickets.id, Object.keys(receiptById)), isExpired));
  }

  async close(): Promise<void> {
    await Promise.allSettled(this.pendingDeliveries);
  }

  private async deliverBatch(pushes: Push[]): Promise<void> {
    await sleep(BATCH_WINDOW_MS);
    this.openBatch = undefined;

    const userIds = pushes.map(({ userId }) => userId);
    const userDevices = await prepareDeviceQuery(this.context.database).execute({ userIds });
    // One malformed token would make Expo refuse the whole request.
    const messages = userDevices
      .filter(({ pushToken }) => Expo.isExpoPushToken(pushToken))
      .flatMap(({ userId, pushToken }) =>
        pushes.filter((push) => push.userId === userId).map((push) => toDeviceMessage(push, pushToken)),
      );
    const chunks = this.expo.chunkPushNotifications(messages) as DeviceMessage[][];
    await Promise.all(chunks.map((chunk) => this.deliverChunk(chunk)));
  }

  private async deliverChunk(messages: DeviceMessage[]): Promise<void> {
    const { database, clock } = this.context;
    const tickets = await this.requestTickets(messages);
    const outcomes = messages.map(({ to }, index) => ({ pushToken: to, result: tickets[index] }));
    await this.handleOutcomes(outcomes);

    const sentAt = clock.getNow();
    const checkDueAt = addMinutes(sentAt, RECEIPT_DELAY_MINUTES);
    const acceptedTickets = outcomes.flatMap(({ pushToken, result }) =>
      result?.status === 'ok' ? { id: result.id, pushToken, sentAt, checkDueAt } : [],
    );
    if (acceptedTickets.length > 0) await database.insert(pushTickets).values(acceptedTickets);
  }

  private async requestTickets(messages: DeviceMessage[]): Promise<ExpoPushTicket[]> {
    for (const retryDelayMs of RETRY_DELAYS_MS) {
      try {
        return await this.expo.sendPushNotificationsAsync(messages);
      } catch (error) {
        if (!isTransientFailure(error)) throw error;
        await sleep(retryDelayMs);
      }
    }
    return this.expo.sendPushNotificationsAsync(messages);
  }

  private async handleOutcomes(outcomes: PushOutcome[]): Promise<void> {
    const { database, logger } = this.context;
    const unregisteredTokens: string[] = [];
    for (const { pushToken, result } of outcomes) {
      if (result?.status !== 'error') continue;
      if (result.details?.error === 'DeviceNotRegistered') unregisteredTokens.push(pushToken);
      else logger.warn({ errorCode: result.details?.error }, 'Expo refused a push');
    }
    if (unregisteredTokens.length === 0) return;
    await database.delete(devices).where(inArray(devices.pushToken, unregisteredTokens));
  }
}
