import { and, eq, gt, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import type { Context } from '../../core/context';
import { one, transaction } from '../../core/db/database';
import { defineJob } from '../../core/jobs';
import type { ReadableFile } from '../../files/readers/ask-reader';
import { extractText } from '../../files/readers/extract-text';
import { fileColumns } from '../../files/service';
import { blobs, files } from '../../files/tables';
import { announce } from '../announce';
import { documents } from '../tables';
import { writeEntries } from './entries';
import { splitIntoPassages } from './passages';
import { blobReadings, passages } from './tables';

const BATCH = 200;

interface Manner {
  /** Whether to read bytes that have been read before. */
  readsAgain?: (blobId: string) => boolean;
  /** When storage fails, keeps any earlier reading or marks the file as failed, instead of throwing. */
  givesUp: boolean;
}

function readFile(ctx: Context, file: ReadableFile, { readsAgain, givesUp }: Manner) {
  const { blobId } = file;
  const ofBlob = eq(blobReadings.blobId, blobId);
  return transaction(ctx, async (ctx) => {
    // Three hundred organizations may archive one letter at once. One of them reads it.
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${blobId}, 0))`);
    if (!readsAgain?.(blobId) && (await ctx.db.$count(blobReadings, ofBlob)) > 0) return;

    const read = await extractText(ctx, file).catch((err: unknown) => {
      if (!givesUp) throw err;
      ctx.log.error({ err, blobId }, 'an archived file could not be fetched for reading');
    });
    if (!read) {
      await ctx.db.insert(blobReadings).values({ blobId, outcome: 'failed' }).onConflictDoNothing();
      return;
    }

    await ctx.db.delete(blobReadings).where(ofBlob);
    await ctx.db.insert(blobReadings).values({ blobId, outcome: read.state });
    for (const batch of chunk(splitIntoPassages(read.text), BATCH))
      await ctx.db.insert(passages).values(batch.map((passage) => ({ ...passage, blobId })));
  });
}

/** Reads the files of every version, since comparing needs the earlier ones too. */
async function readAndIndex(ctx: Context, documentId: string, manner: Manner) {
  const held = await ctx.db
    .select(fileColumns)
    .from(files)
    .innerJoin(blobs, eq(blobs.id, files.blobId))
    .where(and(eq(files.ownerKind, 'document'), eq(files.ownerId, documentId)));
  for (const file of held) await readFile(ctx, file, manner);

  return transaction(ctx, async (ctx) => {
    const document = one(
      await ctx.db.select().from(documents).where(eq(documents.id, documentId)).for('no key update'),
    );
    await writeEntries(ctx, document);
    return document;
  });
}

export const indexContents = defineJob<{ documentId: string }>({
  name: 'index-document-contents',
  slow: true,
  run: async (ctx, { documentId }, { isLast }) =>
    announce(ctx, await readAndIndex(ctx, documentId, { givesUp: isLast })),
});

/** Reads every archived file again and rewrites each document's entries. Search works throughout. */
export async function rebuildIndex(ctx: Context) {
  const reread = new Set<string>();
  function readsAgain(blobId: string) {
    const isFirstMeeting = !reread.has(blobId);
    reread.add(blobId);
    return isFirstMeeting;
  }

  let documentCount = 0;
  for (let last: string | undefined; ;) {
    const batch = await ctx.db
      .select({ id: documents.id })
      .from(documents)
      .where(last ? gt(documents.id, last) : undefined)
      .orderBy(documents.id)
      .limit(BATCH);
    for (const { id } of batch) await readAndIndex(ctx, id, { readsAgain, givesUp: true });
    documentCount += batch.length;
    if (batch.length < BATCH) break;
    last = batch.at(-1)?.id;
  }
  const failedCount = await ctx.db.$count(blobReadings, eq(blobReadings.outcome, 'failed'));
  return { documentCount, fileCount: reread.size, failedCount };
}
