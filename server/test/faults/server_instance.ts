// One instance of the fault run: the real app, bus and job scheduler. It reports its URL over IPC.
import { startDevServer } from '../../dev/dev_server.ts';
import { connectToFakePayPal } from '../../dev/fakes/paypal/fake_paypal.ts';
import { jobs } from '../../src/feature_modules.ts';
import { createLogger } from '../../src/http/logging.ts';
import { scheduleJobs } from '../../src/jobs/job_scheduler.ts';

/** At this speed captures time out, and splits and unanswered orders expire, while the faults last. */
const CLOCK_SPEED = 15;
const PAYPAL_TIMEOUT_MS = 1_000;

const { databaseUrl, payPalUrl, startTime, startedAtMs } = JSON.parse(process.env.INSTANCE_SETTINGS);
process.on('disconnect', () => process.exit());

const server = await startDevServer({
  databaseUrl,
  eventBus: 'postgres',
  logger: createLogger('silent'),
  baseClock: { getNow: () => new Date(Date.parse(startTime) + (Date.now() - startedAtMs) * CLOCK_SPEED) },
  providers: { payPalClient: connectToFakePayPal(payPalUrl, 'USD', PAYPAL_TIMEOUT_MS) },
});
scheduleJobs(server.context, jobs);
process.send(server.url);
