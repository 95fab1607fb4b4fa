// A server process for the app's tests. It reports its URL over IPC, and cleans up when the parent disconnects.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/dev_database.ts';
import { startDevServer } from '../../dev/dev_server.ts';
import { seedEmptyDatabase } from '../../dev/seed/seed_database.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';

const { values } = parseArgs({ options: { seed: { type: 'boolean' }, 'web-directory': { type: 'string' } } });
const parentDisconnection = once(process, 'disconnect');
const databaseUrl = await createTemporaryDatabase();
try {
  await migrateDatabase(databaseUrl);
  const server = await startDevServer({
    databaseUrl,
    webDirectory: values['web-directory'],
    prepareData: values.seed ? seedEmptyDatabase : undefined,
  });
  process.send(server.url);
  await parentDisconnection;
  await server.close();
} finally {
  await dropTemporaryDatabase(databaseUrl);
}
