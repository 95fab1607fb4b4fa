import { bigint, timestamp, type PgBigInt53BuilderInitial, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';
import { v7 as createUuidV7 } from 'uuid';

/** Ids are UUIDv7, so ordering by id is ordering by creation, and an id is a page cursor. */
export function createId(): string {
  return createUuidV7();
}

export function defineInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** An amount in minor units. */
export function defineMoneyColumn(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}
