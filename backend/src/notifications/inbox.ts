import type { PageInput } from '@pabal/contract/core/fields';
import { MOST_UNREAD_COUNTED } from '@pabal/contract/notifications';
import { and, eq, isNull, like, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { keyset } from '../core/db/keyset';
import { found } from '../core/refusal';
import { notifications } from './tables';

const isFor = (actor: Actor) => eq(notifications.memberId, actor.memberId);
const isUnreadBy = (actor: Actor) => and(isFor(actor), isNull(notifications.readAt));

export async function listNotifications(ctx: Context, actor: Actor, paging: PageInput) {
  const page = keyset(paging, 'desc', [notifications.createdAt, notifications.id]);
  const rows = await ctx.db
    .select()
    .from(notifications)
    .where(and(isFor(actor), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const unread = ctx.db
    .select({ memberId: notifications.memberId })
    .from(notifications)
    .where(isUnreadBy(actor))
    .limit(MOST_UNREAD_COUNTED)
    .as('unread');
  return { ...page.toPage(rows, (row) => [row.createdAt, row.id]), unread: await ctx.db.$count(unread) };
}

export async function markRead(ctx: Context, actor: Actor, { id }: { id: string }) {
  found(
    await ctx.db
      .update(notifications)
      .set({ readAt: sql`coalesce(${notifications.readAt}, ${ctx.clock.now()})` })
      .where(and(isFor(actor), eq(notifications.id, id)))
      .returning({ id: notifications.id }),
  );
}

export async function markAllRead(ctx: Context, actor: Actor, { subjectId }: { subjectId?: string }) {
  const leadsToSubject = subjectId ? like(notifications.link, `%/${subjectId}`) : undefined;
  await ctx.db
    .update(notifications)
    .set({ readAt: ctx.clock.now() })
    .where(and(isUnreadBy(actor), leadsToSubject));
}
