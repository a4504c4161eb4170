import { errors, type ErrorSpec } from '@pabal/contract/core/errors';
import { isManager } from '@pabal/contract/core/roles';
import { driveErrors } from '@pabal/contract/drive/errors';
import type { ShareState } from '@pabal/contract/drive/shares';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { prepared } from '../core/db/database';
import { found, Refusal, refuseUnless } from '../core/refusal';
import { orgs } from '../orgs/tables';
import { aboutItem, recordOnce, type Entry } from './log';
import { addressedTo, anyActor, hostedBy, inAudienceOf, shareState, within } from './policy';
import { items, roots, shares } from './tables';

/** The item that carries a root's name. */
export const topFolder = alias(items, 'top_folder');

const accessQuery = prepared((db) =>
  db
    .select({
      item: {
        id: items.id,
        kind: items.kind,
        parentId: items.parentId,
        lineage: items.lineage,
        name: items.name,
        shareId: items.shareId,
        authorShareId: items.authorShareId,
        createdBy: items.createdBy,
        trashedAt: items.trashedAt,
        trashedWith: items.trashedWith,
      },
      root: {
        id: roots.id,
        orgId: roots.orgId,
        area: roots.area,
        ownerId: roots.ownerId,
        partnersSeeAll: roots.partnersSeeAll,
        name: topFolder.name,
        trashedAt: topFolder.trashedAt,
        orgName: orgs.name,
        timeZone: orgs.timeZone,
      },
      share: { id: shares.id, canUpload: shares.canUpload },
      state: shareState(sql.placeholder('now')),
      isHost: hostedBy(anyActor),
    })
    .from(items)
    .innerJoin(roots, eq(roots.id, items.rootId))
    .innerJoin(topFolder, eq(topFolder.id, roots.id))
    .innerJoin(orgs, eq(orgs.id, roots.orgId))
    .leftJoin(shares, and(eq(shares.folderId, roots.id), addressedTo(anyActor), inAudienceOf(shares.id)))
    .where(eq(items.id, sql.placeholder('id')))
    .prepare('drive_access'),
);

/** How the actor stands to an item, even one in the trash or behind an ended share. A host has no `share`. */
export async function findAccess(ctx: Context, actor: Actor, id: string) {
  const { isHost, share, state, ...place } = found(
    await accessQuery(ctx.db).execute({ ...actor, id, now: ctx.clock.now() }),
  );
  if (isHost) return { ...place, share: null };
  refuseUnless(share, errors.notFound);
  return { ...place, share: { ...share, state } };
}

export type Access = Awaited<ReturnType<typeof findAccess>>;

type Attempt = Omit<Entry, 'action'> & { rootId: string };

/** A refusal that the host will find in the log. */
const loggedRefusal = (actor: Actor, { rootId, ...about }: Attempt, spec: ErrorSpec) =>
  new Refusal(spec, {
    record: (ctx) =>
      recordOnce(ctx, actor, rootId, {
        ...about,
        action: 'refused',
        detail: { reason: { en: spec.en, ko: spec.ko } },
      }),
  });

const attemptOn = ({ item, root, share }: Access): Attempt => ({
  ...(item.parentId && aboutItem(item)),
  rootId: root.id,
  shareId: share?.id,
});

export function refuseIfEnded(actor: Actor, state: ShareState | undefined, attempt: Attempt) {
  if (state === 'expired' || state === 'revoked') throw loggedRefusal(actor, attempt, driveErrors[state]);
}

export function demand(condition: boolean, actor: Actor, access: Access, spec = errors.forbidden) {
  if (!condition) throw loggedRefusal(actor, attemptOn(access), spec);
}

/** The one way to a file or folder that is in use. */
export async function openItem(ctx: Context, actor: Actor, id: string, kind?: Access['item']['kind']) {
  const access = await findAccess(ctx, actor, id);
  const { item, share } = access;
  refuseIfEnded(actor, share?.state, attemptOn(access));
  refuseUnless(share?.state !== 'invited' && !item.trashedAt, errors.notFound);
  refuseUnless(!kind || item.kind === kind, errors.notFound);
  return access;
}

export async function openAsHost(ctx: Context, actor: Actor, id: string, kind: Access['item']['kind']) {
  const access = await openItem(ctx, actor, id, kind);
  demand(!access.share, actor, access);
  return access;
}

export const isSharedFolder = ({ item, root }: Access) => root.area === 'webdrive' && !item.parentId;

/** Partners change only what came through their share, and employees only their own part of the file room. */
function ownPartOf(actor: Actor, { root, share }: Access) {
  if (share) return { field: 'authorShareId', id: share.id } as const;
  if (root.area === 'fileroom' && !isManager(actor.role))
    return { field: 'createdBy', id: actor.memberId } as const;
}

export function mayChange(
  actor: Actor,
  access: Access,
  item: Pick<Access['item'], 'id' | 'authorShareId' | 'createdBy'> = access.item,
) {
  const { root, share } = access;
  if (item.id === root.id)
    return !share && root.area === 'webdrive' && (root.ownerId === actor.memberId || actor.role === 'admin');
  const own = ownPartOf(actor, access);
  return !own || item[own.field] === own.id;
}

/** `mayChange`, as a condition on the `items` of one root. */
export function changeableBy(actor: Actor, access: Access) {
  const own = ownPartOf(actor, access);
  return own ? sql`${items[own.field]} is not distinct from ${own.id}` : sql`true`;
}

/** Opens items to move or delete with all that they hold. One that lies inside another of them is left out. */
export async function openSelection(
  ctx: Context,
  actor: Actor,
  ids: string[],
  kind?: Access['item']['kind'],
) {
  const selection: Access[] = [];
  for (const id of new Set(ids)) {
    const access = await openItem(ctx, actor, id, kind);
    demand(mayChange(actor, access), actor, access);
    if (access.item.kind === 'folder') {
      const isOthers = and(within([id]), isNull(items.trashedAt), sql`not (${changeableBy(actor, access)})`);
      demand((await ctx.db.$count(items, isOthers)) === 0, actor, access, driveErrors.holdsOthersFiles);
    }
    if (!access.item.lineage.some((above) => ids.includes(above))) selection.push(access);
  }
  return selection;
}
