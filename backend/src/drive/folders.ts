import { randomUUID } from 'node:crypto';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { driveApi } from '@pabal/contract/drive';
import { driveErrors } from '@pabal/contract/drive/errors';
import { MAX_DEPTH } from '@pabal/contract/drive/limits';
import { and, arrayContains, eq, isNull, sql } from 'drizzle-orm';
import { allowed, isStaff, type Actor, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { one, transaction } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { personOf } from '../orgs/people';
import { members } from '../orgs/tables';
import { demand, isSharedFolder, mayChange, openAsHost, openItem } from './access';
import { addItem, mayUpload, placeIn } from './items';
import { changingDrive } from './locks';
import { aboutItem, announce, record } from './log';
import { renameAndMove } from './move';
import { findNamesake } from './names';
import { hasUploaded, privateTo, readShare } from './share-views';
import { addTopFolder, createSharedFolder, partnersOfRoot, setColleagues } from './shared-folders';
import { grants, items, roots } from './tables';

type NewFolder = ParsedInputOf<typeof driveApi.createFolder>;

const hostFacts = {
  companyWide: roots.companyWide,
  memberIds: sql<string[]>`array(${sql`
    select ${members.id} from ${grants} join ${members} on ${members.id} = ${grants.memberId}
    where ${grants.rootId} = ${roots.id} and ${members.status} = 'active'`})`,
  departmentIds: sql<string[]>`array(${sql`
    select ${grants.deptId} from ${grants} where ${grants.rootId} = ${roots.id} and ${grants.deptId} is not null`})`,
  partnerCount: sql<number>`(select count(*)::int from ${partnersOfRoot})`,
  uploadedCount: sql<number>`(select count(*)::int from ${partnersOfRoot} and ${hasUploaded})`,
};

export async function readFolder(ctx: Context, actor: Actor, { id }: { id: string }) {
  const access = await openItem(ctx, actor, id, 'folder');
  const { item, root, share } = access;
  const { owner, ...host } = one(
    await ctx.db
      .select({ owner: personOf(roots.ownerId), ...hostFacts })
      .from(roots)
      .where(eq(roots.id, root.id)),
  );
  const trail = await ctx.db
    .select({ id: items.id, name: items.name })
    .from(items)
    .where(isAnyOf(items.id, item.lineage))
    .orderBy(sql`cardinality(${items.lineage})`);

  return {
    ...root,
    ...item,
    rootId: root.id,
    trail,
    owner,
    share: share && (await readShare(ctx, actor, share)),
    host: share ? null : host,
    actions: allowed({
      upload: mayUpload(access),
      invite: !share && root.area === 'webdrive',
      viewActivity: root.area === 'webdrive',
      viewTrash: !share,
      manage: mayChange(actor, access, { ...item, id: root.id }),
    }),
  };
}

/** An organization's file room is made when it is first used. The app shows its top folder's name translated. */
function ensureFileRoom(ctx: Context, actor: Staff) {
  const isOurs = and(eq(roots.orgId, actor.orgId), eq(roots.area, 'fileroom'));
  return transaction(ctx, async (ctx) => {
    const [made] = await ctx.db
      .insert(roots)
      .values({ orgId: actor.orgId, area: 'fileroom', companyWide: true, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning({ id: roots.id });
    if (made) await addTopFolder(ctx, actor, made.id, actor.language === 'ko' ? '자료실' : 'File room');
    return made ?? one(await ctx.db.select({ id: roots.id }).from(roots).where(isOurs));
  });
}

export const readFileRoom = async (ctx: Context, actor: Staff) =>
  readFolder(ctx, actor, await ensureFileRoom(ctx, actor));

const createSubfolder = (ctx: Context, actor: Actor, folderId: string, { name, shareId, reuse }: NewFolder) =>
  changingDrive(ctx, folderId, async (ctx) => {
    const { place } = await placeIn(ctx, actor, { folderId, shareId });
    refuseUnless(place.lineage.length <= MAX_DEPTH, driveErrors.tooDeep);
    const namesake = reuse ? await findNamesake(ctx, place, name) : undefined;
    if (namesake?.kind === 'folder') return namesake.id;

    const id: string = randomUUID();
    await addItem(ctx, actor, { ...place, id, kind: 'folder', name, size: 0 });
    const entry = { action: 'new_folder', ...aboutItem({ id, name }), shareId: place.authorShareId } as const;
    await record(ctx, actor, place.rootId, [entry], place);
    return id;
  });

export async function createFolder(ctx: Context, actor: Actor, input: NewFolder) {
  if (input.parentId) return createSubfolder(ctx, actor, input.parentId, input);
  refuseUnless(isStaff(actor));
  return input.area === 'webdrive'
    ? createSharedFolder(ctx, actor, input)
    : createSubfolder(ctx, actor, (await ensureFileRoom(ctx, actor)).id, input);
}

export const changeFolder = (
  ctx: Context,
  actor: Actor,
  { id, name, parentId, ...colleagues }: ParsedInputOf<typeof driveApi.changeFolder>,
) =>
  changingDrive(ctx, id, async (ctx) => {
    const access = await openItem(ctx, actor, id, 'folder');
    // No parent means the top of its own shared folder or file room.
    const top = id === access.root.id ? undefined : access.root.id;
    await renameAndMove(ctx, actor, access, { name, folderId: parentId === null ? top : parentId });

    if (Object.keys(colleagues).length > 0) {
      refuseUnless(isSharedFolder(access), driveErrors.topLevelOnly);
      demand(mayChange(actor, access), actor, access);
      refuseUnless(isStaff(actor));
      // Those who are about to lose the folder must hear of it too.
      await announce(ctx, actor, id);
      await setColleagues(ctx, actor, id, colleagues);
    }
    return readFolder(ctx, actor, { id });
  });

export async function readTree(ctx: Context, actor: Staff, { id }: { id: string }) {
  const { root } = await openAsHost(ctx, actor, id, 'folder');
  const folders = await ctx.db
    .select({ id: items.id, parentId: items.parentId, name: items.name, privateTo })
    .from(items)
    .where(
      and(
        eq(items.rootId, root.id),
        eq(items.kind, 'folder'),
        arrayContains(items.lineage, [id]),
        isNull(items.trashedAt),
      ),
    )
    .orderBy(items.nameKey, items.id);
  return { folders };
}
