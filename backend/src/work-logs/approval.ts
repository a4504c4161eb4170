import { workLogErrors } from '@pabal/contract/work-logs';
import { and, eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { found, refuseUnless } from '../core/refusal';
import { lockActiveMembers } from '../orgs/people';
import { announceLog, logNews } from './announce';
import { isEditable, logsVisibleTo, mayApproveFor } from './policy';
import { workLogEntries, workLogs } from './tables';

const lockLog = async (ctx: Context, actor: Staff, id: string) =>
  found(
    await ctx.db
      .select()
      .from(workLogs)
      .where(and(eq(workLogs.id, id), logsVisibleTo(actor)))
      .for('update'),
  );

export function submitLog(
  ctx: Context,
  actor: Staff,
  { id, approverId }: { id: string; approverId: string },
) {
  return transaction(ctx, async (ctx) => {
    const log = await lockLog(ctx, actor, id);
    refuseUnless(log.memberId === actor.memberId);
    refuseUnless(isEditable(log), workLogErrors.readOnly);
    refuseUnless(await ctx.db.$count(workLogEntries, eq(workLogEntries.logId, id)), workLogErrors.empty);
    refuseUnless(await lockActiveMembers(ctx, [approverId], mayApproveFor(actor)), workLogErrors.badApprover);

    await ctx.db
      .update(workLogs)
      .set({ state: 'submitted', approverId, comment: null, submittedAt: ctx.clock.now(), decidedAt: null })
      .where(eq(workLogs.id, id));
    await announceLog(ctx, log, approverId, logNews.submitted(actor.name, log.date));
    return id;
  });
}

const deciding =
  (state: 'approved' | 'rejected') =>
  (ctx: Context, actor: Staff, { id, comment }: { id: string; comment?: string }) =>
    transaction(ctx, async (ctx) => {
      const log = await lockLog(ctx, actor, id);
      refuseUnless(log.approverId === actor.memberId);
      refuseUnless(log.state === 'submitted', workLogErrors.notWaiting);

      await ctx.db
        .update(workLogs)
        .set({ state, comment: comment || null, decidedAt: ctx.clock.now() })
        .where(eq(workLogs.id, id));
      await announceLog(ctx, log, log.memberId, logNews[state](actor.name, log.date));
      // Sales Progress is the whole company's, so this event names no log.
      if (state === 'approved')
        await publish(ctx, { event: 'worklog.updated', id: actor.orgId, to: [actor.orgId] });
      return id;
    });

export const approveLog = deciding('approved');
export const rejectLog = deciding('rejected');
