import { recurrences } from '@pabal/contract/schedule';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { communityRef } from '../communities/tables';
import { instant, primaryId } from '../core/db/columns';
import { memberRef, orgRef } from '../orgs/tables';

export const eventRecurrence = pgEnum('event_recurrence', recurrences);

/** A repeating event is one row, which holds the times of its first occurrence. */
export const events = pgTable(
  'events',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    ownerId: memberRef().notNull(),
    communityId: communityRef(),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    allDay: boolean().notNull(),
    /** The zone whose calendar and clock its days and repeats follow. */
    timeZone: text().notNull(),
    location: text(),
    shared: boolean().notNull(),
    recurrence: eventRecurrence(),
    repeatUntil: date(),
  },
  (table) => [
    check('events_run_forward', sql`${table.start} <= ${table.end}`),
    index().on(table.orgId, table.recurrence, table.end, table.start),
    index()
      .on(table.communityId, table.recurrence, table.end, table.start)
      .where(sql`${table.communityId} is not null`),
  ],
);

export const eventAttendees = pgTable(
  'event_attendees',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    memberId: memberRef().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.memberId] })],
);
