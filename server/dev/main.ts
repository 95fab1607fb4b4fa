import { networkInterfaces } from 'node:os';
import { migrateDatabase } from '../src/db/migrations.ts';
import { jobs } from '../src/feature_modules.ts';
import { scheduleJobs } from '../src/jobs/job_scheduler.ts';
import { devDatabaseUrl, ensureDevDatabase } from './dev_database.ts';
import { LOOPBACK_ADDRESS, startDevServer } from './dev_server.ts';
import { seedEmptyDatabase } from './seed/seed_database.ts';
import { simulateWorkers } from './simulator.ts';

const DEFAULT_PORT = 3000;

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_ADDRESS;
}

await ensureDevDatabase();
await migrateDatabase(devDatabaseUrl);

const host = process.env.HOST || LOOPBACK_ADDRESS;
const server = await startDevServer({
  databaseUrl: devDatabaseUrl,
  port: Number(process.env.PORT || DEFAULT_PORT),
  host,
  publicHost: host === '0.0.0.0' ? findLanAddress() : host,
  config: { currencyCode: process.env.CURRENCY_CODE || 'USD' },
  prepareData: seedEmptyDatabase,
});
scheduleJobs(server.context, [...jobs, simulateWorkers]);
console.log(`Tuckin API: ${server.url}`);
