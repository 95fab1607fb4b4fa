import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 15_000;
/** A new connection prepares and plans each statement again, so one outlasts a pause in traffic. */
const IDLE_TIMEOUT_MS = 240_000;
/** At the default cost, meant for spinning disks, PostgreSQL sorts every venue in range to find the nearest few. */
const PLANNER_SETTINGS_SQL = 'set random_page_cost = 1.1';

/** One instance per connection, so that its prepared queries serve every transaction on it. */
const databaseByConnection = new WeakMap<pg.PoolClient, Database>();

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    onConnect: (client): unknown => client.query(PLANNER_SETTINGS_SQL),
  });
  // Without these listeners a dropped connection, idle or checked out, is an uncaught exception.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database connection left the pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection failed'));
  });
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Takes the connection itself, because Drizzle never releases one on which BEGIN failed, and the pool runs dry. */
export async function runDatabaseTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  if (!('$client' in database && database.$client instanceof pg.Pool)) return database.transaction(operation);

  const connection = await database.$client.connect();
  try {
    const connectionDatabase = databaseByConnection.get(connection) ?? createDatabase(connection);
    databaseByConnection.set(connection, connectionDatabase);
    return await connectionDatabase.transaction(operation);
  } finally {
    connection.release();
  }
}
