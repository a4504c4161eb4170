import { approvalErrors } from '@pabal/contract/approvals';
import { and, eq, inArray } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { fieldRefusal } from '../core/refusal';
import { announce, askToDecide } from './line';
import { approvals, approvalSteps } from './tables';

const isWaitingFor = (memberId: string) =>
  and(eq(approvalSteps.approverId, memberId), eq(approvalSteps.state, 'waiting'));

const stillNeeds = (ctx: Context, memberId: string) =>
  and(
    eq(approvals.state, 'pending'),
    inArray(
      approvals.id,
      ctx.db.select({ id: approvalSteps.docId }).from(approvalSteps).where(isWaitingFor(memberId)),
    ),
  );

/** Pending requests that need the member's decision, now or at a later step. */
export const countApprovalsNeeding = (ctx: Context, memberId: string) =>
  ctx.db.$count(approvals, stillNeeds(ctx, memberId));

/** Gives a member's waiting steps to the successor or, on the successor's own requests, to the acting admin. */
export function handOverApprovals(
  ctx: Context,
  admin: Staff,
  { memberId, successorId }: { memberId: string; successorId: string },
) {
  return transaction(ctx, async (ctx) => {
    const pending = await ctx.db
      .select()
      .from(approvals)
      .where(stillNeeds(ctx, memberId))
      .orderBy(approvals.id)
      .for('update');

    for (const approval of pending) {
      const approverId = [successorId, admin.memberId].find(
        (id) => id !== approval.requesterId && id !== memberId,
      );
      if (!approverId) throw fieldRefusal('successorId', approvalErrors.nobodyToTakeOver(approval.title));
      const moved = await ctx.db
        .update(approvalSteps)
        .set({ approverId })
        .where(and(eq(approvalSteps.docId, approval.id), isWaitingFor(memberId)))
        .returning();
      if (moved.some((step) => step.turnSince)) await askToDecide(ctx, approval, approverId);
      await announce(ctx, approval);
    }
  });
}
