import type { Logger } from 'pino';
import { createApp } from '../src/app.ts';
import type { AppConfig } from '../src/context/app_config.ts';
import { createDatabase, createPool } from '../src/db/database.ts';
import { createLogger } from '../src/http/logging.ts';
import { createRateLimiter } from '../src/http/rate_limits.ts';
import { systemClock, type Clock } from '../src/providers/clock.ts';
import { createDiskMediaStorage } from '../src/providers/media_storage.ts';
import { createPostgresEventBus } from '../src/realtime/postgres_event_bus.ts';
import type { DevContext } from './dev_context.ts';
import { getMediaDirectory } from './dev_database.ts';
import { createDevRoutes } from './dev_routes.ts';
import { FakeClock } from './fakes/fake_clock.ts';
import { FAKE_ADMIN_EMAIL, fakeGoogleVerifier } from './fakes/fake_google_verifier.ts';
import { createMemoryEventBus } from './fakes/memory_event_bus.ts';
import { connectToFakePayPal, startFakePayPal } from './fakes/paypal/fake_paypal.ts';
import { RecordingPushSender } from './fakes/recording_push_sender.ts';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface DevServerOptions {
  /** A database that is already migrated. */
  databaseUrl: string;
  /** By default the system chooses one. */
  port?: number;
  host?: string;
  /** The host name in the URLs that the server hands out, when it differs from `host`. */
  publicHost?: string;
  baseClock?: Clock;
  eventBus?: 'memory' | 'postgres';
  logger?: Logger;
  config?: Partial<AppConfig>;
  /** Replaces the server's own fakes. */
  providers?: Pick<DevContext, 'payPalClient'>;
  webDirectory?: string;
  /** Runs before the server listens, so that no client sees half of the data. */
  prepareData?: (context: DevContext) => Promise<void>;
}

export interface DevServer {
  url: string;
  context: DevContext;
  close: () => Promise<void>;
}

function createDevConfig(publicHost: string): AppConfig {
  const hostPattern = ['localhost', LOOPBACK_ADDRESS, publicHost].join('|').replaceAll('.', '\\.');
  return {
    publicUrl: `http://${publicHost}`,
    corsOrigins: [new RegExp(`^http://(${hostPattern})(:\\d+)?$`)],
    trustedProxyCount: 0,
    signingSecret: 'development-only-signing-secret',
    currencyCode: 'USD',
    timeZone: 'UTC',
    defaultPhoneRegion: 'US',
    adminEmails: [FAKE_ADMIN_EMAIL],
    legalLinks: {
      termsUrl: 'https://tuckin.test/terms',
      privacyUrl: 'https://tuckin.test/privacy',
      contactUrl: 'mailto:hello@tuckin.test',
    },
    stunUrls: [],
  };
}

/** Starts the real app with fake providers. The dev entry point and every test layer use it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port = 0, host = LOOPBACK_ADDRESS, publicHost = host, logger = createLogger('error') } = options;
  const pool = createPool(options.databaseUrl, logger);
  const config = { ...createDevConfig(publicHost), ...options.config };
  const fakePayPal = await startFakePayPal(host, publicHost);
  const context: DevContext = {
    config,
    database: createDatabase(pool),
    clock: new FakeClock(options.baseClock ?? systemClock),
    logger,
    eventBus: options.eventBus === 'postgres' ? await createPostgresEventBus(pool, logger) : createMemoryEventBus(),
    googleVerifier: fakeGoogleVerifier,
    mediaStorage: createDiskMediaStorage(getMediaDirectory(options.databaseUrl)),
    pushSender: new RecordingPushSender(),
    fakePayPal,
    payPalClient: connectToFakePayPal(fakePayPal.url, config.currencyCode),
    ...options.providers,
  };

  await options.prepareData?.(context);

  const app = createApp({
    context,
    rateLimiter: createRateLimiter(pool),
    extraRoutes: createDevRoutes(context),
    webDirectory: options.webDirectory,
  });
  context.config.publicUrl = `http://${publicHost}:${await app.listen(port, host)}`;

  return {
    url: context.config.publicUrl,
    context,
    async close() {
      await app.close();
      await fakePayPal.close();
      await context.eventBus.close();
      await pool.end();
    },
  };
}
