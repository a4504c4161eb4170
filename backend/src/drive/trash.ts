import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import type { driveApi } from '@pabal/contract/drive';
import { TRASH_DAYS } from '@pabal/contract/drive/limits';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Actor, Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { refuseUnless } from '../core/refusal';
import { personOf } from '../orgs/people';
import { changeableBy, findAccess, mayChange, openAsHost, openSelection, type Access } from './access';
import { recordChange, setName } from './items';
import { changingDrive } from './locks';
import { relocate } from './move';
import { settleName } from './names';
import { within } from './policy';
import { privateTo } from './share-views';
import { revokeShares } from './shares';
import { items, shares } from './tables';

const KEPT_MS = TRASH_DAYS * 24 * 60 * 60 * 1000;

/** What was deleted at or before this instant can no longer be restored. */
export const purgeLine = (ctx: Context) => new Date(ctx.clock.now().getTime() - KEPT_MS);

export const deleteItems = (ctx: Context, actor: Actor, ids: string[], kind?: Access['item']['kind']) =>
  changingDrive(ctx, one(ids), async (ctx) => {
    for (const access of await openSelection(ctx, actor, ids, kind)) {
      const { id } = access.item;
      if (id === access.root.id) await revokeShares(ctx, actor, eq(shares.folderId, id));
      await ctx.db
        .update(items)
        .set({ trashedAt: ctx.clock.now(), trashedBy: actor.memberId, trashedWith: id })
        .where(and(within([id]), isNull(items.trashedAt)));
      await recordChange(ctx, actor, access, { action: 'delete' });
    }
  });

/** Gives an item a free name in its old folder or, if that is in the trash itself, at the top. Returns the name. */
async function makeRoomFor(ctx: Context, actor: Staff, { item, root }: Access) {
  if (!item.parentId) return item.name;
  let folder = await findAccess(ctx, actor, item.parentId);
  if (folder.item.trashedAt) {
    folder = await openAsHost(ctx, actor, root.id, 'folder');
    await relocate(ctx, item, folder);
  }
  const { name } = await settleName(ctx, { parentId: folder.item.id, shareId: item.shareId }, item.name);
  await setName(ctx, item.id, name);
  return name;
}

export const restoreItems = (ctx: Context, actor: Staff, { ids }: { ids: string[] }) =>
  changingDrive(ctx, one(ids), async (ctx) => {
    for (const id of new Set(ids)) {
      const access = await findAccess(ctx, actor, id);
      const { trashedAt, trashedWith } = access.item;
      refuseUnless(
        !access.share && trashedWith === id && trashedAt && trashedAt > purgeLine(ctx),
        errors.notFound,
      );
      refuseUnless(mayChange(actor, access));

      const fileName = await makeRoomFor(ctx, actor, access);
      await ctx.db
        .update(items)
        .set({ trashedAt: null, trashedBy: null, trashedWith: null })
        .where(and(within([id]), eq(items.trashedWith, id)));
      await recordChange(ctx, actor, access, { action: 'restore', fileName });
    }
  });

export async function listTrash(ctx: Context, actor: Staff, input: ParsedInputOf<typeof driveApi.trash>) {
  const access = await openAsHost(ctx, actor, input.id, 'folder');
  const page = keyset(input, 'desc', [items.trashedAt, items.id]);
  const rows = await ctx.db
    .select({
      id: items.id,
      kind: items.kind,
      name: items.name,
      size: items.size,
      privateTo,
      trashedAt: sql`${items.trashedAt}`.mapWith(items.trashedAt),
      trashedBy: personOf(items.trashedBy),
    })
    .from(items)
    .where(
      and(
        eq(items.rootId, access.root.id),
        gt(items.trashedAt, purgeLine(ctx)),
        eq(items.trashedWith, items.id),
        changeableBy(actor, access),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(
    rows.map((row) => ({ ...row, purgeAt: new Date(row.trashedAt.getTime() + KEPT_MS) })),
    (row) => [row.trashedAt, row.id],
  );
}
