import { errors, type ErrorSpec } from '@pabal/contract/core/errors';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from './context';
import { defineJob } from './jobs';
import { Refusal } from './refusal';
import { rateLimits } from './tables';
import { sha256 } from './tokens';

interface Limit {
  name: string;
  points: number;
  seconds: number;
  error?: ErrorSpec;
}

/** A limit that all servers share. Points spent inside a transaction come back if it rolls back. */
export function rateLimit({ name, points, seconds, error = errors.tooManyAttempts }: Limit) {
  const limiter = (ctx: Context) =>
    new RateLimiterPostgres({
      storeClient: ctx.db.$client,
      storeType: 'client',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: seconds,
    });

  return {
    async spend(ctx: Context, key: string, cost = 1) {
      try {
        await limiter(ctx).consume(sha256(key), cost);
      } catch (reason) {
        throw reason instanceof RateLimiterRes ? new Refusal(error) : reason;
      }
    },
    refund: (ctx: Context, key: string) => limiter(ctx).reward(sha256(key)),
    clear: (ctx: Context, key: string) => limiter(ctx).delete(sha256(key)),
  };
}

export const forgetLapsedLimits = defineJob({
  name: 'forget-lapsed-limits',
  cron: '17 * * * *',
  // The limiter keeps the machine's time, not the injected clock's.
  run: (ctx) => ctx.db.delete(rateLimits).where(lt(rateLimits.expire, Date.now())),
});
