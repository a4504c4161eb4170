import { sql } from 'drizzle-orm';
import {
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
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { documentVersions } from '../documents/tables';
import { memberRef, orgRef } from '../orgs/tables';

const transferRef = () => uuid().references((): AnyPgColumn => transfers.id);

/** It copies all that recipients may know of the document. Triggers refuse to change or delete what was sent. */
export const transfers = pgTable(
  'transfers',
  {
    id: primaryId(),
    documentId: uuid().notNull(),
    version: integer().notNull(),
    fromOrgId: orgRef().notNull(),
    fromOrgName: text().notNull(),
    senderId: memberRef().notNull(),
    senderName: text().notNull(),
    title: text().notNull(),
    docNumber: text().notNull(),
    type: text().notNull(),
    date: date().notNull(),
    note: text().notNull(),
    openBy: date(),
    /** Title, number and sender, folded as the archive's search folds them. */
    searchText: text().notNull(),
    supersedesId: transferRef().unique(),
    replyToId: transferRef(),
    sentAt: instant().notNull(),
    /** Counts of its recipients that are not recalled. They change under this row's lock. */
    received: integer().notNull().default(0),
    total: integer().notNull().default(0),
    supersededAt: instant(),
    remindedAt: instant(),
    /** When the automatic reminder is due. Null once it has had its turn. */
    remindAt: instant(),
  },
  (table) => [
    foreignKey({
      name: 'transfers_version_fk',
      columns: [table.documentId, table.version],
      foreignColumns: [documentVersions.documentId, documentVersions.version],
    }),
    check('transfers_counts', sql`${table.received} between 0 and ${table.total}`),
    index().on(table.fromOrgId, table.sentAt, table.id),
    index('transfers_not_received')
      .on(table.fromOrgId, table.sentAt, table.id)
      .where(sql`${table.received} < ${table.total} and ${table.supersededAt} is null`),
    index().on(table.documentId),
    index().on(table.replyToId),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
  ],
);
export type TransferRow = typeof transfers.$inferSelect;

/** One organization or address, and its receipt. Once opened or recalled, a trigger keeps the row as it is. */
export const transferRecipients = pgTable(
  'transfer_recipients',
  {
    id: primaryId(),
    transferId: transferRef().notNull(),
    orgId: orgRef(),
    email: text(),
    name: text().notNull(),
    /** The member who accepted what was sent to the address. */
    memberId: memberRef(),
    sentAt: instant().notNull(),
    /** The latest mails about it: one to an address, or one to each of an organization's handlers. */
    mailIds: uuid().array().notNull().default([]),
    readAt: instant(),
    readBy: memberRef(),
    readByName: text(),
    recalledAt: instant(),
    recalledByName: text(),
  },
  (table) => [
    check('transfer_recipients_org_or_address', sql`num_nulls(${table.orgId}, ${table.email}) = 1`),
    check('transfer_recipients_opened_or_recalled', sql`num_nulls(${table.readAt}, ${table.recalledAt}) > 0`),
    check(
      'transfer_recipients_receipt_is_whole',
      sql`num_nulls(${table.readAt}, ${table.readBy}, ${table.readByName}) in (0, 3)`,
    ),
    uniqueIndex('transfer_recipients_one_per_org')
      .on(table.transferId, table.orgId)
      .where(sql`${table.recalledAt} is null and ${table.orgId} is not null`),
    uniqueIndex('transfer_recipients_one_per_address')
      .on(table.transferId, table.email)
      .where(sql`${table.recalledAt} is null and ${table.email} is not null`),
    index().on(table.transferId, table.name, table.id),
    index()
      .on(table.orgId, table.sentAt, table.transferId)
      .where(sql`${table.orgId} is not null`),
    index()
      .on(table.email, table.sentAt, table.transferId)
      .where(sql`${table.email} is not null`),
    index('transfer_recipients_unopened')
      .on(table.orgId, table.sentAt, table.transferId)
      .where(sql`${table.orgId} is not null and ${table.readAt} is null and ${table.recalledAt} is null`),
  ],
);
export type RecipientRow = typeof transferRecipients.$inferSelect;

/** Who has ever sent to whom, so that listing correspondents need not read every transfer. */
export const correspondents = pgTable(
  'correspondents',
  { fromOrgId: orgRef().notNull(), toOrgId: orgRef().notNull() },
  (table) => [primaryKey({ columns: [table.fromOrgId, table.toOrgId] }), index().on(table.toOrgId)],
);
