import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { PageInput } from '@pabal/contract/core/fields';
import type { messagesApi } from '@pabal/contract/messages';
import { and, count, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import { allowed, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found } from '../core/refusal';
import { attachmentsOf } from '../files/attachments';
import { personOf } from '../orgs/people';
import { members } from '../orgs/tables';
import { findMessage, isOwnReceipt, maySeeMessage } from './policy';
import { messageReceipts, messages } from './tables';

const summary = {
  id: messages.id,
  senderId: messages.senderId,
  sender: personOf(messages.senderId),
  subject: messages.subject,
  sentAt: messages.sentAt,
  hasAttachments: messages.hasAttachments,
  total: messages.total,
};
const forSender = { read: messages.read, firstRecipient: personOf(messages.firstRecipientId) };

async function listInbox(ctx: Context, actor: Actor, input: PageInput) {
  const page = keyset(input, 'desc', [messageReceipts.sentAt, messageReceipts.messageId]);
  const rows = await ctx.db
    .select({ ...summary, readAt: messageReceipts.readAt })
    .from(messages)
    .innerJoin(messageReceipts, isOwnReceipt(actor))
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.sentAt, row.id]);
}

async function listSent(ctx: Context, actor: Actor, input: PageInput) {
  const page = keyset(input, 'desc', [messages.sentAt, messages.id]);
  const rows = await ctx.db
    .select({ ...summary, ...forSender })
    .from(messages)
    .where(and(eq(messages.senderId, actor.memberId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.sentAt, row.id]);
}

export const listMessages = (ctx: Context, actor: Actor, input: ParsedInputOf<typeof messagesApi.list>) =>
  (input.box === 'inbox' ? listInbox : listSent)(ctx, actor, input);

export async function readMessage(ctx: Context, actor: Actor, { id }: { id: string }) {
  const { read, firstRecipient, receipt, senderStatus, replyToId, ...message } = found(
    await ctx.db
      .select({
        ...summary,
        ...forSender,
        body: messages.body,
        replyToId: messages.replyToId,
        receipt: messageReceipts,
        senderStatus: members.status,
      })
      .from(messages)
      .innerJoin(members, eq(members.id, messages.senderId))
      .leftJoin(messageReceipts, isOwnReceipt(actor))
      .where(and(eq(messages.id, id), maySeeMessage(actor))),
  );
  const isSender = message.senderId === actor.memberId;
  const [original] = replyToId ? await findMessage(ctx, actor, replyToId) : [];
  const attachments = message.hasAttachments ? await attachmentsOf(ctx, { kind: 'message', id }) : [];
  return {
    ...message,
    ...(isSender && { read, firstRecipient }),
    readAt: receipt?.readAt,
    replyToId: original?.id ?? null,
    attachments,
    attachmentIds: attachments.map((file) => file.id),
    actions: allowed({ reply: !isSender && senderStatus === 'active' }),
  };
}

const MOST_COUNTED = 1000;

const unreadCount = prepared((db) => {
  const unread = db
    .select({ recipientId: messageReceipts.recipientId })
    .from(messageReceipts)
    .where(and(eq(messageReceipts.recipientId, sql.placeholder('memberId')), isNull(messageReceipts.readAt)))
    .limit(MOST_COUNTED)
    .as('unread');
  return db.select({ unread: count() }).from(unread).prepare('unread_messages');
});

export const countUnreadMessages = async (ctx: Context, { memberId }: Actor) =>
  one(await unreadCount(ctx.db).execute({ memberId })).unread;

/** Whether a member has sent or received any message. */
export const holdsMessages = (memberId: string | SQLWrapper) =>
  // `exists` would let the planner scan a whole table in the hope of an early match; `max` takes the index.
  sql<boolean>`(coalesce(
    (select max(sent_at) from ${messageReceipts} where recipient_id = ${sql`${memberId}`}),
    (select max(sent_at) from ${messages} where sender_id = ${sql`${memberId}`})) is not null)`;
