import { sql, type SQL } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { memberRef, orgRef } from '../orgs/tables';

/** A detail that a contact lacks is an empty text. Numbers are in E.164. */
export const contacts = pgTable(
  'contacts',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    company: text().notNull(),
    person: text().notNull(),
    name: text()
      .notNull()
      .generatedAlwaysAs((): SQL => sql`coalesce(nullif(company, ''), person)`),
    email: text().notNull(),
    mobile: text().notNull(),
    fax: text().notNull(),
    orgCode: text().notNull(),
    createdBy: memberRef().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.orgId, table.name, table.id)],
);

export const contactGroups = pgTable(
  'contact_groups',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    name: text().notNull(),
    createdBy: memberRef().notNull(),
  },
  (table) => [unique('contact_groups_one_per_name').on(table.orgId, table.name)],
);

export const contactGroupings = pgTable(
  'contact_groupings',
  {
    groupId: uuid()
      .notNull()
      .references(() => contactGroups.id, { onDelete: 'cascade' }),
    contactId: uuid()
      .notNull()
      .references(() => contacts.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.contactId] }), index().on(table.contactId)],
);
