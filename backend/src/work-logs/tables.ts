import { workLogStates } from '@pabal/contract/work-logs';
import { projectStatuses } from '@pabal/contract/work-logs/projects';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { memberRef, orgRef } from '../orgs/tables';

export const projectStatus = pgEnum('project_status', projectStatuses);
export const workLogState = pgEnum('work_log_state', workLogStates);

export const projects = pgTable(
  'projects',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    name: text().notNull(),
    client: text().notNull(),
    status: projectStatus().notNull().default('active'),
  },
  (table) => [
    unique('projects_one_per_name').on(table.orgId, table.client, table.name),
    index().on(table.orgId, table.name, table.id),
  ],
);

export const workLogs = pgTable(
  'work_logs',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    memberId: memberRef().notNull(),
    date: date().notNull(),
    state: workLogState().notNull().default('draft'),
    version: integer().notNull().default(1),
    approverId: memberRef(),
    comment: text(),
    submittedAt: instant(),
    decidedAt: instant(),
  },
  (table) => [
    unique('work_logs_one_per_day').on(table.memberId, table.date),
    unique('work_logs_copied_to_entries').on(table.id, table.orgId, table.date, table.state),
    check('work_logs_not_own_approver', sql`${table.approverId} <> ${table.memberId}`),
    check('work_logs_sent_has_approver', sql`${table.state} = 'draft' or ${table.approverId} is not null`),
    index().on(table.approverId, table.date, table.id),
    index('work_logs_waiting')
      .on(table.approverId, table.date, table.id)
      .where(sql`${table.state} = 'submitted'`),
  ],
);

export const workLogEntries = pgTable(
  'work_log_entries',
  {
    id: primaryId(),
    logId: uuid().notNull(),
    // The foreign key keeps these three equal to the log's, so Sales Progress needs no join.
    orgId: uuid().notNull(),
    date: date().notNull(),
    state: workLogState().notNull(),
    position: integer().notNull(),
    client: text().notNull(),
    /** The same for every spelling of one client. */
    clientKey: uuid().notNull(),
    projectId: uuid().references(() => projects.id),
    activity: text().notNull(),
    hours: numeric({ precision: 4, scale: 2, mode: 'number' }).notNull(),
    note: text(),
  },
  (table) => [
    foreignKey({
      name: 'work_log_entries_follow_log',
      columns: [table.logId, table.orgId, table.date, table.state],
      foreignColumns: [workLogs.id, workLogs.orgId, workLogs.date, workLogs.state],
    }).onUpdate('cascade'),
    check('work_log_entries_hours', sql`${table.hours} between 0.25 and 24`),
    unique('work_log_entries_in_order').on(table.logId, table.position),
    index('work_log_entries_by_client')
      .on(table.orgId, table.clientKey, table.date, table.id)
      .where(sql`${table.state} = 'approved'`),
    index('work_log_entries_by_project')
      .on(table.orgId, table.projectId, table.date, table.id)
      .where(sql`${table.state} = 'approved'`),
  ],
);
