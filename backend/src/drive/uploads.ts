import { eq, sql } from 'drizzle-orm';
import { prepared } from '../core/db/database';
import { together } from '../core/db/together';
import { addFileVersion, createFile } from '../files/service';
import type { FolderUploads } from '../files/upload';
import { addItem, placeIn } from './items';
import { lockForAdding } from './locks';
import { record, type Entry } from './log';
import { nameKeyOf, settleName } from './names';
import { notifyOfUpload } from './tell';
import { items } from './tables';

const touchItem = prepared((db) =>
  db
    .update(items)
    .set({
      size: sql`${sql.placeholder('size')}`,
      updatedBy: sql`${sql.placeholder('memberId')}`,
      updatedAt: sql`${sql.placeholder('now')}`,
    })
    .where(eq(items.id, sql.placeholder('id')))
    .prepare('drive_touch_item'),
);

export const folderUploads: FolderUploads = {
  admit: async (ctx, actor, target) => (await placeIn(ctx, actor, target)).access.root.orgId,

  async store(ctx, actor, target, upload) {
    const [, { access, place }] = await together([
      lockForAdding(ctx, target.folderId, nameKeyOf(upload.name)),
      placeIn(ctx, actor, target),
    ]);
    // Only the side that added a file can add versions to it. Anyone else's is set beside it.
    const { name, own } = await settleName(
      ctx,
      place,
      upload.name,
      ({ kind, authorShareId }) => kind === 'file' && authorShareId === place.authorShareId,
    );

    const { memberId } = actor;
    const { blob } = upload;
    const id =
      own?.id ?? (await createFile(ctx, memberId, { name, blob }, { kind: 'folder', id: place.parentId }));
    const version = own ? await addFileVersion(ctx, memberId, id, blob) : 1;
    const entry: Entry = {
      action: own ? 'new_version' : 'upload',
      fileId: id,
      fileName: name,
      version,
      shareId: place.authorShareId,
    };
    const [, partnerIds] = await together([
      own
        ? touchItem(ctx.db).execute({ id, size: blob.size, memberId, now: ctx.clock.now() })
        : addItem(ctx, actor, { ...place, id, kind: 'file', name, size: blob.size }),
      record(ctx, actor, place.rootId, [entry], place),
    ]);
    await notifyOfUpload(ctx, actor, access, partnerIds, target.batchId);
    return id;
  },
};
