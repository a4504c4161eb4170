import type { Transfer } from '@pabal/contract/transfers/records';
import { and, eq, or, sql } from 'drizzle-orm';
import { allowed, isStaff, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one } from '../core/db/database';
import { documents } from '../documents/tables';
import { attachmentsOf } from '../files/attachments';
import { chainFrom } from './corrections';
import {
  isLive,
  isOnSendersSide,
  sidesOf,
  wasReceivedBy,
  wasRemindedToday,
  type SentTransfer,
} from './policy';
import { canBeReminded, isRefused } from './recipients';
import { envelopeOf } from './summary';
import { transferRecipients as recipients, transfers, type RecipientRow, type TransferRow } from './tables';

type Relation = Transfer['related'][number]['relation'];

const isOnEitherSide = (actor: Actor) => or(isOnSendersSide(actor), wasReceivedBy(actor));

function relatedTo(ctx: Context, actor: Actor, { id, supersedesId, replyToId }: TransferRow) {
  return ctx.db
    .select({
      id: transfers.id,
      title: transfers.title,
      fromOrgName: transfers.fromOrgName,
      sentAt: transfers.sentAt,
      isSuperseded: sql<boolean>`${transfers.supersededAt} is not null`,
      relation: sql<Relation>`case
        when ${transfers.id} = ${supersedesId} then 'corrects'
        when ${transfers.id} = ${replyToId} then 'answers'
        when ${transfers.supersedesId} = ${id} then 'correctedBy'
        else 'answeredBy' end`,
    })
    .from(transfers)
    .innerJoin(documents, eq(documents.id, transfers.documentId))
    .where(
      and(
        or(
          sql`${transfers.id} in (${supersedesId}, ${replyToId})`,
          eq(transfers.supersedesId, id),
          eq(transfers.replyToId, id),
        ),
        isOnEitherSide(actor),
      ),
    )
    .orderBy(transfers.sentAt);
}

async function newestCorrection(ctx: Context, actor: Actor, id: string) {
  const [newest] = await ctx.db
    .select({ correctionId: transfers.id })
    .from(transfers)
    .innerJoin(chainFrom(id), sql`chain.id = ${transfers.id}`)
    .innerJoin(documents, eq(documents.id, transfers.documentId))
    .where(isOnEitherSide(actor))
    .orderBy(sql`chain.step desc`);
  return newest;
}

async function contentOf(ctx: Context, { id, note }: TransferRow) {
  const files = await attachmentsOf(ctx, { kind: 'transfer', id });
  return { note, files, fileId: one(files).id };
}

async function sendersView(ctx: Context, transfer: SentTransfer) {
  const { id, documentId, version, received, total, remindedAt } = transfer;
  const isVoid = transfer.document.voidedAt !== null;
  const remindAt = isVoid ? null : transfer.remindAt;
  const tally = one(
    await ctx.db
      .select({
        firstRecipient: sql<string | null>`min(${recipients.name}) filter (where ${isLive})`,
        toOrgIds: sql<string[]>`coalesce(
          array_remove(array_agg(${recipients.orgId}) filter (where ${isLive}), null), '{}')`,
        refused: sql<number>`count(*) filter (where ${isRefused})::int`,
        recalled: sql<number>`count(${recipients.recalledAt})::int`,
        remindable: sql<number>`count(*) filter (where ${canBeReminded})::int`,
      })
      .from(recipients)
      .where(eq(recipients.transferId, id)),
  );
  return { documentId, version, received, total, isVoid, remindAt, remindedAt, ...tally };
}

async function recipientsView(ctx: Context, { transferId, orgId, sentAt, readAt, readByName }: RecipientRow) {
  const [archived] = orgId
    ? await ctx.db
        .select({ documentId: documents.id, intakeNumber: documents.docNumber })
        .from(documents)
        .where(and(eq(documents.transferId, transferId), eq(documents.orgId, orgId)))
    : [];
  return { sentAt, readAt, readByName, archived };
}

export async function readTransfer(ctx: Context, actor: Actor, { id }: { id: string }) {
  const { sent, receipts } = await sidesOf(ctx, actor, id);
  const transfer = sent ?? one(await ctx.db.select().from(transfers).where(eq(transfers.id, id)));
  const [receipt] = receipts;
  const needsOpening = receipts.some(({ readAt }) => !readAt);
  const asSender = sent && (await sendersView(ctx, sent));
  const current = transfer.supersededAt ? undefined : asSender;
  const inForce = current?.isVoid ? undefined : current;

  return {
    ...envelopeOf(transfer),
    ...asSender,
    ...(receipt && (await recipientsView(ctx, receipt))),
    ...(!needsOpening && (await contentOf(ctx, transfer))),
    ...(transfer.supersededAt && (await newestCorrection(ctx, actor, id))),
    related: await relatedTo(ctx, actor, transfer),
    actions: allowed({
      open: needsOpening,
      reply: !sent && !needsOpening && isStaff(actor) && actor.orgId !== transfer.fromOrgId,
      // Those who hold the first letter still need a correction in place of a recalled one.
      correct: Boolean(current && (current.total || transfer.supersedesId)),
      remind: Boolean(inForce?.remindable) && !wasRemindedToday(ctx, transfer, actor.timeZone),
      resend: Boolean(inForce?.refused),
      recall: Boolean(sent) && transfer.received < transfer.total,
    }),
  };
}
