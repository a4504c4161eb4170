import { handoverErrors } from '@pabal/contract/handover';
import { eq } from 'drizzle-orm';
import { countApprovalsNeeding, handOverApprovals } from '../approvals/handover';
import { endPersonalMemberships } from '../communities/memberships';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { closeSockets, publish } from '../core/realtime/publish';
import { fieldRefusal } from '../core/refusal';
import { countDriveHoldings, handOverDrive } from '../drive/handover';
import { devices } from '../notifications/tables';
import { readMember } from '../orgs/member-admin';
import { lockOrg, requireAnotherAdmin, staffChanged } from '../orgs/members';
import { requireColleagues } from '../orgs/people';
import { members } from '../orgs/tables';
import { countEventsToHandOver, handOverEvents } from '../schedule/handover';
import { countOpenTasksOf, handOverTasks } from '../tasks/handover';
import { handOverWorkLogs } from '../work-logs/handover';
import { countLogsToApprove } from '../work-logs/reading';

export async function previewHandover(ctx: Context, admin: Staff, { id }: { id: string }) {
  const member = await readMember(ctx, admin, { id });
  const { folders, shares } = await countDriveHoldings(ctx, id);
  return {
    member,
    folders,
    receivedShares: shares,
    approvals: await countApprovalsNeeding(ctx, id),
    workLogs: await countLogsToApprove(ctx, id),
    tasks: await countOpenTasksOf(ctx, admin, id),
    events: await countEventsToHandOver(ctx, admin, id),
  };
}

export function removeMember(
  ctx: Context,
  admin: Staff,
  { id: memberId, successorId }: { id: string; successorId: string },
) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, admin.orgId);
    await requireColleagues(ctx, admin, [memberId, successorId]);
    await requireAnotherAdmin(ctx, admin.orgId, memberId);
    if (successorId === memberId) throw fieldRefusal('successorId', handoverErrors.ownSuccessor);

    // First, so that no new request can name them as approver while their work is being moved.
    const leaver = one(
      await ctx.db.update(members).set({ status: 'removed' }).where(eq(members.id, memberId)).returning(),
    );
    if (leaver.handlesDocuments)
      await ctx.db.update(members).set({ handlesDocuments: true }).where(eq(members.id, successorId));
    await handOverDrive(ctx, admin, memberId, successorId);
    for (const handOver of [handOverApprovals, handOverWorkLogs, handOverTasks, handOverEvents])
      await handOver(ctx, admin, { memberId, successorId });
    await endPersonalMemberships(ctx, memberId);

    await ctx.db.delete(devices).where(eq(devices.memberId, memberId));
    await closeSockets(ctx, [memberId]);
    await publish(ctx, staffChanged(admin.orgId, memberId));
    return readMember(ctx, admin, { id: memberId });
  });
}
