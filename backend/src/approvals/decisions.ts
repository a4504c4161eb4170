import { approvalErrors } from '@pabal/contract/approvals';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { changeApproval, notifyAbout, passTo } from './line';
import { isWithdrawable, lockApproval, type ApprovalRow } from './policy';
import { approvalSteps } from './tables';

interface Decision {
  id: string;
  comment?: string;
}

const isCurrentStepOf = (id: string) => and(eq(approvalSteps.docId, id), isNotNull(approvalSteps.turnSince));

async function decideStep(
  ctx: Context,
  actor: Staff,
  { id, comment }: Decision,
  state: 'approved' | 'rejected',
) {
  const approval = await lockApproval(ctx, actor, id);
  refuseUnless(approval.requesterId !== actor.memberId);
  const { rowCount } = await ctx.db
    .update(approvalSteps)
    .set({ state, comment: comment || null, turnSince: null, actedAt: ctx.clock.now() })
    .where(and(isCurrentStepOf(id), eq(approvalSteps.approverId, actor.memberId)));
  refuseUnless(rowCount, approvalErrors.notYourTurn);
  return approval;
}

async function complete(ctx: Context, approval: ApprovalRow) {
  await changeApproval(ctx, approval.id, { state: 'approved' });
  await notifyAbout(ctx, approval, approval.requesterId, {
    en: `Your request was approved: ${approval.title}`,
    ko: `결재가 완료되었습니다: ${approval.title}`,
  });
}

export function approve(ctx: Context, actor: Staff, decision: Decision) {
  return transaction(ctx, async (ctx) => {
    const approval = await decideStep(ctx, actor, decision, 'approved');
    const { id, currentStep, stepCount } = approval;
    await (currentStep < stepCount ? passTo(ctx, approval, currentStep + 1) : complete(ctx, approval));
    return id;
  });
}

export function reject(ctx: Context, actor: Staff, decision: Required<Decision>) {
  return transaction(ctx, async (ctx) => {
    const approval = await decideStep(ctx, actor, decision, 'rejected');
    await changeApproval(ctx, approval.id, { state: 'rejected' });
    await notifyAbout(ctx, approval, approval.requesterId, {
      en: `${actor.name} rejected your request: ${approval.title}`,
      ko: `${actor.name} 님이 결재를 반려했습니다: ${approval.title}`,
    });
    return approval.id;
  });
}

export function withdraw(ctx: Context, actor: Staff, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    const approval = await lockApproval(ctx, actor, id);
    refuseUnless(approval.requesterId === actor.memberId);
    refuseUnless(isWithdrawable(approval), approvalErrors.tooLateToWithdraw);
    await ctx.db.update(approvalSteps).set({ turnSince: null }).where(isCurrentStepOf(id));
    await changeApproval(ctx, id, { state: 'withdrawn' });
    return id;
  });
}
