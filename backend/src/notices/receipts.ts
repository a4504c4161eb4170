import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { noticesApi } from '@pabal/contract/notices';
import { and, count, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { publish } from '../core/realtime/publish';
import { adminIdsOf } from '../orgs/members';
import { departments, members } from '../orgs/tables';
import type { OpenItem } from '../receipts/routes';
import { asksToBeRead, isAddressedBy, lockNotice, requireNotice } from './policy';
import { noticeReceipts, notices } from './tables';

type Notice = Awaited<ReturnType<typeof requireNotice>>;

const isReceiptOf = (noticeId: string, memberId: string | typeof members.id) =>
  and(eq(noticeReceipts.noticeId, noticeId), eq(noticeReceipts.recipientId, memberId));

const hasReadOrShould = (notice: Notice) =>
  and(isAddressedBy(notice), or(isNotNull(noticeReceipts.readAt), asksToBeRead(members.createdAt)));

export const openNotice: OpenItem = (ctx, actor, id) =>
  transaction(ctx, async (ctx) => {
    const { orgId } = await lockNotice(ctx, actor, id, 'key share');
    const [first] = await ctx.db
      .insert(noticeReceipts)
      .values({ noticeId: id, recipientId: actor.memberId, readAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!first)
      return one(await ctx.db.select().from(noticeReceipts).where(isReceiptOf(id, actor.memberId))).readAt;

    await publish(ctx, {
      event: 'receipt.updated',
      id,
      to: [actor.memberId, ...(await adminIdsOf(ctx, orgId))],
    });
    return first.readAt;
  });

export const countReaders = async (ctx: Context, notice: Notice) =>
  one(
    await ctx.db
      .select({ read: count(noticeReceipts.readAt), total: count() })
      .from(members)
      .innerJoin(notices, eq(notices.id, notice.id))
      .leftJoin(noticeReceipts, isReceiptOf(notice.id, members.id))
      .where(hasReadOrShould(notice)),
  );

export async function listReaders(
  ctx: Context,
  actor: Staff,
  input: ParsedInputOf<typeof noticesApi.recipients>,
) {
  const notice = await requireNotice(ctx, actor, input.id);
  const page = keyset(input, 'asc', [members.name, members.id]);
  const isInState = input.state === 'confirmed' ? isNotNull : isNull;
  const rows = await ctx.db
    .select({ id: members.id, name: members.name, detail: departments.name, readAt: noticeReceipts.readAt })
    .from(members)
    .innerJoin(notices, eq(notices.id, notice.id))
    .leftJoin(departments, eq(departments.id, members.deptId))
    .leftJoin(noticeReceipts, isReceiptOf(notice.id, members.id))
    .where(and(hasReadOrShould(notice), isInState(noticeReceipts.recipientId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.name, row.id]);
}
