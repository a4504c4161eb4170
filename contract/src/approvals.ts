import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { byId, id, nothing, pageInput, pageOf, requiredText, rule, text, timestamp } from './core/fields';
import { attachmentIds, fileRecord } from './files';
import { person } from './people';
import { richText } from './rich-text';

export const formTypes = ['expense', 'leave', 'general'] as const;
export const approvalStates = ['draft', 'pending', 'approved', 'rejected', 'withdrawn'] as const;
export const stepStates = ['waiting', 'approved', 'rejected'] as const;
export const approvalBoxes = ['to-approve', 'mine', 'done'] as const;

const MAX_APPROVERS = 10;
const MAX_COMMENT_LENGTH = 1000;

export const approvalErrors = {
  ownRequest: refusal(422, 'own_request', {
    en: 'Nobody can approve their own request',
    ko: '본인을 결재자로 지정할 수 없습니다',
  }),
  approverGone: refusal(404, 'approver_not_found', {
    en: 'An approver is no longer a member of the company',
    ko: '결재자 중 현재 구성원이 아닌 사람이 있습니다',
  }),
  notYourTurn: refusal(409, 'not_your_turn', {
    en: 'This request is not waiting for your decision',
    ko: '지금 결재할 차례가 아니거나 이미 처리된 문서입니다',
  }),
  tooLateToWithdraw: refusal(409, 'cannot_withdraw', {
    en: 'A request can be withdrawn only while its first step waits',
    ko: '첫 번째 결재자가 처리하기 전에만 회수할 수 있습니다',
  }),
  submitted: refusal(409, 'already_submitted', {
    en: 'A submitted request cannot be changed',
    ko: '상신한 문서는 변경할 수 없습니다',
  }),
  nobodyToTakeOver: (title: string) =>
    refusal(409, 'successor_is_requester', {
      en: `The successor requested “${title}” and cannot approve it. Choose someone else`,
      ko: `후임자가 기안한 ‘${title}’ 문서는 본인이 결재할 수 없습니다. 다른 후임자를 선택해 주세요`,
    }),
};

export const approvalSummary = z.object({
  id,
  orgId: id,
  requesterId: id,
  requester: person,
  formType: z.enum(formTypes),
  title: z.string(),
  state: z.enum(approvalStates),
  /** The `order` of the step that it has reached, counted from 1. */
  currentStep: z.number(),
  stepCount: z.number(),
  submittedAt: timestamp.nullable(),
  updatedAt: timestamp,
});
export type ApprovalSummary = z.output<typeof approvalSummary>;

const step = z.object({
  id,
  docId: id,
  order: z.number(),
  approverId: id,
  approver: person,
  state: z.enum(stepStates),
  comment: z.string().nullable(),
  actedAt: timestamp.nullable(),
});

const approval = approvalSummary.extend({
  body: z.string(),
  attachmentIds: z.array(id),
  attachments: z.array(fileRecord),
  steps: z.array(step),
  actions: z.array(z.enum(['edit', 'delete', 'approve', 'reject', 'withdraw', 'rewrite'])),
});
export type Approval = z.output<typeof approval>;

const request = z
  .object({
    formType: z.enum(formTypes),
    title: requiredText(200),
    body: richText.default(''),
    attachmentIds,
    /** In the order that they decide. */
    approverIds: z
      .array(id)
      .max(MAX_APPROVERS)
      .refine(
        (ids) => new Set(ids).size === ids.length,
        rule({ en: 'Name each approver once', ko: '같은 결재자를 두 번 지정할 수 없습니다' }),
      )
      .default([]),
    /** Keeps it to the requester, unsubmitted. */
    draft: z.boolean().default(false),
  })
  .refine(
    ({ draft, approverIds }) => draft || approverIds.length > 0,
    rule({ en: 'Choose at least one approver', ko: '결재자를 1명 이상 선택해 주세요' }, ['approverIds']),
  );

export const approvalsApi = {
  list: endpoint({
    method: 'GET',
    path: '/approvals',
    summary: 'What waits for the caller; their own requests; or what they decided and their own that ended',
    caller: 'staff',
    input: pageInput.extend({ box: z.enum(approvalBoxes).default('to-approve') }),
    output: pageOf(approvalSummary),
    refreshOn: ['approval.updated'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/approvals/:id',
    summary: 'One request with its line, for the requester and the approvers',
    caller: 'staff',
    input: byId,
    output: approval,
    refreshOn: ['approval.updated'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/approvals',
    summary: 'Submits a request, or saves it as a draft',
    caller: 'staff',
    input: request,
    output: approval,
  }),
  replaceDraft: endpoint({
    method: 'PUT',
    path: '/approvals/:id',
    summary: 'Replaces a draft, and submits it unless `draft` is set',
    caller: 'staff',
    input: request.safeExtend({ id }),
    output: approval,
  }),
  deleteDraft: endpoint({
    method: 'DELETE',
    path: '/approvals/:id',
    summary: 'Deletes a draft',
    caller: 'staff',
    input: byId,
    output: nothing,
  }),
  approve: endpoint({
    method: 'POST',
    path: '/approvals/:id/approve',
    summary: 'Approves the current step. The last one approves the request',
    caller: 'staff',
    input: byId.extend({ comment: text(MAX_COMMENT_LENGTH).optional() }),
    output: approval,
  }),
  reject: endpoint({
    method: 'POST',
    path: '/approvals/:id/reject',
    summary: 'Rejects the request at the current step. The comment is the reason',
    caller: 'staff',
    input: byId.extend({ comment: requiredText(MAX_COMMENT_LENGTH) }),
    output: approval,
  }),
  withdraw: endpoint({
    method: 'POST',
    path: '/approvals/:id/withdraw',
    summary: 'Withdraws the caller’s request while its first step waits',
    caller: 'staff',
    input: byId,
    output: approval,
  }),
};
