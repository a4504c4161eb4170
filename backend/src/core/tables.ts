import { bigint, integer, pgEnum, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './db/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    memberId: uuid().notNull(),
    endpoint: text().notNull(),
    key: text().notNull(),
    inputHash: text(),
    recordId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.endpoint, table.key] })],
);

/** The columns, in this order, are the ones that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** `accepted` means that our mail server took it, which is not proof of delivery. */
export const mailState = pgEnum('mail_state', ['queued', 'accepted', 'refused', 'dropped']);

export const mails = pgTable('mails', {
  id: primaryId(),
  recipient: text().notNull(),
  state: mailState().notNull().default('queued'),
  error: text(),
  queuedAt: instant().notNull(),
});

/** Each running server's job workers, and when they last showed a sign of life. */
export const workerPools = pgTable('worker_pools', { id: text().primaryKey(), seenAt: instant().notNull() });
