import { endOfDay } from '@pabal/contract/core/days';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { taskErrors, type tasksApi } from '@pabal/contract/tasks';
import { taskMoves } from '@pabal/contract/tasks/moves';
import { eq } from 'drizzle-orm';
import { lockReachable, requireCommunity } from '../communities/policy';
import type { Actor, Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { announceDeed } from './announce';
import { hasRoleFor } from './policy';
import { lockTask } from './reading';
import { taskAssignees, taskComments, tasks } from './tables';

export function issueTask(
  ctx: Context,
  actor: Staff,
  { assigneeIds, dueOn, dueAt, ...details }: ParsedInputOf<typeof tasksApi.create>,
) {
  return transaction(ctx, async (ctx) => {
    if (assigneeIds.includes(actor.memberId)) throw fieldRefusal('assigneeIds', taskErrors.ownOrder);
    if (details.communityId) await requireCommunity(ctx, actor, details.communityId);
    if (!(await lockReachable(ctx, actor, assigneeIds, details.communityId)))
      throw fieldRefusal('assigneeIds', taskErrors.assigneeGone);

    const now = ctx.clock.now();
    const endOfDueDay = dueOn ? endOfDay(dueOn, actor.timeZone) : null;
    const { id, communityId, state, createdAt } = one(
      await ctx.db
        .insert(tasks)
        .values({
          ...details,
          issuerId: actor.memberId,
          dueAt: dueAt ? new Date(dueAt) : endOfDueDay,
          state: 'issued',
          createdAt: now,
          updatedAt: now,
        })
        .returning(),
    );
    await ctx.db
      .insert(taskAssignees)
      .values([...new Set(assigneeIds)].map((memberId) => ({ taskId: id, memberId, state, createdAt })));
    await ctx.db.insert(taskComments).values({ taskId: id, authorId: actor.memberId, state, at: now });
    await announceDeed(ctx, actor, 'issue', { id, communityId });
    return id;
  });
}

export function moveTask(
  ctx: Context,
  actor: Actor,
  { id, move, comment }: ParsedInputOf<typeof tasksApi.move>,
) {
  return transaction(ctx, async (ctx) => {
    const task = await lockTask(ctx, actor, id);
    refuseUnless(hasRoleFor(move, task, actor));
    const passed = taskMoves[move].from[task.state];
    refuseUnless(passed, taskErrors.wrongState);

    const at = ctx.clock.now();
    const reached = passed.at(-1);
    await ctx.db.update(tasks).set({ state: reached, updatedAt: at }).where(eq(tasks.id, id));
    await ctx.db.insert(taskComments).values(
      passed.map((state) => ({
        taskId: id,
        authorId: actor.memberId,
        state,
        text: state === reached ? comment : '',
        at,
      })),
    );
    await announceDeed(ctx, actor, move, task);
    return id;
  });
}
