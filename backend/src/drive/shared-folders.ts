import { randomUUID } from 'node:crypto';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { driveApi } from '@pabal/contract/drive';
import { and, desc, eq, ilike, isNotNull, isNull, or, sql } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy.js';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Actor, Staff } from '../core/actor';
import type { Context } from '../core/context';
import { containing } from '../core/db/columns';
import { one, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { publish } from '../core/realtime/publish';
import { personOf, requireColleagues, requireDepartments } from '../orgs/people';
import { openAsHost, openItem, topFolder } from './access';
import { addItem } from './items';
import { announce } from './log';
import { hasNewsFor, hostedBy, isOpenAt } from './policy';
import { partnerName } from './share-views';
import { activity, grants, roots, shares, visits } from './tables';
import { purgeLine } from './trash';

const RECENT_SHARES = 1000;

interface Colleagues {
  companyWide?: boolean;
  memberIds?: string[];
  departmentIds?: string[];
}

export const addTopFolder = (ctx: Context, actor: Staff, id: string, name: string) =>
  addItem(ctx, actor, {
    id,
    name,
    kind: 'folder',
    size: 0,
    rootId: id,
    parentId: null,
    lineage: [],
    shareId: null,
    authorShareId: null,
  });

/** Replaces the parts that are given. */
export async function setColleagues(ctx: Context, actor: Staff, rootId: string, colleagues: Colleagues) {
  const { companyWide, memberIds, departmentIds } = colleagues;
  await requireColleagues(ctx, actor, memberIds ?? []);
  await requireDepartments(ctx, actor, departmentIds ?? []);

  async function replace(field: 'memberId' | 'deptId', ids: string[]) {
    await ctx.db.delete(grants).where(and(eq(grants.rootId, rootId), isNotNull(grants[field])));
    const rows = [...new Set(ids)].map((id) => ({ rootId, [field]: id }));
    if (rows.length > 0) await ctx.db.insert(grants).values(rows);
  }

  if (companyWide !== undefined) await ctx.db.update(roots).set({ companyWide }).where(eq(roots.id, rootId));
  if (memberIds) await replace('memberId', memberIds);
  if (departmentIds) await replace('deptId', departmentIds);
  await announce(ctx, actor, rootId);
}

export function createSharedFolder(
  ctx: Context,
  actor: Staff,
  { name, partnersSeeAll, ...colleagues }: Colleagues & { name: string; partnersSeeAll?: boolean },
) {
  return transaction(ctx, async (ctx) => {
    const id: string = randomUUID();
    await ctx.db.insert(roots).values({
      id,
      orgId: actor.orgId,
      area: 'webdrive',
      ownerId: actor.memberId,
      partnersSeeAll,
      createdAt: ctx.clock.now(),
    });
    await addTopFolder(ctx, actor, id, name);
    await setColleagues(ctx, actor, id, colleagues);
    return id;
  });
}

/** On `roots`: the `from` of a query over its partners. */
export const partnersOfRoot = sql`
  ${shares} where ${shares.folderId} = ${roots.id} and ${shares.revokedAt} is null`;

/** On `roots`. */
export const isAskedForTime = sql<boolean>`(select count(${shares.moreTimeAskedAt}) > 0 from ${partnersOfRoot})`;

export async function listSharedFolders(
  ctx: Context,
  actor: Staff,
  { q, trashed, ...input }: ParsedInputOf<typeof driveApi.sharedFolders>,
) {
  const page = keyset(input, 'desc', [roots.createdAt, roots.id]);
  const openShares = sql`${partnersOfRoot} and ${isOpenAt(ctx.clock.now())}`;
  const rows = await ctx.db
    .select({
      id: roots.id,
      name: topFolder.name,
      area: roots.area,
      createdAt: roots.createdAt,
      owner: personOf(roots.ownerId),
      partnerCount: sql<number>`(select count(*)::int from ${partnersOfRoot})`,
      partnerNames: sql<string[]>`array(
        select ${partnerName} from ${partnersOfRoot} order by ${shares.createdAt}, ${shares.id} limit 3)`,
      openCount: sql<number>`(select count(*)::int from ${openShares})`,
      nextExpiresOn: sql<string | null>`(select min(${shares.expiresOn}) from ${openShares})`,
      isAskedForTime,
      hasNews: hasNewsFor(actor.memberId, null),
      lastActivityAt: sql`coalesce(
        (select max(${activity.at}) from ${activity} where ${activity.rootId} = ${roots.id}),
        ${roots.createdAt})`.mapWith(roots.createdAt),
    })
    .from(roots)
    .innerJoin(topFolder, eq(topFolder.id, roots.id))
    .where(
      and(
        hostedBy(actor),
        eq(roots.area, 'webdrive'),
        trashed ? sql`${topFolder.trashedAt} > ${purgeLine(ctx)}` : isNull(topFolder.trashedAt),
        trashed && actor.role !== 'admin' ? eq(roots.ownerId, actor.memberId) : undefined,
        q ? ilike(topFolder.name, containing(q)) : undefined,
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.createdAt, row.id]);
}

export async function listPastPartners(ctx: Context, actor: Staff, { id }: { id: string }) {
  const { root } = await openAsHost(ctx, actor, id, 'folder');
  const isHere = sql<boolean>`${shares.folderId} = ${root.id} and ${isOpenAt(ctx.clock.now())}`;
  // An invite that was revoked before anyone accepted it most likely went to a mistyped address.
  const wasMeant = or(isNull(shares.revokedAt), isNotNull(shares.partnerMemberId));
  const recent = await ctx.db
    .select({ email: shares.partnerEmail, name: partnerName, isHere })
    .from(shares)
    .innerJoin(roots, eq(roots.id, shares.folderId))
    .where(and(eq(shares.orgId, actor.orgId), hostedBy(actor), wasMeant))
    .orderBy(desc(shares.createdAt))
    .limit(RECENT_SHARES);
  const [here, elsewhere] = partition(recent, 'isHere');
  return { partners: uniqBy(differenceBy(elsewhere, here, 'email'), 'email') };
}

export async function visitFolder(ctx: Context, actor: Actor, { id }: { id: string }) {
  const { root, share } = await openItem(ctx, actor, id, 'folder');
  const { memberId } = actor;
  const { lastSeenAt, hadNews } = one(
    await ctx.db
      .select({ lastSeenAt: visits.seenAt, hadNews: hasNewsFor(memberId, share?.id ?? null) })
      .from(roots)
      .leftJoin(visits, and(eq(visits.rootId, roots.id), eq(visits.memberId, memberId)))
      .where(eq(roots.id, root.id)),
  );
  const seenAt = ctx.clock.now();
  await ctx.db
    .insert(visits)
    .values({ memberId, rootId: root.id, seenAt })
    .onConflictDoUpdate({ target: [visits.memberId, visits.rootId], set: { seenAt } });
  if (hadNews) await publish(ctx, { event: 'folder.updated', id: root.id, to: [memberId] });
  return { lastSeenAt };
}
