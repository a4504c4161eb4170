import { openStates } from '@pabal/contract/tasks/moves';
import { and, eq, inArray } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { transaction } from '../core/db/database';
import { announceTask } from './announce';
import { taskAssignees, tasks } from './tables';

const handedOverNews = { en: 'A task order was handed over', ko: '업무지시가 후임자에게 인계되었습니다' };

function isOpenWith(ctx: Context, memberId: string) {
  const issued = ctx.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.issuerId, memberId), inArray(tasks.state, openStates)));
  const assigned = ctx.db
    .select({ id: taskAssignees.taskId })
    .from(taskAssignees)
    .where(and(eq(taskAssignees.memberId, memberId), inArray(taskAssignees.state, openStates)));
  return inArray(tasks.id, issued.unionAll(assigned));
}

/** The open orders that a member issued or was given. */
export const countOpenTasksOf = (ctx: Context, memberId: string) =>
  ctx.db.$count(tasks, isOpenWith(ctx, memberId));

/** Puts the successor in a member's place on their open orders. Finished orders and history keep the old name. */
export function handOverTasks(
  ctx: Context,
  actor: Staff,
  { memberId, successorId }: { memberId: string; successorId: string },
) {
  return transaction(ctx, async (ctx) => {
    const open = await ctx.db
      .select({ id: tasks.id })
      .from(tasks)
      .where(isOpenWith(ctx, memberId))
      .for('update');
    const ids = open.map((task) => task.id);

    await ctx.db
      .update(tasks)
      .set({ issuerId: successorId })
      .where(and(isAnyOf(tasks.id, ids), eq(tasks.issuerId, memberId)));
    const assignments = await ctx.db
      .delete(taskAssignees)
      .where(and(isAnyOf(taskAssignees.taskId, ids), eq(taskAssignees.memberId, memberId)))
      .returning();
    for (const assignment of assignments) {
      await ctx.db
        .insert(taskAssignees)
        .values({ ...assignment, memberId: successorId })
        .onConflictDoNothing();
    }
    for (const id of ids) await announceTask(ctx, id, handedOverNews, actor.memberId);
  });
}
