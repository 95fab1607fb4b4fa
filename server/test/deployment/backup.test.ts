import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropTemporaryDatabase, getMediaDirectory } from '../../dev/dev_database.ts';
import { startDevServer } from '../../dev/dev_server.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { createApiClient, getBody } from '../support/api_client.ts';
import { downloadFile, uploadPhoto } from '../support/media_factories.ts';
import { advanceOrder, createScenario, placeOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';

const server = await startTestServer();

/** Follows the steps in docs/deployment.md. */
async function startRestoredServer() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropTemporaryDatabase(databaseUrl));
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', databaseUrl], { input: dump });
  await cp(getMediaDirectory(server.databaseUrl), getMediaDirectory(databaseUrl), { recursive: true });

  await migrateDatabase(databaseUrl);
  const restoredServer = await startDevServer({ databaseUrl, baseClock: server.clock });
  onTestFinished(() => restoredServer.close());
  return restoredServer;
}

async function readAccountData(client) {
  const { avatarUrl, walletBalance } = await getBody(client.get('/me'));
  return { walletBalance, orders: (await getBody(client.get('/orders'))).items, avatar: await downloadFile(avatarUrl) };
}

it('gives back orders, balances and pictures from a dump and the media directory', async () => {
  const scenario = await createScenario(server);
  const { customer } = scenario;
  await advanceOrder(scenario, await placeOrder(scenario), 'delivered');
  await getBody(customer.patch('/me', { avatarMediaId: (await uploadPhoto(customer)).id }));
  const originalData = await readAccountData(customer);

  const restoredServer = await startRestoredServer();
  expect(await readAccountData(createApiClient(restoredServer.url, customer.token))).toEqual({
    ...originalData,
    walletBalance: 10,
  });
});
