import { channels, sendErrors, sendJobStates, sendStatuses } from '@pabal/contract/fax-sms/records';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { fileRef } from '../files/tables';
import { memberRef, orgRef } from '../orgs/tables';

export const sendChannel = pgEnum('send_channel', channels);
export const sendJobState = pgEnum('send_job_state', sendJobStates);
export const sendStatus = pgEnum('send_status', sendStatuses);
export const sendError = pgEnum('send_error', sendErrors);

export const sendJobs = pgTable(
  'send_jobs',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    senderId: memberRef().notNull(),
    channel: sendChannel().notNull(),
    fromNumber: text().notNull(),
    body: text(),
    fileId: fileRef(),
    total: integer().notNull(),
    sent: integer().notNull().default(0),
    failed: integer().notNull().default(0),
    state: sendJobState().notNull().default('queued'),
    invalid: text().array().notNull(),
    duplicates: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('send_jobs_counts_fit', sql`${table.sent} + ${table.failed} <= ${table.total}`),
    index().on(table.orgId, table.createdAt, table.id),
    index().on(table.senderId, table.createdAt, table.id),
    index().on(table.fileId),
  ],
);

export const sendResults = pgTable(
  'send_results',
  {
    id: primaryId(),
    jobId: uuid()
      .notNull()
      .references(() => sendJobs.id),
    /** Its place in the job, from 1. */
    position: integer().notNull(),
    to: text().notNull(),
    name: text(),
    status: sendStatus().notNull().default('pending'),
    /** Committed before the carrier is called, so that no crash can make a second call. */
    claimedAt: instant(),
    providerId: text(),
    error: sendError(),
  },
  (table) => [
    unique().on(table.jobId, table.position),
    index()
      .on(table.providerId)
      .where(sql`${table.providerId} is not null`),
    index()
      .on(table.claimedAt)
      .where(sql`${table.status} = 'pending' and ${table.claimedAt} is not null`),
  ],
);

export const inboundFaxes = pgTable(
  'inbound_faxes',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    providerId: text().notNull(),
    fromNumber: text().notNull(),
    fromName: text(),
    pages: integer().notNull(),
    fileId: fileRef().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    unique('inbound_faxes_once').on(table.orgId, table.providerId),
    index().on(table.orgId, table.receivedAt, table.id),
    index().on(table.fileId),
  ],
);
