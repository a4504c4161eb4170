import { eq, sql } from 'drizzle-orm';
import { isStaff, type Actor, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { fileReceivedDocument } from '../documents/register';
import { attachmentsOf } from '../files/attachments';
import type { OpenItem } from '../receipts/routes';
import { publishChange } from './audience';
import { lockTransfer, requireLive, rowsAddressedTo } from './policy';
import { transferRecipients, transfers, type RecipientRow, type TransferRow } from './tables';

const takeIntoArchive = async (ctx: Context, opener: Staff, transfer: TransferRow) =>
  fileReceivedDocument(ctx, opener, {
    ...transfer,
    transferId: transfer.id,
    senderName: transfer.fromOrgName,
    senderNumber: transfer.docNumber,
    files: await attachmentsOf(ctx, { kind: 'transfer', id: transfer.id }),
  });

async function setReceipt(ctx: Context, actor: Actor, transfer: TransferRow, recipient: RecipientRow) {
  const receipt = {
    readAt: ctx.clock.now(),
    readBy: actor.memberId,
    readByName: actor.name,
    memberId: recipient.email && actor.memberId,
  };
  await ctx.db.update(transferRecipients).set(receipt).where(eq(transferRecipients.id, recipient.id));
  await ctx.db
    .update(transfers)
    .set({ received: sql`${transfers.received} + 1` })
    .where(eq(transfers.id, transfer.id));
  if (recipient.orgId && isStaff(actor)) await takeIntoArchive(ctx, actor, transfer);
  await publishChange(ctx, 'receipt.updated', transfer, [recipient]);
  return receipt.readAt;
}

export const openTransfer: OpenItem = async (ctx, actor, id) => {
  const before = requireLive(await rowsAddressedTo(ctx, actor, id)).map((row) => row.readAt);
  if (before.every((readAt) => readAt !== null)) return one(before);

  return transaction(ctx, async (ctx) => {
    const transfer = await lockTransfer(ctx, id);
    const times: Date[] = [];
    // Read again under the lock: a colleague or a recall may have come first.
    for (const recipient of requireLive(await rowsAddressedTo(ctx, actor, id)))
      times.push(recipient.readAt ?? (await setReceipt(ctx, actor, transfer, recipient)));
    return one(times);
  });
};
