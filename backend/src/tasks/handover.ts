import { openStates, unresolvedStates } from '@pabal/contract/tasks/moves';
import { and, eq, inArray, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { belongsTo, companyBelongsTo } from '../communities/policy';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { transaction } from '../core/db/database';
import { members } from '../orgs/tables';
import { announceTask } from './announce';
import { taskAssignees, taskComments, tasks } from './tables';

const handedOverNews = { en: 'A task order was handed over', ko: '업무지시가 후임자에게 인계되었습니다' };
const leftNews = {
  en: 'Someone on a task order has left, with no successor',
  ko: '업무지시 당사자가 후임자 없이 떠났습니다',
};

const involvesColleague = (orgId: string, memberId: string) => sql`exists (
  select from ${members} where ${members.orgId} = ${orgId} and ${members.id} <> ${memberId} and ${members.id} in (
    select ${tasks.issuerId} union all
    select ${taskAssignees.memberId} from ${taskAssignees} where ${taskAssignees.taskId} = ${tasks.id}))`;

const joinedInPerson = (memberId: string) => belongsTo({ memberId, orgId: null }, tasks.communityId);

const isCompanyWork = ({ orgId }: Staff, memberId: string) =>
  or(
    isNull(tasks.communityId),
    companyBelongsTo(orgId, tasks.communityId),
    and(involvesColleague(orgId, memberId), not(joinedInPerson(memberId))),
  );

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
export const countOpenTasksOf = (ctx: Context, admin: Staff, memberId: string) =>
  ctx.db.$count(tasks, and(isOpenWith(ctx, memberId), isCompanyWork(admin, memberId)));

async function cancelIssuedBy(ctx: Context, issuerId: string) {
  const at = ctx.clock.now();
  const cancelled = await ctx.db
    .update(tasks)
    .set({ state: 'cancelled', updatedAt: at })
    .where(and(eq(tasks.issuerId, issuerId), inArray(tasks.state, unresolvedStates)))
    .returning({ taskId: tasks.id, state: tasks.state });
  for (const step of cancelled) await ctx.db.insert(taskComments).values({ ...step, authorId: issuerId, at });
}

/** Puts the successor in a member's place on their open orders. Finished orders and history keep the old name. */
export function handOverTasks(
  ctx: Context,
  actor: Staff,
  { memberId, successorId }: { memberId: string; successorId: string },
) {
  return transaction(ctx, async (ctx) => {
    const lockOpen = async (which?: SQL) =>
      (
        await ctx.db
          .select({ id: tasks.id })
          .from(tasks)
          .where(and(isOpenWith(ctx, memberId), which))
          .for('update')
      ).map(({ id }) => id);
    const ids = await lockOpen(isCompanyWork(actor, memberId));

    // The successor must not confirm work that was ordered of them, so the acting admin takes that over.
    const isToSuccessor = sql`exists (
      select from ${taskAssignees} where ${taskAssignees.taskId} = ${tasks.id} and ${taskAssignees.memberId} = ${successorId})`;
    const deputyId = actor.memberId === memberId ? successorId : actor.memberId;
    await ctx.db
      .update(tasks)
      .set({ issuerId: sql`case when ${isToSuccessor} then ${deputyId}::uuid else ${successorId} end` })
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
    for (const id of ids)
      await announceTask(ctx, id, handedOverNews, successorId === actor.memberId ? successorId : memberId);
    for (const id of await lockOpen()) await announceTask(ctx, id, leftNews, memberId);
    await cancelIssuedBy(ctx, memberId);
  });
}
