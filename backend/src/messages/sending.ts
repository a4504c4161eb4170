import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import { messageErrors, type messagesApi } from '@pabal/contract/messages';
import { and, eq, sql } from 'drizzle-orm';
import { lockReachable } from '../communities/policy';
import { isStaff, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { idArray } from '../core/db/columns';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { fieldRefusal, found, refuseUnless } from '../core/refusal';
import { attachFiles } from '../files/attachments';
import { notify } from '../notifications/notify';
import { memberIdsInDepartments, requireDepartments } from '../orgs/people';
import { members } from '../orgs/tables';
import { findMessage } from './policy';
import { messageReceipts, messages } from './tables';

type NewMessage = ParsedInputOf<typeof messagesApi.send>;

/** Whoever wrote to the actor can be answered, even when they no longer share a community. */
async function answerableSender(ctx: Context, actor: Actor, messageId: string) {
  const { senderId } = found(await findMessage(ctx, actor, messageId));
  const isActive = await ctx.db.$count(members, and(eq(members.id, senderId), eq(members.status, 'active')));
  return isActive ? senderId : undefined;
}

async function namedMembers(ctx: Context, actor: Actor, { memberIds, replyToId }: NewMessage) {
  const answeredId = replyToId && (await answerableSender(ctx, actor, replyToId));
  const others = memberIds.filter((id) => id !== answeredId);
  if (!(await lockReachable(ctx, actor, others))) throw fieldRefusal('memberIds', messageErrors.unreachable);
  return memberIds;
}

async function departmentMembers(ctx: Context, actor: Actor, { departmentIds }: NewMessage) {
  if (departmentIds.length === 0) return [];
  refuseUnless(isStaff(actor), errors.notFound);
  await requireDepartments(ctx, actor, departmentIds);
  return (await memberIdsInDepartments(ctx, actor.orgId, departmentIds)).filter(
    (id) => id !== actor.memberId,
  );
}

export function sendMessage(ctx: Context, actor: Actor, input: NewMessage) {
  const { subject, body, replyToId, attachmentIds } = input;
  return transaction(ctx, async (ctx) => {
    const named = await namedMembers(ctx, actor, input);
    const to = [...new Set([...named, ...(await departmentMembers(ctx, actor, input))])];
    const [firstRecipientId] = to;
    if (!firstRecipientId) throw fieldRefusal('departmentIds', messageErrors.nobodyAddressed);

    const sentAt = ctx.clock.now();
    const { id } = one(
      await ctx.db
        .insert(messages)
        .values({
          senderId: actor.memberId,
          subject,
          body,
          replyToId,
          hasAttachments: attachmentIds.length > 0,
          firstRecipientId,
          total: to.length,
          sentAt,
        })
        .returning({ id: messages.id }),
    );
    await ctx.db.execute(sql`
      insert into ${messageReceipts} (message_id, recipient_id, sent_at)
      select ${id}, unnest(${idArray(to)}), ${sentAt}`);
    await attachFiles(ctx, actor, attachmentIds, { kind: 'message', id });

    await publish(ctx, { event: 'message.new', id, to });
    await notify(ctx, {
      to: to.filter((memberId) => memberId !== actor.memberId),
      kind: 'message',
      text: { en: `Message from ${actor.name}: ${subject}`, ko: `${actor.name} 님의 쪽지: ${subject}` },
      subjectId: id,
      link: `/messages/${id}`,
    });
    return id;
  });
}
