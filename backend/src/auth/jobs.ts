import { lte } from 'drizzle-orm';
import { defineJob } from '../core/jobs';
import { endSignIns, IDLE_LIMIT_MS } from './sign-ins';
import { mailedCodes, refreshTokens, signIns } from './tables';

export const pruneSignIns = defineJob({
  name: 'prune-sign-ins',
  cron: '25 18 * * *',
  async run(ctx) {
    const now = ctx.clock.now();
    await endSignIns(ctx, lte(signIns.expiresAt, now));
    // A used token is kept for as long as its owner might return with it, which is what exposes a thief.
    await ctx.db
      .delete(refreshTokens)
      .where(lte(refreshTokens.usedAt, new Date(now.getTime() - IDLE_LIMIT_MS)));
    await ctx.db.delete(mailedCodes).where(lte(mailedCodes.expiresAt, now));
  },
});
