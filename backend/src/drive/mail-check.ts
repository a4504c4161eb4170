import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { shares } from './tables';

/** Mail can wait for hours, and a share that was revoked meanwhile may have gone to a wrong address. */
export const driveMailChecks = {
  shareNotice: async (ctx: Context, id: string) =>
    (await ctx.db.$count(shares, and(eq(shares.id, id), isNull(shares.revokedAt)))) > 0,
};
