import { once } from 'node:events';
import { createServer } from 'node:net';
import { concurrently } from 'concurrently';
import { getMetroCommand } from '../../scripts/metro_command';
import { createUser } from '../../test/support/api_fixtures';
import { expect, test } from '../support/fixtures';
import { getText } from '../support/page_actions';

const START_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

test('the bundle that `npm run dev` serves opens a lazily imported screen', async ({ serverUrl, openApp }) => {
  const appPort = await findFreePort();
  const baseURL = `http://localhost:${appPort}`;
  const metro = concurrently([getMetroCommand(new URL(serverUrl).port, appPort)]);
  try {
    await expect(() => fetch(`${baseURL}/status`)).toPass({ timeout: START_TIMEOUT_MS });
    const page = await openApp(await createUser(serverUrl, { roles: ['courier'] }), '/courier', { baseURL });
    await expect(getText(page, "You're off duty")).toBeVisible();
  } finally {
    metro.commands[0].kill();
    await Promise.allSettled([metro.result]);
  }
});
