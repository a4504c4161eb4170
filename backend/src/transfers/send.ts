import { randomUUID } from 'node:crypto';
import { dayOf } from '@pabal/contract/core/days';
import { fold, initialsOf } from '@pabal/contract/documents/matching';
import type { NewTransfer } from '@pabal/contract/transfers';
import { automaticReminderAt, transferErrors } from '@pabal/contract/transfers/rules';
import { and, eq, sql } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import pick from 'lodash/pick.js';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { readDocument } from '../documents/read';
import { markSent } from '../documents/standing';
import { filesOf } from '../documents/version-store';
import { linkFile } from '../files/service';
import { resolveAddresses, type Addressee } from './addressees';
import { announce, askedBy } from './announce';
import { publishChange } from './audience';
import { rememberCorrespondents } from './correspondents';
import { isLive, lockSent, requireLive, rowsAddressedTo } from './policy';
import { transferRecipients, transfers, type TransferRow } from './tables';

async function checkReply(ctx: Context, actor: Staff, replyToId: string, addressees: Addressee[]) {
  requireLive(await rowsAddressedTo(ctx, actor, replyToId));
  const { fromOrgId } = one(await ctx.db.select().from(transfers).where(eq(transfers.id, replyToId)));
  if (addressees.some(({ orgId }) => orgId !== fromOrgId))
    throw fieldRefusal('to', transferErrors.replyElsewhere);
}

/** Everything that the confirm step and the send itself must agree on. */
async function planTransfer(ctx: Context, actor: Staff, input: NewTransfer) {
  const document = await readDocument(ctx, actor, { id: input.documentId, version: input.version });
  refuseUnless(!document.isVoid, transferErrors.isVoid);
  refuseUnless(document.actions.includes('send'));
  if (input.openBy && input.openBy < dayOf(ctx.clock.now(), actor.timeZone))
    throw fieldRefusal('openBy', transferErrors.openByPassed);

  const resolved = await resolveAddresses(ctx, actor, input.to);
  if (input.replyToId) await checkReply(ctx, actor, input.replyToId, resolved.addressees);
  return { document, ...resolved };
}

export async function previewTransfer(ctx: Context, actor: Staff, input: NewTransfer) {
  const { document, addressees, ...omitted } = await planTransfer(ctx, actor, input);
  return {
    ...document,
    ...omitted,
    fileNames: filesOf(document).map((file) => file.name),
    recipients: addressees.toSorted((a, b) => a.name.localeCompare(b.name)),
  };
}

async function supersede(ctx: Context, actor: Staff, id: string, supersededAt: Date) {
  const earlier = await lockSent(ctx, actor, id);
  refuseUnless(!earlier.supersededAt, transferErrors.superseded);
  await ctx.db.update(transfers).set({ supersededAt, remindAt: null }).where(eq(transfers.id, id));
  const recipients = await ctx.db
    .select()
    .from(transferRecipients)
    .where(and(eq(transferRecipients.transferId, id), isLive));
  await publishChange(ctx, 'transfer.superseded', earlier, recipients);
  return earlier;
}

/** Adds recipients to a transfer that is new or locked, and tells them. */
export async function deliver(ctx: Context, actor: Staff, transfer: TransferRow, addressees: Addressee[]) {
  const unsaved = addressees.map((addressee) => ({ ...addressee, id: randomUUID(), memberId: null }));
  // The mail is queued first, so that each row is written once, with its mail ids.
  const recipients = await announce(ctx, transfer, unsaved, 'transferNotice', askedBy(actor));
  await ctx.db.execute(sql`
    insert into ${transferRecipients} (transfer_id, sent_at, id, name, org_id, email, mail_ids)
    select ${transfer.id}, ${ctx.clock.now()}, * from json_to_recordset(${JSON.stringify(recipients)})
      recipient (id uuid, name text, "orgId" uuid, email text, "mailIds" uuid[])`);
  await ctx.db
    .update(transfers)
    .set({ total: sql`${transfers.total} + ${recipients.length}` })
    .where(eq(transfers.id, transfer.id));
  await rememberCorrespondents(ctx, actor.orgId, compact(addressees.map(({ orgId }) => orgId)));
  return recipients;
}

export function sendTransfer(ctx: Context, actor: Staff, input: NewTransfer) {
  const { documentId, openBy, supersedesId } = input;
  return transaction(ctx, async (ctx) => {
    const { document, addressees } = await planTransfer(ctx, actor, input);
    const sentAt = ctx.clock.now();
    const earlier = supersedesId ? await supersede(ctx, actor, supersedesId, sentAt) : undefined;
    await markSent(ctx, documentId);

    const { title, docNumber } = document;
    const transfer = one(
      await ctx.db
        .insert(transfers)
        .values({
          ...pick(input, 'documentId', 'note', 'openBy', 'supersedesId'),
          ...pick(document, 'version', 'title', 'docNumber', 'type', 'date'),
          replyToId: input.replyToId ?? earlier?.replyToId,
          sentAt,
          fromOrgId: actor.orgId,
          fromOrgName: actor.orgName,
          senderId: actor.memberId,
          senderName: actor.name,
          searchText: [...[title, docNumber, actor.orgName].map(fold), initialsOf(fold(title))].join(' '),
          remindAt: automaticReminderAt(openBy, sentAt, actor.timeZone),
        })
        .returning(),
    );
    for (const [position, file] of filesOf(document).entries())
      await linkFile(ctx, actor.memberId, file, { kind: 'transfer', id: transfer.id }, position);

    await deliver(ctx, actor, transfer, addressees);
    return transfer.id;
  });
}
