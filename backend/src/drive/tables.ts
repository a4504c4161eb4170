import { activityActions, type ActivityDetail } from '@pabal/contract/drive/activity';
import { areas } from '@pabal/contract/drive/folders';
import { itemKinds } from '@pabal/contract/drive/items';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { mails } from '../core/tables';
import { files } from '../files/tables';
import { departments, memberRef, orgRef } from '../orgs/tables';

export const folderArea = pgEnum('folder_area', areas);
export const itemKind = pgEnum('drive_item_kind', itemKinds);
export const activityAction = pgEnum('share_action', activityActions);

/** A shared folder, or an organization's file room. Its top folder is the item with the same id. */
export const roots = pgTable(
  'drive_roots',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    area: folderArea().notNull(),
    ownerId: memberRef(),
    companyWide: boolean().notNull().default(false),
    partnersSeeAll: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('drive_roots_shared_has_owner', sql`(${table.area} = 'webdrive') = (${table.ownerId} is not null)`),
    uniqueIndex('drive_roots_one_file_room')
      .on(table.orgId)
      .where(sql`${table.area} = 'fileroom'`),
    index().on(table.orgId, table.createdAt, table.id),
    index().on(table.ownerId),
  ],
);

const rootRef = () =>
  uuid()
    .notNull()
    .references(() => roots.id);

/** A colleague or a department that a shared folder is open to. */
export const grants = pgTable(
  'drive_grants',
  {
    rootId: rootRef(),
    memberId: memberRef(),
    deptId: uuid().references(() => departments.id, { onDelete: 'cascade' }),
  },
  (table) => [
    check('drive_grants_name_one', sql`num_nonnulls(${table.memberId}, ${table.deptId}) = 1`),
    unique().on(table.rootId, table.memberId, table.deptId).nullsNotDistinct(),
  ],
);

export const ONE_SHARE_RULE = 'shares_one_per_address';

export const shares = pgTable(
  'shares',
  {
    id: primaryId(),
    folderId: rootRef(),
    orgId: orgRef().notNull(),
    partnerEmail: text().notNull(),
    /** Null until the invite is accepted. */
    partnerMemberId: memberRef(),
    canUpload: boolean().notNull(),
    expiresOn: date(),
    /** The last instant at which it is open. */
    expiresAt: instant(),
    note: text().notNull(),
    invitedBy: memberRef().notNull(),
    mailId: uuid().references(() => mails.id),
    remindedAt: instant(),
    moreTimeAskedAt: instant(),
    revokedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique(ONE_SHARE_RULE).on(table.folderId, table.partnerEmail),
    index().on(table.partnerEmail, table.createdAt, table.id),
    index().on(table.orgId, table.createdAt, table.id),
    index().on(table.partnerMemberId),
    index().on(table.expiresAt),
  ],
);

const shareRef = () => uuid().references(() => shares.id);

export const NAME_RULE = 'drive_items_one_name_per_audience';

/** Folders and files. A file's id here is its id in `files`, which holds its bytes and versions. */
export const items = pgTable(
  'drive_items',
  {
    id: primaryId(),
    kind: itemKind().notNull(),
    fileId: uuid().references(() => files.id, { onDelete: 'cascade' }),
    rootId: rootRef(),
    parentId: uuid().references((): AnyPgColumn => items.id),
    /** The folders above it, from the top. */
    lineage: uuid().array().notNull(),
    name: text().notNull(),
    /** What names are compared and sorted by. See `nameKeyOf`. */
    nameKey: text().notNull(),
    size: integer().notNull().default(0),
    /** Its audience: null for all partners, or the one share that sees it. A private folder's content has the same. */
    shareId: shareRef(),
    /** The share through which it was added; null when the host added it. */
    authorShareId: shareRef(),
    createdBy: memberRef().notNull(),
    createdAt: instant().notNull(),
    /** Who added the latest version, and when. */
    updatedBy: memberRef().notNull(),
    updatedAt: instant().notNull(),
    trashedAt: instant(),
    trashedBy: memberRef(),
    /** The item whose deletion took this one along, or its own id. */
    trashedWith: uuid(),
  },
  (table) => [
    check(
      'drive_items_file_has_bytes',
      sql`${table.fileId} is not distinct from (case when ${table.kind} = 'file' then ${table.id} end)`,
    ),
    uniqueIndex(NAME_RULE)
      .on(table.parentId, table.nameKey, sql`coalesce(${table.shareId}, ${table.rootId})`)
      .where(sql`${table.trashedAt} is null`),
    // The migrations give `name_key` the "C" collation, and tell the planner to expect large folders.
    index('drive_items_by_name').on(table.parentId, table.kind, table.nameKey, table.id),
    index('drive_items_by_date').on(table.parentId, table.kind, table.updatedAt, table.id),
    index('drive_items_by_size').on(table.parentId, table.kind, table.size, table.id),
    index().on(table.rootId, table.kind, table.updatedAt),
    index().on(table.fileId),
    index().using('gin', table.lineage),
    index()
      .on(table.authorShareId)
      .where(sql`${table.authorShareId} is not null`),
    index()
      .on(table.rootId, table.trashedAt, table.id)
      .where(sql`${table.trashedAt} is not null`),
  ],
);

/** Append-only. It names files without a foreign key, because it outlives them. */
export const activity = pgTable(
  'share_activity',
  {
    /** Orders the rows of one millisecond. */
    seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    id: uuid().notNull().defaultRandom(),
    rootId: rootRef(),
    shareId: shareRef(),
    actorId: memberRef().notNull(),
    actorName: text().notNull(),
    actorOrgName: text(),
    action: activityAction().notNull(),
    fileId: uuid(),
    fileName: text(),
    version: integer(),
    detail: jsonb().$type<ActivityDetail>().notNull().default({}),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.rootId, table.at, table.seq),
    index().on(table.rootId, table.actorId, table.at, table.seq),
    index().on(table.rootId, table.action, table.at, table.seq),
    index().on(table.fileId, table.at, table.seq),
  ],
);

/** When a partner first downloaded or previewed each version, so that "who has it" never reads the log. */
export const reads = pgTable(
  'share_reads',
  {
    fileId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    action: activityAction().notNull(),
    shareId: shareRef().notNull(),
    version: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.action, table.shareId, table.version] })],
);

/** When a member last looked into a shared folder. Later files are new to them. */
export const visits = pgTable(
  'drive_visits',
  { memberId: memberRef().notNull(), rootId: rootRef(), seenAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.rootId] })],
);
