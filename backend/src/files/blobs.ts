import { createHash, randomUUID } from 'node:crypto';
import { fileErrors, MAX_FILE_BYTES } from '@pabal/contract/files';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import type { Context } from '../core/context';
import { one, prepared, transaction } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { blobs, storageUsage } from './tables';

const SNIFF_BYTES = 4100;
const GIGABYTE = 1024 ** 3;
const USAGE_SLOTS = 61;

const addingUp = {
  target: [storageUsage.accountId, storageUsage.slot],
  set: { bytes: sql`${storageUsage.bytes} + excluded.bytes` },
};

/** Bytes that are safely stored, but belong to no file yet. */
export interface WrittenBlob {
  id: string;
  accountId: string;
  size: number;
  mime: string;
  sha256: string;
}

const beginBlob = prepared((db) =>
  db
    .insert(blobs)
    .values({
      id: sql.placeholder('id'),
      accountId: sql.placeholder('accountId'),
      releasedAt: sql.placeholder('now'),
    })
    .prepare('begin_blob'),
);

const finishBlob = prepared((db) => {
  const finished = db.$with('finished').as(
    db
      .update(blobs)
      .set({
        size: sql`${sql.placeholder('size')}`,
        mime: sql`${sql.placeholder('mime')}`,
        sha256: sql`${sql.placeholder('sha256')}`,
        releasedAt: null,
      })
      .where(eq(blobs.id, sql.placeholder('id')))
      .returning({ id: blobs.id }),
  );
  const accountId = sql.placeholder('accountId');
  const slot = sql`pg_backend_pid() % ${USAGE_SLOTS}`;
  const inOtherSlots = sql`select coalesce(sum(bytes), 0) from ${storageUsage} where account_id = ${accountId} and slot <> ${slot}`;
  return db
    .with(finished)
    .insert(storageUsage)
    .values({ accountId, slot, bytes: sql.placeholder('size') })
    .onConflictDoUpdate(addingUp)
    .returning({ bytes: sql`bytes + (${inOtherSlots})`.mapWith(Number) })
    .prepare('finish_blob');
});

/** Erases bytes and then their row, so that bytes are never left without one. */
export function eraseBlob(ctx: Context, which: SQL | undefined) {
  return transaction(ctx, async (ctx) => {
    // The foreign keys refuse this while any file still refers to the bytes.
    const erased = await ctx.db
      .delete(blobs)
      .where(which)
      .returning({ id: blobs.id, accountId: blobs.accountId, size: blobs.size });
    for (const { id, accountId, size } of erased) {
      await ctx.storage.remove(id);
      await ctx.db.insert(storageUsage).values({ accountId, bytes: -size }).onConflictDoUpdate(addingUp);
    }
  });
}

/** Removes bytes that no committed file ever held. If that fails too, the sweeper finds them by their row. */
export const discardBlob = (ctx: Context, id: string) =>
  eraseBlob(ctx, and(eq(blobs.id, id), eq(blobs.sha256, ''))).catch((err: unknown) =>
    ctx.log.warn({ err }, 'an unfinished upload was left for the sweeper'),
  );

/** Streams bytes to storage, hashing them on the way. Call it outside any transaction. */
export async function writeBlob(
  ctx: Context,
  accountId: string,
  source: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<WrittenBlob> {
  const id = randomUUID();
  const hash = createHash('sha256');
  const head: Uint8Array[] = [];
  let size = 0;

  async function* measured() {
    for await (const chunk of source) {
      if (size < SNIFF_BYTES) head.push(chunk);
      size += chunk.length;
      refuseUnless(size <= MAX_FILE_BYTES, fileErrors.tooLarge);
      hash.update(chunk);
      yield chunk;
    }
  }

  await beginBlob(ctx.db).execute({ id, accountId, now: ctx.clock.now() });
  try {
    await ctx.storage.write(id, measured());
  } catch (error) {
    await discardBlob(ctx, id);
    throw error;
  }

  // The type comes from the content: a name or a header is only the sender's claim.
  const type = await fileTypeFromBuffer(Buffer.concat(head).subarray(0, SNIFF_BYTES)).catch(() => undefined);
  return { id, accountId, size, mime: type?.mime ?? 'application/octet-stream', sha256: hash.digest('hex') };
}

/** Marks bytes as whole and counts them against the storage limit, in the transaction that makes their file. */
export async function keepBlob(ctx: Context, blob: WrittenBlob) {
  const usage = one(await finishBlob(ctx.db).execute({ ...blob }));
  refuseUnless(usage.bytes <= ctx.storageQuotaGb * GIGABYTE, fileErrors.quotaReached(ctx.storageQuotaGb));
}
