import { transferErrors } from '@pabal/contract/transfers/rules';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { announce, askedBy, type Asker } from './announce';
import type { Recipient } from './audience';
import { lockSent, wasRemindedToday } from './policy';
import { canBeReminded, isRefused } from './recipients';
import { transferRecipients, transfers, type TransferRow } from './tables';

const recipientsOf = (ctx: Context, transfer: TransferRow, which?: SQL) =>
  ctx.db
    .select()
    .from(transferRecipients)
    .where(and(eq(transferRecipients.transferId, transfer.id), which));

const trackMails = (ctx: Context, mailed: (Recipient & { mailIds: string[] })[]) =>
  ctx.db.execute(sql`
    update ${transferRecipients} set mail_ids = mailed."mailIds"
    from json_to_recordset(${JSON.stringify(mailed)}) mailed (id uuid, "mailIds" uuid[])
    where ${transferRecipients.id} = mailed.id`);

async function lockCurrent(ctx: Context, actor: Staff, id: string) {
  const transfer = await lockSent(ctx, actor, id);
  refuseUnless(!transfer.supersededAt, transferErrors.superseded);
  refuseUnless(!transfer.document.voidedAt, transferErrors.isVoid);
  return transfer;
}

/** Reminds whoever has not opened a locked transfer, and tells how many they are. */
export async function sendReminders(ctx: Context, transfer: TransferRow, asker: Asker) {
  const recipients = await recipientsOf(ctx, transfer, canBeReminded);
  if (recipients.length === 0) return 0;
  await ctx.db.update(transfers).set({ remindedAt: ctx.clock.now() }).where(eq(transfers.id, transfer.id));
  await trackMails(ctx, await announce(ctx, transfer, recipients, 'transferReminder', asker));
  return recipients.length;
}

export function remind(ctx: Context, actor: Staff, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    const transfer = await lockCurrent(ctx, actor, id);
    refuseUnless(!wasRemindedToday(ctx, transfer, actor.timeZone), transferErrors.remindedToday);
    const count = await sendReminders(ctx, transfer, askedBy(actor));
    refuseUnless(count > 0, transferErrors.nobodyToRemind);
    return { count };
  });
}

export function resendRefused(ctx: Context, actor: Staff, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    const transfer = await lockCurrent(ctx, actor, id);
    const recipients = await recipientsOf(ctx, transfer, isRefused);
    await trackMails(ctx, await announce(ctx, transfer, recipients, 'transferNotice', askedBy(actor)));
    return { count: recipients.length };
  });
}
