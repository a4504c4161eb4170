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
import { mayUpload } from './items';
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
const viewersShare = sql`${sql.placeholder('shareId')}::uuid`;

const downloads = sql`${reads} where ${reads.fileId} = ${items.id} and ${reads.action} = 'download'`;

const selectItems = (db: Db, where: SQL | undefined, location = sql<string | null>`null`) =>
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
      uploaderOrgName: orgs.name,
      version: files.version,
      mime: blobs.mime,
      sha256: blobs.sha256,
      privateTo,
      location,
      meantFor: sql<number>`(
        select count(*)::int from ${shares} where ${viewersShare} is null and ${isMeantFor})`,
      heldBy: sql<number>`(
        select count(*)::int from ${downloads} and ${viewersShare} is null and ${reads.version} = ${files.version}
          and (select ${isMeantFor} from ${shares} where ${shares.id} = ${reads.shareId}))`,
      downloadedVersion: sql<number | null>`(
        select max(${reads.version}) from ${downloads} and ${reads.shareId} = ${viewersShare})`,
    })
    .from(items)
    .innerJoin(members, eq(members.id, items.updatedBy))
    .leftJoin(orgs, eq(orgs.id, members.orgId))
    .leftJoin(files, eq(files.id, items.fileId))
    .leftJoin(blobs, eq(blobs.id, files.blobId))
    .where(and(where, isNull(items.trashedAt), inAudienceOf(viewersShare)));

type Row = Awaited<ReturnType<typeof selectItems>>[number];

function audienceOf({ shareId, privateTo }: Row) {
  if (!shareId) return 'all' as const;
  return privateTo ? ('private' as const) : ('host' as const);
}

function present(actor: Actor, access: Access, row: Row) {
  const isHost = !access.share;
  const isFile = row.kind === 'file';
  const isChangeable = mayChange(actor, access, row);
  return {
    ...row,
    ownerOrgId: access.root.orgId,
    version: row.version ?? 1,
    uploader: { id: row.uploadedBy, name: row.uploaderName, orgName: row.uploaderOrgName },
    audience: audienceOf(row),
    holders: isFile && row.meantFor > 0 ? { latest: row.heldBy, total: row.meantFor } : null,
    actions: allowed({
      rename: isChangeable && mayUpload(access),
      move: isChangeable && isHost,
      delete: isChangeable,
      viewHistory: isFile && isHost,
    }),
  };
}

const pageFor = (input: ListInput) =>
  keyset(input, sorts[input.sort].direction, [items[sorts[input.sort].key], items.id]);

function pageQuery(db: Db, input: ListInput) {
  const { q, folderId } = input;
  const page = pageFor(input);
  const inFolder = q
    ? and(arrayContains(items.lineage, [folderId]), ilike(items.name, containing(q)))
    : eq(items.parentId, sql.placeholder('folderId'));
  const location = sql<string | null>`(
    select parent.name from ${items} parent where parent.id = ${items.parentId} and parent.id <> ${folderId})`;

  return selectItems(db, and(inFolder, eq(items.kind, input.kind), page.where), q ? location : undefined)
    .orderBy(...page.orderBy)
    .limit(page.limit);
}

const statementName = ({ kind, sort }: ListInput) => `drive_${kind}s_by_${sort}`;

const firstPage = memoize(
  (input: ListInput) => prepared((db) => pageQuery(db, input).prepare(statementName(input))),
  (input) => `${statementName(input)} ${input.limit}`,
);

export async function listItems(ctx: Context, actor: Actor, input: ListInput) {
  const { folderId, q, cursor, sort } = input;
  const access = await openItem(ctx, actor, folderId, 'folder');
  const query = q || cursor ? pageQuery(ctx.db, input) : firstPage(input)(ctx.db);
  const rows = await query.execute({ folderId, shareId: access.share?.id ?? null });
  return pageFor(input).toPage(
    rows.map((row) => present(actor, access, row)),
    (row) => [row[sorts[sort].key], row.id],
  );
}

export async function readItem(ctx: Context, actor: Actor, id: string) {
  const access = await openItem(ctx, actor, id);
  const rows = await selectItems(ctx.db, eq(items.id, id)).execute({ shareId: access.share?.id ?? null });
  return present(actor, access, one(rows));
}
