import { Cron } from 'croner';
import type { AppContext } from '../context/app_context.ts';
import type { Job } from './job.ts';

const INTERVAL_SECONDS = 5;

/** The jobs start in different seconds, because all at once they delay the requests of that moment. */
function getCronPattern(jobIndex: number): string {
  return `${jobIndex % INTERVAL_SECONDS}-59/${INTERVAL_SECONDS} * * * * *`;
}

/** Schedules each job on its own, so a slow one delays no other. The result stops them and awaits running ones. */
export function scheduleJobs(context: AppContext, jobs: Job[]): () => Promise<void> {
  const lastRunByJob = new Map<Job, Promise<void>>();
  const schedules = jobs.map(
    (job, jobIndex) =>
      new Cron(getCronPattern(jobIndex), { protect: true }, () => {
        const run = job(context).catch((error: unknown) => {
          context.logger.error({ err: error, jobName: job.name }, 'Job failed');
        });
        lastRunByJob.set(job, run);
        return run;
      }),
  );

  return async () => {
    for (const schedule of schedules) schedule.stop();
    await Promise.all(lastRunByJob.values());
  };
}
