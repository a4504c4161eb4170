import { createHash } from 'node:crypto';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Context } from '../core/context';
import { blobs, files, fileVersions } from './tables';

const BATCH = 500;

async function faultOf(ctx: Context, blob: { id: string; sha256: string }) {
  const hash = createHash('sha256');
  try {
    for await (const chunk of await ctx.storage.read(blob.id)) hash.update(chunk as Buffer);
  } catch {
    return 'missing';
  }
  return hash.digest('hex') === blob.sha256 ? undefined : 'changed';
}

async function* wholeBlobs(ctx: Context) {
  for (let last: string | undefined; ;) {
    const batch = await ctx.db
      .select()
      .from(blobs)
      .where(and(ne(blobs.sha256, ''), last ? gt(blobs.id, last) : undefined))
      .orderBy(blobs.id)
      .limit(BATCH);
    yield* batch;
    if (batch.length < BATCH) return;
    last = batch.at(-1)?.id;
  }
}

/** Rehashes all stored bytes, and names each file version whose bytes are missing or changed. */
export async function verifyStorage(ctx: Context) {
  const faults = [];
  let checked = 0;
  for await (const blob of wholeBlobs(ctx)) {
    checked++;
    const fault = await faultOf(ctx, blob);
    if (!fault) continue;
    const holders = await ctx.db
      .select({ name: files.name, version: fileVersions.version })
      .from(fileVersions)
      .innerJoin(files, eq(files.id, fileVersions.fileId))
      .where(eq(fileVersions.blobId, blob.id));
    faults.push(...holders.map((holder) => ({ fault, key: blob.id, ...holder })));
  }
  return { checked, faults };
}
