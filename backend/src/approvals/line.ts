import type { Localized } from '@pabal/contract/core/language';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { one } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { notify } from '../notifications/notify';
import type { ApprovalRow } from './policy';
import { approvals, approvalSteps } from './tables';

export const notifyAbout = (ctx: Context, { id }: ApprovalRow, memberId: string, text: Localized) =>
  notify(ctx, { to: [memberId], kind: 'approval', text, subjectId: id, link: `/approvals/${id}` });

export const askToDecide = (ctx: Context, approval: ApprovalRow, approverId: string) =>
  notifyAbout(ctx, approval, approverId, {
    en: `Waiting for your approval: ${approval.title}`,
    ko: `결재할 문서가 도착했습니다: ${approval.title}`,
  });

/** Tells the screens of everyone who can see the request. */
export async function announce(ctx: Context, { id, requesterId, state }: ApprovalRow) {
  const line =
    state === 'draft' ? [] : await ctx.db.select().from(approvalSteps).where(eq(approvalSteps.docId, id));
  await publish(ctx, {
    event: 'approval.updated',
    id,
    to: [requesterId, ...line.map((step) => step.approverId)],
  });
}

export async function changeApproval(ctx: Context, id: string, change: Partial<ApprovalRow>) {
  const changed = one(
    await ctx.db
      .update(approvals)
      .set({ ...change, updatedAt: ctx.clock.now() })
      .where(eq(approvals.id, id))
      .returning(),
  );
  await announce(ctx, changed);
  return changed;
}

/** Makes the request wait for one step. */
export async function passTo(ctx: Context, approval: ApprovalRow, order: number) {
  const now = ctx.clock.now();
  const { approverId } = one(
    await ctx.db
      .update(approvalSteps)
      .set({ turnSince: now })
      .where(and(eq(approvalSteps.docId, approval.id), eq(approvalSteps.order, order)))
      .returning(),
  );
  await changeApproval(ctx, approval.id, {
    state: 'pending',
    currentStep: order,
    submittedAt: approval.submittedAt ?? now,
  });
  await askToDecide(ctx, approval, approverId);
}
