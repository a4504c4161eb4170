import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { byId, id, pageInput, pageOf, requiredText, rule, text, timestamp } from './core/fields';
import { attachmentIds, fileRecord } from './files';
import { person } from './people';
import { confirmation, confirmationState } from './receipts';

export const MAX_SUBJECT_LENGTH = 200;

export const messageErrors = {
  nobodyAddressed: refusal(422, 'nobody_addressed', {
    en: 'Nobody else works in the chosen departments',
    ko: '선택한 부서에 받을 사람이 없습니다',
  }),
  unreachable: refusal(404, 'recipient_not_found', {
    en: 'A recipient has left the company or the community',
    ko: '받는 사람 중 퇴사했거나 커뮤니티를 떠난 사람이 있습니다',
  }),
};

const messageSummary = z.object({
  id,
  senderId: id,
  sender: person,
  subject: z.string(),
  sentAt: timestamp,
  hasAttachments: z.boolean(),
  /** How many people it went to. */
  total: z.number(),
  /** For the sender: how many have opened it, and who was addressed first. */
  read: z.number().optional(),
  firstRecipient: person.optional(),
  /** For a recipient: when they first opened it. */
  readAt: timestamp.nullable().optional(),
});
export type MessageSummary = z.output<typeof messageSummary>;

const message = messageSummary.extend({
  body: z.string(),
  /** The message that it answers, if the caller may read that one. */
  replyToId: id.nullable(),
  attachmentIds: z.array(id),
  attachments: z.array(fileRecord),
  actions: z.array(z.enum(['reply'])),
});
export type Message = z.output<typeof message>;

export const messagesApi = {
  list: endpoint({
    method: 'GET',
    path: '/messages',
    summary: 'The inbox or the sent messages, newest first',
    caller: 'member',
    input: pageInput.extend({ box: z.enum(['inbox', 'sent']).default('inbox') }),
    output: pageOf(messageSummary),
    refreshOn: ['message.new', 'receipt.updated'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/messages/:id',
    summary: 'One message. Only `POST /receipts/open` sets the receipt',
    caller: 'member',
    input: byId,
    output: message,
    refreshOn: ['receipt.updated'],
  }),
  send: endpoint({
    method: 'POST',
    path: '/messages',
    summary: 'Sends plain text to colleagues, community members and departments, each person once',
    caller: 'member',
    input: z
      .object({
        memberIds: z.array(id).max(2000).default([]),
        /** Everyone but the sender in these departments and in those below them. */
        departmentIds: z.array(id).max(200).default([]),
        subject: requiredText(MAX_SUBJECT_LENGTH),
        body: text(20_000).default(''),
        attachmentIds,
        /** A message that the caller received. Its sender can then be addressed, wherever they work. */
        replyToId: id.optional(),
      })
      .refine(
        ({ memberIds, departmentIds }) => memberIds.length + departmentIds.length > 0,
        rule({ en: 'Choose who gets it', ko: '받는 사람을 선택해 주세요' }, ['memberIds']),
      ),
    output: message,
  }),
  recipients: endpoint({
    method: 'GET',
    path: '/messages/:id/recipients',
    summary: 'For the sender: the recipients who have opened a message, or who have not',
    caller: 'member',
    input: pageInput.extend({ id, state: confirmationState }),
    output: pageOf(confirmation),
    refreshOn: ['receipt.updated'],
  }),
};
