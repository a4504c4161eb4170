import { approvalStates, formTypes, stepStates } from '@pabal/contract/approvals';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { memberRef, orgRef } from '../orgs/tables';

export const approvalFormType = pgEnum('approval_form_type', formTypes);
export const approvalState = pgEnum('approval_state', approvalStates);
export const approvalStepState = pgEnum('approval_step_state', stepStates);

export const approvals = pgTable(
  'approvals',
  {
    id: primaryId(),
    orgId: orgRef().notNull(),
    requesterId: memberRef().notNull(),
    formType: approvalFormType().notNull(),
    title: text().notNull(),
    /** Sanitized HTML. */
    body: text().notNull(),
    state: approvalState().notNull().default('draft'),
    currentStep: integer().notNull().default(1),
    stepCount: integer().notNull(),
    submittedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.requesterId, table.updatedAt, table.id),
    index('approvals_ended')
      .on(table.requesterId, table.updatedAt, table.id)
      .where(sql`${table.state} in ('approved', 'rejected', 'withdrawn')`),
    check(
      'approvals_submitted_unless_draft',
      sql`(${table.state} = 'draft') = (${table.submittedAt} is null)`,
    ),
  ],
);

export const approvalSteps = pgTable(
  'approval_steps',
  {
    id: primaryId(),
    docId: uuid()
      .notNull()
      .references(() => approvals.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    approverId: memberRef().notNull(),
    state: approvalStepState().notNull().default('waiting'),
    comment: text(),
    /** Set only while the request waits for this very step. */
    turnSince: instant(),
    actedAt: instant(),
  },
  (table) => [
    unique().on(table.docId, table.order),
    index('approval_steps_turns')
      .on(table.approverId, table.turnSince, table.docId)
      .where(sql`${table.turnSince} is not null`),
    index().on(table.approverId, table.actedAt, table.docId),
    check(
      'approval_steps_acted_unless_waiting',
      sql`(${table.state} = 'waiting') = (${table.actedAt} is null)`,
    ),
    check(
      'approval_steps_rejection_has_reason',
      sql`${table.state} <> 'rejected' or ${table.comment} is not null`,
    ),
  ],
);
