import { errors } from '@pabal/contract/core/errors';
import { driveErrors } from '@pabal/contract/drive/errors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { prepared } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { files } from '../files/tables';
import { demand, mayChange, openItem, type Access } from './access';
import { aboutItem, record, type Entry } from './log';
import { nameKeyOf, refuseTakenName } from './names';
import { items, shares } from './tables';

export const mayUpload = ({ share }: Access) => share?.canUpload ?? true;

async function audienceIn(ctx: Context, { item: folder, root, share }: Access, picked?: string) {
  if (share) return root.partnersSeeAll ? null : share.id;
  if (!picked || picked === folder.shareId) return folder.shareId;

  refuseUnless(!root.partnersSeeAll, driveErrors.nothingIsPrivate);
  const isPartner = and(eq(shares.id, picked), eq(shares.folderId, root.id), isNull(shares.revokedAt));
  refuseUnless(await ctx.db.$count(shares, isPartner), errors.notFound);
  refuseUnless(!folder.shareId, driveErrors.privateToAnother);
  return picked;
}

/** Where, and for whom, something that the actor adds to a folder goes. Refuses if they may add nothing. */
export async function placeIn(ctx: Context, actor: Actor, target: { folderId: string; shareId?: string }) {
  const access = await openItem(ctx, actor, target.folderId, 'folder');
  demand(mayUpload(access), actor, access, driveErrors.downloadOnly);
  const place = {
    rootId: access.root.id,
    parentId: access.item.id,
    lineage: [...access.item.lineage, access.item.id],
    shareId: await audienceIn(ctx, access, target.shareId),
    authorShareId: access.share?.id ?? null,
  };
  return { access, place };
}

const insertItem = prepared((db) => {
  const given = sql.placeholder;
  return db
    .insert(items)
    .values({
      id: given('id'),
      kind: given('kind'),
      fileId: given('fileId'),
      rootId: given('rootId'),
      parentId: given('parentId'),
      lineage: given('lineage'),
      name: given('name'),
      nameKey: given('nameKey'),
      size: given('size'),
      shareId: given('shareId'),
      authorShareId: given('authorShareId'),
      createdBy: given('memberId'),
      createdAt: sql`${given('now')}`,
      updatedBy: given('memberId'),
      updatedAt: sql`${given('now')}`,
    })
    .prepare('drive_insert_item');
});

type NewItem = Pick<
  typeof items.$inferSelect,
  'id' | 'kind' | 'rootId' | 'parentId' | 'lineage' | 'name' | 'size' | 'shareId' | 'authorShareId'
>;

export const addItem = (ctx: Context, { memberId }: Actor, item: NewItem) =>
  insertItem(ctx.db)
    .execute({
      ...item,
      fileId: item.kind === 'file' ? item.id : null,
      nameKey: nameKeyOf(item.name),
      memberId,
      now: ctx.clock.now(),
    })
    .catch(refuseTakenName(item.name));

/** Logs a change to an item, with the version that a file has now, and tells those who can see it. */
export async function recordChange(ctx: Context, actor: Actor, { item, root, share }: Access, entry: Entry) {
  const [file] = await ctx.db.select({ version: files.version }).from(files).where(eq(files.id, item.id));
  await record(ctx, actor, root.id, [{ ...aboutItem(item), ...file, shareId: share?.id, ...entry }], item);
}

export async function setName(ctx: Context, id: string, name: string) {
  await ctx.db
    .update(items)
    .set({ name, nameKey: nameKeyOf(name) })
    .where(eq(items.id, id))
    .catch(refuseTakenName(name));
  await ctx.db.update(files).set({ name }).where(eq(files.id, id));
}

/** Call it inside `changingDrive`. */
export async function renameItem(ctx: Context, actor: Actor, access: Access, name: string) {
  const { item } = access;
  demand(mayChange(actor, access) && mayUpload(access), actor, access);
  if (name === item.name) return;
  await setName(ctx, item.id, name);
  await recordChange(ctx, actor, access, {
    action: 'rename',
    fileName: name,
    detail: { from: item.name, to: name },
  });
}
