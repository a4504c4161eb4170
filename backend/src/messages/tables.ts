import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { memberRef } from '../orgs/tables';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    senderId: memberRef().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    replyToId: uuid().references((): AnyPgColumn => messages.id),
    hasAttachments: boolean().notNull().default(false),
    /** What a list shows of the receipts, so that it never reads thousands of them. */
    firstRecipientId: memberRef().notNull(),
    read: integer().notNull().default(0),
    total: integer().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    index().on(table.senderId, table.sentAt, table.id),
    check('messages_read_within_total', sql`${table.read} between 0 and ${table.total}`),
  ],
);

/** One for each recipient: it is both their receipt and their right to read. */
export const messageReceipts = pgTable(
  'message_receipts',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id),
    recipientId: memberRef().notNull(),
    /** The message's, so that one index orders an inbox. */
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.recipientId] }),
    index('message_receipts_inbox').on(table.recipientId, table.sentAt, table.messageId),
    index('message_receipts_unread')
      .on(table.recipientId)
      .where(sql`${table.readAt} is null`),
  ],
);
