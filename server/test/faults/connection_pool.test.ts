import { expect, it } from 'vitest';
import { runTransaction } from '../../src/context/transaction.ts';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { startTestServer } from '../support/test_server.ts';

const server = await startTestServer();

it('a connection that is lost before BEGIN leaves the pool', async () => {
  const pool = createPool(server.databaseUrl, server.context.logger);
  pool.once('acquire', (client) => client.end());
  const context = { ...server.context, database: createDatabase(pool) };

  await expect(runTransaction(context, async () => {})).rejects.toThrow();

  expect(pool.totalCount).toBe(0);
});
