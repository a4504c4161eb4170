import { and, eq, ne, or, sql } from 'drizzle-orm';
import { allowed, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { approvals, approvalSteps } from './tables';

export type ApprovalRow = typeof approvals.$inferSelect;
type StepRow = typeof approvalSteps.$inferSelect;

const isOnLine = (actor: Actor) => sql`exists (
  select from ${approvalSteps} line where line.doc_id = ${approvals.id} and line.approver_id = ${actor.memberId})`;

/** The requester sees a request and, once it is submitted, so does its line. An admin has no more right. */
export const isVisibleApproval = (actor: Actor, id: string) =>
  and(
    eq(approvals.id, id),
    or(eq(approvals.requesterId, actor.memberId), and(ne(approvals.state, 'draft'), isOnLine(actor))),
  );

/** Every change to a request or its line starts here, so two that race take turns. */
export const lockApproval = async (ctx: Context, actor: Actor, id: string) =>
  found(await ctx.db.select().from(approvals).where(isVisibleApproval(actor, id)).for('update'));

export const isWithdrawable = ({ state, currentStep }: ApprovalRow) =>
  state === 'pending' && currentStep === 1;

export function actionsOn(actor: Actor, approval: ApprovalRow, steps: StepRow[]) {
  const isOwn = approval.requesterId === actor.memberId;
  const isOwnDraft = isOwn && approval.state === 'draft';
  const hasTurn = steps.some((step) => step.turnSince !== null && step.approverId === actor.memberId);
  return allowed({
    edit: isOwnDraft,
    delete: isOwnDraft,
    approve: hasTurn,
    reject: hasTurn,
    withdraw: isOwn && isWithdrawable(approval),
    rewrite: isOwn && (approval.state === 'rejected' || approval.state === 'withdrawn'),
  });
}
