import { approvalErrors, type approvalsApi } from '@pabal/contract/approvals';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { attachFiles, replaceAttachments } from '../files/attachments';
import { lockActiveMembers } from '../orgs/people';
import { members } from '../orgs/tables';
import { toSafeHtml } from '../rich-text/sanitize';
import { announce, changeApproval, passTo } from './line';
import { lockApproval, type ApprovalRow } from './policy';
import { approvals, approvalSteps } from './tables';

type Request = ParsedInputOf<typeof approvalsApi.create>;

const contentOf = ({ formType, title, body, approverIds }: Request) => ({
  formType,
  title,
  body: toSafeHtml(body),
  stepCount: approverIds.length,
});

async function requireApprovers(ctx: Context, actor: Staff, { approverIds }: Request) {
  if (approverIds.includes(actor.memberId)) throw fieldRefusal('approverIds', approvalErrors.ownRequest);
  if (!(await lockActiveMembers(ctx, approverIds, eq(members.orgId, actor.orgId))))
    throw fieldRefusal('approverIds', approvalErrors.approverGone);
}

async function setLine(ctx: Context, approval: ApprovalRow, { approverIds, draft }: Request) {
  const steps = approverIds.map((approverId, index) => ({
    docId: approval.id,
    order: index + 1,
    approverId,
  }));
  if (steps.length > 0) await ctx.db.insert(approvalSteps).values(steps);
  await (draft ? announce(ctx, approval) : passTo(ctx, approval, 1));
}

export function createApproval(ctx: Context, actor: Staff, input: Request) {
  return transaction(ctx, async (ctx) => {
    await requireApprovers(ctx, actor, input);
    const approval = one(
      await ctx.db
        .insert(approvals)
        .values({
          ...contentOf(input),
          orgId: actor.orgId,
          requesterId: actor.memberId,
          updatedAt: ctx.clock.now(),
        })
        .returning(),
    );
    await attachFiles(ctx, actor, input.attachmentIds, { kind: 'approval', id: approval.id });
    await setLine(ctx, approval, input);
    return approval.id;
  });
}

async function lockDraft(ctx: Context, actor: Staff, id: string) {
  const approval = await lockApproval(ctx, actor, id);
  refuseUnless(approval.state === 'draft', approvalErrors.submitted);
  return approval;
}

export function replaceDraft(ctx: Context, actor: Staff, { id, ...input }: Request & { id: string }) {
  return transaction(ctx, async (ctx) => {
    await lockDraft(ctx, actor, id);
    await requireApprovers(ctx, actor, input);
    await ctx.db.delete(approvalSteps).where(eq(approvalSteps.docId, id));
    await replaceAttachments(ctx, actor, input.attachmentIds, { kind: 'approval', id });
    await setLine(ctx, await changeApproval(ctx, id, contentOf(input)), input);
    return id;
  });
}

export function deleteDraft(ctx: Context, actor: Staff, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    const approval = await lockDraft(ctx, actor, id);
    await replaceAttachments(ctx, actor, [], { kind: 'approval', id });
    await ctx.db.delete(approvals).where(eq(approvals.id, id));
    await announce(ctx, approval);
  });
}
