import type { PageInput } from '@pabal/contract/core/fields';
import { and, count, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found } from '../core/refusal';
import { attachmentsOf } from '../files/attachments';
import { personOf } from '../orgs/people';
import { members } from '../orgs/tables';
import { asksToBeRead, maySeeNotice } from './policy';
import { countReaders } from './receipts';
import { noticeReceipts, notices } from './tables';

const anyReader = { orgId: sql.placeholder('orgId'), memberId: sql.placeholder('memberId') };

const receiptOf = (memberId: string | SQLWrapper) =>
  sql`(select read_at from ${noticeReceipts} where notice_id = ${sql`${notices.id}`} and recipient_id = ${memberId})`;

const isAskedOf = (memberId: string | SQLWrapper) =>
  asksToBeRead(sql`(select created_at from ${members} where id = ${memberId})`);

const summaryFor = ({ memberId }: { memberId: string | SQLWrapper }) => ({
  id: notices.id,
  orgId: notices.orgId,
  authorId: notices.authorId,
  author: personOf(notices.authorId),
  title: notices.title,
  pinned: notices.pinned,
  createdAt: notices.createdAt,
  readAt: receiptOf(memberId).mapWith((value: string): Date | null => new Date(value)),
  // With `not exists`, PostgreSQL would hash all of the member's receipts for one page.
  isUnread: sql<boolean>`${isAskedOf(memberId)} and ${receiptOf(memberId)} is null`,
});

export async function listNotices(ctx: Context, actor: Staff, input: PageInput) {
  const page = keyset(input, 'desc', [notices.pinned, notices.createdAt, notices.id]);
  const rows = await ctx.db
    .select(summaryFor(actor))
    .from(notices)
    .where(and(maySeeNotice(actor), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.pinned, row.createdAt, row.id]);
}

export async function readNotice(ctx: Context, actor: Staff, { id }: { id: string }) {
  const notice = found(
    await ctx.db
      .select({ ...summaryFor(actor), body: notices.body, editedAt: notices.editedAt })
      .from(notices)
      .where(and(eq(notices.id, id), maySeeNotice(actor))),
  );
  const isAdmin = actor.role === 'admin';
  const attachments = await attachmentsOf(ctx, { kind: 'notice', id });
  return {
    ...notice,
    attachments,
    attachmentIds: attachments.map((file) => file.id),
    readers: isAdmin ? await countReaders(ctx, notice) : null,
    actions: allowed({ edit: isAdmin, delete: isAdmin }),
  };
}

const latestThree = prepared((db) =>
  db
    .select(summaryFor(anyReader))
    .from(notices)
    .where(maySeeNotice(anyReader))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(3)
    .prepare('latest_notices'),
);

/** The three newest, pinned or not. */
export const latestNotices = (ctx: Context, { orgId, memberId }: Staff) =>
  latestThree(ctx.db).execute({ orgId, memberId });

const unreadCount = prepared((db) =>
  db
    .select({ unread: count() })
    .from(notices)
    .where(
      and(
        maySeeNotice(anyReader),
        isAskedOf(anyReader.memberId),
        sql`not exists ${receiptOf(anyReader.memberId)}`,
      ),
    )
    .prepare('unread_notices'),
);

export const countUnreadNotices = async (ctx: Context, { orgId, memberId }: Staff) =>
  one(await unreadCount(ctx.db).execute({ orgId, memberId })).unread;
