import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { noticesApi } from '@pabal/contract/notices';
import { and, eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { found } from '../core/refusal';
import { attachFiles, replaceAttachments } from '../files/attachments';
import { notify, retract } from '../notifications/notify';
import { members } from '../orgs/tables';
import { toSafeHtml } from '../rich-text/sanitize';
import { isAddressedBy, lockNotice, maySeeNotice } from './policy';
import { noticeReceipts, notices } from './tables';

const linkTo = (id: string) => `/notices/${id}`;

export function postNotice(ctx: Context, actor: Staff, input: ParsedInputOf<typeof noticesApi.create>) {
  const { title, pinned, attachmentIds } = input;
  const { orgId, memberId } = actor;
  const now = ctx.clock.now();

  return transaction(ctx, async (ctx) => {
    const { id } = one(
      await ctx.db
        .insert(notices)
        .values({ orgId, authorId: memberId, title, body: toSafeHtml(input.body), pinned, createdAt: now })
        .returning({ id: notices.id }),
    );
    await ctx.db.insert(noticeReceipts).values({ noticeId: id, recipientId: memberId, readAt: now });
    await attachFiles(ctx, actor, attachmentIds, { kind: 'notice', id });

    // Events go out in order, and this one should not wait behind one for each member's bell.
    await publish(ctx, { event: 'notice.updated', id, to: [orgId] });
    const others = await ctx.db
      .select({ id: members.id })
      .from(members)
      .where(isAddressedBy({ orgId, authorId: memberId }));
    await notify(ctx, {
      to: others.map((member) => member.id),
      kind: 'notice',
      text: { en: `New notice: ${title}`, ko: `새 공지사항: ${title}` },
      subjectId: id,
      link: linkTo(id),
    });
    return id;
  });
}

export function editNotice(ctx: Context, actor: Staff, input: ParsedInputOf<typeof noticesApi.update>) {
  const { id, title, body, pinned, attachmentIds } = input;
  return transaction(ctx, async (ctx) => {
    found(
      await ctx.db
        .update(notices)
        .set({ title, body: body && toSafeHtml(body), pinned, editedAt: ctx.clock.now() })
        .where(and(eq(notices.id, id), maySeeNotice(actor)))
        .returning({ id: notices.id }),
    );
    if (attachmentIds) await replaceAttachments(ctx, actor, attachmentIds, { kind: 'notice', id });
    await publish(ctx, { event: 'notice.updated', id, to: [actor.orgId] });
  });
}

export const deleteNotice = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  transaction(ctx, async (ctx) => {
    await lockNotice(ctx, actor, id, 'update');
    await replaceAttachments(ctx, actor, [], { kind: 'notice', id });
    await ctx.db.delete(noticeReceipts).where(eq(noticeReceipts.noticeId, id));
    await ctx.db.delete(notices).where(eq(notices.id, id));
    const staff = ctx.db.select({ id: members.id }).from(members).where(eq(members.orgId, actor.orgId));
    await retract(ctx, staff, linkTo(id));
    await publish(ctx, { event: 'notice.updated', id, to: [actor.orgId] });
  });
