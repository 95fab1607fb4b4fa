import { eq, lt, sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createId } from '../db/columns.ts';
import { createDatabase, type Database } from '../db/database.ts';
import { getOnlyRow } from '../db/query_helpers.ts';
import { oversizedBusMessages } from './bus_tables.ts';
import { listenToChannel } from './channel_listener.ts';
import type { BusMessage, BusSubscriber, EventBus } from './event_bus.ts';

const CHANNEL = 'tuckin_events';
const MAX_PAYLOAD_BYTES = 7_999;

type Payload = BusMessage | { kind: 'stored'; id: string };

async function encodePayload(database: Database, message: BusMessage): Promise<string> {
  const payloadText = JSON.stringify(message);
  if (Buffer.byteLength(payloadText) <= MAX_PAYLOAD_BYTES) return payloadText;

  const id = createId();
  await database
    .delete(oversizedBusMessages)
    .where(lt(oversizedBusMessages.createdAt, sql`now() - interval '1 minute'`));
  await database.insert(oversizedBusMessages).values({ id, message });
  return JSON.stringify({ kind: 'stored', id } satisfies Payload);
}

async function decodePayload(database: Database, payloadText: string): Promise<BusMessage> {
  const payload = JSON.parse(payloadText) as Payload;
  if (payload.kind !== 'stored') return payload;
  const rows = await database.select().from(oversizedBusMessages).where(eq(oversizedBusMessages.id, payload.id));
  return getOnlyRow(rows).message;
}

export async function createPostgresEventBus(pool: pg.Pool, logger: Logger): Promise<EventBus> {
  const database = createDatabase(pool);
  const subscribers: BusSubscriber[] = [];
  // Deliveries are chained, so that a stored message is not overtaken while it is being read.
  let lastDelivery = Promise.resolve();

  function reportInterruption(error: unknown): void {
    logger.warn({ err: error }, 'Event bus was interrupted');
    for (const subscriber of subscribers) subscriber.handleInterruption();
  }

  async function deliverPayload(payloadText: string): Promise<void> {
    const message = await decodePayload(database, payloadText);
    for (const subscriber of subscribers) subscriber.handleMessage(message);
  }

  const listener = await listenToChannel({
    clientConfig: pool.options,
    channel: CHANNEL,
    onPayload(payloadText) {
      lastDelivery = lastDelivery.then(() => deliverPayload(payloadText)).catch(reportInterruption);
    },
    onInterruption: reportInterruption,
  });

  return {
    ...listener,
    async publishMessage(message) {
      const values = [CHANNEL, await encodePayload(database, message)];
      await pool.query({ name: 'notify', text: 'select pg_notify($1, $2)', values });
    },
    addSubscriber(subscriber) {
      subscribers.push(subscriber);
    },
  };
}
