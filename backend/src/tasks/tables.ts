import { taskPriorities } from '@pabal/contract/tasks';
import { taskStates } from '@pabal/contract/tasks/moves';
import { sql } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { communityRef } from '../communities/tables';
import { instant, primaryId } from '../core/db/columns';
import { memberRef } from '../orgs/tables';

export const taskPriority = pgEnum('task_priority', taskPriorities);
export const taskState = pgEnum('task_state', taskStates);

export const tasks = pgTable(
  'task_orders',
  {
    id: primaryId(),
    issuerId: memberRef().notNull(),
    communityId: communityRef(),
    title: text().notNull(),
    detail: text().notNull(),
    dueAt: instant(),
    priority: taskPriority().notNull(),
    state: taskState().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    overdueNotifiedAt: instant(),
  },
  (table) => [
    unique('task_orders_copied_to_assignees').on(table.id, table.state, table.createdAt),
    index().on(table.issuerId, table.createdAt, table.id),
    index().on(table.issuerId, table.state, table.createdAt, table.id),
    index()
      .on(table.state, table.dueAt)
      .where(sql`${table.overdueNotifiedAt} is null`),
  ],
);

export const taskAssignees = pgTable(
  'task_assignees',
  {
    taskId: uuid().notNull(),
    memberId: memberRef().notNull(),
    // The foreign key keeps these two equal to the order's, so a member's list is one index scan.
    state: taskState().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.memberId] }),
    foreignKey({
      name: 'task_assignees_follow_order',
      columns: [table.taskId, table.state, table.createdAt],
      foreignColumns: [tasks.id, tasks.state, tasks.createdAt],
    }).onUpdate('cascade'),
    index().on(table.memberId, table.createdAt, table.taskId),
    index().on(table.memberId, table.state, table.createdAt, table.taskId),
  ],
);

/** An order's history: its comments and its moves. */
export const taskComments = pgTable(
  'task_comments',
  {
    id: primaryId(),
    /** Orders the two moves that one action can make at the same instant. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id),
    authorId: memberRef().notNull(),
    state: taskState(),
    text: text().notNull().default(''),
    at: instant().notNull(),
  },
  (table) => [index().on(table.taskId, table.position)],
);
