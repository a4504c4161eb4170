import { randomUUID } from 'node:crypto';
import { dayOf } from '@pabal/contract/core/days';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { documentErrors, type documentsApi } from '@pabal/contract/documents';
import { sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { fieldRefusal } from '../core/refusal';
import { attachFiles } from '../files/attachments';
import { linkFile } from '../files/service';
import { isAnyPrivate } from './file-check';
import { audienceOf, HANDLERS } from './policy';
import { recordChange } from './record-change';
import { requireReaders } from './standing';
import { documentCounters, documents } from './tables';
import { insertVersion, type NewVersion } from './version-store';

type NewDocument = Pick<
  typeof documents.$inferInsert,
  'audience' | 'transferId' | 'senderName' | 'senderNumber'
> & {
  id: string;
  docNumber?: string;
};
type FirstVersion = Pick<NewVersion, 'title' | 'type' | 'tags' | 'date' | 'fileId' | 'attachmentIds'>;

const todayFor = (ctx: Context, actor: Staff) => dayOf(ctx.clock.now(), actor.timeZone);

/** The counter's row stays locked until the commit, so numbers have no repeats and no gaps. */
async function issueNumber(ctx: Context, actor: Staff) {
  const year = Number(todayFor(ctx, actor).slice(0, 4));
  const { lastIssued } = one(
    await ctx.db
      .insert(documentCounters)
      .values({ orgId: actor.orgId, year, lastIssued: 1 })
      .onConflictDoUpdate({
        target: [documentCounters.orgId, documentCounters.year],
        set: { lastIssued: sql`${documentCounters.lastIssued} + 1` },
      })
      .returning(),
  );
  return `${year}-${String(lastIssued).padStart(4, '0')}`;
}

async function insertNumbered(ctx: Context, actor: Staff, { docNumber: typed, ...values }: NewDocument) {
  // Someone may have typed the next number from a paper document. It is then skipped.
  for (;;) {
    const docNumber = typed || (await issueNumber(ctx, actor));
    const [document] = await ctx.db
      .insert(documents)
      .values({
        ...values,
        docNumber,
        orgId: actor.orgId,
        authorId: actor.memberId,
        createdAt: ctx.clock.now(),
      })
      .onConflictDoNothing({ target: [documents.orgId, documents.docNumber] })
      .returning();
    if (document) return document;
    if (typed) throw fieldRefusal('docNumber', documentErrors.numberTaken);
  }
}

async function archive(ctx: Context, actor: Staff, values: NewDocument, first: FirstVersion) {
  const document = await insertNumbered(ctx, actor, values);
  await insertVersion(ctx, { ...first, documentId: document.id, version: 1, authorId: actor.memberId });
  await recordChange(ctx, document);
  return document.id;
}

/** Gives a main file and its attachments to a document, and returns their ids there. */
export async function attachToDocument(
  ctx: Context,
  actor: Staff,
  id: string,
  given: Pick<NewVersion, 'fileId' | 'attachmentIds'>,
) {
  const ids = await attachFiles(ctx, actor, [given.fileId, ...given.attachmentIds], { kind: 'document', id });
  return { fileId: one(ids), attachmentIds: ids.slice(1) };
}

export function registerDocument(
  ctx: Context,
  actor: Staff,
  input: ParsedInputOf<typeof documentsApi.register>,
) {
  const { title, type, tags, date = todayFor(ctx, actor), docNumber } = input;
  return transaction(ctx, async (ctx) => {
    const readers = input.readers ?? {
      company: !(await isAnyPrivate(ctx, actor, [input.fileId, ...input.attachmentIds])),
      departmentIds: [],
      memberIds: [],
    };
    await requireReaders(ctx, actor, readers);

    const id = randomUUID();
    const audience = audienceOf({ orgId: actor.orgId, authorId: actor.memberId, transferId: null }, readers);
    const attached = await attachToDocument(ctx, actor, id, input);
    return archive(ctx, actor, { id, docNumber, audience }, { title, type, tags, date, ...attached });
  });
}

interface ReceivedDocument extends Pick<NewVersion, 'title' | 'type' | 'date'> {
  transferId: string;
  senderName: string;
  senderNumber: string;
  /** The main file first. */
  files: { name: string; blobId: string }[];
}

/** Files what another organization sent under an intake number, for handlers and admins. Returns its id. */
export function fileReceivedDocument(ctx: Context, opener: Staff, received: ReceivedDocument) {
  const { transferId, senderName, senderNumber, title, type, date } = received;
  return transaction(ctx, async (ctx) => {
    const id = randomUUID();
    const fileIds: string[] = [];
    for (const file of received.files)
      fileIds.push(await linkFile(ctx, opener.memberId, file, { kind: 'document', id }, fileIds.length));
    return archive(
      ctx,
      opener,
      { id, audience: [HANDLERS], transferId, senderName, senderNumber },
      { title, type, date, tags: [], fileId: one(fileIds), attachmentIds: fileIds.slice(1) },
    );
  });
}
