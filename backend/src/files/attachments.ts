import { and, eq, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { idArray, isAnyOf } from '../core/db/columns';
import { transaction } from '../core/db/database';
import type { Owner } from './policy';
import { dropFiles, fileColumns, linkFile, openFile } from './service';
import { blobs, files } from './tables';

const isOwnedBy = (owner: Owner) => and(eq(files.ownerKind, owner.kind), eq(files.ownerId, owner.id));

async function attachFile(ctx: Context, actor: Actor, id: string, owner: Owner, position: number) {
  const [ownUpload] = await ctx.db
    .update(files)
    .set({ ownerKind: owner.kind, ownerId: owner.id, position })
    .where(and(eq(files.id, id), isOwnedBy({ kind: 'upload', id: actor.memberId })))
    .returning({ id: files.id });
  if (ownUpload) return id;

  const { file, recordRead } = await openFile(ctx, actor, { id }, 'download');
  if (file.ownerKind === owner.kind && file.ownerId === owner.id) return id;
  await recordRead();
  return linkFile(ctx, actor.memberId, file, owner, position);
}

/**
 * Gives files to an owner and returns their ids there, in order. The actor's own upload moves. Any other file
 * that they may read is copied, which counts as downloading it.
 */
export function attachFiles(ctx: Context, actor: Actor, fileIds: string[], owner: Owner) {
  return transaction(ctx, async (ctx) => {
    const attached: string[] = [];
    for (const id of new Set(fileIds))
      attached.push(await attachFile(ctx, actor, id, owner, attached.length));
    return attached;
  });
}

/** Leaves the owner with exactly these files, in this order. */
export function replaceAttachments(ctx: Context, actor: Actor, fileIds: string[], owner: Owner) {
  return transaction(ctx, async (ctx) => {
    const kept = await attachFiles(ctx, actor, fileIds, owner);
    await ctx.db
      .update(files)
      .set({ position: sql`array_position(${idArray(kept)}, ${files.id})` })
      .where(isAnyOf(files.id, kept));
    await dropFiles(ctx, sql`${isOwnedBy(owner)} and not ${isAnyOf(files.id, kept)}`);
  });
}

export const attachmentsOf = (ctx: Context, owner: Owner) =>
  ctx.db
    .select(fileColumns)
    .from(files)
    .innerJoin(blobs, eq(blobs.id, files.blobId))
    .where(isOwnedBy(owner))
    .orderBy(files.position, files.createdAt);
