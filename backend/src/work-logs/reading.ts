import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { workLogsApi } from '@pabal/contract/work-logs';
import { totalHours } from '@pabal/contract/work-logs/hours';
import { and, count, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { one, prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found } from '../core/refusal';
import { personOf } from '../orgs/people';
import { members } from '../orgs/tables';
import { actionsOn, logsVisibleTo, logsWaitingFor, mayApproveFor } from './policy';
import { projects, workLogEntries, workLogs } from './tables';

const ENTRIES_TO_SUGGEST_FROM = 1000;

const selectLogs = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(workLogs),
      author: personOf(workLogs.memberId),
      approver: personOf(workLogs.approverId),
    })
    .from(workLogs);

async function withEntries(ctx: Context, actor: Staff, logs: Awaited<ReturnType<typeof selectLogs>>) {
  const logIds = logs.map((log) => log.id);
  const rows = await ctx.db
    .select({ ...getTableColumns(workLogEntries), projectName: projects.name })
    .from(workLogEntries)
    .leftJoin(projects, eq(projects.id, workLogEntries.projectId))
    .where(isAnyOf(workLogEntries.logId, logIds))
    .orderBy(workLogEntries.position);
  const byLog = groupBy(rows, 'logId');

  return logs.map((log) => {
    const entries = byLog[log.id] ?? [];
    return { ...log, entries, hours: totalHours(entries), actions: actionsOn(log, actor) };
  });
}

const waitingCount = prepared((db) =>
  db
    .select({ waiting: count() })
    .from(workLogs)
    .where(logsWaitingFor(sql.placeholder('memberId')))
    .prepare('work_logs_to_approve'),
);

export const countLogsToApprove = async (ctx: Context, memberId: string) =>
  one(await waitingCount(ctx.db).execute({ memberId })).waiting;

export async function listLogs(ctx: Context, actor: Staff, input: ParsedInputOf<typeof workLogsApi.list>) {
  const inBox = {
    mine: eq(workLogs.memberId, actor.memberId),
    'to-approve': logsWaitingFor(actor.memberId),
    decided: and(eq(workLogs.approverId, actor.memberId), inArray(workLogs.state, ['approved', 'rejected'])),
  }[input.box];
  const paging = keyset(input, 'desc', [workLogs.date, workLogs.id]);
  const rows = await selectLogs(ctx)
    .where(and(logsVisibleTo(actor), inBox, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);

  const { items, nextCursor } = paging.toPage(rows, (log) => [log.date, log.id]);
  return {
    items: await withEntries(ctx, actor, items),
    nextCursor,
    toApproveCount: await countLogsToApprove(ctx, actor.memberId),
  };
}

export async function readLog(ctx: Context, actor: Staff, { id }: { id: string }) {
  const rows = await selectLogs(ctx).where(and(eq(workLogs.id, id), logsVisibleTo(actor)));
  return found(await withEntries(ctx, actor, rows));
}

export async function readLogForDay(ctx: Context, actor: Staff, { date }: { date: string }) {
  const rows = await selectLogs(ctx).where(
    and(eq(workLogs.memberId, actor.memberId), eq(workLogs.date, date)),
  );
  const [log = null] = await withEntries(ctx, actor, rows);
  return { log };
}

export async function readSuggestions(ctx: Context, actor: Staff) {
  const recent = await ctx.db
    .select({ client: workLogEntries.client, key: workLogEntries.clientKey, approverId: members.id })
    .from(workLogs)
    .innerJoin(workLogEntries, eq(workLogEntries.logId, workLogs.id))
    .leftJoin(members, and(eq(members.id, workLogs.approverId), mayApproveFor(actor)))
    .where(eq(workLogs.memberId, actor.memberId))
    .orderBy(desc(workLogs.date))
    .limit(ENTRIES_TO_SUGGEST_FROM);
  return {
    clients: uniqBy(recent, 'key')
      .map((entry) => entry.client)
      .filter(Boolean),
    approverId: recent.find((entry) => entry.approverId)?.approverId ?? null,
  };
}
