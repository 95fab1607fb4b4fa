import type { AppContext } from '../src/context/app_context.ts';
import { jobs } from '../src/feature_modules.ts';
import type { FakeClock } from './fakes/fake_clock.ts';
import type { FakePayPal } from './fakes/paypal/fake_paypal.ts';
import type { RecordingPushSender } from './fakes/recording_push_sender.ts';

/** A context whose providers are fakes, with their controls. */
export interface DevContext extends AppContext {
  clock: FakeClock;
  fakePayPal: FakePayPal;
  pushSender: RecordingPushSender;
}

export async function advanceClockAndRunJobs(context: DevContext, seconds: number): Promise<void> {
  context.clock.advanceSeconds(seconds);
  for (const job of jobs) await job(context);
}
