import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { fileRef } from '../files/tables';
import { memberRef, orgRef } from '../orgs/tables';

/** Triggers refuse to delete a document, to renumber it, and to change or delete any version. */
export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    /** Orders the documents of one date by when they were registered. */
    serial: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    docNumber: text().notNull(),
    latestVersion: integer().notNull().default(1),
    authorId: memberRef().notNull(),
    /** Who may read besides admins: ids of the organization, departments and members. See `policy.ts`. */
    audience: uuid().array().notNull(),
    createdAt: instant().notNull(),
    wasSent: boolean().notNull().default(false),
    voidedAt: instant(),
    voidedBy: memberRef(),
    voidReason: text(),
    /** The transfer that brought it from another organization. */
    transferId: uuid(),
    senderName: text(),
    senderNumber: text(),
  },
  (table) => [
    uniqueIndex('documents_one_per_number').on(table.orgId, table.docNumber),
    uniqueIndex('documents_one_per_transfer')
      .on(table.transferId, table.orgId)
      .where(sql`${table.transferId} is not null`),
    check(
      'documents_void_has_reason',
      sql`num_nulls(${table.voidedAt}, ${table.voidedBy}, ${table.voidReason}) in (0, 3)`,
    ),
    check(
      'documents_received_has_sender',
      sql`num_nulls(${table.transferId}, ${table.senderName}, ${table.senderNumber}) in (0, 3)`,
    ),
  ],
);

export const documentRef = () => uuid().references(() => documents.id);

export const documentVersions = pgTable(
  'document_versions',
  {
    documentId: documentRef().notNull(),
    version: integer().notNull(),
    title: text().notNull(),
    type: text().notNull(),
    tags: text().array().notNull(),
    date: date().notNull(),
    fileId: fileRef().notNull(),
    note: text().notNull().default(''),
    restoredFrom: integer(),
    authorId: memberRef().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.version] }), index().on(table.fileId)],
);

export const documentAttachments = pgTable(
  'document_attachments',
  {
    documentId: uuid().notNull(),
    version: integer().notNull(),
    position: integer().notNull(),
    fileId: fileRef().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.version, table.position] }),
    index().on(table.fileId),
    foreignKey({
      name: 'document_attachments_version_fk',
      columns: [table.documentId, table.version],
      foreignColumns: [documentVersions.documentId, documentVersions.version],
    }),
  ],
);

export const documentCounters = pgTable(
  'document_counters',
  { orgId: orgRef().notNull(), year: integer().notNull(), lastIssued: integer().notNull() },
  (table) => [primaryKey({ columns: [table.orgId, table.year] })],
);

export const documentTypes = pgTable('document_types', {
  orgId: orgRef().primaryKey(),
  names: text().array().notNull(),
});
