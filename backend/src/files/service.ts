import { randomUUID } from 'node:crypto';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { one, prepared, transaction } from '../core/db/database';
import { together } from '../core/db/together';
import { found } from '../core/refusal';
import { keepBlob, writeBlob, type WrittenBlob } from './blobs';
import { guardFile, type FileUse, type Owner, type StoredFile } from './policy';
import { blobs, files, fileVersions } from './tables';

/** A file that has arrived whole and has no row yet. */
export interface Upload {
  name: string;
  blob: WrittenBlob;
}

/** The contract's `fileRecord`, for a query that joins `files` to `blobs`. */
export const fileColumns = {
  id: files.id,
  name: files.name,
  version: files.version,
  blobId: files.blobId,
  size: blobs.size,
  mime: blobs.mime,
  sha256: blobs.sha256,
  createdAt: files.createdAt,
};

const versionQuery = prepared((db) =>
  db
    .select({
      ...fileColumns,
      ownerKind: files.ownerKind,
      ownerId: files.ownerId,
      latestVersion: files.version,
      version: fileVersions.version,
      blobId: fileVersions.blobId,
    })
    .from(files)
    .innerJoin(fileVersions, eq(fileVersions.fileId, files.id))
    .innerJoin(blobs, eq(blobs.id, fileVersions.blobId))
    .where(
      and(
        eq(files.id, sql.placeholder('id')),
        eq(fileVersions.version, sql`coalesce(${sql.placeholder('version')}, ${files.version})`),
      ),
    )
    .prepare('file_version'),
);

const insertFile = prepared((db) => {
  const shared = { blobId: sql.placeholder('blobId'), createdAt: sql.placeholder('now') };
  const file = db.$with('file').as(
    db
      .insert(files)
      .values({
        ...shared,
        id: sql.placeholder('id'),
        name: sql.placeholder('name'),
        ownerKind: sql.placeholder('ownerKind'),
        ownerId: sql.placeholder('ownerId'),
        position: sql.placeholder('position'),
      })
      .returning({ id: files.id }),
  );
  return db
    .with(file)
    .insert(fileVersions)
    .values({
      ...shared,
      fileId: sql.placeholder('id'),
      version: 1,
      uploadedBy: sql.placeholder('uploadedBy'),
    })
    .prepare('insert_file');
});

/** Without any check of access. */
export const findFile = async (ctx: Context, id: string, version?: number): Promise<StoredFile> =>
  found(await versionQuery(ctx.db).execute({ id, version: version ?? null }));

/** The one way to a file: finds the version and asks its owner. Call `recordRead` before handing over content. */
export async function openFile(
  ctx: Context,
  actor: Actor,
  { id, version }: { id: string; version?: number },
  use: FileUse,
) {
  const file = await findFile(ctx, id, version);
  const record = await guardFile(ctx, actor, file, use);
  return { file, recordRead: async (read = { isPart: false }) => void (record && (await record(ctx, read))) };
}

/** Makes another file on bytes that are already stored, without any check of access. Returns its id. */
export async function linkFile(
  ctx: Context,
  uploadedBy: string,
  { name, blobId }: { name: string; blobId: string },
  owner: Owner,
  position = 0,
) {
  const id: string = randomUUID();
  const now = ctx.clock.now();
  await insertFile(ctx.db).execute({
    id,
    name,
    blobId,
    ownerKind: owner.kind,
    ownerId: owner.id,
    position,
    uploadedBy,
    now,
  });
  return id;
}

export function createFile(ctx: Context, uploadedBy: string, { name, blob }: Upload, owner: Owner) {
  return transaction(ctx, async (ctx) => {
    const [id] = await together([
      linkFile(ctx, uploadedBy, { name, blobId: blob.id }, owner),
      keepBlob(ctx, blob),
    ]);
    return id;
  });
}

/** Returns the new version's number. */
export function addFileVersion(ctx: Context, uploadedBy: string, fileId: string, blob: WrittenBlob) {
  return transaction(ctx, async (ctx) => {
    const { version } = one(
      await ctx.db
        .update(files)
        .set({ version: sql`${files.version} + 1`, blobId: blob.id })
        .where(eq(files.id, fileId))
        .returning({ version: files.version }),
    );
    await ctx.db
      .insert(fileVersions)
      .values({ fileId, version, blobId: blob.id, uploadedBy, createdAt: ctx.clock.now() });
    await keepBlob(ctx, blob);
    return version;
  });
}

/** Makes an upload the actor's own, until they attach it. */
export const keepAsOwnUpload = (ctx: Context, actor: Actor, upload: Upload) =>
  createFile(ctx, actor.memberId, upload, { kind: 'upload', id: actor.memberId });

export const storageAccountOf = (actor: Actor) => actor.orgId ?? actor.memberId;

/** Stores content that the server made as if the actor had uploaded it. Call it outside any transaction. */
export const storeAsUpload = async (ctx: Context, actor: Actor, name: string, content: Uint8Array) =>
  keepAsOwnUpload(ctx, actor, { name, blob: await writeBlob(ctx, storageAccountOf(actor), [content]) });

/** Deletes file rows. Their bytes stay until nothing has referred to them for a week. */
export function dropFiles(ctx: Context, which: SQL) {
  return transaction(ctx, async (ctx) => {
    const held = await ctx.db
      .select({ fileId: files.id, blobId: fileVersions.blobId })
      .from(files)
      .innerJoin(fileVersions, eq(fileVersions.fileId, files.id))
      .where(which)
      .for('update');
    await ctx.db.delete(files).where(
      isAnyOf(
        files.id,
        held.map((row) => row.fileId),
      ),
    );
    await ctx.db
      .update(blobs)
      .set({ releasedAt: ctx.clock.now() })
      .where(
        isAnyOf(
          blobs.id,
          held.map((row) => row.blobId),
        ),
      );
  });
}
