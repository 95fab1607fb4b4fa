import { once } from 'node:events';
import { Expo } from 'expo-server-sdk';
import { createApp } from './app.ts';
import type { AppContext } from './context/app_context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrations.ts';
import { parseEnvironment, toAppConfig, toPayPalSettings } from './environment.ts';
import { jobs } from './feature_modules.ts';
import { createLogger } from './http/logging.ts';
import { createRateLimiter } from './http/rate_limits.ts';
import { scheduleJobs } from './jobs/job_scheduler.ts';
import { ExpoPushSender } from './modules/notifications/expo_push_sender.ts';
import { systemClock } from './providers/clock.ts';
import { createGoogleVerifier, GOOGLE_KEY_SET_URL } from './providers/google_verifier.ts';
import { createDiskMediaStorage } from './providers/media_storage.ts';
import { createPayPalClient } from './providers/paypal/paypal_client.ts';
import { createPostgresEventBus } from './realtime/postgres_event_bus.ts';

async function runServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const payPalSettings = toPayPalSettings(environment);
  const logger = createLogger(environment.LOG_LEVEL);
  await migrateDatabase(environment.DATABASE_URL);

  const pool = createPool(environment.DATABASE_URL, logger);
  const database = createDatabase(pool);
  const expo = new Expo({ accessToken: environment.EXPO_ACCESS_TOKEN });
  const context: AppContext = {
    config: toAppConfig(environment),
    database,
    clock: systemClock,
    logger,
    eventBus: await createPostgresEventBus(pool, logger),
    googleVerifier: createGoogleVerifier(environment.GOOGLE_CLIENT_IDS, GOOGLE_KEY_SET_URL),
    mediaStorage: createDiskMediaStorage(environment.MEDIA_DIRECTORY),
    payPalClient: payPalSettings && createPayPalClient(payPalSettings),
    pushSender: new ExpoPushSender(expo, { database, clock: systemClock, logger }),
  };

  const app = createApp({ context, rateLimiter: createRateLimiter(pool), webDirectory: environment.WEB_DIRECTORY });
  const port = await app.listen(environment.PORT, environment.HOST);
  const stopJobs = scheduleJobs(context, jobs);
  logger.info({ host: environment.HOST, port }, 'Tuckin is listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([app.close(), stopJobs()]);
  await context.pushSender.close();
  await context.eventBus.close();
  await pool.end();
}

runServer().catch((error: unknown) => {
  createLogger('fatal').fatal({ err: error }, 'Tuckin stopped on an error');
  process.exit(1);
});
