import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import partition from 'lodash/partition.js';
import type { Pool } from 'pg';
import type { Context } from './context';
import { recoverJobs } from './job-recovery';
import type { Job } from './jobs';

const QUICK_WORKERS = 4;
const SLOW_WORKERS = 2;
const RESTART_MS = 5000;
const BURST_MS = 50;

const inBatches = (workers = 1) => ({
  worker: {
    // Otherwise every job that is queued makes each lane ask the database for work.
    localQueue: { size: workers + 1, refetchDelay: { durationMs: BURST_MS, threshold: workers } },
    // Only in batches does the queue retry recording a job's outcome while the database is away.
    completeJobBatchDelay: BURST_MS,
    failJobBatchDelay: 0,
  },
});

/** The queue gives up after a long outage, so it is started again until the returned function is called. */
async function keepRunning(options: RunnerOptions) {
  let isStopped = false;
  let runner = await run(options);

  async function restartWhenEnded() {
    for (;;) {
      await runner.promise.catch(() => {});
      await setTimeout(RESTART_MS, undefined, { ref: false });
      if (isStopped) return;
      runner = await run({ ...options }).catch(() => runner);
    }
  }
  void restartWhenEnded();

  return () => {
    isStopped = true;
    return runner.stop().catch(() => {});
  };
}

export function createJobRunner(ctx: Context, pgPool: Pool, jobs: Job[]) {
  const logger = new Logger(() => (level, message) => {
    // Later lines may hold a failed query's parameters, which are users' text.
    if (String(level) === 'error') ctx.log.warn(message.split('\n')[0]);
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

  return {
    /** Works until the returned function is called. */
    async start() {
      const poolIds: string[] = [];
      const events: WorkerEvents = new EventEmitter();
      events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));

      const [slow, quick] = partition(jobs, 'slow');
      const lanes = [lane(quick, QUICK_WORKERS), lane(slow, SLOW_WORKERS)];
      const stops = await Promise.all(
        lanes.map((options) => keepRunning({ ...options, events, preset: inBatches(options.concurrency) })),
      );
      const stopRecovery = await recoverJobs(ctx, poolIds);
      return () => Promise.all(stops.map((stop) => stop())).finally(stopRecovery);
    },
    /** Runs the jobs that are due, and those that they queue, and returns. */
    drain: () => runOnce(lane(jobs, QUICK_WORKERS)),
  };
}
