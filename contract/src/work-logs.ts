import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import {
  byId,
  day,
  id,
  nothing,
  ordinal,
  pageInput,
  pageOf,
  requiredText,
  rule,
  text,
  timestamp,
} from './core/fields';
import { person } from './people';
import { clientName } from './work-logs/clients';
import { hours, MAX_DAY_HOURS, tooManyHours, totalHours } from './work-logs/hours';
import { projectEndpoints } from './work-logs/projects';
import { salesProgressEndpoints } from './work-logs/sales-progress';

export const workLogStates = ['draft', 'submitted', 'approved', 'rejected'] as const;
export const workLogBoxes = ['mine', 'to-approve', 'decided'] as const;

/** A whole day in quarters of an hour. */
const MAX_ENTRIES = 96;
const MAX_COMMENT_LENGTH = 1000;

export const workLogErrors = {
  changedElsewhere: refusal(409, 'stale', {
    en: 'This day’s log was changed on another device. Check it before saving again',
    ko: '다른 기기에서 이 날짜의 업무일지를 변경했습니다. 확인 후 다시 저장해 주세요',
  }),
  readOnly: refusal(409, 'work_log_read_only', {
    en: 'A submitted or approved log cannot be changed',
    ko: '상신했거나 승인된 업무일지는 수정할 수 없습니다',
  }),
  notWaiting: refusal(409, 'work_log_not_waiting', {
    en: 'This log has already been approved or rejected',
    ko: '이미 승인 또는 반려된 업무일지입니다',
  }),
  empty: refusal(422, 'work_log_empty', {
    en: 'Add at least one entry before submitting',
    ko: '업무를 1건 이상 작성한 뒤 상신해 주세요',
  }),
  badApprover: refusal(422, 'work_log_approver', {
    en: 'Choose a manager or admin other than yourself',
    ko: '본인이 아닌 부서장 또는 관리자를 결재자로 선택해 주세요',
  }),
};

const entryInput = z.object({
  client: clientName.default(''),
  projectId: id.nullish(),
  activity: requiredText(200),
  hours,
  note: text(1000).nullish(),
});

const workLog = z.object({
  id,
  memberId: id,
  author: person,
  date: z.iso.date(),
  state: z.enum(workLogStates),
  /** Rises each time that the entries are saved. */
  version: z.number(),
  hours: z.number(),
  entries: z.array(
    z.object({
      id,
      logId: id,
      client: z.string(),
      projectId: id.nullable(),
      projectName: z.string().nullable(),
      activity: z.string(),
      hours: z.number(),
      note: z.string().nullable(),
    }),
  ),
  approverId: id.nullable(),
  approver: person.nullable(),
  /** The approver's words. Those of a rejection stay until the log is sent again. */
  comment: z.string().nullable(),
  submittedAt: timestamp.nullable(),
  decidedAt: timestamp.nullable(),
  actions: z.array(z.enum(['edit', 'approve', 'reject'])),
});
export type WorkLog = z.output<typeof workLog>;

export const workLogsApi = {
  list: endpoint({
    method: 'GET',
    path: '/work-logs',
    summary: 'The caller’s own logs, or those sent to them, latest day first',
    caller: 'staff',
    input: pageInput.extend({ box: z.enum(workLogBoxes).default('mine') }),
    output: pageOf(workLog).extend({ toApproveCount: z.number() }),
    refreshOn: ['worklog.updated'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/work-logs/:id',
    summary: 'One log, for its author and, once submitted, its approver',
    caller: 'staff',
    input: byId,
    output: workLog,
    refreshOn: ['worklog.updated'],
  }),
  forDay: endpoint({
    method: 'GET',
    path: '/work-logs/day',
    summary: 'The caller’s log for a date, if there is one',
    caller: 'staff',
    input: z.object({ date: day }),
    output: z.object({ log: workLog.nullable() }),
    refreshOn: ['worklog.updated'],
  }),
  suggestions: endpoint({
    method: 'GET',
    path: '/work-logs/suggestions',
    summary: 'The clients of the caller’s earlier logs, latest first, and their last approver',
    caller: 'staff',
    input: nothing,
    output: z.object({ clients: z.array(z.string()), approverId: id.nullable() }),
    refreshOn: ['worklog.updated'],
  }),
  save: endpoint({
    method: 'PUT',
    path: '/work-logs/:date',
    summary: 'Saves the day’s entries, over `baseVersion` if a log exists. With `submitTo` it also submits',
    caller: 'staff',
    input: z.object({
      date: day,
      entries: z
        .array(entryInput)
        .max(MAX_ENTRIES)
        .refine((entries) => totalHours(entries) <= MAX_DAY_HOURS, rule(tooManyHours)),
      baseVersion: ordinal().nullish(),
      submitTo: id.optional(),
    }),
    output: workLog,
  }),
  submit: endpoint({
    method: 'POST',
    path: '/work-logs/:id/submit',
    summary: 'Sends a draft or a rejected log to a manager or admin',
    caller: 'staff',
    input: byId.extend({ approverId: id }),
    output: workLog,
  }),
  approve: endpoint({
    method: 'POST',
    path: '/work-logs/:id/approve',
    summary: 'Approves a log, which makes it read-only and counts it in Sales Progress',
    caller: 'staff',
    input: byId.extend({ comment: text(MAX_COMMENT_LENGTH).optional() }),
    output: workLog,
  }),
  reject: endpoint({
    method: 'POST',
    path: '/work-logs/:id/reject',
    summary: 'Returns a log to its author, with the reason',
    caller: 'staff',
    input: byId.extend({ comment: requiredText(MAX_COMMENT_LENGTH) }),
    output: workLog,
  }),
  ...projectEndpoints,
  ...salesProgressEndpoints,
};
