import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { memberRef, orgRef } from '../orgs/tables';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    authorId: memberRef().notNull(),
    title: text().notNull(),
    /** Sanitized HTML. */
    body: text().notNull(),
    pinned: boolean().notNull(),
    createdAt: instant().notNull(),
    editedAt: instant(),
  },
  (table) => [
    index().on(table.orgId, table.pinned, table.createdAt, table.id),
    index().on(table.orgId, table.createdAt, table.id),
  ],
);

/** Whom a notice awaits changes with the staff, so only those who have read it have a row. */
export const noticeReceipts = pgTable(
  'notice_receipts',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id),
    recipientId: memberRef().notNull(),
    readAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.noticeId, table.recipientId] }), index().on(table.recipientId)],
);
