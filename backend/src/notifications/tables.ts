import type { Localized } from '@pabal/contract/core/language';
import { notificationKinds } from '@pabal/contract/notifications';
import { isNull } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { signIns } from '../auth/tables';
import { instant, primaryId } from '../core/db/columns';
import { memberRef } from '../orgs/tables';

export const notificationKind = pgEnum('notification_kind', notificationKinds);

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    memberId: memberRef().notNull(),
    kind: notificationKind().notNull(),
    text: jsonb().$type<Localized>().notNull(),
    link: text().notNull(),
    onceKey: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.memberId, table.createdAt, table.id),
    index('notifications_unread').on(table.memberId).where(isNull(table.readAt)),
    unique().on(table.memberId, table.onceKey),
  ],
);

export const mutedKinds = pgTable(
  'muted_kinds',
  { memberId: memberRef().notNull(), kind: notificationKind().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.kind] })],
);

/** Where a push gateway reaches a member. A device that signs out is forgotten. */
export const devices = pgTable(
  'devices',
  {
    id: primaryId(),
    memberId: memberRef().notNull(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    pushToken: text().notNull().unique(),
    platform: text().notNull(),
  },
  (table) => [index().on(table.signInId)],
);
