import { afterAll, beforeEach, inject } from 'vitest';
import { advanceClockAndRunJobs } from '../../dev/dev_context.ts';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/dev_database.ts';
import { startDevServer } from '../../dev/dev_server.ts';
import { createApiClient } from './api_client.ts';

/** A Monday. The clock stands still here at the start of every test. */
export const START_TIME = '2027-03-01T12:00:00.000Z';

async function startInstance(databaseUrl, options) {
  const instance = await startDevServer({ databaseUrl, baseClock: { getNow: () => new Date(START_TIME) }, ...options });
  beforeEach(() => instance.context.clock.setNow(START_TIME));
  afterAll(() => instance.close());
  return {
    ...instance,
    databaseUrl,
    clock: instance.context.clock,
    database: instance.context.database,
    anonymous: createApiClient(instance.url),
    /** Moves the clock and runs the jobs. `clock.advanceSeconds` moves it without them. */
    advanceMinutes: (minutes) => advanceClockAndRunJobs(instance.context, minutes * 60),
    /** Starts another instance on the same database. */
    startPeer: () => startInstance(databaseUrl, options),
  };
}

/** Starts a server on a database of its own. Call it at the top level of a test file. */
export async function startTestServer(options = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  afterAll(() => dropTemporaryDatabase(databaseUrl));
  return startInstance(databaseUrl, options);
}
