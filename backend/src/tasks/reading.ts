import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { Person } from '@pabal/contract/people';
import type { tasksApi } from '@pabal/contract/tasks';
import { openStates, unresolvedStates, type TaskState } from '@pabal/contract/tasks/moves';
import { and, count, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context, Db } from '../core/context';
import { one, prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found } from '../core/refusal';
import { personOf } from '../orgs/people';
import { actionsOn, tasksVisibleTo } from './policy';
import { taskAssignees, tasks } from './tables';

type ListInput = ParsedInputOf<typeof tasksApi.list>;
type Listing = Omit<ListInput, 'state'> & { states?: TaskState[] };

const assigneesOfTask = sql`
  select json_agg(${personOf(taskAssignees.memberId)} order by ${taskAssignees.memberId})
  from ${taskAssignees} where ${taskAssignees.taskId} = ${tasks.id}`;

const selectTasks = (db: Db) =>
  db
    .select({
      ...getTableColumns(tasks),
      issuer: personOf(tasks.issuerId),
      assignees: sql<Person[]>`(${assigneesOfTask})`,
    })
    .from(tasks);

const toSummary = (ctx: Context, task: Awaited<ReturnType<typeof selectTasks>>[number]) => ({
  ...task,
  assigneeIds: task.assignees.map((assignee) => assignee.id),
  overdue: task.dueAt !== null && task.dueAt < ctx.clock.now() && unresolvedStates.includes(task.state),
});

const sides = {
  issued: { table: tasks, taskId: tasks.id, memberId: tasks.issuerId },
  assigned: { table: taskAssignees, taskId: taskAssignees.taskId, memberId: taskAssignees.memberId },
};

/** One page of ids from one side of an order, straight from that side's index. */
function idsOn(side: keyof typeof sides, ctx: Context, actor: Actor, listing: Listing) {
  const { table, taskId, memberId } = sides[side];
  const paging = keyset(listing, 'desc', [table.createdAt, taskId]);
  return ctx.db
    .select({ taskId })
    .from(table)
    .where(
      and(eq(memberId, actor.memberId), listing.states && inArray(table.state, listing.states), paging.where),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
}

async function pageOfTasks(ctx: Context, actor: Actor, listing: Listing) {
  const boxes = listing.box === 'all' ? (['issued', 'assigned'] as const) : [listing.box];
  const ids = sql.join(
    boxes.map((side) => idsOn(side, ctx, actor, listing)),
    sql` union all `,
  );
  const paging = keyset(listing, 'desc', [tasks.createdAt, tasks.id]);
  const rows = await selectTasks(ctx.db)
    .where(and(sql`${tasks.id} = any(array(${ids}))`, tasksVisibleTo(actor)))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.toPage(
    rows.map((row) => toSummary(ctx, row)),
    (task) => [task.createdAt, task.id],
  );
}

export function listTasks(ctx: Context, actor: Actor, { state, ...listing }: ListInput) {
  if (state === 'all') return pageOfTasks(ctx, actor, listing);
  return pageOfTasks(ctx, actor, { ...listing, states: state === 'open' ? openStates : [state] });
}

export async function readTask(ctx: Context, actor: Actor, { id }: { id: string }) {
  const task = toSummary(
    ctx,
    found(await selectTasks(ctx.db).where(and(eq(tasks.id, id), tasksVisibleTo(actor)))),
  );
  return { ...task, actions: actionsOn(task, actor) };
}

/** Reads an order once every earlier change to it has been committed, and holds later ones back. */
export async function lockTask(ctx: Context, actor: Actor, id: string) {
  await ctx.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.id, id), tasksVisibleTo(actor)))
    .for('update');
  return readTask(ctx, actor, { id });
}

const anyAssignee = { memberId: sql.placeholder('memberId') };
const isOpenAssignment = and(
  eq(taskAssignees.memberId, anyAssignee.memberId),
  inArray(taskAssignees.state, openStates).inlineParams(),
);

const openCount = prepared((db) =>
  db.select({ count: count() }).from(taskAssignees).where(isOpenAssignment).prepare('open_task_count'),
);

const newestOpen = prepared((db) => {
  const ids = db
    .select({ taskId: taskAssignees.taskId })
    .from(taskAssignees)
    .where(isOpenAssignment)
    .orderBy(desc(taskAssignees.createdAt), desc(taskAssignees.taskId))
    .limit(sql.placeholder('limit'));
  return selectTasks(db)
    .where(and(sql`${tasks.id} = any(array${ids})`, tasksVisibleTo(anyAssignee)))
    .orderBy(desc(tasks.createdAt), desc(tasks.id))
    .prepare('newest_open_tasks');
});

/** The newest open orders that the actor was given, and how many there are. */
export async function openTasksAssignedTo(ctx: Context, { memberId }: Actor, limit: number) {
  const open = one(await openCount(ctx.db).execute({ memberId }));
  const rows = open.count > 0 ? await newestOpen(ctx.db).execute({ memberId, limit }) : [];
  return { ...open, items: rows.map((row) => toSummary(ctx, row)) };
}

export const holdsAnyTask = async (ctx: Context, actor: Actor) =>
  (await idsOn('assigned', ctx, actor, { box: 'assigned', limit: 1 })).length > 0;
