import type { PageInput } from '@pabal/contract/core/fields';
import type { SalesScope } from '@pabal/contract/work-logs/sales-progress';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  isNull,
  lte,
  max,
  sql,
  sum,
  type SQL,
} from 'drizzle-orm';
import * as z from 'zod';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { decodeCursor, encodeCursor, keyset } from '../core/db/keyset';
import { personOf } from '../orgs/people';
import { projects, workLogEntries as entries, workLogs } from './tables';

/** The id of the group of entries that name no project. */
const NO_PROJECT = '00000000-0000-0000-0000-000000000000';

const counted = (actor: Staff, { from, to }: SalesScope) =>
  and(
    eq(entries.orgId, actor.orgId),
    eq(entries.state, 'approved'),
    from ? gte(entries.date, from) : undefined,
    to ? lte(entries.date, to) : undefined,
  );

const totals = () => ({
  hours: sum(entries.hours).mapWith(Number).as('hours'),
  entryCount: count().as('entry_count'),
  lastActivity: max(entries.date).mapWith(String).as('last_activity'),
});

/** A client takes the name that it was most often given. */
function clientGroups(ctx: Context, which: SQL | undefined) {
  const spellings = ctx.db
    .select({ key: entries.clientKey, spelling: entries.client, ...totals() })
    .from(entries)
    .where(which)
    .groupBy(entries.clientKey, entries.client)
    .as('spellings');
  const { key, spelling, hours, entryCount, lastActivity } = spellings;
  return ctx.db
    .select({
      id: sql<string>`${key}`.as('group_id'),
      name: sql<string>`(array_agg(${spelling} order by ${entryCount} desc, ${lastActivity}, ${spelling}))[1]`.as(
        'name',
      ),
      client: sql<string>`''`.as('client'),
      hours: sum(hours).mapWith(Number).as('hours'),
      entryCount: sum(entryCount).mapWith(Number).as('entry_count'),
      lastActivity: max(lastActivity).mapWith(String).as('last_activity'),
    })
    .from(spellings)
    .groupBy(key)
    .as('groups');
}

function projectGroups(ctx: Context, which: SQL | undefined) {
  const sums = ctx.db
    .select({ projectId: entries.projectId, ...totals() })
    .from(entries)
    .where(which)
    .groupBy(entries.projectId)
    .as('sums');
  return ctx.db
    .select({
      id: sql<string>`coalesce(${projects.id}, ${NO_PROJECT})`.as('group_id'),
      name: sql<string>`coalesce(${projects.name}, '')`.as('name'),
      client: sql<string>`coalesce(${projects.client}, '')`.as('client'),
      hours: sums.hours,
      entryCount: sums.entryCount,
      lastActivity: sums.lastActivity,
    })
    .from(sums)
    .leftJoin(projects, eq(projects.id, sums.projectId))
    .as('groups');
}

const groupsBy = { client: clientGroups, project: projectGroups };

export async function listSalesProgress(
  ctx: Context,
  actor: Staff,
  { cursor, limit, ...scope }: PageInput & SalesScope,
) {
  const groups = groupsBy[scope.by](ctx, counted(actor, scope));
  const after = cursor && decodeCursor(cursor, z.tuple([z.number(), z.guid()]));
  const rows = await ctx.db
    .select()
    .from(groups)
    .where(after ? sql`(${groups.hours}, ${groups.id}) < ${after}` : undefined)
    .orderBy(desc(groups.hours), desc(groups.id))
    .limit(limit + 1);
  const last = rows.length > limit && rows[limit - 1];
  return { items: rows.slice(0, limit), nextCursor: last ? encodeCursor([last.hours, last.id]) : null };
}

export async function readSalesTimeline(
  ctx: Context,
  actor: Staff,
  input: PageInput & SalesScope & { id: string },
) {
  const column = input.by === 'client' ? entries.clientKey : entries.projectId;
  const inGroup = and(counted(actor, input), input.id === NO_PROJECT ? isNull(column) : eq(column, input.id));
  const [group = null] = await ctx.db.select().from(groupsBy[input.by](ctx, inGroup));

  const paging = keyset(input, 'desc', [entries.date, entries.id]);
  const rows = await ctx.db
    .select({ ...getTableColumns(entries), author: personOf(workLogs.memberId), projectName: projects.name })
    .from(entries)
    .innerJoin(workLogs, eq(workLogs.id, entries.logId))
    .leftJoin(projects, eq(projects.id, entries.projectId))
    .where(and(inGroup, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return { ...paging.toPage(rows, (entry) => [entry.date, entry.id]), group };
}
