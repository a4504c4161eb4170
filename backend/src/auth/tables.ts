import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { users } from '../orgs/tables';

/** One device's sign-in. Deleting the row ends its tokens and tickets. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    usedAt: instant(),
  },
  (table) => [index().on(table.signInId)],
);

/** The one six-digit code that an address holds. */
export const mailedCodes = pgTable('mailed_codes', {
  email: text().primaryKey(),
  hash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});
