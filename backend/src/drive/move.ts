import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { driveApi } from '@pabal/contract/drive';
import { driveErrors } from '@pabal/contract/drive/errors';
import { MAX_DEPTH } from '@pabal/contract/drive/limits';
import { and, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import type { Actor, Staff } from '../core/actor';
import type { Context } from '../core/context';
import { idArray, isAnyOf } from '../core/db/columns';
import { one } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { files } from '../files/tables';
import { demand, openAsHost, openItem, openSelection, type Access } from './access';
import { recordChange, renameItem } from './items';
import { readItem } from './listing';
import { changingDrive } from './locks';
import { refuseTakenName } from './names';
import { within } from './policy';
import { partnerName } from './share-views';
import { items, shares } from './tables';

type Move = ParsedInputOf<typeof driveApi.moveItems>;

/** In one shared folder's log, it stands for a folder of another, which the reader may not be allowed to know. */
const ELSEWHERE = '…';

async function planMove(ctx: Context, actor: Actor, { ids, folderId }: Move) {
  const selection = await openSelection(ctx, actor, ids);
  for (const source of selection) demand(!source.share && source.item.parentId !== null, actor, source);
  const destination = await openAsHost(ctx, actor, folderId, 'folder');
  const { lineage, shareId } = destination.item;
  refuseUnless(![...lineage, folderId].some((id) => ids.includes(id)), driveErrors.intoItself);

  if (shareId) {
    const isAnothers = and(within(ids), ne(items.shareId, shareId));
    refuseUnless((await ctx.db.$count(items, isAnothers)) === 0, driveErrors.privateToAnother);
  }
  for (const { item } of selection.filter(({ item }) => item.kind === 'folder')) {
    const newDepth = sql`cardinality(${items.lineage}) + ${lineage.length + 1 - item.lineage.length}`;
    const isTooDeep = and(within([item.id]), eq(items.kind, 'folder'), sql`${newDepth} > ${MAX_DEPTH}`);
    refuseUnless((await ctx.db.$count(items, isTooDeep)) === 0, driveErrors.tooDeep);
  }
  return { sources: selection.filter(({ item }) => item.parentId !== folderId), destination };
}

/** Puts an item, with all that it holds, into a folder. A private folder narrows its audience; nothing widens it. */
export async function relocate(ctx: Context, item: Access['item'], { item: folder, root }: Access) {
  await ctx.db
    .update(items)
    .set({
      rootId: root.id,
      parentId: sql`case when ${items.id} = ${item.id} then ${folder.id} else ${items.parentId} end`,
      lineage: sql`${idArray([...folder.lineage, folder.id])} || ${items.lineage}[${item.lineage.length + 1}:]`,
      shareId: sql`coalesce(${items.shareId}, ${folder.shareId})`,
    })
    .where(within([item.id]))
    .catch(refuseTakenName(item.name));
  await ctx.db.update(files).set({ ownerId: folder.id }).where(eq(files.id, item.id));
}

/** What a partner added for everyone in one folder counts as the mover's in another, whose partners don't know them. */
const hidePartnerNames = (ctx: Context, { memberId }: Actor, id: string) =>
  ctx.db
    .update(items)
    .set({ updatedBy: memberId })
    .where(and(within([id]), isNotNull(items.authorShareId), isNull(items.shareId)));

async function moveItem(ctx: Context, actor: Actor, source: Access, destination: Access) {
  const { name: from } = one(
    await ctx.db
      .select({ name: items.name })
      .from(items)
      .where(isAnyOf(items.id, source.item.lineage.slice(-1))),
  );
  const to = destination.item.name;
  const staysInside = source.root.id === destination.root.id;
  if (!staysInside) await hidePartnerNames(ctx, actor, source.item.id);
  await relocate(ctx, source.item, destination);

  const log = (root: Access['root'], detail: { from: string; to: string }) =>
    recordChange(ctx, actor, { ...source, root }, { action: 'move', detail });
  if (staysInside) return log(source.root, { from, to });
  await log(source.root, { from, to: ELSEWHERE });
  await log(destination.root, { from: ELSEWHERE, to });
}

export const moveItems = (ctx: Context, actor: Actor, move: Move) =>
  changingDrive(ctx, one(move.ids), async (ctx) => {
    const { sources, destination } = await planMove(ctx, actor, move);
    for (const source of sources) await moveItem(ctx, actor, source, destination);
  });

export async function checkMove(ctx: Context, actor: Staff, move: Move) {
  const { sources, destination } = await planMove(ctx, actor, move);
  const before = await ctx.db
    .selectDistinct({ rootId: items.rootId, shareId: items.shareId })
    .from(items)
    .where(and(within(sources.map(({ item }) => item.id)), isNull(items.trashedAt)));
  const changes = before.map((from) => ({
    from,
    to: { rootId: destination.root.id, shareId: from.shareId ?? destination.item.shareId },
  }));

  // An expired share can be extended, so its partner is named too.
  const partners = await ctx.db
    .select({ id: shares.id, rootId: shares.folderId, name: partnerName })
    .from(shares)
    .where(
      and(
        isAnyOf(shares.folderId, [destination.root.id, ...before.map(({ rootId }) => rootId)]),
        isNull(shares.revokedAt),
      ),
    )
    .orderBy(shares.createdAt, shares.id);

  function whoSeesOnly(side: 'from' | 'to', otherSide: 'from' | 'to') {
    return partners.flatMap((partner) => {
      const sees = ({ rootId, shareId }: (typeof before)[number]) =>
        rootId === partner.rootId && (shareId ?? partner.id) === partner.id;
      return changes.some((change) => sees(change[side]) && !sees(change[otherSide])) ? [partner.name] : [];
    });
  }
  return { gaining: whoSeesOnly('to', 'from'), losing: whoSeesOnly('from', 'to') };
}

/** Call it inside `changingDrive`. */
export async function renameAndMove(
  ctx: Context,
  actor: Actor,
  access: Access,
  { name, folderId }: { name?: string; folderId?: string },
) {
  if (name) await renameItem(ctx, actor, access, name);
  if (folderId) await moveItems(ctx, actor, { ids: [access.item.id], folderId });
}

export const changeFile = (
  ctx: Context,
  actor: Actor,
  { id, ...change }: ParsedInputOf<typeof driveApi.changeFile>,
) =>
  changingDrive(ctx, id, async (ctx) => {
    await renameAndMove(ctx, actor, await openItem(ctx, actor, id, 'file'), change);
    return readItem(ctx, actor, id);
  });
