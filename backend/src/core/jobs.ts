import { sql } from 'drizzle-orm';
import type { Context } from './context';
import { statement } from './db/database';

export interface JobOptions {
  name: string;
  /** Lower runs first. */
  priority?: number;
  /** Tries, each after a longer wait. Ten span about three and a half hours. */
  attempts?: number;
  /** Runs on this schedule, in UTC, once across all servers. */
  cron?: string;
  /** Long work has workers of its own, so that it never holds up a sign-in code. */
  slow?: boolean;
}

export interface Job<Payload = never> extends JobOptions {
  /** May run again after a crash, so it must be safe to repeat. */
  run(ctx: Context, payload: Payload, attempt: { isLast: boolean }): PromiseLike<unknown>;
}

export const defineJob = <Payload extends object = object>(job: Job<Payload>) => job;

const addJobs = statement(
  'add_jobs',
  sql`select count(*) from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, ${sql.placeholder('specs')}::json)))`,
);

/** Queues one job per payload. Inside a transaction, a rollback queues nothing. */
export async function enqueue<Payload extends object>(
  ctx: Context,
  job: JobOptions & Partial<Job<Payload>>,
  payloads: Payload[],
) {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    priority: job.priority,
    max_attempts: job.attempts ?? 10,
  }));
  await addJobs(ctx, { specs: JSON.stringify(specs) });
}
