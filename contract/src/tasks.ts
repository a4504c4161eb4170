import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import {
  byId,
  day,
  id,
  instant,
  pageInput,
  pageOf,
  requiredText,
  rule,
  text,
  timestamp,
} from './core/fields';
import { person } from './people';
import { taskMoveNames, taskStates } from './tasks/moves';

export const taskPriorities = ['low', 'normal', 'high'] as const;
export const taskBoxes = ['all', 'assigned', 'issued'] as const;
export const taskStateFilters = ['open', 'all', ...taskStates] as const;

const MAX_ASSIGNEES = 50;
const MAX_COMMENT_LENGTH = 2000;

export const taskErrors = {
  wrongState: refusal(409, 'task_wrong_state', {
    en: 'This cannot be done in the order’s current state',
    ko: '현재 진행 상태에서는 처리할 수 없습니다',
  }),
  assigneeGone: refusal(404, 'assignee_not_found', {
    en: 'An assignee is no longer in your company or your community',
    ko: '담당자 중 퇴사했거나 커뮤니티를 탈퇴한 사람이 있습니다',
  }),
  ownOrder: refusal(422, 'task_own_order', {
    en: 'You cannot give an order to yourself',
    ko: '본인에게는 업무를 지시할 수 없습니다',
  }),
};

export const taskSummary = z.object({
  id,
  issuerId: id,
  issuer: person,
  assigneeIds: z.array(id),
  assignees: z.array(person),
  communityId: id.nullable(),
  title: z.string(),
  dueAt: timestamp.nullable(),
  /** Past its due time and not yet resolved. */
  overdue: z.boolean(),
  priority: z.enum(taskPriorities),
  state: z.enum(taskStates),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type TaskSummary = z.output<typeof taskSummary>;

const task = taskSummary.extend({
  detail: z.string(),
  actions: z.array(z.enum([...taskMoveNames, 'comment'])),
});
export type Task = z.output<typeof task>;

const taskComment = z.object({
  id,
  taskId: id,
  authorId: id,
  author: person,
  /** The state that its author moved the order to; null for a plain comment. */
  state: z.enum(taskStates).nullable(),
  text: z.string(),
  at: timestamp,
});

export const tasksApi = {
  list: endpoint({
    method: 'GET',
    path: '/tasks',
    summary:
      'Orders that the caller issued or was given, newest first. `open` is until confirmed or cancelled',
    caller: 'member',
    input: pageInput.extend({
      box: z.enum(taskBoxes).default('all'),
      state: z.enum(taskStateFilters).default('all'),
    }),
    output: pageOf(taskSummary),
    refreshOn: ['task.updated'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/tasks/:id',
    summary: 'One order, for its issuer and assignees',
    caller: 'member',
    input: byId,
    output: task,
    refreshOn: ['task.updated'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/tasks',
    summary: 'Issues an order to colleagues or community members, due at `dueAt` or at the end of `dueOn`',
    caller: 'manager',
    input: z.object({
      assigneeIds: z
        .array(id)
        .max(MAX_ASSIGNEES)
        .refine(
          (ids) => ids.length > 0,
          rule({ en: 'Choose at least one assignee', ko: '담당자를 1명 이상 선택해 주세요' }),
        ),
      communityId: id.nullish(),
      title: requiredText(120),
      detail: text(10_000).default(''),
      dueOn: day.optional(),
      dueAt: instant.nullish(),
      priority: z.enum(taskPriorities).default('normal'),
    }),
    output: task,
  }),
  move: endpoint({
    method: 'POST',
    path: '/tasks/:id/:move',
    summary: 'An assignee accepts, starts or resolves; the issuer confirms, reopens or cancels',
    caller: 'member',
    input: byId.extend({ move: z.enum(taskMoveNames), comment: text(MAX_COMMENT_LENGTH).default('') }),
    output: task,
  }),
  listComments: endpoint({
    method: 'GET',
    path: '/tasks/:id/comments',
    summary: 'An order’s comments and changes of state, newest first',
    caller: 'member',
    input: pageInput.extend({ id }),
    output: pageOf(taskComment),
    refreshOn: ['task.updated'],
  }),
  comment: endpoint({
    method: 'POST',
    path: '/tasks/:id/comments',
    summary: 'Adds a progress comment to an open order',
    caller: 'member',
    input: byId.extend({ text: requiredText(MAX_COMMENT_LENGTH) }),
    output: taskComment,
  }),
};
