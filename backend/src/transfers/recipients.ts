import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { transfersApi } from '@pabal/contract/transfers';
import type { MailState } from '@pabal/contract/transfers/records';
import { and, eq, getTableColumns, ilike, isNotNull, ne, or, sql } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { containing } from '../core/db/columns';
import { keyset } from '../core/db/keyset';
import { found } from '../core/refusal';
import { documentActions } from '../documents/policy';
import { localPartOf } from '../orgs/users';
import { findSent, isAwaited, isLive, type SentTransfer } from './policy';
import { transferRecipients as recipients } from './tables';

/** The best outcome among its latest mails: an organization is refused only when all its handlers are. */
const mailState = sql<MailState>`coalesce((
  select state::text from mails where mails.id = any(transfer_recipients.mail_ids)
  order by array_position('{accepted,queued,refused}', state) limit 1), 'refused')`;

export const isRefused = and(isAwaited, eq(mailState, 'refused'));

/** An organization whose mail is refused can still be told in the app. */
export const canBeReminded = and(isAwaited, or(isNotNull(recipients.orgId), ne(mailState, 'refused')));

const states = {
  confirmed: isNotNull(recipients.readAt),
  'not-confirmed': isAwaited,
  refused: isRefused,
  recalled: isNotNull(recipients.recalledAt),
};

export const selectRecipients = (ctx: Context) =>
  ctx.db.select({ ...getTableColumns(recipients), mailState }).from(recipients);
export type TrackedRecipient = Awaited<ReturnType<typeof selectRecipients>>[number];

/** Correcting an address sends the document anew, so it takes the right to send it. */
export const mayReaddress = (actor: Staff, transfer: SentTransfer) =>
  !transfer.supersededAt && documentActions(actor, transfer.document).includes('send');

function describeRecipient(actor: Staff, transfer: SentTransfer, recipient: TrackedRecipient) {
  const { name, email, readAt, readByName, recalledAt } = recipient;
  const isWaiting = !readAt && !recalledAt;
  // Someone who never gave a name goes by the start of their address.
  const opener = email && readByName === localPartOf(email) ? null : readByName;
  return {
    ...recipient,
    detail: [opener, email].filter((part) => part && part !== name).join(' · ') || null,
    actions: allowed({ recall: isWaiting, readdress: isWaiting && mayReaddress(actor, transfer) }),
  };
}

export async function listRecipients(
  ctx: Context,
  actor: Staff,
  { id, state, q, ...paging }: ParsedInputOf<typeof transfersApi.recipients>,
) {
  const transfer = await findSent(ctx, actor, id);
  const page = keyset(paging, 'asc', [recipients.name, recipients.id]);
  const rows = await selectRecipients(ctx)
    .where(
      and(
        eq(recipients.transferId, id),
        state ? states[state] : isLive,
        q ? or(ilike(recipients.name, containing(q)), ilike(recipients.email, containing(q))) : undefined,
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(
    rows.map((row) => describeRecipient(actor, transfer, row)),
    (row) => [row.name, row.id],
  );
}

export const findRecipient = async (ctx: Context, id: string) =>
  found(await selectRecipients(ctx).where(eq(recipients.id, id)));

export async function readRecipient(ctx: Context, actor: Staff, { id }: { id: string }) {
  const recipient = await findRecipient(ctx, id);
  return describeRecipient(actor, await findSent(ctx, actor, recipient.transferId), recipient);
}
