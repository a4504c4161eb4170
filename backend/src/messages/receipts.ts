import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { messagesApi } from '@pabal/contract/messages';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { publish } from '../core/realtime/publish';
import { found, refuseUnless } from '../core/refusal';
import { departments, members, orgs } from '../orgs/tables';
import type { OpenItem } from '../receipts/routes';
import { findMessage } from './policy';
import { messageReceipts, messages } from './tables';

export const openMessage: OpenItem = (ctx, actor, id) =>
  transaction(ctx, async (ctx) => {
    const isOwn = and(eq(messageReceipts.messageId, id), eq(messageReceipts.recipientId, actor.memberId));
    const readAt = ctx.clock.now();
    const { rowCount } = await ctx.db
      .update(messageReceipts)
      .set({ readAt })
      .where(and(isOwn, isNull(messageReceipts.readAt)));
    if (!rowCount) return found(await ctx.db.select().from(messageReceipts).where(isOwn)).readAt ?? readAt;

    const { senderId } = one(
      await ctx.db
        .update(messages)
        .set({ read: sql`${messages.read} + 1` })
        .where(eq(messages.id, id))
        .returning({ senderId: messages.senderId }),
    );
    await publish(ctx, { event: 'receipt.updated', id, to: [senderId, actor.memberId] });
    return readAt;
  });

export async function listRecipients(
  ctx: Context,
  actor: Actor,
  input: ParsedInputOf<typeof messagesApi.recipients>,
) {
  refuseUnless(found(await findMessage(ctx, actor, input.id)).senderId === actor.memberId);
  const page = keyset(input, 'asc', [members.name, members.id]);
  const isInState = input.state === 'confirmed' ? isNotNull : isNull;
  const detail = sql<string | null>`
    case when ${members.orgId} = ${actor.orgId} then ${departments.name} else ${orgs.name} end`;
  const rows = await ctx.db
    .select({ id: members.id, name: members.name, detail, readAt: messageReceipts.readAt })
    .from(messageReceipts)
    .innerJoin(members, eq(members.id, messageReceipts.recipientId))
    .leftJoin(departments, eq(departments.id, members.deptId))
    .leftJoin(orgs, eq(orgs.id, members.orgId))
    .where(and(eq(messageReceipts.messageId, input.id), isInState(messageReceipts.readAt), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.name, row.id]);
}
