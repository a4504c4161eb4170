import { eq } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { addFileVersion, createFile, type Upload } from '../files/service';
import type { FolderUploads } from '../files/upload';
import { addItem, placeIn } from './items';
import { lockForUpload } from './locks';
import { record } from './log';
import { nameKeyOf, settleName } from './names';
import { notifyOfUpload } from './tell';
import { items } from './tables';

type Place = Awaited<ReturnType<typeof placeIn>>['place'];

async function addFile(ctx: Context, actor: Actor, place: Place, { name, blob }: Upload) {
  const id = await createFile(ctx, actor.memberId, { name, blob }, { kind: 'folder', id: place.parentId });
  await addItem(ctx, actor, { ...place, id, kind: 'file', name, size: blob.size });
  return { action: 'upload', fileId: id, version: 1 } as const;
}

async function addVersion(ctx: Context, { memberId }: Actor, fileId: string, { blob }: Upload) {
  await ctx.db
    .update(items)
    .set({ size: blob.size, updatedBy: memberId, updatedAt: ctx.clock.now() })
    .where(eq(items.id, fileId));
  return {
    action: 'new_version',
    fileId,
    version: await addFileVersion(ctx, memberId, fileId, blob),
  } as const;
}

export const folderUploads: FolderUploads = {
  admit: async (ctx, actor, target) => (await placeIn(ctx, actor, target)).access.root.orgId,

  async store(ctx, actor, target, upload) {
    await lockForUpload(ctx, target.folderId, nameKeyOf(upload.name));
    const { access, place } = await placeIn(ctx, actor, target);
    // Only the side that added a file can add versions to it. Anyone else's is set beside it.
    const { name, own } = await settleName(
      ctx,
      place,
      upload.name,
      ({ kind, authorShareId }) => kind === 'file' && authorShareId === place.authorShareId,
    );
    // Storing takes the lock on the company's storage total, so all that can go before it does.
    await notifyOfUpload(ctx, actor, access, { ...place, batchId: target.batchId });

    const stored = own
      ? await addVersion(ctx, actor, own.id, upload)
      : await addFile(ctx, actor, place, { ...upload, name });
    const entry = { ...stored, fileName: name, shareId: place.authorShareId };
    await record(ctx, actor, place.rootId, [entry], place);
    return stored.fileId;
  },
};
