import { eq, getTableColumns } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { attachmentsOf } from '../files/attachments';
import { personOf } from '../orgs/people';
import { actionsOn, isVisibleApproval } from './policy';
import { approvals, approvalSteps } from './tables';

export async function readApproval(ctx: Context, actor: Staff, { id }: { id: string }) {
  const approval = found(
    await ctx.db
      .select({ ...getTableColumns(approvals), requester: personOf(approvals.requesterId) })
      .from(approvals)
      .where(isVisibleApproval(actor, id)),
  );
  const steps = await ctx.db
    .select({ ...getTableColumns(approvalSteps), approver: personOf(approvalSteps.approverId) })
    .from(approvalSteps)
    .where(eq(approvalSteps.docId, id))
    .orderBy(approvalSteps.order);
  const attachments = await attachmentsOf(ctx, { kind: 'approval', id });
  return {
    ...approval,
    steps,
    attachments,
    attachmentIds: attachments.map((file) => file.id),
    actions: actionsOn(actor, approval, steps),
  };
}
