import { listApprovals, countToApprove } from '../approvals/boxes';
import { countInvitations } from '../communities/memberships';
import { isStaff, type Actor, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { countFoldersWaiting, sharesEndingSoon } from '../drive/overview';
import { countUnreadMessages } from '../messages/reading';
import { countUnreadNotices, latestNotices } from '../notices/reading';
import { listTodaysOccurrences } from '../schedule/reading';
import { openTasksAssignedTo } from '../tasks/reading';
import { countUnopenedTransfers, listUnopenedTransfers } from '../transfers/boxes';
import { countLogsToApprove } from '../work-logs/reading';
import { emptyAreasOf } from './outsider';

const LINES = 4;

async function companyMatters(ctx: Context, actor: Staff) {
  const [notices, unreadNotices, toApprove, logs, events] = await Promise.all([
    latestNotices(ctx, actor),
    countUnreadNotices(ctx, actor),
    countToApprove(ctx, actor),
    countLogsToApprove(ctx, actor.memberId),
    listTodaysOccurrences(ctx, actor, LINES),
  ]);
  return {
    counts: { notices: unreadNotices, approvals: toApprove, 'work-logs': logs },
    emptyAreas: [],
    notices,
    approvals: toApprove ? (await listApprovals(ctx, actor, { box: 'to-approve', limit: LINES })).items : [],
    events: events.items,
  };
}

const withoutCompany = async (ctx: Context, actor: Actor) => ({
  counts: { notices: 0, approvals: 0, 'work-logs': 0 },
  emptyAreas: await emptyAreasOf(ctx, actor),
  notices: [],
  approvals: [],
  events: [],
});

export async function readHome(ctx: Context, actor: Actor) {
  const [own, messages, tasks, transfers, drive, endingShares, communities] = await Promise.all([
    isStaff(actor) ? companyMatters(ctx, actor) : withoutCompany(ctx, actor),
    countUnreadMessages(ctx, actor),
    openTasksAssignedTo(ctx, actor, LINES),
    countUnopenedTransfers(ctx, actor),
    countFoldersWaiting(ctx, actor),
    sharesEndingSoon(ctx, actor, LINES),
    countInvitations(ctx, actor),
  ]);
  return {
    ...own,
    counts: { ...own.counts, messages, tasks: tasks.count, transfers, drive, communities },
    tasks: tasks.items,
    transfers: transfers ? await listUnopenedTransfers(ctx, actor, LINES) : [],
    endingShares,
  };
}
