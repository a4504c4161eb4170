import type { TextState } from '@pabal/contract/documents/records';
import { and, between, desc, eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { fileColumns } from '../files/service';
import { blobs, files } from '../files/tables';
import { personOf } from '../orgs/people';
import { blobReadings } from './search/tables';
import { documentAttachments, documents, documentVersions } from './tables';

export type Version = Awaited<ReturnType<typeof loadVersion>>;
export type NewVersion = Omit<typeof documentVersions.$inferInsert, 'createdAt'> & {
  attachmentIds: string[];
};

/** Joins `documents` to `documentVersions`. */
export const isLatestVersion = and(
  eq(documentVersions.documentId, documents.id),
  eq(documentVersions.version, documents.latestVersion),
);

export const textStateOf = (outcome: SQLWrapper) => sql<TextState>`coalesce(${outcome}::text, 'pending')`;

const archivedFile = { ...fileColumns, textState: textStateOf(blobReadings.outcome) };

/** A run of versions with their files, newest first. The caller has checked access. */
export async function loadVersions(ctx: Context, documentId: string, oldest: number, newest: number) {
  const inRun = (table: typeof documentVersions | typeof documentAttachments) =>
    and(eq(table.documentId, documentId), between(table.version, oldest, newest));

  const versions = await ctx.db
    .select({
      ...getTableColumns(documentVersions),
      author: personOf(documentVersions.authorId),
      file: archivedFile,
    })
    .from(documentVersions)
    .innerJoin(files, eq(files.id, documentVersions.fileId))
    .innerJoin(blobs, eq(blobs.id, files.blobId))
    .leftJoin(blobReadings, eq(blobReadings.blobId, blobs.id))
    .where(inRun(documentVersions))
    .orderBy(desc(documentVersions.version));
  const attached = await ctx.db
    .select({ version: documentAttachments.version, file: archivedFile })
    .from(documentAttachments)
    .innerJoin(files, eq(files.id, documentAttachments.fileId))
    .innerJoin(blobs, eq(blobs.id, files.blobId))
    .leftJoin(blobReadings, eq(blobReadings.blobId, blobs.id))
    .where(inRun(documentAttachments))
    .orderBy(documentAttachments.position);

  return versions.map((row) => ({
    ...row,
    attachments: attached.filter(({ version }) => version === row.version).map(({ file }) => file),
  }));
}

export const loadVersion = async (ctx: Context, documentId: string, version: number) =>
  found(await loadVersions(ctx, documentId, version, version));

export const filesOf = (version: Version) => [version.file, ...version.attachments];

export async function insertVersion(ctx: Context, { attachmentIds, ...values }: NewVersion) {
  const { documentId, version } = values;
  await ctx.db.insert(documentVersions).values({ ...values, createdAt: ctx.clock.now() });
  if (attachmentIds.length === 0) return;
  await ctx.db
    .insert(documentAttachments)
    .values(attachmentIds.map((fileId, position) => ({ documentId, version, position, fileId })));
}
