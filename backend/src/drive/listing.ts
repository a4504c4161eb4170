import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { driveApi } from '@pabal/contract/drive';
import { and, arrayContains, eq, ilike, isNull, sql, type SQL } from 'drizzle-orm';
import memoize from 'lodash/memoize.js';
import { allowed, type Actor } from '../core/actor';
import type { Context, Db } from '../core/context';
import { containing } from '../core/db/columns';
import { one, prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { blobs, files } from '../files/tables';
import { members, orgs } from '../orgs/tables';
import { mayChange, openItem, type Access } from './access';
import { anyId, isUsualPage, withLimit } from './first-page';
import { mayUpload } from './items';
import { nameForHost } from './log';
import { inAudienceOf, isMeantFor } from './policy';
import { privateTo } from './share-views';
import { items, reads, shares } from './tables';

type ListInput = ParsedInputOf<typeof driveApi.items>;

const sorts = {
  name: { key: 'nameKey', direction: 'asc' },
  newest: { key: 'updatedAt', direction: 'desc' },
  oldest: { key: 'updatedAt', direction: 'asc' },
  largest: { key: 'size', direction: 'desc' },
} as const;

/** Null when the host is looking. */
const viewersShare = anyId('shareId');

const downloads = sql`${reads} where ${reads.fileId} = ${items.id} and ${reads.action} = 'download'`;

/** The host learns how many partners have a file, and a partner only what they have themselves. */
const holdings = {
  host: {
    meantFor: sql<number>`(select count(*)::int from ${shares} where ${isMeantFor})`,
    heldBy: sql<number>`(
      select count(*)::int from ${downloads} and ${reads.version} = ${files.version}
        and (select ${isMeantFor} from ${shares} where ${shares.id} = ${reads.shareId}))`,
    downloadedVersion: sql<number | null>`null`,
  },
  partner: {
    meantFor: sql<number>`0`,
    heldBy: sql<number>`0`,
    downloadedVersion: sql<number | null>`(
      select max(${reads.version}) from ${downloads} and ${reads.shareId} = ${viewersShare})`,
  },
};

type Side = keyof typeof holdings;

const sideOf = ({ share }: Access): Side => (share ? 'partner' : 'host');

const selectItems = (db: Db, side: Side, where: SQL, location = sql<string | null>`null`) =>
  db
    .select({
      id: items.id,
      kind: items.kind,
      folderId: sql<string>`${items.parentId}`,
      name: items.name,
      nameKey: items.nameKey,
      size: items.size,
      shareId: items.shareId,
      authorShareId: items.authorShareId,
      createdBy: items.createdBy,
      createdAt: items.createdAt,
      updatedAt: items.updatedAt,
      uploadedBy: items.updatedBy,
      uploaderName: members.name,
      uploaderEmail: members.email,
      uploaderOrgName: orgs.name,
      version: files.version,
      mime: blobs.mime,
      sha256: blobs.sha256,
      privateTo,
      location,
      ...holdings[side],
    })
    .from(items)
    .innerJoin(members, eq(members.id, items.updatedBy))
    .leftJoin(orgs, eq(orgs.id, members.orgId))
    .leftJoin(files, eq(files.id, items.fileId))
    .leftJoin(blobs, eq(blobs.id, files.blobId))
    .where(where);

type Row = Awaited<ReturnType<typeof selectItems>>[number];

function audienceOf({ shareId, privateTo }: Row) {
  if (!shareId) return 'all' as const;
  return privateTo ? ('private' as const) : ('host' as const);
}

function present(actor: Actor, access: Access, row: Row) {
  const isHost = !access.share;
  const isFile = row.kind === 'file';
  const isChangeable = mayChange(actor, access, row);
  const { uploaderName: name, uploaderEmail: email, uploaderOrgName: orgName } = row;
  // Spreading so wide a row into a new object would take a third of the request's time.
  return Object.assign(row, {
    ownerOrgId: access.root.orgId,
    version: row.version ?? 1,
    uploader: { id: row.uploadedBy, name: isHost ? nameForHost({ name, email, orgName }) : name, orgName },
    audience: audienceOf(row),
    holders: isFile && row.meantFor > 0 ? { latest: row.heldBy, total: row.meantFor } : null,
    actions: allowed({
      rename: isChangeable && mayUpload(access),
      move: isChangeable && isHost,
      delete: isChangeable,
      viewHistory: isFile && isHost,
    }),
  });
}

const pageFor = (input: ListInput) =>
  keyset(input, sorts[input.sort].direction, [items[sorts[input.sort].key], items.id]);

function pageQuery(db: Db, side: Side, input: ListInput) {
  const { q, folderId, kind } = input;
  const page = pageFor(input);
  const inFolder = q
    ? and(arrayContains(items.lineage, [folderId]), ilike(items.name, containing(q)))
    : eq(items.parentId, isUsualPage(input) ? anyId('folderId') : folderId);
  const location = sql<string | null>`(
    select parent.name from ${items} parent where parent.id = ${items.parentId} and parent.id <> ${folderId})`;

  const isListed = and(
    inFolder,
    sql`${items.kind} = ${kind}`.inlineParams(),
    isNull(items.trashedAt),
    inAudienceOf(viewersShare),
    page.where,
  );
  const isOnPage = sql`${items.id} = any(array(
    select ${items.id} from ${items} where ${isListed} order by ${withLimit(page.orderBy, page.limit)}))`;
  return selectItems(db, side, isOnPage, q ? location : undefined).orderBy(...page.orderBy);
}

const statementName = (side: Side, { kind, sort }: ListInput) => `drive_${side}_${kind}s_by_${sort}`;

const usualFirstPage = memoize(
  (side: Side, input: ListInput) =>
    prepared((db) => pageQuery(db, side, input).prepare(statementName(side, input))),
  statementName,
);

export async function listItems(ctx: Context, actor: Actor, input: ListInput) {
  const { folderId, q, sort } = input;
  const access = await openItem(ctx, actor, folderId, 'folder');
  const side = sideOf(access);
  const isUsual = !q && isUsualPage(input);
  const query = isUsual ? usualFirstPage(side, input)(ctx.db) : pageQuery(ctx.db, side, input);
  const rows = await query.execute({ folderId, shareId: access.share?.id ?? null });
  return pageFor(input).toPage(
    rows.map((row) => present(actor, access, row)),
    (row) => [row[sorts[sort].key], row.id],
  );
}

export async function readItem(ctx: Context, actor: Actor, id: string) {
  const access = await openItem(ctx, actor, id);
  const rows = await selectItems(ctx.db, sideOf(access), eq(items.id, id)).execute({
    shareId: access.share?.id ?? null,
  });
  return present(actor, access, one(rows));
}
