import { dayOf } from '@pabal/contract/core/days';
import { errors } from '@pabal/contract/core/errors';
import { isManager } from '@pabal/contract/core/roles';
import { transferErrors } from '@pabal/contract/transfers/rules';
import { and, eq, getTableColumns, isNull, or, sql, type Placeholder } from 'drizzle-orm';
import { isStaff, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { found, refuseUnless } from '../core/refusal';
import { isReadableBy } from '../documents/policy';
import { documents } from '../documents/tables';
import { members } from '../orgs/tables';
import { transferRecipients as recipients, transfers, type TransferRow } from './tables';

/** Over `members`: those who open their organization's Inbox. */
export const isHandler = and(
  eq(members.status, 'active'),
  or(eq(members.role, 'admin'), eq(members.handlesDocuments, true)),
);

/**
 * Over `transfers` joined to `documents`. The sender's side is whoever sent it or could have, for as long as
 * they may read the document.
 */
export function isOnSendersSide(actor: Actor) {
  if (!isStaff(actor)) return sql`false`;
  const isOwn = or(eq(transfers.senderId, actor.memberId), eq(documents.authorId, actor.memberId));
  return and(
    eq(transfers.fromOrgId, actor.orgId),
    isReadableBy(actor),
    isManager(actor.role) || actor.handlesDocuments ? undefined : isOwn,
  );
}

/** What a transfer can reach the actor by. `inboxOrgId` is null unless they open their organization's Inbox. */
export const readerOf = ({ email, memberId, orgId, handlesDocuments }: Actor) => ({
  email,
  memberId,
  inboxOrgId: handlesDocuments ? orgId : null,
});
export type Reader = Record<keyof ReturnType<typeof readerOf>, string | null | Placeholder>;

/** Over `transferRecipients`: each way in which a row can be the reader's. */
export const addressesOf = ({ email, memberId, inboxOrgId }: Reader) => ({
  personal: sql`(${recipients.email} = ${email}
    and (${recipients.memberId} is null or ${recipients.memberId} = ${memberId}))`,
  official: sql`${recipients.orgId} = ${inboxOrgId}`,
});

export const isAddressedTo = (actor: Actor) => or(...Object.values(addressesOf(readerOf(actor))));
export const isLive = isNull(recipients.recalledAt);
export const isAwaited = and(isLive, isNull(recipients.readAt));

/** Over `transfers`. */
export const wasReceivedBy = (actor: Actor) => sql<boolean>`exists (
  select from ${recipients}
  where ${recipients.transferId} = ${transfers.id} and ${isLive} and ${isAddressedTo(actor)})`;

const selectSent = (ctx: Context, actor: Actor, id: string) =>
  ctx.db
    .select({ ...getTableColumns(transfers), document: documents })
    .from(transfers)
    .innerJoin(documents, eq(documents.id, transfers.documentId))
    .where(and(eq(transfers.id, id), isOnSendersSide(actor)));

export const findSent = async (ctx: Context, actor: Actor, id: string) =>
  found(await selectSent(ctx, actor, id));
export type SentTransfer = Awaited<ReturnType<typeof findSent>>;

/** Every change to a transfer or its recipients takes the transfer's lock first, so a race has one winner. */
export const lockSent = async (ctx: Context, actor: Actor, id: string) =>
  found(await selectSent(ctx, actor, id).for('no key update', { of: transfers }));

/** The same lock, for a caller whose access is already settled. */
export const lockTransfer = async (ctx: Context, id: string) =>
  found(await ctx.db.select().from(transfers).where(eq(transfers.id, id)).for('no key update'));

/** The actor's rows on a transfer, recalled ones too: their organization's first, then their own address's. */
export const rowsAddressedTo = (ctx: Context, actor: Actor, transferId: string) =>
  ctx.db
    .select()
    .from(recipients)
    .where(and(eq(recipients.transferId, transferId), isAddressedTo(actor)))
    .orderBy(recipients.orgId);

/** The rows that stand, or 404. Only someone from whom it was recalled is told why. */
export function requireLive<Row extends { recalledAt: Date | null }>(rows: Row[]) {
  const live = rows.filter((row) => !row.recalledAt);
  refuseUnless(live.length > 0, rows.length > 0 ? transferErrors.recalled : errors.notFound);
  return live;
}

/** How the actor stands to a transfer. It is a 404 unless they are on one side, or on both. */
export async function sidesOf(ctx: Context, actor: Actor, id: string) {
  const [sent] = await selectSent(ctx, actor, id);
  const rows = await rowsAddressedTo(ctx, actor, id);
  return { sent, receipts: sent ? rows.filter((row) => !row.recalledAt) : requireLive(rows) };
}

export const wasRemindedToday = (ctx: Context, { remindedAt }: TransferRow, timeZone: string) =>
  remindedAt !== null && dayOf(remindedAt, timeZone) === dayOf(ctx.clock.now(), timeZone);
