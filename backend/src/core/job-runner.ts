import { Logger, parseCronItems, run, runOnce, type RunnerOptions, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from './context';
import type { Job } from './jobs';

const QUICK_WORKERS = 4;
const SLOW_WORKERS = 2;

export function createJobRunner(ctx: Context, pgPool: Pool, jobs: Job[]) {
  const logger = new Logger(() => (level, message) => {
    if (String(level) === 'error') ctx.log.warn(message);
  });

  const toTask =
    (job: Job): Task =>
    async (payload, helpers) => {
      await job.run(ctx, payload as never, { isLast: helpers.job.attempts >= helpers.job.max_attempts });
    };

  const lane = (laneJobs: Job[], concurrency: number): RunnerOptions => ({
    pgPool,
    logger,
    concurrency,
    noHandleSignals: true,
    taskList: Object.fromEntries(laneJobs.map((job) => [job.name, toTask(job)])),
    parsedCronItems: parseCronItems(
      laneJobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])),
    ),
  });

  const lanes = [
    lane(
      jobs.filter((job) => !job.slow),
      QUICK_WORKERS,
    ),
    lane(
      jobs.filter((job) => job.slow),
      SLOW_WORKERS,
    ),
  ];
  const everything = lane(jobs, QUICK_WORKERS);

  return {
    /** Works until the returned function is called. */
    async start() {
      const runners = await Promise.all(lanes.map((options) => run(options)));
      return () => Promise.all(runners.map((runner) => runner.stop()));
    },
    /** Runs the jobs that are due, and those that they queue, and returns. */
    drain: () => runOnce(everything),
  };
}
