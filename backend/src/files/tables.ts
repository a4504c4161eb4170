import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { memberRef } from '../orgs/tables';

/** Stored bytes, under their id as the storage key. The row comes first; it gets its hash once they are whole. */
export const blobs = pgTable(
  'blobs',
  {
    id: primaryId(),
    /** Whose storage limit they count against: an organization, or a member who has none. */
    accountId: uuid().notNull(),
    size: integer().notNull().default(0),
    mime: text().notNull().default(''),
    sha256: text().notNull().default(''),
    /** When a file last let go of them, or when they were begun. */
    releasedAt: instant(),
  },
  (table) => [
    index().on(table.sha256),
    index()
      .on(table.releasedAt)
      .where(sql`${table.releasedAt} is not null`),
  ],
);

/** An account's total is spread over slots, so that its uploads do not queue for one row. */
export const storageUsage = pgTable(
  'storage_usage',
  {
    accountId: uuid().notNull(),
    slot: integer().notNull().default(0),
    bytes: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.slot] })],
);

export const fileOwnerKind = pgEnum('file_owner_kind', [
  'upload',
  'folder',
  'document',
  'transfer',
  'message',
  'notice',
  'approval',
  'fax',
]);

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    ownerKind: fileOwnerKind().notNull(),
    /** The owning record; for an `upload`, the member who made it. */
    ownerId: uuid().notNull(),
    /** Its place among the owner's attachments. */
    position: integer().notNull().default(0),
    name: text().notNull(),
    /** The latest version, and its bytes. */
    version: integer().notNull().default(1),
    blobId: uuid()
      .notNull()
      .references(() => blobs.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerKind, table.ownerId), index().on(table.blobId)],
);

export const fileRef = () => uuid().references(() => files.id);

export const fileVersions = pgTable(
  'file_versions',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    blobId: uuid()
      .notNull()
      .references(() => blobs.id),
    uploadedBy: memberRef().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.version] }), index().on(table.blobId)],
);
