import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/dev_database.ts';
import { createApiClient } from '../support/api_client.ts';

const ENVIRONMENT = {
  DATABASE_URL: await createTemporaryDatabase(),
  MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'tuckin-media-')),
  PORT: '0',
  PUBLIC_URL: 'https://tuckin.example',
  SIGNING_SECRET: 'x'.repeat(32),
  GOOGLE_CLIENT_IDS: 'web-client',
};

afterAll(async () => {
  await dropTemporaryDatabase(ENVIRONMENT.DATABASE_URL);
  await rm(ENVIRONMENT.MEDIA_DIRECTORY, { recursive: true });
});

async function startProductionEntry(overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], { env: { ...ENVIRONMENT, ...overrides } });
  const exit = once(child, 'exit');
  onTestFinished(() => child.kill('SIGKILL'));
  const [line] = await once(createInterface(child.stdout), 'line');
  const firstLogEntry = JSON.parse(line);
  return { child, exit, firstLogEntry, client: createApiClient(`http://127.0.0.1:${firstLogEntry.port}`) };
}

it('starts two instances together on an empty database', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropTemporaryDatabase(databaseUrl));
  const instances = await Promise.all([1, 2].map(() => startProductionEntry({ DATABASE_URL: databaseUrl })));
  const responses = await Promise.all(instances.map(({ client }) => client.get('/health')));
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

it('refuses to start without its settings, and names each one', async () => {
  const { firstLogEntry, exit } = await startProductionEntry({ SIGNING_SECRET: '', GOOGLE_CLIENT_IDS: '' });
  expect(firstLogEntry.err.message).toBe(
    'Invalid configuration. SIGNING_SECRET: Required; GOOGLE_CLIENT_IDS: Required',
  );
  expect(await exit).toEqual([1, null]);
});

it('has no test login', async () => {
  const { client } = await startProductionEntry();
  expect((await client.post('/auth/google', { idToken: 'dev:admin' })).body.code).toBe('invalid_id_token');
});

it('offers only cash and wallet without PayPal credentials', async () => {
  const { client } = await startProductionEntry();
  expect((await client.get('/config')).body.paymentMethods).toEqual(['cash', 'wallet']);
});

it('exits cleanly on SIGTERM', async () => {
  const { child, client, exit } = await startProductionEntry();
  await client.get('/health');
  child.kill('SIGTERM');
  expect(await exit).toEqual([0, null]);
});
