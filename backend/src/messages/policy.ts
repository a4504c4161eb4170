import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { messageReceipts, messages } from './tables';

/** Joins a message to the actor's own receipt for it. */
export const isOwnReceipt = (actor: Actor) =>
  and(eq(messageReceipts.messageId, messages.id), eq(messageReceipts.recipientId, actor.memberId));

/** For a query that left-joins on `isOwnReceipt`. */
export const maySeeMessage = (actor: Actor) =>
  or(eq(messages.senderId, actor.memberId), isNotNull(messageReceipts.recipientId));

/** No row unless the actor sent or received the message. `recipientId` is theirs, or null. */
export const findMessage = (ctx: Context, actor: Actor, id: string) =>
  ctx.db
    .select({ id: messages.id, senderId: messages.senderId, recipientId: messageReceipts.recipientId })
    .from(messages)
    .leftJoin(messageReceipts, isOwnReceipt(actor))
    .where(and(eq(messages.id, id), maySeeMessage(actor)));
