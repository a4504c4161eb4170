import { randomUUID } from 'node:crypto';
import { dayOf } from '@pabal/contract/core/days';
import type { PageInput } from '@pabal/contract/core/fields';
import { formatPhoneNumber, toE164 } from '@pabal/contract/phone-numbers';
import { and, eq, or } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction, violates } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { publish } from '../core/realtime/publish';
import { found } from '../core/refusal';
import { attachmentsOf } from '../files/attachments';
import { discardBlob, writeBlob, type WrittenBlob } from '../files/blobs';
import { createFile } from '../files/service';
import { notify } from '../notifications/notify';
import { isActiveIn } from '../orgs/people';
import { members, orgs } from '../orgs/tables';
import type { ReceivedFax } from './carriers';
import { contactNames } from './contact-names';
import { maySeeInboundFax } from './policy';
import { inboundFaxes } from './tables';

async function handlerIdsOf(ctx: Context, orgId: string) {
  const rows = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(and(isActiveIn(orgId), or(eq(members.role, 'admin'), eq(members.handlesDocuments, true))));
  return rows.map((row) => row.id);
}

const arrivalText = (sender: string) =>
  sender
    ? { en: `A fax arrived from ${sender}`, ko: `${sender}에서 팩스가 왔습니다` }
    : { en: 'A fax arrived', ko: '팩스가 왔습니다' };

async function putInInbox(ctx: Context, org: typeof orgs.$inferSelect, fax: ReceivedFax, blob: WrittenBlob) {
  const { providerId, pages, from = '' } = fax;
  const id: string = randomUUID();
  const receivedAt = ctx.clock.now();
  const fromNumber = toE164(from) ?? '';
  const [fromName] = fromNumber ? await contactNames(ctx, org.id, 'fax', [fromNumber]) : [];
  const handlerIds = await handlerIdsOf(ctx, org.id);

  // Every file has an uploader, so a handler stands for the fax machine.
  const name = `${`FAX ${dayOf(receivedAt, org.timeZone)} ${formatPhoneNumber(fromNumber)}`.trim()}.pdf`;
  const fileId = await createFile(ctx, one(handlerIds), { name, blob }, { kind: 'fax', id });
  await ctx.db
    .insert(inboundFaxes)
    .values({ id, orgId: org.id, providerId, fromNumber, fromName, pages, fileId, receivedAt });

  const text = arrivalText(fromName ?? formatPhoneNumber(fromNumber));
  await notify(ctx, { to: handlerIds, kind: 'fax', text, subjectId: id, link: `/fax-sms/${id}` });
  await publish(ctx, { event: 'fax.received', id, to: [org.id] });
}

/** Resolves with true once the fax is stored, and with false when no organization has the number. */
export async function receiveFax(ctx: Context, fax: ReceivedFax) {
  const code = await ctx.links.carriers.fax?.orgCodeOf(fax.to);
  const [org] = code ? await ctx.db.select().from(orgs).where(eq(orgs.code, code)) : [];
  if (!org) return false;

  const blob = await writeBlob(ctx, org.id, [fax.pdf]);
  try {
    await transaction(ctx, (ctx) => putInInbox(ctx, org, fax, blob));
  } catch (error) {
    await discardBlob(ctx, blob.id);
    if (!violates(error, 'inbound_faxes_once')) throw error;
  }
  return true;
}

export async function listInboundFaxes(ctx: Context, actor: Staff, input: PageInput) {
  const page = keyset(input, 'desc', [inboundFaxes.receivedAt, inboundFaxes.id]);
  const rows = await ctx.db
    .select()
    .from(inboundFaxes)
    .where(and(maySeeInboundFax(actor), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.receivedAt, row.id]);
}

export const readInboundFax = async (ctx: Context, actor: Staff, { id }: { id: string }) => ({
  ...found(
    await ctx.db
      .select()
      .from(inboundFaxes)
      .where(and(eq(inboundFaxes.id, id), maySeeInboundFax(actor))),
  ),
  file: one(await attachmentsOf(ctx, { kind: 'fax', id })),
});
