import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { transfersApi } from '@pabal/contract/transfers';
import { transferErrors } from '@pabal/contract/transfers/rules';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { correctContact } from '../contacts/contacts';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { resolveAddresses, type Addressee } from './addressees';
import { publishChange } from './audience';
import { isAwaited, isLive, lockSent } from './policy';
import { findRecipient, mayReaddress } from './recipients';
import { deliver } from './send';
import { transferRecipients as recipients, transfers, type TransferRow } from './tables';

/** A recipient who has not opened it, and cannot before this transaction ends. */
async function lockAwaited(ctx: Context, actor: Staff, id: string) {
  const transfer = await lockSent(ctx, actor, (await findRecipient(ctx, id)).transferId);
  const recipient = await findRecipient(ctx, id);
  refuseUnless(!recipient.readAt, transferErrors.alreadyOpened);
  refuseUnless(!recipient.recalledAt, transferErrors.alreadyRecalled);
  return { transfer, recipient };
}

async function recall(ctx: Context, actor: Staff, transfer: TransferRow, which?: SQL) {
  const recalled = await ctx.db
    .update(recipients)
    .set({ recalledAt: ctx.clock.now(), recalledByName: actor.name })
    .where(and(eq(recipients.transferId, transfer.id), isAwaited, which))
    .returning();
  await ctx.db
    .update(transfers)
    .set({ total: sql`${transfers.total} - ${recalled.length}` })
    .where(eq(transfers.id, transfer.id));
  await publishChange(ctx, 'transfer.updated', transfer, recalled);
  return { count: recalled.length };
}

export const recallUnopened = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  transaction(ctx, async (ctx) => recall(ctx, actor, await lockSent(ctx, actor, id)));

export function recallFromRecipient(ctx: Context, actor: Staff, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    const { transfer } = await lockAwaited(ctx, actor, id);
    await recall(ctx, actor, transfer, eq(recipients.id, id));
  });
}

async function requireNewTo(ctx: Context, transfer: TransferRow, { orgId, email }: Addressee) {
  const isSame = sql`(${recipients.orgId} = ${orgId} or ${recipients.email} = ${email})`;
  if (await ctx.db.$count(recipients, and(eq(recipients.transferId, transfer.id), isLive, isSame)))
    throw fieldRefusal('to', transferErrors.alreadyRecipient);
}

export function readdress(
  ctx: Context,
  actor: Staff,
  { id, to, updateContacts }: ParsedInputOf<typeof transfersApi.readdress>,
) {
  return transaction(ctx, async (ctx) => {
    const { transfer, recipient } = await lockAwaited(ctx, actor, id);
    refuseUnless(!transfer.supersededAt, transferErrors.superseded);
    refuseUnless(mayReaddress(actor, transfer));

    // The same party keeps its name, unless that was only the wrong address.
    const name = recipient.email && recipient.name !== recipient.email ? recipient.name : undefined;
    const { addressees } = await resolveAddresses(ctx, actor, [{ name, ...to }]);
    await requireNewTo(ctx, transfer, one(addressees));
    await recall(ctx, actor, transfer, eq(recipients.id, id));
    if (updateContacts && recipient.email)
      await correctContact(ctx, actor, { name: recipient.name, email: recipient.email }, to);
    return one(await deliver(ctx, actor, transfer, addressees)).id;
  });
}
