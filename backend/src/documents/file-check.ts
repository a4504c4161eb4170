import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import type { StoredFile } from '../files/policy';
import { openFile } from '../files/service';
import { blobs, files } from '../files/tables';
import { isReadableBy } from './policy';
import { findDocument, standingOf } from './read';
import { documents, documentVersions } from './tables';
import { isLatestVersion } from './version-store';

const MAX_POINTED_OUT = 5;

declare module '../core/context' {
  interface Links {
    /** True for a folder of the file room, which the whole company reads, and false for the web drive. */
    isFileRoomFolder: (ctx: Context, folderId: string) => Promise<boolean>;
  }
}

/** Whether a file comes from a place that not everyone in the company can read. */
async function isFromPrivatePlace(ctx: Context, actor: Staff, { ownerKind, ownerId }: StoredFile) {
  if (ownerKind === 'folder') return !(await ctx.links.isFileRoomFolder(ctx, ownerId));
  if (ownerKind === 'document') return standingOf(await findDocument(ctx, actor, ownerId)).isRestricted;
  return ownerKind !== 'upload' && ownerKind !== 'notice';
}

export async function isAnyPrivate(ctx: Context, actor: Staff, fileIds: string[]) {
  for (const id of fileIds) {
    const { file } = await openFile(ctx, actor, { id }, 'details');
    if (await isFromPrivatePlace(ctx, actor, file)) return true;
  }
  return false;
}

export async function checkFile(ctx: Context, actor: Staff, { fileId }: { fileId: string }) {
  const { file } = await openFile(ctx, actor, { id: fileId }, 'details');
  const holders = ctx.db
    .select({ id: files.ownerId })
    .from(files)
    .innerJoin(blobs, eq(blobs.id, files.blobId))
    .where(and(eq(blobs.sha256, file.sha256), eq(files.ownerKind, 'document')));
  const alreadyIn = await ctx.db
    .select({ id: documents.id, docNumber: documents.docNumber, title: documentVersions.title })
    .from(documents)
    .innerJoin(documentVersions, isLatestVersion)
    .where(and(inArray(documents.id, holders), isReadableBy(actor), isNull(documents.voidedAt)))
    .orderBy(desc(documents.serial))
    .limit(MAX_POINTED_OUT);
  return { file, isPrivate: await isFromPrivatePlace(ctx, actor, file), alreadyIn };
}
