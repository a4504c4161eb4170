import type { PageInput } from '@pabal/contract/core/fields';
import { taskErrors } from '@pabal/contract/tasks';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found, refuseUnless } from '../core/refusal';
import { personOf } from '../orgs/people';
import { announceDeed } from './announce';
import { lockTask, readTask } from './reading';
import { taskComments, tasks } from './tables';

const selectComments = (ctx: Context, which: SQL | undefined) =>
  ctx.db
    .select({ ...getTableColumns(taskComments), author: personOf(taskComments.authorId) })
    .from(taskComments)
    .where(which);

export async function listComments(ctx: Context, actor: Actor, input: PageInput & { id: string }) {
  await readTask(ctx, actor, input);
  const paging = keyset(input, 'desc', [taskComments.position]);
  const rows = await selectComments(ctx, and(eq(taskComments.taskId, input.id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.toPage(rows, (comment) => [comment.position]);
}

export const readOwnComment = async (ctx: Context, actor: Actor, { id }: { id: string }) =>
  found(await selectComments(ctx, and(eq(taskComments.id, id), eq(taskComments.authorId, actor.memberId))));

export function addComment(ctx: Context, actor: Actor, { id, text }: { id: string; text: string }) {
  return transaction(ctx, async (ctx) => {
    const task = await lockTask(ctx, actor, id);
    refuseUnless(task.actions.includes('comment'), taskErrors.wrongState);

    const at = ctx.clock.now();
    await ctx.db.update(tasks).set({ updatedAt: at }).where(eq(tasks.id, id));
    const comment = one(
      await ctx.db
        .insert(taskComments)
        .values({ taskId: id, authorId: actor.memberId, text, at })
        .returning(),
    );
    await announceDeed(ctx, actor, 'comment', task);
    return comment.id;
  });
}
