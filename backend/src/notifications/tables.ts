import type { Localized } from '@pabal/contract/core/language';
import { notificationKinds } from '@pabal/contract/notifications';
import { index, jsonb, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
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
    unique().on(table.memberId, table.onceKey),
  ],
);
