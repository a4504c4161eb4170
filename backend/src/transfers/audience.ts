import { and, eq, inArray, or } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { one } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { listenersOf } from '../documents/announce';
import { documents } from '../documents/tables';
import { isActiveIn } from '../orgs/people';
import { members, users } from '../orgs/tables';
import { isHandler } from './policy';
import type { RecipientRow, TransferRow } from './tables';

export type Recipient = Pick<RecipientRow, 'id' | 'name' | 'orgId' | 'email' | 'memberId'>;

/** Each recipient with the members who can open it: an organization's handlers, or an address's owner. */
export async function withPeople(ctx: Context, recipients: Recipient[]) {
  const orgIds = compact(recipients.map((recipient) => recipient.orgId));
  const emails = compact(recipients.map((recipient) => recipient.email));
  const people = () =>
    ctx.db
      .select({ id: members.id, orgId: members.orgId, email: users.email, language: users.language })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId));
  const handlers = orgIds.length ? await people().where(and(isAnyOf(members.orgId, orgIds), isHandler)) : [];
  const owners = emails.length
    ? await people().where(and(inArray(users.email, emails), eq(members.status, 'active')))
    : [];

  const peopleAt = { ...groupBy(handlers, 'orgId'), ...groupBy(owners, 'email') };
  return recipients.map((recipient) => {
    const { orgId, email, memberId } = recipient;
    const there = peopleAt[orgId ?? email ?? ''] ?? [];
    return { ...recipient, people: there.filter(({ id }) => !memberId || id === memberId) };
  });
}

export const memberIdsOf = (reached: { people: { id: string }[] }[]) =>
  reached.flatMap(({ people }) => people.map((person) => person.id));

/** The members whose Outbox shows a transfer. */
export async function sendersSideOf(ctx: Context, { fromOrgId, senderId, documentId }: TransferRow) {
  const document = one(await ctx.db.select().from(documents).where(eq(documents.id, documentId)));
  const readerIds = await listenersOf(ctx, document);
  const rows = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        isActiveIn(fromOrgId),
        or(
          isHandler,
          eq(members.role, 'manager'),
          eq(members.id, senderId),
          eq(members.id, document.authorId),
        ),
        readerIds.includes(fromOrgId) ? undefined : isAnyOf(members.id, readerIds),
      ),
    );
  return rows.map((row) => row.id);
}

/** Tells the sender's side and these recipients only, so that the others never learn of them. */
export async function publishChange(
  ctx: Context,
  event: 'transfer.updated' | 'transfer.superseded' | 'receipt.updated',
  transfer: TransferRow,
  recipients: Recipient[],
) {
  const to = [...(await sendersSideOf(ctx, transfer)), ...memberIdsOf(await withPeople(ctx, recipients))];
  await publish(ctx, { event, id: transfer.id, to });
}
