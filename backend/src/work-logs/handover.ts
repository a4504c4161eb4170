import { eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { announceLog, logNews } from './announce';
import { logsWaitingFor } from './policy';
import { workLogs } from './tables';

/**
 * Gives the logs that wait for a member to their successor. Nobody approves their own, so the successor's
 * go to the acting admin or, failing that, back to their author as drafts.
 */
export function handOverWorkLogs(
  ctx: Context,
  actor: Staff,
  { memberId, successorId }: { memberId: string; successorId: string },
) {
  return transaction(ctx, async (ctx) => {
    for (const log of await ctx.db.select().from(workLogs).where(logsWaitingFor(memberId)).for('update')) {
      const approverId = [successorId, actor.memberId].find((id) => id !== log.memberId && id !== memberId);
      await ctx.db
        .update(workLogs)
        .set(approverId ? { approverId } : { state: 'draft', approverId: null, submittedAt: null })
        .where(eq(workLogs.id, log.id));
      if (approverId) await announceLog(ctx, log, approverId, logNews.handedOver(log.date));
      else await announceLog(ctx, log, log.memberId, logNews.returned(log.date));
    }
  });
}
