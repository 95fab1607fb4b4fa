import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';
import type { Clock } from '../providers/clock.ts';
import type { GoogleVerifier } from '../providers/google_verifier.ts';
import type { MediaStorage } from '../providers/media_storage.ts';
import type { PayPalClient } from '../providers/paypal/paypal_client.ts';
import type { PushSender } from '../providers/push_sender.ts';
import type { EventBus } from '../realtime/event_bus.ts';
import type { AppConfig } from './app_config.ts';

/** Everything that a service needs. An entry point builds it from real providers or from fakes. */
export interface AppContext {
  config: AppConfig;
  database: Database;
  clock: Clock;
  logger: Logger;
  eventBus: EventBus;
  googleVerifier: GoogleVerifier;
  mediaStorage: MediaStorage;
  pushSender: PushSender;
  /** Undefined without PayPal credentials. */
  payPalClient: PayPalClient | undefined;
}
