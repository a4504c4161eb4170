import { DEFAULT_TIME_ZONE } from '@pabal/contract/core/days';
import { languages } from '@pabal/contract/core/language';
import { roles } from '@pabal/contract/core/roles';
import { memberStatuses, orgKinds } from '@pabal/contract/people';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { mails } from '../core/tables';

export const language = pgEnum('language', languages);
export const orgKind = pgEnum('org_kind', orgKinds);
export const memberRole = pgEnum('member_role', roles);
export const memberStatus = pgEnum('member_status', memberStatuses);

/** A login: one verified address. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    passwordHash: text(),
    language: language().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [check('users_email_lower_case', sql`${table.email} = lower(${table.email})`)],
);

export const orgs = pgTable('orgs', {
  id: primaryId(),
  name: text().notNull(),
  bizNumber: text().notNull(),
  kind: orgKind().notNull(),
  /** Upper case. Others address the organization by it, and staff sign in with it. */
  code: text().notNull().unique(),
  timeZone: text().notNull().default(DEFAULT_TIME_ZONE),
  createdAt: instant().notNull(),
});

export const orgRef = () => uuid().references(() => orgs.id);

export const departments = pgTable(
  'departments',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    name: text().notNull(),
    parentId: uuid().references((): AnyPgColumn => departments.id),
    /** Ids from the top of the tree down to this department itself. */
    lineage: uuid().array().notNull(),
  },
  (table) => [index().on(table.orgId)],
);

/** A user in one organization or, with role `external`, in none. */
export const members = pgTable(
  'members',
  {
    id: primaryId(),
    orgId: orgRef(),
    /** Null until the invite is accepted. */
    userId: uuid().references(() => users.id),
    name: text().notNull(),
    email: text().notNull(),
    phone: text().notNull().default(''),
    loginId: text(),
    deptId: uuid().references(() => departments.id),
    role: memberRole().notNull(),
    status: memberStatus().notNull(),
    handlesDocuments: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('members_external_has_no_org', sql`(${table.role} = 'external') = (${table.orgId} is null)`),
    check('members_active_has_user', sql`${table.status} <> 'active' or ${table.userId} is not null`),
    uniqueIndex('members_one_external_per_user')
      .on(table.userId)
      .where(sql`${table.orgId} is null`),
    uniqueIndex('members_one_per_address')
      .on(table.orgId, table.email)
      .where(sql`${table.status} <> 'removed'`),
    uniqueIndex('members_one_per_login_id')
      .on(table.orgId, table.loginId)
      .where(sql`${table.status} <> 'removed'`),
    index().on(table.userId),
    index().on(table.deptId),
    index('members_admins')
      .on(table.orgId)
      .where(sql`${table.role} = 'admin'`),
    index().on(table.orgId, table.name, table.id),
  ],
);

export const memberRef = () => uuid().references(() => members.id);

/** The code that an invited member was last mailed. */
export const memberInvites = pgTable('member_invites', {
  memberId: memberRef().primaryKey(),
  hash: text().notNull().unique(),
  mailId: uuid()
    .notNull()
    .references(() => mails.id),
  expiresAt: instant().notNull(),
});
