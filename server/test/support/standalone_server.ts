// A server process for the app's tests. It reports its URLs over IPC, and cleans up when the parent disconnects.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/dev_database.ts';
import { startDevServer } from '../../dev/dev_server.ts';
import { seedEmptyDatabase } from '../../dev/seed/seed_database.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';

const { values } = parseArgs({
  options: { peer: { type: 'boolean' }, seed: { type: 'boolean' }, 'web-directory': { type: 'string' } },
});
const parentDisconnection = once(process, 'disconnect');
const databaseUrl = await createTemporaryDatabase();
try {
  await migrateDatabase(databaseUrl);
  const eventBus = values.peer ? 'postgres' : 'memory';
  const server = await startDevServer({
    databaseUrl,
    eventBus,
    webDirectory: values['web-directory'],
    prepareData: values.seed ? seedEmptyDatabase : undefined,
  });
  const peer = values.peer ? await startDevServer({ databaseUrl, eventBus }) : undefined;
  process.send({ url: server.url, peerUrl: peer?.url });
  await parentDisconnection;
  await Promise.all([server.close(), peer?.close()]);
} finally {
  await dropTemporaryDatabase(databaseUrl);
}
